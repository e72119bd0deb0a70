import type { EstimateBasis } from '../types/estimate.ts';
import type { Condition } from '../types/evidence.ts';
import type { NoRangeReason, Situation } from '../types/situation.ts';
import type { Bilingual } from '../types/wording.ts';
import type { Voice } from './voice.ts';

const NO_RANGE: Record<NoRangeReason, Bilingual> = {
  too_little: {
    fr: 'Il faut au moins deux éléments parmi le titre, le prix et une description ou une photo.',
    en: 'At least two of the title, the price and a description or photo are needed.',
  },
  currency: {
    fr: 'Nos références valent pour la France, en euros, et cette annonce est dans une autre devise.',
    en: 'Our references are for France, in euros, and this ad is in another currency.',
  },
  not_the_item: {
    fr: "L'annonce ne vend pas l'article lui-même : sa cote ne s'applique pas.",
    en: 'The ad does not sell the item itself, so its market price does not apply.',
  },
  newer_model: {
    fr: "Ce modèle est plus récent que nos références : vérifiez qu'il existe, et comparez avec son prix neuf.",
    en: 'This model is newer than our references: check that it exists, and compare with its new price.',
  },
  unknown_product: {
    fr: "Le produit n'a pas été reconnu : ajoutez au titre le type d'objet, la marque et le modèle.",
    en: 'The product was not recognised: add the kind of item, its brand and its model to the title.',
  },
};

const CONDITIONS: Record<Condition, Bilingual> = {
  sealed: { fr: "l'état neuf", en: 'new condition' },
  like_new: { fr: "l'état comme neuf", en: 'like-new condition' },
  very_good: { fr: 'le très bon état', en: 'very good condition' },
  good: { fr: 'le bon état', en: 'good condition' },
  fair: { fr: "l'état moyen", en: 'fair condition' },
  for_parts: { fr: 'la vente pour pièces', en: 'its sale for parts' },
  refurbished: { fr: 'le reconditionnement', en: 'its refurbished state' },
};

function recognised({ level }: EstimateBasis, label: Bilingual | null): Bilingual | null {
  if (level === 'language_model')
    return {
      fr: 'Fourchette proposée par le modèle de langage, faute de référence pour ce modèle.',
      en: 'Range proposed by the language model, for want of a reference for this model.',
    };
  if (level === 'successor')
    return {
      fr: 'Ce modèle est plus récent que nos références : la fourchette part du prix neuf du précédent.',
      en: "This model is newer than our references: the range starts from the previous one's new price.",
    };
  if (!label) return null;
  if (level === 'model') return { fr: `Modèle reconnu : ${label.fr}.`, en: `Model recognised: ${label.en}.` };
  return { fr: `Prix courants pour : ${label.fr}, sans le modèle exact.`, en: `Usual prices for: ${label.en}, without the exact model.` };
}

function ageOf({ ageYears, since }: NonNullable<EstimateBasis['age']>): Bilingual {
  const years = Math.round(ageYears);
  const plural = years > 1 ? 's' : '';
  const span = years < 1 ? { fr: "moins d'un an", en: 'under a year' } : { fr: `${years} an${plural}`, en: `${years} year${plural}` };
  return since === 'release'
    ? { fr: `un modèle sorti il y a ${span.fr}`, en: `a model released ${span.en} ago` }
    : { fr: `son âge (${span.fr})`, en: `its age (${span.en})` };
}

function factors(basis: EstimateBasis, voice: Voice): Bilingual[] {
  const { newPriceCents, age, mileageKm, batteryPercent, condition } = basis;
  const found: Bilingual[] = [];
  if (newPriceCents) {
    const hedge = basis.statedNewPrice ? voice.say({ fr: " (en partie d'après le vendeur)", en: " (partly on the seller's word)" }) : '';
    const amount = voice.money(newPriceCents) + hedge;
    found.push({ fr: `un prix neuf d'environ ${amount}`, en: `a new price of about ${amount}` });
  }
  if (age) found.push(ageOf(age));
  if (mileageKm) found.push({ fr: `${voice.number(mileageKm)} km`, en: `${voice.number(mileageKm)} km` });
  if (batteryPercent) found.push({ fr: `une batterie à ${batteryPercent} %`, en: `a battery at ${batteryPercent}%` });
  if (condition) found.push(CONDITIONS[condition]);
  if (basis.defects) found.push({ fr: 'les défauts signalés', en: 'the defects reported' });
  if (basis.bundle) found.push({ fr: 'ce qui est vendu avec', en: 'what comes with it' });
  if (basis.siteEstimate) found.push({ fr: "l'estimation de Leboncoin", en: "Leboncoin's own estimate" });
  return found;
}

/** What the range rests on or, with no range, why not and what would help. */
export function priceBasis({ estimate, identity, evidence, noRangeReason }: Situation, voice: Voice): string[] {
  if (!estimate) return [voice.say(NO_RANGE[noRangeReason])];
  const counted = voice.list(factors(estimate.basis, voice));
  const month = voice.month(estimate.basis.referenceDate);
  const lines = [
    recognised(estimate.basis, identity.label),
    counted ? { fr: `Pris en compte : ${counted}.`, en: `Taken into account: ${counted}.` } : null,
    evidence.signals.some(({ code }) => code === 'counterfeit')
      ? { fr: 'Cette fourchette ne vaut que pour un original.', en: 'This range holds only for an original.' }
      : null,
    {
      fr: `Prix demandés en France, estimés sur nos références (${month}).`,
      en: `Asking prices in France, estimated from our references (${month}).`,
    },
  ];
  return lines.filter(line => line !== null).map(voice.say);
}
