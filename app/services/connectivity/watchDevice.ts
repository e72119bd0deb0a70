import { AppState } from 'react-native';
import type { DeviceStore } from '../../stores/deviceStore';

export type NetworkWatcher = (onChange: (isOnline: boolean) => void) => () => void;

/** Gives the function that stops watching. */
export function watchDevice(store: DeviceStore, watchNetwork: NetworkWatcher): () => void {
  const stopWatchingNetwork = watchNetwork(isOnline => store.setState({ isOnline }));
  const foreground = AppState.addEventListener('change', state => store.setState({ isInForeground: state !== 'background' }));
  return () => {
    stopWatchingNetwork();
    foreground.remove();
  };
}
