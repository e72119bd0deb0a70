import type { Platform } from '../services/Platform.ts';
import type { Services } from '../services/Services.ts';

const INTERVAL_MS = 1_000;

/** Runs in every process and outside the queue, so that reports time out even when no worker is alive. Returns how to stop. */
export function watchDeadlines({ logger }: Platform, { scheduler }: Services): () => Promise<void> {
  let sweep: Promise<void> | undefined;
  const timer = setInterval(() => {
    sweep ??= scheduler
      .failOverdue()
      .catch((err: unknown) => logger.error({ err }, 'overdue reports could not be swept'))
      .finally(() => (sweep = undefined));
  }, INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await sweep;
  };
}
