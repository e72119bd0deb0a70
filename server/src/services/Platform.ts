import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import type { Database } from '../db/Database.ts';
import type { JobQueue } from '../db/JobQueue.ts';

export type Clock = () => Date;

/** What every service stands on. */
export interface Platform {
  config: Config;
  database: Database;
  queue: JobQueue;
  clock: Clock;
  logger: Logger;
}
