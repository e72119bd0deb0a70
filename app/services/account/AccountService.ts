import type { Api } from '@analyser/contract/schemas/api';
import type { Locale } from '@analyser/contract/schemas/enums';
import { ConnectionError } from '@analyser/contract/schemas/errors';
import type { Secrets } from '../../repositories/Secrets';
import type { Stores } from '../../stores/createStores';
import { DeviceError, refusalOf } from '../../utils/errors';
import type { Logger } from '../diagnostics/createLogger';
import type { AccessService } from './AccessService';

interface AccountDevice {
  secrets: Secrets;
  serverUrl: string;
  openUrl: (url: string) => Promise<unknown>;
}

export class AccountService {
  constructor(
    private readonly api: Api,
    private readonly stores: Pick<Stores, 'account' | 'device'>,
    private readonly access: AccessService,
    private readonly device: AccountDevice,
    private readonly logger: Logger
  ) {}

  async refresh(): Promise<void> {
    this.stores.account.setState({ account: await this.api.getAccount() });
  }

  async setLanguage(locale: Locale): Promise<void> {
    this.stores.account.setState({ account: await this.api.updateAccount({ locale }) });
  }

  async openExport(): Promise<void> {
    await this.openPage((await this.api.createExport()).url);
  }

  async openPrivacyPage(locale: Locale): Promise<void> {
    await this.openPage(`/privacy?lang=${locale}`);
  }

  /** Works offline too: the token then runs out by itself. */
  async signOut(): Promise<void> {
    // A deletion that never went through must not cost the key to a living account.
    await this.device.secrets.remove('deletionAsked');
    await this.api.signOut().catch(error => this.logger.warn('token_not_revoked', error));
    await this.access.end();
  }

  /** The request is noted first: if its reply is lost, the next refusal of the token is the confirmation, however late it comes. */
  async delete(): Promise<void> {
    if (!this.stores.device.getState().isOnline) throw new ConnectionError();
    await this.device.secrets.set('deletionAsked', 'yes');
    try {
      await this.api.deleteAccount();
      await this.access.end();
    } catch (error) {
      const isDeleted = error instanceof ConnectionError ? await this.isGone() : refusalOf(error) === 'unauthorized';
      if (isDeleted) return;
      await this.device.secrets.remove('deletionAsked');
      throw error;
    }
  }

  private async isGone(): Promise<boolean> {
    try {
      await this.refresh();
      return false;
    } catch (error) {
      if (refusalOf(error) === 'unauthorized') return true;
      throw new DeviceError('deletion_unconfirmed');
    }
  }

  private openPage(path: string): Promise<unknown> {
    return this.device.openUrl(this.device.serverUrl + path);
  }
}
