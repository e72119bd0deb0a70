import { isRunning } from '@analyser/contract/rules/reportStates';
import type { Api } from '@analyser/contract/schemas/api';
import type { Stores } from '../../stores/createStores';
import { canSync } from '../../stores/deviceStore';
import { refusalOf } from '../../utils/errors';
import type { AdService } from './AdService';

const SHORTEST_WAIT_MS = 80;
const LONGEST_WAIT_MS = 2_000;
const SLOWDOWN = 1.2;

/** Follows every running report while the app is in the foreground: eagerly at first, as most take a fraction of a second. */
export class ReportPoller {
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly api: Api,
    private readonly stores: Pick<Stores, 'ads' | 'device'>,
    private readonly ads: AdService
  ) {}

  /** Gives the function that stops it. */
  start(): () => void {
    const followNew = (): void => {
      for (const adId of this.awaitedAdIds()) if (!this.timers.has(adId)) this.schedule(adId, SHORTEST_WAIT_MS);
    };
    const subscriptions = [this.stores.ads.subscribe(followNew), this.stores.device.subscribe(followNew)];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.timers.forEach(timer => clearTimeout(timer));
      this.timers.clear();
    };
  }

  private awaitedAdIds(): string[] {
    if (!canSync(this.stores.device.getState())) return [];
    return this.stores.ads.getState().ads.flatMap(ad => (isRunning(ad.latestStatus) ? ad.id : []));
  }

  private schedule(adId: string, waitMs: number): void {
    const poll = async (): Promise<void> => {
      const nextWaitMs = await this.check(adId).then(
        () => Math.min(waitMs * SLOWDOWN, LONGEST_WAIT_MS),
        () => LONGEST_WAIT_MS
      );
      const isFollowed = this.timers.delete(adId);
      if (isFollowed && this.awaitedAdIds().includes(adId)) this.schedule(adId, nextWaitMs);
    };
    this.timers.set(adId, setTimeout(poll, waitMs));
  }

  private async check(adId: string): Promise<void> {
    const reportId = this.stores.ads.getState().details[adId]?.versions[0]?.id;
    if (!reportId || !(await this.isStillRunning(reportId))) await this.ads.load(adId);
  }

  private async isStillRunning(reportId: string): Promise<boolean> {
    try {
      return isRunning((await this.api.getReportStatus({ reportId })).status);
    } catch (error) {
      if (refusalOf(error) === 'not_found') return false;
      throw error;
    }
  }
}
