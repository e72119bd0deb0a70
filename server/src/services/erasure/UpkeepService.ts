import type { DatabaseEngine } from '../../db/Database.ts';
import { deleteExpiredChallenges, deleteTokensExpiredBefore } from '../../repositories/credentials.ts';
import { deleteLapsedCounters } from '../../repositories/rateCounters.ts';
import { setState, stateOf } from '../../repositories/serverState.ts';
import { listPendingPurges } from '../../repositories/users.ts';
import type { Platform } from '../Platform.ts';
import { before, DAY } from '../time.ts';
import type { ErasureService } from './ErasureService.ts';

/** An expired token is remembered, so that its device is told to keep its drafts rather than wipe them. */
const EXPIRED_TOKEN_MEMORY = 365 * DAY;

export class UpkeepService {
  constructor(
    private readonly platform: Platform,
    private readonly erasure: ErasureService,
    private readonly engine: Pick<DatabaseEngine, 'vacuum' | 'compact'>
  ) {}

  /** Chores fail apart: a storage outage must not put off the compaction. */
  async run(): Promise<void> {
    const chores = {
      purges: () => this.erasure.finishPendingPurges(),
      uploads: () => this.erasure.eraseExpiredUploads(),
      credentials: () => this.forgetExpired(),
      orphans: () => this.daily('orphans_erased_at', () => this.erasure.eraseOrphanFiles()),
      compaction: () => this.daily('compacted_at', () => this.engine.compact()),
      vacuum: () => this.engine.vacuum(),
    };
    for (const [chore, perform] of Object.entries(chores)) {
      await perform().catch((err: unknown) => this.platform.logger.error({ err, chore }, 'upkeep failed'));
    }
  }

  /** Erases now all that the schedule would erase within a day. Returns how many purges could not be finished. */
  async compactNow(): Promise<number> {
    await this.erasure.finishPendingPurges();
    await this.erasure.eraseExpiredUploads();
    await this.erasure.eraseOrphanFiles();
    await this.engine.compact();
    return (await this.platform.database.systemStatement(listPendingPurges)).length;
  }

  private forgetExpired(): Promise<void> {
    const now = this.platform.clock();
    return this.platform.database.asSystem(async tx => {
      await deleteExpiredChallenges(tx, now);
      await deleteTokensExpiredBefore(tx, before(now, EXPIRED_TOKEN_MEMORY));
      await deleteLapsedCounters(tx, now);
    });
  }

  /** The last run is stored rather than timed, so that a server that never stays up for a day still gets its turn. */
  private async daily(lastRun: 'orphans_erased_at' | 'compacted_at', chore: () => Promise<void>): Promise<void> {
    const { database, clock } = this.platform;
    const now = clock();
    const ranAt = await database.systemStatement(tx => stateOf(tx, lastRun, now.toISOString()));
    if (new Date(ranAt) > before(now, DAY)) return;
    await chore();
    await database.systemStatement(tx => setState(tx, lastRun, now.toISOString()));
  }
}
