import { TOPIC_ADVICE } from '../../knowledge/advice/topicAdvice.ts';
import { TOPICS, type Quoted } from '../../types/evidence.ts';
import type { Decision, Situation } from '../../types/situation.ts';
import type { Voice } from '../voice.ts';
import type { Draft } from './draft.ts';
import { tellingFigures } from './figures.ts';
import { isDisclosedFlaw, signalDrafts } from './risks.ts';

const WEAK_POINTS_AT_MOST = 3;

function fromNote({ note, askedCents, ad }: Situation, voice: Voice): Draft[] {
  if (!note) return [];
  const drafts: Draft[] = [];
  const quotes: Quoted[] = [{ source: { kind: 'note' }, quote: note.text }];
  if (note.budgetCents && askedCents && askedCents > note.budgetCents && ad.currency === 'EUR') {
    const [gap, budget] = [askedCents - note.budgetCents, note.budgetCents].map(cents => voice.money(cents));
    const text = { fr: `Le prix dépasse de ${gap} votre budget de ${budget}.`, en: `The price is ${gap} over your budget of ${budget}.` };
    drafts.push({ code: 'over_budget', severity: 'caution', text, quotes });
  }
  const open = note.wishes.filter(wish => !wish.answered);
  if (open.length) {
    const names = voice.list(open.map(wish => wish.name));
    const text = {
      fr: `Le vendeur n'a rien dit sur ce qui compte pour vous : ${names}.`,
      en: `The seller has said nothing on what matters to you: ${names}.`,
    };
    drafts.push({ code: 'open_wish', text, quotes });
  }
  return drafts;
}

/** A bad answer that a signal already quotes is not repeated. */
function deniedTopics({ evidence: { topics, signals } }: Situation): Draft[] {
  return TOPICS.flatMap(topic => {
    const denied = topics[topic];
    if (denied?.state !== 'denied' || signals.some(({ quote }) => quote.includes(denied.quote) || denied.quote.includes(quote))) return [];
    return {
      code: 'denied',
      subject: topic,
      severity: 'caution',
      text: TOPIC_ADVICE[topic].denied,
      why: TOPIC_ADVICE[topic].why,
      quotes: [denied],
    };
  });
}

function handover({ buyingMethod, route, evidence: { remarks } }: Situation): Draft[] {
  if (buyingMethod === 'delivery' && remarks.pickup_only) {
    const text = {
      fr: 'Vous voulez une livraison, mais le vendeur annonce une remise en main propre.',
      en: 'You want a delivery, but the seller offers a handover in person.',
    };
    return [{ code: 'method_mismatch', severity: 'caution', text, quotes: [remarks.pickup_only] }];
  }
  if (buyingMethod === 'pickup' && remarks.delivery_only) {
    const text = {
      fr: "Vous voulez une remise en main propre, mais le vendeur ne propose que l'envoi.",
      en: 'You want to collect, but the seller only offers to send it.',
    };
    return [{ code: 'method_mismatch', severity: 'caution', text, quotes: [remarks.delivery_only] }];
  }
  return route.cover === 'unsure' ? [{ code: 'unsure_cover', severity: 'caution', text: route.text, why: route.why }] : [];
}

function pastRepair({ evidence: { remarks } }: Situation): Draft[] {
  if (!remarks.past_repair) return [];
  const advice = {
    fr: 'Demandez la facture, qui dit quand, par qui et avec quelles pièces.',
    en: 'Ask for the invoice, which says when, by whom and with which parts.',
  };
  return [
    {
      code: 'past_repair',
      text: { fr: 'Une pièce a été réparée ou remplacée.', en: 'A part has been repaired or replaced.' },
      advice,
      quotes: [remarks.past_repair],
    },
  ];
}

function photos({ ad, photoRemarks }: Situation): Draft[] {
  const remarks = photoRemarks.map(({ source, remark, showsDamage }, index): Draft => ({
    code: 'photo_remark',
    subject: String(index),
    severity: showsDamage ? 'caution' : 'info',
    text: showsDamage
      ? {
          fr: `Photo ${index + 1} : le modèle de langage croit voir un dommage.`,
          en: `Photo ${index + 1}: the language model thinks it sees damage.`,
        }
      : {
          fr: `Photo ${index + 1} : ce que le modèle de langage croit voir.`,
          en: `Photo ${index + 1}: what the language model thinks it sees.`,
        },
    // As a citation, the remark is erased with the entry that it describes.
    quotes: [{ source, quote: remark, proposed: true }],
  }));
  return ad.photosCount === 0
    ? [...remarks, { code: 'no_photo', text: { fr: "L'annonce n'a aucune photo.", en: 'The ad has no photo.' } }]
    : remarks;
}

function weakPoints({ product }: Situation): Draft[] {
  return product.weakPoints.slice(0, WEAK_POINTS_AT_MOST).map(({ id, text, why }) => ({ code: 'weak_point', subject: id, text, why }));
}

export function pointsToCheck(situation: Situation, { verdict }: Decision, voice: Voice): Draft[] {
  const admitted = [...signalDrafts(situation.evidence.signals.filter(isDisclosedFlaw)), ...deniedTopics(situation), ...photos(situation)];
  if (verdict === 'pass') return admitted;
  return [
    ...admitted,
    ...fromNote(situation, voice),
    ...handover(situation),
    ...tellingFigures(situation, voice),
    ...weakPoints(situation),
    ...pastRepair(situation),
  ];
}
