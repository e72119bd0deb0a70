import { randomBytes } from 'node:crypto';
import { SIGNUP_CREDITS } from '@analyser/contract/rules/packs';
import type { Access, SignInProof } from '@analyser/contract/schemas/account';
import type { Locale } from '@analyser/contract/schemas/enums';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { RelyingParty } from '../../gateways/identity/relyingParty.ts';
import type { Passkey } from '../../gateways/identity/webAuthn.ts';
import { deleteToken, findToken, insertPasskey, insertToken } from '../../repositories/credentials.ts';
import { postToLedger } from '../../repositories/ledger.ts';
import { findUser, insertUser, requireUser } from '../../repositories/users.ts';
import type { Platform } from '../Platform.ts';
import type { RateLimiter } from '../RateLimiter.ts';
import { sha256 } from '../sha256.ts';
import { after, HOUR, SECOND } from '../time.ts';
import { newDeletionCode } from './deletionCode.ts';
import type { PasskeyService } from './PasskeyService.ts';
import { presentAccount } from './presentAccount.ts';

interface Visitor {
  address: string;
  locale: Locale;
  party: RelyingParty | null;
}

export class SignInService {
  constructor(
    private readonly platform: Platform,
    private readonly passkeys: PasskeyService,
    private readonly limiter: RateLimiter
  ) {}

  async signIn(proof: SignInProof, visitor: Visitor): Promise<Access> {
    const { config, database, clock } = this.platform;
    const userId = await this.identify(proof, visitor);
    if (!userId) throw new ApiError('sign_in_failed');

    const token = randomBytes(32).toString('base64url');
    const expiresAt = after(clock(), config.TOKEN_TTL_SECONDS * SECOND);
    return database.asSystem(async tx => {
      const account = presentAccount(await requireUser(tx, userId));
      await insertToken(tx, { hash: sha256(token), userId, expiresAt });
      return { token, expiresAt: expiresAt.toISOString(), account };
    });
  }

  /** Returns the token's user. */
  async authenticate(token: string): Promise<string> {
    const stored = await this.platform.database.systemStatement(tx => findToken(tx, sha256(token)));
    if (!stored) throw new ApiError('unauthorized');
    if (stored.expiresAt <= this.platform.clock()) throw new ApiError('token_expired');
    return stored.userId;
  }

  signOut(userId: string, token: string): Promise<void> {
    return this.platform.database.asUser(userId, tx => deleteToken(tx, sha256(token)));
  }

  private async identify(proof: SignInProof, visitor: Visitor): Promise<string | undefined> {
    if (proof.method === 'passkey') return this.passkeys.identify(proof, visitor.party);
    if (proof.method === 'new_passkey') {
      // Anyone can register a credential id that they have seen, so this never opens an existing account.
      const passkey = await this.passkeys.verifyNew(proof, visitor.party);
      return this.signUp(`passkey:${sha256(passkey.credentialId)}`, visitor, passkey);
    }
    const subject = `device_key:${sha256(proof.deviceKey)}`;
    // The second look finds the account that a simultaneous request has just made.
    return (await this.holderOf(subject)) ?? (await this.signUp(subject, visitor)) ?? this.holderOf(subject);
  }

  private async holderOf(authSubject: string): Promise<string | undefined> {
    const user = await this.platform.database.systemStatement(tx => findUser(tx, 'authSubject', authSubject));
    return user?.id;
  }

  /** Undefined when the subject already has an account. */
  private async signUp(authSubject: string, { address, locale }: Visitor, passkey?: Passkey): Promise<string | undefined> {
    const { config, database, clock } = this.platform;
    const signUps = await this.limiter.hit(`sign-ups:${address}`, HOUR);
    if (signUps.current > config.SIGNUPS_PER_HOUR) throw new ApiError('rate_limited');

    const createdAt = clock();
    return database.asSystem(async tx => {
      const user = await insertUser(tx, { authSubject, locale, deletionCode: newDeletionCode(), createdAt });
      if (!user) return undefined;
      await postToLedger(tx, { userId: user.id, delta: SIGNUP_CREDITS, reason: 'signup', createdAt });
      if (passkey) await insertPasskey(tx, { ...passkey, userId: user.id });
      return user.id;
    });
  }
}
