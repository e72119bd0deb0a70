import type { AdPreview, ReviewedContent, SuppliedContent } from '@analyser/contract/schemas/ad';
import type { Api, ApiInput } from '@analyser/contract/schemas/api';
import type { BuyingMethod } from '@analyser/contract/schemas/enums';
import type { Finding } from '@analyser/contract/schemas/finding';
import type { Report } from '@analyser/contract/schemas/report';
import { hasContent, hasWork, type Draft } from '../../stores/draftsStore';
import { correctionsOf } from '../../utils/corrections';
import { refusalOf } from '../../utils/errors';
import type { DraftService } from '../drafts/DraftService';
import type { PhotoService, UploadListener } from '../photos/PhotoService';
import type { AdRecordService } from './AdRecordService';

export type AdEdit = Omit<ApiInput<'updateAd'>, 'adId'>;

const unlessBlank = (text: string): string | undefined => (text.trim() ? text : undefined);

/** What a buyer does to an ad. A draft is cleared only once the server has taken it. */
export class AdService {
  constructor(
    private readonly api: Api,
    private readonly records: AdRecordService,
    private readonly drafts: DraftService,
    private readonly photos: PhotoService
  ) {}

  /** Shows the cached ad at once, then the server's. */
  async load(adId: string): Promise<void> {
    await this.records.openCached(adId);
    try {
      this.records.receive(await this.api.getAd({ adId }));
    } catch (error) {
      if (refusalOf(error) === 'not_found') this.records.forget([adId]);
      throw error;
    }
  }

  loadVersion(reportId: string): Promise<Report> {
    return this.api.getReport({ reportId });
  }

  async preview(url: string, draft: Pick<Draft, 'text' | 'photoIds'>): Promise<AdPreview> {
    return this.api.previewAd({ url, ...(await this.suppliedContent(draft)) });
  }

  async create(url: string, buyingMethod: BuyingMethod): Promise<string> {
    const draft = this.drafts.get('new');
    const content = hasContent(draft) ? await this.reviewedContent(draft) : undefined;
    const reply = await this.api.createAd({
      idempotencyKey: draft.idempotencyKey,
      url,
      buyingMethod,
      note: unlessBlank(draft.note),
      content,
    });
    this.records.receive(reply);
    this.drafts.clear('new');
    return reply.detail.ad.id;
  }

  /** For a link that the buyer already has: an ad that waits for its text takes the draft's. Typed work is never dropped. */
  handDraftTo(adId: string): void {
    if (!hasWork(this.drafts.get('new'))) this.drafts.clear('new');
    else if (this.records.needsContent(adId) && !hasContent(this.drafts.get(`content/${adId}`))) this.drafts.move('new', `content/${adId}`);
  }

  async supplyContent(adId: string): Promise<void> {
    const draft = this.drafts.get(`content/${adId}`);
    const content = await this.reviewedContent(draft);
    this.records.receive(await this.api.supplyContent({ adId, idempotencyKey: draft.idempotencyKey, content }));
    this.drafts.clear(`content/${adId}`);
  }

  async edit(adId: string, edit: AdEdit): Promise<void> {
    this.records.receive(await this.api.updateAd({ adId, ...edit }));
  }

  /** A version has one successor, so its id makes a resend harmless. */
  async reassess(adId: string): Promise<void> {
    const idempotencyKey = this.records.latestVersionId(adId) ?? adId;
    this.records.receive(await this.api.reassess({ adId, idempotencyKey }));
  }

  /** Gives the payment traps found in the entry. */
  async addEntry(adId: string, onUpload: UploadListener): Promise<Finding[]> {
    const { idempotencyKey, text, photoIds } = this.drafts.get(`entry/${adId}`);
    const imageIds = await this.photos.upload(photoIds, onUpload);
    const reply = await this.api.addEntry({ adId, idempotencyKey, text: unlessBlank(text), imageIds });
    this.records.receive(reply);
    this.drafts.clear(`entry/${adId}`);
    return reply.warnings;
  }

  async deleteEntry(adId: string, entryId: string): Promise<void> {
    this.records.receive(await this.api.deleteEntry({ adId, entryId }));
  }

  async delete(adId: string): Promise<void> {
    try {
      this.records.receiveBalance((await this.api.deleteAd({ adId })).credits);
    } catch (error) {
      if (refusalOf(error) !== 'not_found') throw error;
    }
    this.records.forget([adId]);
  }

  private async suppliedContent({ text, photoIds }: Pick<Draft, 'text' | 'photoIds'>): Promise<SuppliedContent> {
    return { pastedText: unlessBlank(text), imageIds: await this.photos.upload(photoIds) };
  }

  private async reviewedContent(draft: Draft): Promise<ReviewedContent> {
    return { ...(await this.suppliedContent(draft)), ...correctionsOf(draft).values };
  }
}
