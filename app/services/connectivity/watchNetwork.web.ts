import type { NetworkWatcher } from './watchDevice';

/**
 * netinfo does not listen to these events in Chromium. The page has just loaded, so it starts online:
 * a server on this machine answers even when the browser sees no network.
 */
export const watchNetwork: NetworkWatcher = onChange => {
  const listening = new AbortController();
  window.addEventListener('online', () => onChange(true), { signal: listening.signal });
  window.addEventListener('offline', () => onChange(false), { signal: listening.signal });
  return () => listening.abort();
};
