import { isDefect } from '../../knowledge/advice/signalRoles.ts';
import { TOPIC_ADVICE } from '../../knowledge/advice/topicAdvice.ts';
import { TOPICS, type Condition, type Evidence, type RemarkCode, type Topic } from '../../types/evidence.ts';
import type { Decision, Situation } from '../../types/situation.ts';
import type { Bilingual } from '../../types/wording.ts';
import type { Voice } from '../voice.ts';
import type { Draft } from './draft.ts';
import { topicsOfInterest } from './unconfirmed.ts';
import { batteryPercent, TIRED_BATTERY_PERCENT, yearlyMileage } from './figures.ts';

/** An older item is not weighed against a new one. */
const RECENT_YEARS = 3;
const LIGHT_USE_KM_A_YEAR = 8_000;
const WELL_RATED = { score: 0.9, count: 5 };

const FRESH_CONDITIONS: Partial<Record<Condition, Bilingual>> = {
  sealed: { fr: "L'article est annoncé neuf.", en: 'The item is advertised as new.' },
  like_new: { fr: "L'article est annoncé proche du neuf.", en: 'The item is advertised as nearly new.' },
};

const WELCOME_REMARKS: [RemarkCode, Bilingual][] = [
  [
    'offers_test',
    { fr: "Le vendeur propose de vous laisser vérifier avant l'achat.", en: 'The seller offers to let you check before buying.' },
  ],
  ['first_owner', { fr: 'Le vendeur dit être le premier propriétaire.', en: 'The seller says they are the first owner.' }],
  ['no_damage', { fr: "Le vendeur s'engage par écrit sur l'état.", en: 'The seller commits in writing to its condition.' }],
];

function fairPrice(situation: Situation, voice: Voice): Draft[] {
  const { askedCents, estimate, evidence } = situation;
  if (!askedCents || !estimate || askedCents > estimate.highCents) return [];
  if (situation.isOddlyCheap || evidence.signals.some(({ code }) => code === 'price_too_low')) return [];
  const asked = voice.money(askedCents);
  const place = askedCents < estimate.lowCents ? { fr: 'sous', en: 'below' } : { fr: 'dans', en: 'within' };
  const { level, newPriceCents = 0, statedNewPrice, age } = estimate.basis;
  const saving = Math.round(20 * (1 - askedCents / newPriceCents)) * 5;
  const tellsSaving = level === 'model' && !statedNewPrice && saving > 0 && (age?.ageYears ?? 0) <= RECENT_YEARS;
  const against = tellsSaving
    ? voice.say({ fr: `, environ ${saving} % sous le prix neuf`, en: `, about ${saving}% under the new price` })
    : '';
  const text = {
    fr: `À ${asked}, le prix est ${place.fr} la fourchette estimée${against}.`,
    en: `At ${asked}, the price is ${place.en} the estimated range${against}.`,
  };
  return [{ code: 'fair_price', text, quotes: evidence.agreedPrice ? [evidence.agreedPrice] : [] }];
}

/** An image that contradicts the ad is no strength, whatever else it shows. */
function shownTopics({ topics, signals }: Evidence): Draft[] {
  const doubted = signals.flatMap(({ code, source }) => (code === 'contradiction' && source.kind === 'entry' ? source.entryId : []));
  return TOPICS.flatMap(topic => {
    const shown = topics[topic];
    if (shown?.state !== 'shown' || (shown.source.kind === 'entry' && doubted.includes(shown.source.entryId))) return [];
    const { name } = TOPIC_ADVICE[topic];
    return {
      code: 'shown',
      subject: topic,
      text: { fr: `Une image du vendeur montre ${name.fr}.`, en: `An image from the seller shows ${name.en}.` },
      advice: {
        fr: "Une image peut être retouchée ou empruntée : comparez-la à l'article.",
        en: 'An image can be edited or borrowed: compare it with the item.',
      },
      quotes: [shown],
    };
  });
}

function assetOf(topic: Topic, evidence: Evidence): Bilingual | null {
  const percent = topic === 'battery_health' && batteryPercent(evidence);
  if (!percent) return TOPIC_ADVICE[topic].asset;
  return percent < TIRED_BATTERY_PERCENT ? null : { fr: `une batterie à ${percent} %`, en: `a battery at ${percent}%` };
}

function claimedAssets(situation: Situation, voice: Voice): Draft[] {
  const { evidence } = situation;
  const claims = topicsOfInterest(situation).flatMap(topic => {
    const [claim, asset] = [evidence.topics[topic], assetOf(topic, evidence)];
    return claim?.state === 'claimed' && asset ? { claim, asset } : [];
  });
  if (!claims.length || evidence.signals.some(({ code }) => code === 'contradiction')) return [];
  const assets = voice.list(claims.map(({ asset }) => asset));
  const text = { fr: `Le vendeur annonce ${assets}.`, en: `The seller reports ${assets}.` };
  return [{ code: 'claimed_assets', text, quotes: claims.map(({ claim }) => claim) }];
}

function lightUse(situation: Situation, voice: Voice): Draft[] {
  const { evidence, product } = situation;
  if (evidence.signals.length) return [];
  const mileage = product.id === 'car' ? yearlyMileage(situation) : null;
  if (mileage?.km && mileage.km <= LIGHT_USE_KM_A_YEAR) {
    const km = voice.number(mileage.km);
    const text = { fr: `Environ ${km} km par an : c'est peu pour son âge.`, en: `About ${km} km a year is low for its age.` };
    return [{ code: 'light_use', text, quotes: [mileage.fact] }];
  }
  const text = evidence.condition && FRESH_CONDITIONS[evidence.condition.grade];
  return evidence.condition && text ? [{ code: 'light_use', text, quotes: [evidence.condition] }] : [];
}

function welcomeRemarks({ remarks, signals }: Evidence): Draft[] {
  const doubted = signals.some(({ code }) => code === 'contradiction' || code === 'refuses_verification');
  return WELCOME_REMARKS.flatMap(([code, text]) => {
    const remark = remarks[code];
    return !remark || doubted || (code === 'no_damage' && signals.some(isDefect)) ? [] : { code, text, quotes: [remark] };
  });
}

function sellerStanding({ ad: { sellerRating, professional } }: Situation, voice: Voice): Draft[] {
  const drafts: Draft[] = [];
  if (sellerRating && sellerRating.score >= WELL_RATED.score && sellerRating.count >= WELL_RATED.count) {
    const stars = (Math.round(sellerRating.score * 50) / 10).toLocaleString(voice.locale);
    const count = voice.number(sellerRating.count);
    drafts.push({
      code: 'well_rated',
      text: {
        fr: `Le compte du vendeur est noté ${stars}/5 sur ${count} avis.`,
        en: `The seller's account is rated ${stars}/5 over ${count} reviews.`,
      },
    });
  }
  if (professional) {
    drafts.push({
      code: 'professional',
      text: {
        fr: 'Un vendeur professionnel vous doit la garantie légale de conformité de 2 ans.',
        en: 'A professional seller owes you the 2-year legal guarantee of conformity.',
      },
    });
  }
  return drafts;
}

/** A deal to walk away from has no strengths: reassuring words are part of the bait. */
export function strengths(situation: Situation, { verdict }: Decision, voice: Voice): Draft[] {
  if (verdict === 'pass') return [];
  const { evidence, route } = situation;
  const drafts = [
    ...shownTopics(evidence),
    ...fairPrice(situation, voice),
    ...claimedAssets(situation, voice),
    ...lightUse(situation, voice),
    ...sellerStanding(situation, voice),
    ...welcomeRemarks(evidence),
  ];
  const worthSaying = route.cover === 'covered' || (route.cover === 'in_person' && !drafts.length && !evidence.signals.length);
  return worthSaying ? [...drafts, { code: 'cover', text: route.text, why: route.why }] : drafts;
}
