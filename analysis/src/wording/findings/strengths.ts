import { isDefect } from '../../knowledge/advice/signalRoles.ts';
import { TOPIC_ADVICE } from '../../knowledge/advice/topicAdvice.ts';
import { TOPICS, type Evidence, type RemarkCode, type Topic } from '../../types/evidence.ts';
import type { Decision, Situation } from '../../types/situation.ts';
import type { Bilingual } from '../../types/wording.ts';
import type { Voice } from '../voice.ts';
import type { Draft } from './draft.ts';
import { batteryPercent, TIRED_BATTERY_PERCENT } from './figures.ts';

const WELL_RATED = { score: 0.9, count: 5 };

const WELCOME_REMARKS: [RemarkCode, Bilingual][] = [
  [
    'offers_test',
    { fr: "Le vendeur propose de vous laisser vérifier avant l'achat.", en: 'The seller offers to let you check before buying.' },
  ],
  ['first_owner', { fr: 'Le vendeur dit être le premier propriétaire.', en: 'The seller says they are the first owner.' }],
  ['no_damage', { fr: "Le vendeur s'engage par écrit sur l'état.", en: 'The seller commits in writing to its condition.' }],
];

function fairPrice({ askedCents, estimate, evidence }: Situation, voice: Voice): Draft[] {
  if (!askedCents || !estimate || askedCents > estimate.highCents || evidence.signals.some(({ code }) => code === 'price_too_low'))
    return [];
  const asked = voice.money(askedCents);
  const text =
    askedCents < estimate.lowCents
      ? { fr: `À ${asked}, le prix est sous la fourchette estimée.`, en: `At ${asked}, the price is below the estimated range.` }
      : { fr: `À ${asked}, le prix est dans la fourchette estimée.`, en: `At ${asked}, the price is within the estimated range.` };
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

function claimedAssets({ evidence }: Situation, voice: Voice): Draft[] {
  const claims = TOPICS.flatMap(topic => {
    const [claim, asset] = [evidence.topics[topic], assetOf(topic, evidence)];
    return claim?.state === 'claimed' && asset ? { claim, asset } : [];
  });
  if (!claims.length || evidence.signals.some(({ code }) => code === 'contradiction')) return [];
  const assets = voice.list(claims.map(({ asset }) => asset));
  const text = { fr: `Le vendeur annonce ${assets}.`, en: `The seller reports ${assets}.` };
  return [{ code: 'claimed_assets', text, quotes: claims.map(({ claim }) => claim) }];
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
    ...sellerStanding(situation, voice),
    ...welcomeRemarks(evidence),
  ];
  const worthSaying = route.cover === 'covered' || (route.cover === 'in_person' && !drafts.length && !evidence.signals.length);
  return worthSaying ? [...drafts, { code: 'cover', text: route.text, why: route.why }] : drafts;
}
