import { Readable } from 'node:stream';
import type { Account, LedgerEntry } from '@analyser/contract/schemas/account';
import type { SignedUrl } from '@analyser/contract/schemas/entry';
import { makeZip } from 'client-zip';
import type { MediaStore } from '../../gateways/media/MediaStore.ts';
import { requireWholeAd, takeInventory, type Inventory } from '../../repositories/archive.ts';
import { found, ignoreGone } from '../../repositories/found.ts';
import { listLedger } from '../../repositories/ledger.ts';
import { findUser } from '../../repositories/users.ts';
import { presentAccount, presentLedgerEntry } from '../accounts/presentAccount.ts';
import { EXPORT_PATH, type UrlSigner } from '../media/UrlSigner.ts';
import type { Platform } from '../Platform.ts';
import { exportAd, imageFile } from './exportAd.ts';
import { ExportPageWriter } from './ExportPageWriter.ts';

interface Holdings extends Inventory {
  account: Omit<Account, 'deletionCode'>;
  ledger: LedgerEntry[];
}

const asJson = (data: unknown): string => JSON.stringify(data, null, 2);

export class ExportService {
  constructor(
    private readonly platform: Platform,
    private readonly media: MediaStore,
    private readonly signer: UrlSigner
  ) {}

  link(userId: string): SignedUrl {
    return this.signer.sign(EXPORT_PATH, userId);
  }

  /** The ZIP is made as it is downloaded, a file at a time: no copy is stored that a deletion could miss. */
  async download(userId: string): Promise<Readable> {
    const holdings = await this.platform.database.asUser(userId, async tx => {
      // An export gets handed to others, who must not be able to delete the account.
      const { deletionCode, ...account } = presentAccount(found(await findUser(tx, 'id', userId)));
      return { account, ledger: (await listLedger(tx, userId)).map(presentLedgerEntry), ...(await takeInventory(tx)) };
    });
    return Readable.fromWeb(makeZip(this.files(holdings)));
  }

  private async *files({ account, ledger, purchases, ads, images }: Holdings): AsyncIterable<{ name: string; input: string | Buffer }> {
    const pages = new ExportPageWriter(account.locale);
    yield { name: 'index.html', input: pages.index(ads) };
    yield { name: 'account.json', input: asJson({ account, ledger, purchases }) };
    for (const { id } of ads) {
      const ad = await this.platform.database.asUser(account.id, tx => requireWholeAd(tx, id)).then(exportAd, ignoreGone);
      if (!ad) continue;
      yield { name: `ads/${id}.json`, input: asJson(ad) };
      yield { name: `ads/${id}.html`, input: pages.ad(ad) };
    }
    for (const { id, storageKey } of images) {
      const jpeg = await this.media.get(storageKey);
      if (jpeg) yield { name: imageFile(id), input: jpeg };
    }
  }
}
