import type { BuyingMethod } from '@analyser/contract/schemas/enums';
import { productTypeFor } from '../knowledge/productTypes.ts';
import type { Evidence } from '../types/evidence.ts';
import type { Identity } from '../types/identity.ts';
import type { Applicability, KeyFact, Question, WeakPoint } from '../types/productType.ts';
import type { Product } from '../types/situation.ts';

interface Circumstances {
  identity: Identity;
  buyingMethod: BuyingMethod;
  asOf: string;
  stakeEuros: number;
  /** Folded: the ad alone, and all that the seller has said. */
  adWords: string;
  sellerWords: string;
  topics: Evidence['topics'];
}

export function tailorProduct({ identity, buyingMethod, asOf, stakeEuros, adWords, sellerWords, topics }: Circumstances): Product {
  const { samples, ...type } = productTypeFor(identity.category, identity.typeId);
  const { year } = identity;
  const ageYears = year === null ? Infinity : Number(asOf.slice(0, 4)) - year;

  const applies = ({ when, unless, fromEuros = 0, fromAgeYears = -Infinity }: Applicability): boolean =>
    stakeEuros >= fromEuros && ageYears >= fromAgeYears && (when?.test(adWords) ?? true) && !unless?.test(adWords);
  const coversYear = ({ years }: WeakPoint): boolean => !years || year === null || (year >= years[0] && year <= years[1]);
  const isEssential = ({ blocksFromEuros = Infinity, checkableOnSite }: KeyFact): boolean =>
    stakeEuros >= blocksFromEuros && !(checkableOnSite && buyingMethod === 'pickup');
  const isAnswered = ({ answeredBy, topic }: Question | WeakPoint): boolean => (topic && topic in topics) || answeredBy.test(sellerWords);

  return {
    ...type,
    keyFacts: type.keyFacts
      .filter(applies)
      .map(fact => ({ ...fact, essential: isEssential(fact) }))
      .sort((a, b) => Number(b.essential) - Number(a.essential)),
    questions: type.questions.filter(question => applies(question) && !isAnswered(question)),
    onSite: type.onSite.filter(applies),
    proofs: type.proofs.filter(applies),
    onReceipt: type.onReceipt.filter(applies),
    weakPoints: type.weakPoints
      .filter(point => applies(point) && coversYear(point))
      .map(point => ({ ...point, answered: isAnswered(point) })),
  };
}
