import { fold } from '../text/fold.ts';
import type { Proposals } from '../types/analysis.ts';
import type { Estimate } from '../types/estimate.ts';
import { SIGNAL_VARIANTS, type Evidence, type Quoted } from '../types/evidence.ts';
import type { Passage } from '../types/passage.ts';

const SHORTEST_QUOTE = 4;
const WIDEST_RANGE = 5;

/** The seller's own run of text behind a proposed quote, forgiving case, accents and line breaks. */
function locate(quote: string, passages: Passage[]): Quoted | null {
  const flatten = (text: string): string => fold(text).replace(/\s/g, ' ');
  const wanted = flatten(quote.normalize().trim());
  if (wanted.length < SHORTEST_QUOTE) return null;
  for (const { speaker, text, source } of passages) {
    const start = speaker === 'seller' ? flatten(text).indexOf(wanted) : -1;
    if (start >= 0) return { quote: text.slice(start, start + wanted.length), source, proposed: true };
  }
  return null;
}

/** Proposals only add to the evidence, and none is firm: alone, a language model cannot make a verdict a pass. */
export function withProposedEvidence(evidence: Evidence, passages: Passage[], proposals: Proposals | undefined): Evidence {
  if (!proposals) return evidence;
  const signals = [...evidence.signals];
  const topics = { ...evidence.topics };
  for (const { code, quote } of proposals.signals) {
    const quoted = code === 'price_too_low' || signals.some(signal => signal.code === code) ? null : locate(quote, passages);
    if (quoted) signals.push({ ...quoted, code, variant: SIGNAL_VARIANTS[code][0], firm: false });
  }
  for (const { topic, state, quote } of proposals.topics) {
    const quoted = locate(quote, passages);
    if (quoted) topics[topic] ??= { ...quoted, state };
  }
  return { ...evidence, signals, topics };
}

/** A proposed range stands only where the catalogue knows no model. The catalogue's floor stays, so no signal is lost. */
export function withProposedRange(estimate: Estimate | null, proposals: Proposals | undefined, asOf: string): Estimate | null {
  const range = proposals?.range;
  if (!range || estimate?.basis.level === 'model') return estimate;
  if (range.lowCents <= 0 || range.lowCents > range.highCents || range.highCents > range.lowCents * WIDEST_RANGE) return estimate;
  return {
    ...range,
    confidence: 'low',
    floorCents: estimate?.floorCents ?? null,
    basis: { level: 'language_model', referenceDate: asOf.slice(0, 7) },
  };
}
