import { randomUUID } from 'node:crypto';
import type { Challenge } from '@analyser/contract/schemas/account';
import { ApiError } from '@analyser/contract/schemas/errors';
import { storableText } from '@analyser/contract/schemas/scalars';
import type { RelyingParty } from '../../gateways/identity/relyingParty.ts';
import * as webAuthn from '../../gateways/identity/webAuthn.ts';
import { findPasskey, insertChallenge, setPasskeyCounter, takeChallenge } from '../../repositories/credentials.ts';
import type { Platform } from '../Platform.ts';
import { after, MINUTE } from '../time.ts';

interface Answer {
  challengeId: string;
  credential: Record<string, unknown>;
}

const CHALLENGE_TTL = 5 * MINUTE;

export class PasskeyService {
  constructor(private readonly platform: Platform) {}

  async challenge(method: 'passkey' | 'new_passkey', party: RelyingParty | null): Promise<Challenge> {
    if (!party) throw new ApiError('sign_in_failed', { message: 'This server has no domain that passkeys accept.' });
    const now = this.platform.clock();
    const options = await (method === 'passkey' ? webAuthn.authenticationOptions(party) : webAuthn.registrationOptions(party, now));
    const challenge = { id: randomUUID(), challenge: options.challenge, expiresAt: after(now, CHALLENGE_TTL) };
    await this.platform.database.systemStatement(tx => insertChallenge(tx, challenge));
    return { challengeId: challenge.id, options };
  }

  async verifyNew(answer: Answer, party: RelyingParty | null): Promise<webAuthn.Passkey> {
    return webAuthn.verifyRegistration(await this.ceremonyOf(answer, party));
  }

  /** The id of the user whose passkey signed the answer. */
  async identify(answer: Answer, party: RelyingParty | null): Promise<string> {
    const { database } = this.platform;
    const ceremony = await this.ceremonyOf(answer, party);
    const { id } = answer.credential;
    if (typeof id !== 'string') throw new ApiError('sign_in_failed');
    const passkey = await database.systemStatement(tx => findPasskey(tx, storableText(id)));
    if (!passkey) throw new ApiError('unknown_passkey');

    const counter = await webAuthn.verifyAuthentication(ceremony, passkey);
    await database.systemStatement(tx => setPasskeyCounter(tx, passkey.credentialId, counter));
    return passkey.userId;
  }

  private async ceremonyOf({ challengeId, credential }: Answer, party: RelyingParty | null): Promise<webAuthn.Ceremony> {
    const { database, clock } = this.platform;
    const challenge = await database.systemStatement(tx => takeChallenge(tx, challengeId, clock()));
    if (!challenge || !party) throw new ApiError('sign_in_failed');
    return { party, challenge, credential };
  }
}
