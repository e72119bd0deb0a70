import type { Api } from '@analyser/contract/schemas/api';
import type { DraftsStore } from '../../stores/draftsStore';
import { filterRecord } from '../../utils/collections';
import { createQueue } from '../../utils/createQueue';
import type { AdRecordService } from './AdRecordService';

type Ticks = Record<string, boolean>;

/** A tick is a draft until the server has it. One that could not be saved waits for the buyer: nothing is resent silently. */
export class ChecklistService {
  private readonly inOrder = createQueue();

  constructor(
    private readonly api: Api,
    private readonly store: DraftsStore,
    private readonly records: AdRecordService
  ) {}

  tick(adId: string, key: string, checked: boolean): Promise<void> {
    this.editUnsaved(adId, unsaved => ({ ...unsaved, [key]: checked }));
    return this.save(adId, { [key]: checked });
  }

  saveUnsaved(adId: string): Promise<void> {
    return this.save(adId, this.store.getState().ticks[adId] ?? {});
  }

  private save(adId: string, sent: Ticks): Promise<void> {
    return this.inOrder(async () => {
      const ticks = Object.entries(sent).map(([key, checked]) => ({ key, checked }));
      this.records.receive(await this.api.setTicks({ adId, ticks }));
      this.editUnsaved(adId, unsaved => filterRecord(unsaved, (key, checked) => sent[key] !== checked));
    });
  }

  private editUnsaved(adId: string, edit: (unsaved: Ticks) => Ticks): void {
    this.store.setState(({ ticks }) => ({ ticks: { ...ticks, [adId]: edit(ticks[adId] ?? {}) } }));
  }
}
