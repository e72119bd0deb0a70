import type { Platform } from '../services/Platform.ts';
import type { Services } from '../services/Services.ts';

const EVERY_TEN_MINUTES = '*/10 * * * *';
const HOURLY = '0 * * * *';

export async function startWorkers({ config, database, queue }: Platform, services: Services): Promise<void> {
  const forWaiting = { workers: config.WORKER_CONCURRENCY };
  const forComputing = { batchSize: config.WORKER_CONCURRENCY };
  await queue.work('analyse', services.runner.asksModel ? forWaiting : forComputing, report => services.runner.run(report));
  await queue.work('fetch-and-analyse', forWaiting, report => services.runner.run(report));
  await queue.work('erase', {}, remains => services.erasure.erase(remains));
  await queue.work('purge', {}, ({ userId }) => services.erasure.purge(userId));
  await queue.work('upkeep', {}, () => services.upkeep.run());
  await queue.work('consume-purchase', {}, ({ purchaseToken }) => services.purchases.consumeOnGooglePlay(purchaseToken));
  await queue.work('collect-refunds', {}, () => services.purchases.collectGooglePlayRefunds());

  await queue.schedule('collect-refunds', HOURLY);
  await queue.schedule('upkeep', EVERY_TEN_MINUTES);
  // Also at every start, which resumes at once a purge that a crash cut short.
  await database.systemStatement(tx => queue.send(tx, 'upkeep', {}));
}
