import type { ReportStatus, Trigger } from '../schemas/enums.ts';
import type { ReportInputs } from '../schemas/report.ts';

export const isRunning = (status: ReportStatus): boolean => status === 'queued' || status === 'analyzing';

/** Why a new version would be made, or null when nothing is new since the latest one. */
export function nextTrigger(latest: { status: ReportStatus; inputs: ReportInputs }, current: ReportInputs): Trigger | null {
  const { status, inputs } = latest;
  if (status === 'failed') return 'retry';
  if (inputs.buyingMethod !== current.buyingMethod) return 'method_change';
  const unchanged =
    inputs.category === current.category &&
    inputs.title === current.title &&
    inputs.askedPriceCents === current.askedPriceCents &&
    inputs.entryIds.join() === current.entryIds.join();
  return unchanged ? null : 'seller_info';
}
