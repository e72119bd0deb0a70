import { LIMITS } from '@analyser/contract/rules/limits';
import { isRunning } from '@analyser/contract/rules/reportStates';
import { eventually } from './buyer.ts';

/** A whole backlog may be ahead of this account's reports. */
const PATIENCE_MS = 240_000;

async function settledDetails(api, cursor = undefined) {
  const { ads, nextCursor } = await eventually(async () => {
    const page = await api.listAds({ cursor, limit: LIMITS.detailsPerRequest });
    return !page.ads.some(ad => isRunning(ad.latestStatus)) && page;
  }, PATIENCE_MS);
  const { details } = await api.getAdDetails({ adIds: ads.map(ad => ad.id) });
  return nextCursor ? [...details, ...(await settledDetails(api, nextCursor))] : details;
}

/**
 * Waits for all of an account's reports to end, and returns its ads in full. On the way it checks that each report
 * was paid for once, that each failed one was refunded once, and that the balance equals the ledger.
 */
export async function auditedAds(api) {
  const details = await settledDetails(api);
  const { credits, entries } = await api.getLedger();

  const posted = {};
  for (const { reportId, delta } of entries) if (reportId) (posted[reportId] ??= []).push(delta);
  const due = details.flatMap(detail => detail.versions).map(({ id, status }) => [id, status === 'ready' ? [-1] : [-1, 1]]);
  expect(posted).toEqual(Object.fromEntries(due));
  expect(credits).toBe(entries.reduce((sum, { delta }) => sum + delta, 0));
  return details;
}
