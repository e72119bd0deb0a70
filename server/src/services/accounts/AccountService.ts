import type { Account, DeletionProof } from '@analyser/contract/schemas/account';
import type { ApiOutput } from '@analyser/contract/schemas/api';
import type { Locale } from '@analyser/contract/schemas/enums';
import type { RelyingParty } from '../../gateways/identity/relyingParty.ts';
import { found } from '../../repositories/found.ts';
import { listLedger, lockBalance } from '../../repositories/ledger.ts';
import { findUser, hideUser, requireUser, setLocale } from '../../repositories/users.ts';
import type { Platform } from '../Platform.ts';
import { parseDeletionCode } from './deletionCode.ts';
import type { PasskeyService } from './PasskeyService.ts';
import { presentAccount, presentLedgerEntry } from './presentAccount.ts';

export class AccountService {
  constructor(
    private readonly platform: Platform,
    private readonly passkeys: PasskeyService
  ) {}

  get(userId: string): Promise<Account> {
    return this.platform.database.asUser(userId, async tx => presentAccount(await requireUser(tx, userId)));
  }

  setLocale(userId: string, locale: Locale): Promise<Account> {
    return this.platform.database.asUser(userId, async tx => {
      await setLocale(tx, userId, locale);
      return presentAccount(await requireUser(tx, userId));
    });
  }

  ledger(userId: string): Promise<ApiOutput<'getLedger'>> {
    return this.platform.database.asUser(userId, async tx => ({
      credits: await lockBalance(tx, userId),
      entries: (await listLedger(tx, userId)).map(presentLedgerEntry),
    }));
  }

  /** Touches a few rows however large the account: the policies do the hiding, and the purge the erasing. */
  delete(userId: string): Promise<void> {
    const { database, queue, clock } = this.platform;
    return database.asSystem(async tx => {
      await hideUser(tx, userId, clock());
      await queue.send(tx, 'purge', { userId });
    });
  }

  async deleteOnProof(proof: DeletionProof, party: RelyingParty | null): Promise<void> {
    await this.delete(proof.method === 'passkey' ? await this.passkeys.identify(proof, party) : await this.holderOf(proof.code));
  }

  private async holderOf(typedCode: string): Promise<string> {
    const user = await this.platform.database.systemStatement(tx => findUser(tx, 'deletionCode', parseDeletionCode(typedCode)));
    return found(user).id;
  }
}
