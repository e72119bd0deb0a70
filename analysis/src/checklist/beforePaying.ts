import { DEAL_STEPS } from '../knowledge/advice/dealSteps.ts';
import type { Step } from '../types/checklist.ts';
import type { Check } from '../types/productType.ts';
import type { Product, Situation } from '../types/situation.ts';

type DealStep = keyof typeof DEAL_STEPS;

const VALUABLE_FROM_EUROS = 150;
const WORTH_FILMING_FROM_EUROS = 50;
const WEAK_POINTS_AT_MOST = 2;

const MEETING: Record<Product['handling'], DealStep> = {
  parcel: 'publicPlace',
  bulky: 'publicPlaceBulky',
  installed: 'publicPlaceInstalled',
  vehicle: 'publicPlaceVehicle',
};

export const dealStep = (name: DealStep): Step => ({ key: `deal:${name}`, text: DEAL_STEPS[name] });

function onReceipt({ key, text, topic }: Step): Step {
  const lower = (sentence: string): string => sentence.charAt(0).toLowerCase() + sentence.slice(1);
  return { key: `receipt:${key}`, topic, text: { fr: `À réception, ${lower(text.fr)}`, en: `On receipt, ${lower(text.en)}` } };
}

/** The model's known weak points take at most half the room, ahead of the type's own checks. */
function productChecks({ id, weakPoints }: Product, checks: Check[], room: number): Step[] {
  const known = weakPoints.slice(0, Math.min(WEAK_POINTS_AT_MOST, Math.floor(room / 2)));
  return [
    ...known.map(point => ({ key: `weak-point:${point.id}`, text: point.check, topic: point.topic })),
    ...checks.map(check => ({ key: `check:${id}:${check.id}`, text: check, topic: check.topic })),
  ].slice(0, room);
}

/** A note that names no budget and no known concern is still the buyer's condition. */
function noteSteps({ note }: Situation): Step[] {
  if (!note || note.budgetCents !== null || note.wishes.length) return [];
  return [
    {
      key: 'note',
      text: {
        fr: `Assurez-vous que l'article répond à votre note : « ${note.text} »`,
        en: `Make sure that the item meets your note: "${note.text}"`,
      },
    },
  ];
}

function pickupSteps(situation: Situation, checks: number): Step[] {
  const { product, route } = situation;
  return [
    dealStep(MEETING[product.handling]),
    dealStep(product.handling === 'vehicle' ? 'inspectVehicle' : 'inspect'),
    ...productChecks(product, product.onSite, checks),
    ...noteSteps(situation),
    { key: 'pay:pickup', text: route.payment },
  ];
}

function deliverySteps(situation: Situation, checks: number): Step[] {
  const { product, route, stakeEuros } = situation;
  const isParcel = product.handling === 'parcel';
  // Where the site covers the parcel, insuring it is not the buyer's job.
  const parcelShipping = stakeEuros >= VALUABLE_FROM_EUROS && route.cover !== 'covered' ? 'insuredShipping' : 'trackedShipping';
  const filming = isParcel && stakeEuros >= WORTH_FILMING_FROM_EUROS ? [dealStep('filmOpening')] : [];
  return [
    ...noteSteps(situation),
    { key: 'pay:delivery', text: route.payment },
    dealStep('stayOnPlatform'),
    dealStep(isParcel ? parcelShipping : 'trackedFreight'),
    ...[...filming, ...productChecks(product, product.onReceipt, checks)].map(onReceipt),
    ...(route.release ? [{ key: 'release', text: route.release }] : []),
  ];
}

/** The steps that the buying method always needs, around at most `checks` checks of the product. */
export function stepsBeforePaying(situation: Situation, checks: number): Step[] {
  return situation.buyingMethod === 'pickup' ? pickupSteps(situation, checks) : deliverySteps(situation, checks);
}
