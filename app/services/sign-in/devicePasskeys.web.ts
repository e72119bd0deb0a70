import type { Passkeys, WebAuthnJson } from './Passkeys';

interface SignalApi {
  signalUnknownCredential?: (credential: { rpId: string; credentialId: string }) => Promise<void>;
}

const toJson = (credential: Credential | null): WebAuthnJson => ({ ...(credential as PublicKeyCredential).toJSON() });

async function get(options: WebAuthnJson, mode: { uiMode?: 'immediate' } = {}): Promise<WebAuthnJson> {
  const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options as unknown as PublicKeyCredentialRequestOptionsJSON);
  return toJson(await navigator.credentials.get({ publicKey, ...mode }));
}

export const devicePasskeys: Passkeys = {
  areAvailable: async domain =>
    `.${location.hostname}`.endsWith(`.${domain}`) &&
    typeof globalThis.PublicKeyCredential?.parseRequestOptionsFromJSON === 'function' &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),

  // Browsers answer "no passkey" and "cancelled" alike. The creation that follows has its own prompt, which can be cancelled too.
  getLocal: options =>
    get(options, { uiMode: 'immediate' }).catch((error: Error) => {
      if (error.name === 'NotAllowedError') return null;
      throw error;
    }),

  choose: get,

  async create(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options as unknown as PublicKeyCredentialCreationOptionsJSON);
    return toJson(await navigator.credentials.create({ publicKey }));
  },

  hide: async (rpId, credentialId) => (PublicKeyCredential as SignalApi).signalUnknownCredential?.({ rpId, credentialId }),
};
