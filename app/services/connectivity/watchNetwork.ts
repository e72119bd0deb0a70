import NetInfo from '@react-native-community/netinfo';
import type { NetworkWatcher } from './watchDevice';

export const watchNetwork: NetworkWatcher = onChange => {
  // Left to itself, netinfo pings Google on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
};
