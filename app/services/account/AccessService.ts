import { accountSchema, type Access, type Account } from '@analyser/contract/schemas/account';
import { readChecked, type KeyValueStorage } from '../../repositories/KeyValueStorage';
import type { PhotoFiles } from '../../repositories/PhotoFiles';
import type { SecretName, Secrets } from '../../repositories/Secrets';
import type { AccountStore } from '../../stores/accountStore';
import { createQueue } from '../../utils/createQueue';
import type { AdRecordService } from '../ads/AdRecordService';
import type { Logger } from '../diagnostics/createLogger';
import type { DraftService } from '../drafts/DraftService';

interface AccessDevice {
  storage: KeyValueStorage;
  secrets: Secrets;
  photoFiles: PhotoFiles;
}

/** Begins and ends a sign-in on this device, with everything that the device holds for it. */
export class AccessService {
  private readonly inOrder = createQueue();
  private stopSaving: (() => void) | null = null;

  constructor(
    private readonly store: AccountStore,
    private readonly records: AdRecordService,
    private readonly drafts: DraftService,
    private readonly device: AccessDevice,
    private readonly logger: Logger
  ) {}

  /** Needs no network. A token without its account has outlived a reinstall, and leads to Sign-in. */
  async restore(): Promise<void> {
    const { secrets, storage } = this.device;
    try {
      const [token, account] = await Promise.all([secrets.get('token'), readChecked(storage, 'account', accountSchema)]);
      if (token && account) await this.open(token, account);
    } catch (error) {
      this.logger.error('restore_failed', error);
    }
    this.store.setState({ isRestored: true });
  }

  begin({ token, account }: Access): Promise<void> {
    return this.inOrder(async () => {
      await Promise.all([this.records.wipe(), this.device.secrets.remove('deletionAsked')]);
      await this.device.secrets.set('token', token);
      await this.open(token, account);
    });
  }

  /** Wipes the device. The means to sign in again go too if the account's deletion was asked for here. */
  end({ keepDrafts } = { keepDrafts: false }): Promise<void> {
    const { secrets, storage, photoFiles } = this.device;
    this.stopSaving?.();
    this.store.setState({ token: null });
    return this.inOrder(async () => {
      const wasDeleted = (await secrets.get('deletionAsked')) !== null && !keepDrafts;
      const names: SecretName[] = wasDeleted ? ['deviceKey', 'passkeyUsed', 'deletionAsked', 'token'] : ['token'];
      await this.attemptAll([this.records.wipe(), keepDrafts ? this.drafts.close() : this.drafts.wipe(), photoFiles.clearCaches()]);
      // The token goes last: if the app is killed midway, the server refuses it at the next launch and the wipe runs again.
      await this.attemptAll([storage.remove(['account']), ...names.map(name => secrets.remove(name))]);
      this.store.setState({ account: null });
    });
  }

  private async attemptAll(steps: (Promise<void> | void)[]): Promise<void> {
    for (const step of await Promise.allSettled(steps)) if (step.status === 'rejected') this.logger.error('wipe_failed', step.reason);
  }

  private async open(token: string, account: Account): Promise<void> {
    await Promise.all([this.records.open(account.id), this.drafts.open(account.id)]);
    this.stopSaving = this.store.subscribe(state => {
      this.device.storage.set([['account', JSON.stringify(state.account)]]).catch(error => this.logger.warn('account_write_failed', error));
    });
    this.store.setState({ token, account });
  }
}
