import type { AdState } from '@analyser/contract/schemas/enums';
import { adviceFor } from '../../knowledge/advice/signalAdvice.ts';
import { isDealBreaker, isDefect, isSeriousDefect } from '../../knowledge/advice/signalRoles.ts';
import { TOPIC_ADVICE } from '../../knowledge/advice/topicAdvice.ts';
import type { Quoted, Signal } from '../../types/evidence.ts';
import type { Situation } from '../../types/situation.ts';
import type { Bilingual } from '../../types/wording.ts';
import type { Draft } from './draft.ts';

const WORTH_FAKING_FROM_EUROS = 150;

const UNAVAILABLE: Record<Exclude<AdState, 'live'>, Bilingual> = {
  reserved: { fr: "L'article est réservé par un autre acheteur.", en: 'The item is reserved for another buyer.' },
  sold: { fr: "L'article est indiqué comme vendu.", en: 'The item is marked as sold.' },
  removed: { fr: "L'annonce a été retirée.", en: 'The ad has been removed.' },
};

/** A small fault that the ad owns up to is a point to check, not a risk. */
export const isDisclosedFlaw = (signal: Signal): boolean => isDefect(signal) && !isSeriousDefect(signal) && !signal.omittedByAd;

function headline(signal: Signal): Bilingual {
  const topic = signal.topic && TOPIC_ADVICE[signal.topic].name;
  if (signal.omittedByAd)
    return { fr: "Le vendeur admet un défaut dont l'annonce ne parlait pas.", en: 'The seller admits a defect that the ad left out.' };
  if (topic && signal.variant === 'topic')
    return { fr: `Le vendeur se contredit sur ${topic.fr}.`, en: `The seller's story changes on ${topic.en}.` };
  if (topic && signal.variant === 'dodged')
    return { fr: `Le vendeur a esquivé votre question sur ${topic.fr}.`, en: `The seller dodged your question about ${topic.en}.` };
  return adviceFor(signal).text;
}

function subjectOf(signal: Signal): string | undefined {
  if (signal.code === 'contradiction') return signal.topic ?? signal.variant;
  if (!isDefect(signal)) return undefined;
  if (signal.omittedByAd) return 'omitted';
  return isSeriousDefect(signal) ? 'serious' : 'disclosed';
}

/** The asked price is a figure, not the seller's words. */
function quotesOf(signal: Signal): Quoted[] {
  if (signal.code === 'price_too_low') return [];
  return signal.against ? [signal.against, signal] : [signal];
}

/** One finding for each kind of signal, worded after the gravest and quoting them all. A contradiction keeps to its two sides. */
export function signalDrafts(rankedSignals: Signal[]): Draft[] {
  const drafts: Draft[] = [];
  for (const signal of rankedSignals) {
    const { code, against } = signal;
    const subject = subjectOf(signal);
    const earlier = drafts.find(draft => draft.code === code && draft.subject === subject);
    if (!earlier) {
      const { why, advice } = adviceFor(signal);
      const severity = isDealBreaker(signal) ? 'danger' : 'caution';
      drafts.push({ code, subject, severity, text: headline(signal), why, advice, quotes: quotesOf(signal) });
    } else if (!against) earlier.quotes?.push(signal);
  }
  return drafts;
}

function availability({ ad }: Situation): Draft[] {
  if (ad.state === 'live') return [];
  const advice = { fr: 'Ne payez pas pour passer devant un autre acheteur.', en: 'Do not pay to jump ahead of another buyer.' };
  return [{ code: 'unavailable', severity: 'caution', text: UNAVAILABLE[ad.state], advice }];
}

function missingCover({ route }: Situation): Draft[] {
  return route.cover === 'none' ? [{ code: 'no_cover', severity: 'caution', text: route.text, why: route.why }] : [];
}

/** The seller has done nothing wrong: the risk comes from the brand, the price and buying unseen. */
function fakeExposure({ identity, buyingMethod, stakeEuros, evidence: { signals, topics } }: Situation): Draft[] {
  const purchase = topics.proof_of_purchase;
  const isCovered = (purchase && purchase.state !== 'denied') || signals.some(({ code }) => code === 'counterfeit');
  if (!identity.oftenFaked || buyingMethod !== 'delivery' || stakeEuros < WORTH_FAKING_FROM_EUROS || isCovered) return [];
  return [
    {
      code: 'often_faked',
      severity: 'caution',
      text: {
        fr: "Cet article est souvent contrefait, et vous l'achèteriez sur photos, sans facture annoncée.",
        en: 'This item is often faked, and you would be buying it from photos, with no receipt on offer.',
      },
      advice: {
        fr: 'Prenez la vérification du site si elle est proposée au paiement ; sinon, préférez le voir en main propre.',
        en: "Take the site's item verification if the checkout offers it; otherwise, prefer to see it in person.",
      },
    },
  ];
}

export function risks(situation: Situation): Draft[] {
  const signals = situation.evidence.signals.filter(signal => !isDisclosedFlaw(signal));
  return [...availability(situation), ...signalDrafts(signals), ...fakeExposure(situation), ...missingCover(situation)];
}
