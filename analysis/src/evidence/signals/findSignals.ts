import type { Signal } from '../../types/evidence.ts';
import { oldestFirst, rankOf } from '../chronology.ts';
import type { Deal } from '../deal.ts';
import { advancePayment } from './advancePayment.ts';
import { asksSensitiveData } from './asksSensitiveData.ts';
import { counterfeit } from './counterfeit.ts';
import { defect } from './defect.ts';
import { earlyConfirmation } from './earlyConfirmation.ts';
import { externalLink } from './externalLink.ts';
import { hiddenDealer } from './hiddenDealer.ts';
import { lockedDevice } from './lockedDevice.ts';
import { missingPapers } from './missingPapers.ts';
import { notTheItem } from './notTheItem.ts';
import { offPlatformContact } from './offPlatformContact.ts';
import { offPlatformPayment } from './offPlatformPayment.ts';
import { pressure } from './pressure.ts';
import { refusesVerification } from './refusesVerification.ts';
import { sellerAway } from './sellerAway.ts';

const RULES = [
  offPlatformPayment,
  advancePayment,
  externalLink,
  asksSensitiveData,
  earlyConfirmation,
  offPlatformContact,
  sellerAway,
  pressure,
  refusesVerification,
  counterfeit,
  lockedDevice,
  missingPapers,
  notTheItem,
  hiddenDealer,
  defect,
];

/** Each defect and each missing paper is a finding of its own. Any other signal counts once for a source. */
function keyOf(signal: Signal): string {
  const detail = { defect: signal.quote, missing_papers: signal.variant }[signal.code as string];
  return [signal.code, rankOf(signal), detail].join(' ');
}

const weightOf = ({ firm, variant }: Signal): number => (firm ? 2 : 0) + (variant === 'other' ? 0 : 1);

export function findSignals(deal: Deal): Signal[] {
  const strongest = new Map<string, Signal>();
  for (const signal of RULES.flatMap(rule => rule(deal))) {
    const kept = strongest.get(keyOf(signal));
    if (!kept || weightOf(signal) > weightOf(kept)) strongest.set(keyOf(signal), signal);
  }
  return oldestFirst([...strongest.values()]);
}
