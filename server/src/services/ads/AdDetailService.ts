import type { AdDetail } from '@analyser/contract/schemas/ad';
import type { ApiOutput } from '@analyser/contract/schemas/api';
import type { Tx } from '../../db/Database.ts';
import type { AdRow } from '../../db/tables/ads.ts';
import { findAdDetails } from '../../repositories/adDetails.ts';
import { lockAd } from '../../repositories/ads.ts';
import { found } from '../../repositories/found.ts';
import type { UrlSigner } from '../media/UrlSigner.ts';
import type { Platform } from '../Platform.ts';
import { presentAdDetail } from './presentAd.ts';

export type DetailAndBalance = ApiOutput<'getAd'>;

export class AdDetailService {
  constructor(
    private readonly platform: Platform,
    private readonly signer: UrlSigner
  ) {}

  async getMany(userId: string, adIds: string[]): Promise<AdDetail[]> {
    const rows = await this.platform.database.asUser(userId, tx => findAdDetails(tx, adIds));
    return rows.sort((a, b) => adIds.indexOf(a.id) - adIds.indexOf(b.id)).map(row => presentAdDetail(row, this.signer));
  }

  get(userId: string, adId: string): Promise<DetailAndBalance> {
    return this.platform.database.asUser(userId, tx => this.within(tx, adId));
  }

  /** Makes a change under the ad's lock and answers with the result, so that the app needs no second request. */
  change(userId: string, adId: string, apply: (tx: Tx, ad: AdRow) => Promise<void>): Promise<DetailAndBalance> {
    return this.platform.database.asUser(userId, async tx => {
      await apply(tx, await lockAd(tx, adId));
      return this.within(tx, adId);
    });
  }

  async within(tx: Tx, adId: string): Promise<DetailAndBalance> {
    const row = found((await findAdDetails(tx, [adId]))[0]);
    return { detail: presentAdDetail(row, this.signer), credits: row.owner.credits };
  }
}
