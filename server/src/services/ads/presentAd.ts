import type { Ad, AdDetail } from '@analyser/contract/schemas/ad';
import type { SellerEntry, StoredImage } from '@analyser/contract/schemas/entry';
import type { EntryRow } from '../../db/tables/ads.ts';
import type { AdDetailRow } from '../../repositories/adDetails.ts';
import type { ListedAd } from '../../repositories/ads.ts';
import { presentImage } from '../media/presentImage.ts';
import type { UrlSigner } from '../media/UrlSigner.ts';
import { presentReport, presentVersion } from '../reports/presentReport.ts';

/** The response schema drops the columns that are not part of the API. */
export function presentAd(ad: ListedAd): Ad {
  return { ...ad, createdAt: ad.createdAt.toISOString(), updatedAt: ad.updatedAt.toISOString() };
}

export function presentEntry({ id, text, usedInReportVersion, createdAt }: EntryRow): Omit<SellerEntry, 'images'> {
  return { id, text, usedInReportVersion, createdAt: createdAt.toISOString() };
}

export function presentAdDetail({ owner, readyReport, versions, entries, images, ...ad }: AdDetailRow, signer: UrlSigner): AdDetail {
  const imagesOf = (entryId: string | null): StoredImage[] =>
    images.filter(image => image.sellerEntryId === entryId).map(image => presentImage(image, signer));
  return {
    ad: presentAd(ad),
    description: ad.description,
    sellerName: ad.sellerName,
    photosCount: ad.photosCount,
    note: ad.note,
    screenshots: imagesOf(null),
    versions: versions.map(presentVersion),
    report: readyReport && presentReport(readyReport),
    entries: entries.map(entry => ({ ...presentEntry(entry), images: imagesOf(entry.id) })),
  };
}
