import { Passkey, type PasskeyCreateRequest, type PasskeyError, type PasskeyGetRequest } from 'react-native-passkey';
import type { Passkeys, WebAuthnJson } from './Passkeys';

/** No password manager, or a build that is not associated with the server's domain. */
const UNUSABLE = ['NotSupported', 'NoCreateOption', 'BadConfiguration'];

/** The library leaves out members that WebAuthn's JSON requires. */
const toJson = (credential: object): WebAuthnJson => ({ type: 'public-key', clientExtensionResults: {}, ...credential });

const nullOn =
  (codes: string[]) =>
  (failure: PasskeyError): null => {
    if (codes.includes(failure.error)) return null;
    throw new Error(failure.error);
  };

export const devicePasskeys: Passkeys = {
  areAvailable: async () => Passkey.isSupported(),
  getLocal: options => Passkey.getImmediate(options as unknown as PasskeyGetRequest).then(toJson, nullOn(['NoCredentials', ...UNUSABLE])),
  choose: options => Passkey.get(options as unknown as PasskeyGetRequest).then(toJson),
  create: options => Passkey.createPlatformKey(options as unknown as PasskeyCreateRequest).then(toJson, nullOn(UNUSABLE)),
  hide: (rpId, credentialId) => Passkey.signalUnknownCredential({ rpId, credentialId }),
};
