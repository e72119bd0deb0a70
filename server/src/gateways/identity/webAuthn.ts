import { ApiError } from '@analyser/contract/schemas/errors';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { RelyingParty } from './relyingParty.ts';

export interface Passkey {
  credentialId: string;
  publicKey: string;
  counter: number;
}

/** An authenticator's answer, as the client sent it, and what it should be an answer to. */
export interface Ceremony {
  party: RelyingParty;
  challenge: string;
  credential: unknown;
}

const PRODUCT_NAME = 'Secondhand Ad Analyser';

/** The library throws on most faults, with messages that quote the answer. */
function refuse(): never {
  throw new ApiError('sign_in_failed');
}

export function registrationOptions(party: RelyingParty, now: Date): Promise<{ challenge: string }> {
  return generateRegistrationOptions({
    rpID: party.id,
    rpName: PRODUCT_NAME,
    // Accounts have no name, so the date tells two passkeys apart in the system's picker.
    userName: `${PRODUCT_NAME} ${now.toISOString().slice(0, 10)}`,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

export function authenticationOptions(party: RelyingParty): Promise<{ challenge: string }> {
  return generateAuthenticationOptions({ rpID: party.id, userVerification: 'required' });
}

export async function verifyRegistration({ party, challenge, credential }: Ceremony): Promise<Passkey> {
  const { registrationInfo } = await verifyRegistrationResponse({
    response: credential as RegistrationResponseJSON,
    expectedChallenge: challenge,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
  }).catch(refuse);
  const { id, publicKey, counter } = registrationInfo?.credential ?? refuse();
  return { credentialId: id, publicKey: Buffer.from(publicKey).toString('base64url'), counter };
}

/** Returns the passkey's new counter. */
export async function verifyAuthentication({ party, challenge, credential }: Ceremony, passkey: Passkey): Promise<number> {
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: credential as AuthenticationResponseJSON,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
      counter: passkey.counter,
    },
    expectedChallenge: challenge,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
  }).catch(refuse);
  return verified ? authenticationInfo.newCounter : refuse();
}
