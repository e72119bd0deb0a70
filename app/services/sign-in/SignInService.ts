import type { Access } from '@analyser/contract/schemas/account';
import type { Api } from '@analyser/contract/schemas/api';
import type { Locale } from '@analyser/contract/schemas/enums';
import type { Secrets } from '../../repositories/Secrets';
import { DeviceError, refusalOf } from '../../utils/errors';
import type { AccessService } from '../account/AccessService';
import type { Logger } from '../diagnostics/createLogger';
import type { Passkeys } from './Passkeys';

/** The one button is `automatic`. The other two are offered once a passkey prompt has failed. */
export type SignInRoute = 'automatic' | 'existing_passkey' | 'new_passkey';

interface SignInDevice {
  passkeys: Passkeys;
  secrets: Secrets;
  randomHex: (bytes: number) => string;
  locale: Locale;
}

const DEVICE_KEY_BYTES = 32;

/** Signs in with a passkey where the device and the server both can, and with a random device key elsewhere. */
export class SignInService {
  constructor(
    private readonly api: Api,
    private readonly access: AccessService,
    private readonly device: SignInDevice,
    private readonly logger: Logger
  ) {}

  async signIn(route: SignInRoute): Promise<void> {
    // A device key is the only way into its account, so it stays in use even once passkeys become possible.
    const deviceKey = await this.device.secrets.get('deviceKey');
    const byPasskey = deviceKey ? null : await this.withPasskey(route);
    await this.access.begin(byPasskey ?? (await this.withDeviceKey(deviceKey ?? (await this.createDeviceKey()))));
  }

  private async withPasskey(route: SignInRoute): Promise<Access | null> {
    const { passkeys, secrets } = this.device;
    const { passkeyDomain } = await this.api.getServerInfo();
    if (!passkeyDomain || !(await passkeys.areAvailable(passkeyDomain))) return null;

    // Where a passkey has been used, a cancelled prompt must not lead on to a second account.
    const isExpected = route === 'existing_passkey' || (await secrets.get('passkeyUsed')) !== null;
    const existing = route === 'new_passkey' ? null : await this.withExistingPasskey(passkeyDomain, isExpected);
    const access = existing ?? (await this.withNewPasskey());
    if (access) await secrets.set('passkeyUsed', 'yes');
    return access;
  }

  private async withExistingPasskey(domain: string, isExpected: boolean): Promise<Access | null> {
    const { passkeys, locale } = this.device;
    const { challengeId, options } = await this.api.createChallenge({ method: 'passkey' });
    const credential = await this.prompt(isExpected ? passkeys.choose(options) : passkeys.getLocal(options));
    if (!credential) return null;
    try {
      return await this.api.signIn({ proof: { method: 'passkey', challengeId, credential }, locale });
    } catch (error) {
      if (refusalOf(error) !== 'unknown_passkey') throw error;
      await passkeys.hide(domain, String(credential.id)).catch(failure => this.logger.warn('passkey_not_hidden', failure));
      return null;
    }
  }

  private async withNewPasskey(): Promise<Access | null> {
    const { challengeId, options } = await this.api.createChallenge({ method: 'new_passkey' });
    const credential = await this.prompt(this.device.passkeys.create(options));
    return credential && this.api.signIn({ proof: { method: 'new_passkey', challengeId, credential }, locale: this.device.locale });
  }

  private prompt<Answer>(ceremony: Promise<Answer>): Promise<Answer> {
    return ceremony.catch((error: unknown) => {
      this.logger.warn('passkey_failed', error);
      throw new DeviceError('passkey_failed');
    });
  }

  private withDeviceKey(deviceKey: string): Promise<Access> {
    return this.api.signIn({ proof: { method: 'device_key', deviceKey }, locale: this.device.locale });
  }

  private async createDeviceKey(): Promise<string> {
    const key = this.device.randomHex(DEVICE_KEY_BYTES);
    await this.device.secrets.set('deviceKey', key);
    return key;
  }
}
