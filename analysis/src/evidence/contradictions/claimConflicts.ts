import type { Concept } from '../../knowledge/language/lexicon.ts';
import { OPPOSITES } from '../../knowledge/language/variants.ts';
import type { Signal, Topic } from '../../types/evidence.ts';
import { rankOf } from '../chronology.ts';
import type { Judgement } from '../classifier/judge.ts';
import type { Deal } from '../deal.ts';
import { isAboutTheItem } from '../facts/gatherFacts.ts';
import { isMessage, quoteClause, type Statement } from '../parsing/statement.ts';
import type { TopicStatement } from '../topics/shownTopics.ts';
import { contradiction } from './contradiction.ts';

/** These cover several things, so that having one and lacking another is no conflict. */
const LOOSE_TOPICS: Topic[] = ['accessories', 'measurements', 'serial_number'];

/** A topic that was plainly claimed, and is denied in a later entry. */
export function topicConflicts(history: TopicStatement[]): Signal[] {
  const standing = new Map<Topic, TopicStatement>();
  return history.flatMap(latest => {
    if (latest.state === 'claimed' && latest.isUnbacked) return [];
    const earlier = standing.get(latest.topic);
    if (!earlier || latest.state === 'denied') standing.set(latest.topic, latest);
    const isReversed = earlier && earlier.state !== 'denied' && latest.state === 'denied' && rankOf(earlier) < rankOf(latest);
    return isReversed && !LOOSE_TOPICS.includes(latest.topic) ? contradiction('topic', earlier, latest, latest.topic) : [];
  });
}

function stemsOf({ clause, tokens }: Statement, concepts: Concept[], negated: boolean): string[] {
  return clause.mentions
    .filter(mention => concepts.includes(mention.concept) && mention.negated === negated)
    .flatMap(({ to }) => tokens[to - 1]?.stem.slice(0, 5) ?? []);
}

const DAMAGE: Concept[] = ['breakage', 'blemish', 'scratch', 'malfunction'];

/** What an ad promises, and what a message takes back, as keys that match when they are about the same thing. */
function promisesOf(statement: Statement): string[] {
  const { clause, passage } = statement;
  return [
    ...stemsOf(statement, DAMAGE, true),
    ...(clause.says('missingPart') ? [] : stemsOf(statement, ['accessory'], false)),
    ...(clause.says('noDamage') && passage.field !== 'attribute' ? ['flawless'] : []),
    ...(clause.says('complete') || clause.denies('missingPart') ? ['complete'] : []),
    ...(clause.says('sealed') ? ['unused'] : []),
    ...(clause.says('untouched') ? ['untouched'] : []),
    ...OPPOSITES.flatMap(([promised]) => (clause.says(promised) ? promised : [])),
  ];
}

function retractionsOf(statement: Statement, judgement: Judgement | undefined, deal: Deal): string[] {
  const { clause } = statement;
  const isDefect = judgement?.signals.has('defect');
  const lacksAccessory = judgement?.topics.get('accessories')?.state === 'denied' || clause.says('notOwned');
  return [
    ...(isDefect ? [...stemsOf(statement, DAMAGE, false), 'flawless'] : []),
    ...(clause.says('missingPart') ? stemsOf(statement, ['accessory'], false) : []),
    ...(lacksAccessory && !clause.names('trial', 'refusal', 'reassurance', 'emptyBox') ? stemsOf(statement, ['accessory'], true) : []),
    ...((isDefect && clause.says('missingPart')) || (clause.says('notOwned') && clause.names('smallPart')) ? ['complete'] : []),
    ...(clause.says('used') ? ['unused'] : []),
    ...(clause.says('repaired') && statement.sentence.names('vitalPart', 'battery') && deal.identity.category !== 'vehicles'
      ? ['untouched']
      : []),
    ...OPPOSITES.flatMap(([promised, opposite]) => (clause.says(opposite) ? promised : [])),
  ];
}

/** "Aucune rayure", "complet" or "jamais servi" in the ad, and the opposite in a message. */
export function conditionConflicts(deal: Deal, judgements: Judgement[]): Signal[] {
  const judged = new Map(judgements.map(judgement => [judgement.statement, judgement]));
  const retracted = (statement: Statement): string[] => retractionsOf(statement, judged.get(statement), deal);
  const assertions = deal.statements.filter(isAboutTheItem);
  const inAd = assertions.filter(statement => !isMessage(statement));
  const promises = new Map(inAd.flatMap(statement => promisesOf(statement).map(key => [key, statement] as const)));
  for (const disclosed of inAd.flatMap(retracted)) promises.delete(disclosed);

  return assertions.filter(isMessage).flatMap(statement => {
    const promise = retracted(statement)
      .map(key => promises.get(key))
      .find(Boolean);
    return promise ? contradiction('condition', quoteClause(promise), quoteClause(statement)) : [];
  });
}
