import { toMajorUnits } from '@analyser/contract/rules/money';
import { isSeriousDefect, rankSignals } from '../knowledge/advice/signalRoles.ts';
import { fold } from '../text/fold.ts';
import type { AnalysisInput } from '../types/analysis.ts';
import type { Signal } from '../types/evidence.ts';
import type { Passage } from '../types/passage.ts';
import type { Situation } from '../types/situation.ts';
import { chooseRoute } from './chooseRoute.ts';
import { readNote } from './readNote.ts';
import { tailorProduct } from './tailorProduct.ts';

type Findings = Pick<Situation, 'identity' | 'evidence' | 'estimate' | 'noRangeReason'>;

const ODDLY_CHEAP = { share: 0.6, gapCents: 5_000 };

const foldedWords = (passages: Passage[]): string =>
  fold(passages.map(({ label, text }) => (label ? `${label}: ${text}` : text)).join('\n'));

function priceSignals(askedCents: number | null, { estimate, evidence }: Findings): Signal[] {
  // A gift is not a price, and a serious fault explains any discount.
  if (
    !askedCents ||
    askedCents >= (estimate?.floorCents ?? 0) ||
    evidence.signals.some(signal => isSeriousDefect(signal) && !signal.proposed)
  )
    return [];
  const { quote, source } = evidence.agreedPrice ?? { quote: `${toMajorUnits(askedCents)} €`, source: { kind: 'ad' } };
  return [{ code: 'price_too_low', variant: 'other', firm: true, quote, source }];
}

function isFarBelow(askedCents: number | null, { estimate }: Findings): boolean {
  if (!askedCents || !estimate) return false;
  return askedCents < estimate.lowCents * ODDLY_CHEAP.share && estimate.lowCents - askedCents >= ODDLY_CHEAP.gapCents;
}

/** Sets what the earlier stages found against the buyer's own circumstances: site, method, money at stake and note. */
export function describeSituation(input: AnalysisInput, passages: Passage[], findings: Findings): Situation {
  const { ad, marketplace, buyingMethod, asOf } = input;
  const { identity, evidence, estimate } = findings;
  const askedCents = evidence.agreedPrice?.cents ?? ad.askedPriceCents;
  const stakeEuros = toMajorUnits(askedCents ?? estimate?.lowCents ?? 0);

  const sellerPassages = passages.filter(passage => passage.speaker === 'seller');
  const sellerWords = foldedWords(sellerPassages);
  const adWords = foldedWords(sellerPassages.filter(passage => passage.source.kind === 'ad'));
  const product = tailorProduct({ identity, buyingMethod, asOf, stakeEuros, adWords, sellerWords, topics: evidence.topics });
  const deal = { ad, marketplace, buyingMethod, stakeEuros, product };
  const signals = rankSignals([...evidence.signals, ...priceSignals(askedCents, findings)]);

  return {
    ...findings,
    ...deal,
    asOf,
    askedCents,
    evidence: { ...evidence, signals },
    isOddlyCheap: !signals.length && isFarBelow(askedCents, findings),
    route: chooseRoute(deal),
    note: readNote(input.note, sellerWords, evidence.topics),
    photoRemarks: input.proposals?.photoRemarks ?? [],
  };
}
