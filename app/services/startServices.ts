import { setCredits } from '../stores/accountStore';
import { canSync } from '../stores/deviceStore';
import { watchDevice } from './connectivity/watchDevice';
import type { Services } from './createServices';

/** Catches up with the server on sign-in, and whenever the app is back online or in the foreground. */
function keepInSync({ stores, account, history, purchases, logger }: Services): () => void {
  let syncedAccountId: string | undefined;
  let stopWatchingPurchases: (() => void) | undefined;

  const sync = (): void => {
    const accountId = canSync(stores.device.getState()) ? stores.account.getState().account?.id : undefined;
    if (accountId === syncedAccountId) return;
    syncedAccountId = accountId;
    stopWatchingPurchases?.();
    stopWatchingPurchases = accountId ? purchases.watch(accountId, credits => setCredits(stores.account, credits)) : undefined;
    if (accountId) Promise.all([account.refresh(), history.refresh()]).catch(error => logger.warn('sync_failed', error));
  };

  const subscriptions = [stores.account.subscribe(sync), stores.device.subscribe(sync)];
  return () => [...subscriptions, stopWatchingPurchases].forEach(stop => stop?.());
}

/** Starts what runs for as long as the app does, and gives the function that stops it. */
export function startServices(services: Services): () => void {
  const running = [watchDevice(services.stores.device, services.device.watchNetwork), services.poller.start(), keepInSync(services)];
  void services.access.restore();
  return () => running.forEach(stop => stop());
}
