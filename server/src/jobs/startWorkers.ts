import type { Platform } from '../services/Platform.ts';
import type { Services } from '../services/Services.ts';

const EVERY_TEN_MINUTES = '*/10 * * * *';
const HOURLY = '0 * * * *';

export async function startWorkers({ config, database, queue }: Platform, services: Services): Promise<void> {
  await queue.work('analyse', config.WORKER_CONCURRENCY, report => services.runner.run(report));
  await queue.work('fetch-and-analyse', config.WORKER_CONCURRENCY, report => services.runner.run(report));
  await queue.work('erase', 1, remains => services.erasure.erase(remains));
  await queue.work('purge', 1, ({ userId }) => services.erasure.purge(userId));
  await queue.work('upkeep', 1, () => services.upkeep.run());
  await queue.work('consume-purchase', 1, ({ purchaseToken }) => services.purchases.consumeOnGooglePlay(purchaseToken));
  await queue.work('collect-refunds', 1, () => services.purchases.collectGooglePlayRefunds());

  await queue.schedule('collect-refunds', HOURLY);
  await queue.schedule('upkeep', EVERY_TEN_MINUTES);
  // Also at every start, which resumes at once a purge that a crash cut short.
  await database.systemStatement(tx => queue.send(tx, 'upkeep', {}));
}
