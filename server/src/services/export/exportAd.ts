import { adSchema, type Ad } from '@analyser/contract/schemas/ad';
import type { SellerEntry } from '@analyser/contract/schemas/entry';
import type { Report } from '@analyser/contract/schemas/report';
import type { AdRow, MediaRow } from '../../db/tables/ads.ts';
import type { WholeAd } from '../../repositories/archive.ts';
import { presentAd, presentEntry } from '../ads/presentAd.ts';
import { presentReport } from '../reports/presentReport.ts';

export interface ExportedImage extends Pick<MediaRow, 'reading' | 'readText'> {
  /** From the root of the archive. */
  file: string;
}

export interface ExportedAd extends Ad, Pick<AdRow, 'description' | 'sellerName' | 'photosCount' | 'siteDetails' | 'note'> {
  screenshots: ExportedImage[];
  entries: (Omit<SellerEntry, 'images'> & { images: ExportedImage[] })[];
  reports: Report[];
}

export const imageFile = (imageId: string): string => `images/${imageId}.jpg`;

export function exportAd(ad: WholeAd): ExportedAd {
  const { description, sellerName, photosCount, siteDetails, note } = ad;
  const imagesOf = (entryId: string | null): ExportedImage[] =>
    ad.images
      .filter(image => image.sellerEntryId === entryId)
      .map(({ id, reading, readText }) => ({ file: imageFile(id), reading, readText }));
  return {
    ...adSchema.parse(presentAd(ad)),
    ...{ description, sellerName, photosCount, siteDetails, note },
    screenshots: imagesOf(null),
    entries: ad.entries.map(entry => ({ ...presentEntry(entry), images: imagesOf(entry.id) })),
    reports: ad.versions.map(presentReport),
  };
}
