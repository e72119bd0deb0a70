import { eq } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import { ads, mediaFiles, sellerEntries, type AdRow, type EntryRow, type MediaRow } from '../db/tables/ads.ts';
import { purchases, type PurchaseRow } from '../db/tables/credits.ts';
import { reports } from '../db/tables/reports.ts';
import { found } from './found.ts';
import { WITH_CHECKLIST, type ReportWithChecklist } from './reports.ts';

export interface Inventory {
  ads: Pick<AdRow, 'id' | 'title' | 'url' | 'createdAt'>[];
  images: Pick<MediaRow, 'id' | 'storageKey'>[];
  purchases: PurchaseRow[];
}

export interface WholeAd extends AdRow {
  versions: ReportWithChecklist[];
  entries: EntryRow[];
  images: MediaRow[];
}

export async function takeInventory(tx: Tx): Promise<Inventory> {
  return {
    ads: await tx.select({ id: ads.id, title: ads.title, url: ads.url, createdAt: ads.createdAt }).from(ads).orderBy(ads.createdAt),
    images: await tx.select({ id: mediaFiles.id, storageKey: mediaFiles.storageKey }).from(mediaFiles),
    purchases: await tx.select().from(purchases).orderBy(purchases.createdAt),
  };
}

export async function requireWholeAd(tx: Tx, adId: string): Promise<WholeAd> {
  const ad = await tx.query.ads.findFirst({
    where: eq(ads.id, adId),
    with: {
      versions: { with: WITH_CHECKLIST, orderBy: reports.version },
      entries: { orderBy: sellerEntries.sequence },
      images: { orderBy: mediaFiles.position },
    },
  });
  return found(ad);
}
