import { CUES } from '../../knowledge/language/cues.ts';
import type { Deal } from '../deal.ts';
import type { Statement } from '../parsing/statement.ts';
import { codesOf } from '../signals/signalRules.ts';
import { topicsOf } from '../topics/stanceRules.ts';
import { featuresOf } from './features.ts';
import { type Gist, gistOf, mergeGists } from './gist.ts';
import { type Subject, subjectOf } from './labels.ts';
import { castVotes, type Votes } from './votes.ts';

/** A statement that may carry a signal or settle a topic. */
export interface Candidate {
  statement: Statement;
  /** What a rule read in it, and what it gives a cue for. */
  subjects: Set<Subject>;
  votes: Votes;
  features: Set<string>;
}

const NEIGHBOURS = [-1, 1, -2, 2];
const QUESTION_CLAUSES = 3;
/** Further into a reply, the seller has moved on from the question. */
const ANSWERING_CLAUSES = 5;
/** A longer clause is unpunctuated text, whose words have little to do with each other. */
const LONGEST_CUED_CLAUSE = 30;

function cuedBy({ concepts, families }: Gist, subjects: Subject[]): Subject[] {
  const named = new Set([...concepts, ...families].map(name => name.replace('!', '')));
  return subjects.filter(subject =>
    CUES[subject].some(cue => (typeof cue === 'string' ? named.has(cue) : named.has(cue[0]) && named.has(cue[1])))
  );
}

export function findCandidates(deal: Deal): Candidate[] {
  const votesOn = castVotes(deal);
  const possible = [...codesOf(deal), ...topicsOf(deal)];
  return deal.exchanges.flatMap(({ buyerTurn, reply }) => {
    const question = mergeGists(buyerTurn.slice(-QUESTION_CLAUSES).map(gistOf));
    // A written address is judged by its host, which only the rule knows.
    const open = possible.filter(subject => subject !== 'external_link' || !reply[0]?.turn.names('webAddress'));
    const raised = cuedBy(question, open);
    const clauses = reply.map(statement => ({ statement, own: gistOf(statement) }));

    return clauses.flatMap(({ statement, own }, index) => {
      const votes = votesOn(statement);
      const isAnswering = index < ANSWERING_CLAUSES;
      const cued = statement.tokens.length > LONGEST_CUED_CLAUSE ? [] : cuedBy(own, open);
      const subjects = new Set([...[...votes.keys()].map(subjectOf), ...cued, ...(isAnswering ? raised : [])]);
      if (!subjects.size) return [];
      const neighbours = NEIGHBOURS.flatMap(offset => clauses[index + offset] ?? []).filter(
        other => other.statement.sentence === statement.sentence
      );
      const context = { own, around: mergeGists(neighbours.map(other => other.own)), asked: mergeGists(isAnswering ? [question] : []) };
      return { statement, subjects, votes, features: featuresOf(statement, votes, context) };
    });
  });
}
