import { readFile } from 'node:fs/promises';
import { readPage } from '@analyser/analysis/reading/readPage';
import { readSupplied } from '@analyser/analysis/reading/readSupplied';
import { BLANK_AD, type AdFields } from '@analyser/analysis/types/ad';
import type { Analysis } from '@analyser/analysis/types/analysis';
import type { ImageText } from '@analyser/analysis/types/image';
import { parseAdLink, type AdLink } from '@analyser/contract/rules/links';
import { toCents } from '@analyser/contract/rules/money';
import type { FetchStatus, Marketplace } from '@analyser/contract/schemas/enums';
import { ApiError } from '@analyser/contract/schemas/errors';
import type { Assessor, Photo } from '../../assessment/Assessor.ts';
import type { Case } from './caseSchema.ts';

export interface OpenedImage {
  jpeg: Buffer;
  text: ImageText;
}

export interface Outcome {
  link: AdLink | null;
  marketplace: Marketplace | null;
  ad: AdFields;
  fetchStatus: FetchStatus;
  analysis: Analysis | null;
}

function givenAd({
  title = null,
  askedPrice,
  currency,
  description = null,
  photosCount = null,
  attributes,
}: NonNullable<Case['ad']>): AdFields {
  const askedPriceCents = typeof askedPrice === 'number' ? toCents(askedPrice) : null;
  return {
    ...BLANK_AD,
    title,
    askedPriceCents,
    currency: currency ?? BLANK_AD.currency,
    description,
    photosCount,
    attributes: attributes ?? {},
  };
}

/** Takes a case through the server's own reading and analysis, from files and with no database. */
export class CaseRunner {
  constructor(
    private readonly assessor: Assessor,
    private readonly openImage: (path: string) => Promise<OpenedImage>
  ) {}

  async run(given: Case): Promise<Outcome> {
    const { url = null, locale, buyingMethod, note = null } = given;
    const link = url === null ? null : parseAdLink(url);
    if (url !== null && !link) throw new ApiError('unsupported_site');
    const marketplace = link?.marketplace ?? given.marketplace ?? null;
    const { ad, fetchStatus } = await this.readAd(given, marketplace, link?.externalId ?? null);
    if (fetchStatus === 'failed') return { link, marketplace, ad, fetchStatus, analysis: null };

    const opened = await Promise.all(
      (given.sellerEntries ?? []).map(async ({ text = null, images }, index) => ({
        id: String(index + 1),
        text,
        images: await this.openAll(images),
      }))
    );
    const entries = opened.map(entry => ({ ...entry, images: entry.images.map(image => image.text) }));
    const photos = opened.flatMap(({ id, images }, index) =>
      images.map(({ jpeg }): Photo => ({ jpeg, source: { kind: 'entry', entryId: id, number: index + 1, fromImage: true } }))
    );
    const asOf = given.asOf ?? new Date().toISOString().slice(0, 10);
    const input = { ad, marketplace, buyingMethod, locale, asOf, note, entries, chosenCategory: null, previous: null };
    return { link, marketplace, ad, fetchStatus, analysis: await this.assessor.assess(input, async () => photos) };
  }

  private openAll(paths: Case['screenshots']): Promise<OpenedImage[]> {
    return Promise.all((paths ?? []).map(path => this.openImage(path)));
  }

  private async readAd(
    given: Case,
    marketplace: Marketplace | null,
    externalId: string | null
  ): Promise<Pick<Outcome, 'ad' | 'fetchStatus'>> {
    const { pastedText = null } = given;
    if (given.ad) return { ad: givenAd(given.ad), fetchStatus: 'fetched' };
    if (pastedText !== null || given.screenshots?.length) {
      const screenshots = (await this.openAll(given.screenshots)).map(image => image.text);
      const ad = readSupplied({ pastedText, screenshots, marketplace });
      if (!ad) throw new ApiError('nothing_readable', { message: 'No ad could be read from the text or screenshots.' });
      return { ad, fetchStatus: 'partial' };
    }
    const page = given.page ? readPage(await readFile(given.page, 'utf8'), { marketplace, externalId }) : 'blocked';
    if (typeof page !== 'string') return { ad: page, fetchStatus: 'fetched' };
    return { ad: { ...BLANK_AD, state: page === 'removed' ? page : 'live' }, fetchStatus: 'failed' };
  }
}
