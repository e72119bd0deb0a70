import type { Remains } from '../../db/JobQueue.ts';
import type { MediaStore } from '../../gateways/media/MediaStore.ts';
import { deleteUploadsBefore, listKnownKeys } from '../../repositories/images.ts';
import { deleteUser, deleteUserContent, listPendingPurges, type PendingPurge } from '../../repositories/users.ts';
import type { Platform } from '../Platform.ts';
import { before, DAY, HOUR } from '../time.ts';

const PURGE_LATE_AFTER = HOUR;
const UPLOAD_TTL = DAY;
/** A younger file may belong to an upload whose row is about to be written. */
const ORPHAN_GRACE = HOUR;

/** Every method can be cut short at any point and run again. */
export class ErasureService {
  constructor(
    private readonly platform: Platform,
    private readonly media: MediaStore
  ) {}

  /** Text goes first, so that a storage outage cannot keep it. The user's row goes last: while it exists, the purge is due. */
  async purge(userId: string): Promise<void> {
    const { database, queue } = this.platform;
    await database.asSystem(tx => deleteUserContent(tx, userId));
    await this.media.removeFolder(userId);
    await database.asSystem(async tx => {
      await deleteUser(tx, userId);
      await queue.forget(tx, { userId });
    });
  }

  async erase({ storageKeys, adId }: Remains): Promise<void> {
    const { database, queue } = this.platform;
    await this.media.remove(storageKeys);
    if (adId) await database.systemStatement(tx => queue.forget(tx, { adId }));
  }

  /** Needs no job record, and one purge that fails does not hold up the others. */
  async finishPendingPurges(): Promise<void> {
    const { database, logger } = this.platform;
    for (const { userId, requestedAt } of await database.systemStatement(listPendingPurges)) {
      await this.purge(userId).catch((err: unknown) => logger.error({ err, requestedAt }, 'purge still pending'));
    }
  }

  async latePurges(): Promise<PendingPurge[]> {
    const { database, clock } = this.platform;
    const pending = await database.systemStatement(listPendingPurges);
    return pending.filter(purge => purge.requestedAt < before(clock(), PURGE_LATE_AFTER));
  }

  async eraseExpiredUploads(): Promise<void> {
    const { database, clock } = this.platform;
    await this.media.remove(await database.systemStatement(tx => deleteUploadsBefore(tx, before(clock(), UPLOAD_TTL))));
  }

  async eraseOrphanFiles(): Promise<void> {
    const { database, clock } = this.platform;
    const cutoff = before(clock(), ORPHAN_GRACE);
    for await (const files of this.media.list()) {
      const keys = files.filter(file => file.storedAt < cutoff).map(file => file.key);
      const known = new Set(await database.systemStatement(tx => listKnownKeys(tx, keys)));
      await this.media.remove(keys.filter(key => !known.has(key)));
    }
  }
}
