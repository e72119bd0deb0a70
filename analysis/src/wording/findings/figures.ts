import type { Evidence } from '../../types/evidence.ts';
import type { Fact, FactName } from '../../types/passage.ts';
import type { Situation } from '../../types/situation.ts';
import type { Voice } from '../voice.ts';
import type { Draft } from './draft.ts';

export const TIRED_BATTERY_PERCENT = 85;
const HEAVY_USE_KM_A_YEAR = 25_000;
const POORLY_RATED = { score: 0.8, count: 3 };

const latestFact = ({ facts }: Evidence, name: FactName): Fact | undefined => facts.findLast(fact => fact.name === name);

export const batteryPercent = (evidence: Evidence): number | null => Number(latestFact(evidence, 'battery_percent')?.value) || null;

function tiredBattery({ evidence }: Situation): Draft[] {
  const battery = latestFact(evidence, 'battery_percent');
  if (!battery || Number(battery.value) >= TIRED_BATTERY_PERCENT || evidence.topics.battery_health?.state === 'denied') return [];
  const percent = Number(battery.value);
  const text = {
    fr: `À ${percent} %, la batterie approche de son remplacement.`,
    en: `At ${percent}%, the battery is nearing replacement.`,
  };
  const advice = {
    fr: 'Comptez une batterie neuve dans votre budget, et dites-le en négociant.',
    en: 'Allow for a new battery in your budget, and say so when you bargain.',
  };
  return [{ code: 'tired_battery', text, advice, quotes: [battery] }];
}

export function yearlyMileage({ evidence, identity, product, asOf }: Situation): { km: number; fact: Fact } | null {
  const fact = latestFact(evidence, 'mileage_km');
  if (!fact || identity.year === null || product.handling !== 'vehicle') return null;
  const years = Math.max(1, Number(asOf.slice(0, 4)) - identity.year);
  return { km: Math.round(Number(fact.value) / years / 1000) * 1000, fact };
}

function lowPrice(situation: Situation): Draft[] {
  if (!situation.isOddlyCheap) return [];
  const text = { fr: "L'annonce ne dit pas pourquoi le prix est si bas.", en: 'The ad does not say why the price is so low.' };
  const advice = {
    fr: "Demandez l'âge, la référence exacte et l'origine de l'article.",
    en: "Ask for the item's age, its exact model and where it came from.",
  };
  return [{ code: 'oddly_cheap', text, advice }];
}

function heavyUse(situation: Situation, voice: Voice): Draft[] {
  const mileage = yearlyMileage(situation);
  if (!mileage || mileage.km < HEAVY_USE_KM_A_YEAR) return [];
  const km = voice.number(mileage.km);
  return [
    {
      code: 'heavy_use',
      text: { fr: `Environ ${km} km par an : c'est un usage intensif.`, en: `About ${km} km a year is heavy use.` },
      advice: {
        fr: "Vérifiez que l'entretien a suivi les kilomètres, pas seulement les années.",
        en: 'Check that servicing kept up with the distance, not only with the years.',
      },
      quotes: [mileage.fact],
    },
  ];
}

function highPrice({ askedCents, estimate }: Situation, voice: Voice): Draft[] {
  if (!askedCents || !estimate || askedCents <= estimate.highCents) return [];
  const gap = voice.money(askedCents - estimate.highCents);
  return [
    {
      code: 'overpriced',
      severity: 'caution',
      text: { fr: `Le prix dépasse de ${gap} le haut de la fourchette.`, en: `The price is ${gap} above the top of the range.` },
    },
  ];
}

function poorRating({ ad: { sellerRating } }: Situation): Draft[] {
  if (!sellerRating || sellerRating.count < POORLY_RATED.count || sellerRating.score >= POORLY_RATED.score) return [];
  return [
    {
      code: 'poorly_rated',
      severity: 'caution',
      text: { fr: 'Le compte du vendeur est noté sous 4/5.', en: "The seller's account is rated below 4/5." },
      advice: { fr: 'Lisez ses avis négatifs les plus récents.', en: 'Read their most recent negative reviews.' },
    },
  ];
}

/** What the ad's own figures say, once set against what is usual. */
export function tellingFigures(situation: Situation, voice: Voice): Draft[] {
  return [
    ...highPrice(situation, voice),
    ...lowPrice(situation),
    ...tiredBattery(situation),
    ...heavyUse(situation, voice),
    ...poorRating(situation),
  ];
}
