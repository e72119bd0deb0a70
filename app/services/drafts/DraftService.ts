import { LIMITS } from '@analyser/contract/rules/limits';
import { readChecked, removeWhere, type KeyValueStorage } from '../../repositories/KeyValueStorage';
import { draftsStateSchema, EMPTY_DRAFT, hasContent, type Draft, type DraftsStore, type FormId } from '../../stores/draftsStore';
import { filterRecord } from '../../utils/collections';
import { DeviceError } from '../../utils/errors';
import type { Logger } from '../diagnostics/createLogger';
import type { PhotoService } from '../photos/PhotoService';

const ROOT = 'drafts/';

/** Keeps what the buyer has typed or picked, across failures and restarts. */
export class DraftService {
  private stopSaving: (() => void) | null = null;

  constructor(
    private readonly store: DraftsStore,
    private readonly storage: KeyValueStorage,
    private readonly photos: PhotoService,
    private readonly newId: () => string,
    private readonly logger: Logger
  ) {}

  /** Loads this user's drafts and erases anyone else's. */
  async open(userId: string): Promise<void> {
    const ownKey = ROOT + userId;
    const saved = (await readChecked(this.storage, ownKey, draftsStateSchema)) ?? this.store.getInitialState();
    await removeWhere(this.storage, key => key.startsWith(ROOT) && key !== ownKey);
    await this.photos.removeAllBut(Object.values(saved.forms).flatMap(draft => draft.photoIds));
    this.store.setState(saved);
    this.stopSaving = this.store.subscribe(state => {
      this.storage.set([[ownKey, JSON.stringify(state)]]).catch(error => this.logger.warn('draft_write_failed', error));
    });
  }

  /** Leaves the drafts on the device, for the same user's next sign-in. */
  close(): void {
    this.stopSaving?.();
    this.store.setState(this.store.getInitialState());
  }

  async wipe(): Promise<void> {
    this.close();
    await Promise.all([removeWhere(this.storage, key => key.startsWith(ROOT)), this.photos.removeAllBut([])]);
  }

  get(formId: FormId): Draft {
    return this.store.getState().forms[formId] ?? EMPTY_DRAFT;
  }

  edit(formId: FormId, change: Partial<Draft>): void {
    const edited = { ...this.get(formId), ...change, idempotencyKey: this.newId() };
    // Corrections belong to the content that they were made on.
    const draft = hasContent(edited) ? edited : { ...edited, title: null, price: null };
    this.store.setState(({ forms }) => ({ forms: { ...forms, [formId]: draft } }));
  }

  move(from: FormId, to: FormId): void {
    const draft = this.get(from);
    this.store.setState(({ forms }) => ({ forms: { ...filterRecord(forms, id => id !== from), [to]: draft } }));
  }

  photoRoom(formId: FormId): number {
    return LIMITS.imagesPerEntry - this.get(formId).photoIds.length;
  }

  /** Keeps every photo that fits and can be read, then throws for the first that was refused. */
  async addPhotos(formId: FormId, uris: string[]): Promise<void> {
    const refusals: unknown[] = [];
    for (const uri of uris) {
      try {
        if (this.photoRoom(formId) <= 0) throw new DeviceError('too_many_photos');
        const photoId = await this.photos.keep(uri);
        this.edit(formId, { photoIds: [...this.get(formId).photoIds, photoId] });
      } catch (error) {
        refusals.push(error);
      }
    }
    if (refusals.length > 0) throw refusals[0];
  }

  removePhoto(formId: FormId, photoId: string): void {
    this.edit(formId, { photoIds: this.get(formId).photoIds.filter(id => id !== photoId) });
    this.photos.withdraw(photoId);
    this.photos.remove(photoId);
  }

  /** For a draft that the server has taken. */
  clear(formId: FormId): void {
    for (const photoId of this.get(formId).photoIds) this.photos.remove(photoId);
    this.store.setState(({ forms }) => ({ forms: filterRecord(forms, id => id !== formId) }));
  }

  /** For a draft that is given up: its uploads leave the server too. */
  discard(formId: FormId): void {
    for (const photoId of this.get(formId).photoIds) this.photos.withdraw(photoId);
    this.clear(formId);
  }

  discardForAd(adId: string): void {
    this.discard(`content/${adId}`);
    this.discard(`entry/${adId}`);
    this.store.setState(({ ticks }) => ({ ticks: filterRecord(ticks, id => id !== adId) }));
  }
}
