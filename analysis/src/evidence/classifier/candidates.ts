import { CUES, UNCUED_IN_MESSAGES } from '../../knowledge/language/cues.ts';
import type { Deal } from '../deal.ts';
import { findAnswer } from '../parsing/answers.ts';
import { isMessage, type Statement } from '../parsing/statement.ts';
import { isBranded } from '../signals/counterfeit.ts';
import { codesOf } from '../signals/signalRules.ts';
import { topicsOf } from '../topics/stanceRules.ts';
import { featuresOf } from './features.ts';
import { type Gist, gistOf, mergeGists } from './gist.ts';
import { type Subject, subjectOf } from './labels.ts';
import { ruledOutBy } from './ruledOut.ts';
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
const NO_QUESTION = mergeGists([]);
/** Further into a reply, the seller has moved on from the question. */
const ANSWERING_CLAUSES = 5;
/** A longer clause is unpunctuated text, whose words have little to do with each other. */
const LONGEST_CUED_CLAUSE = 30;

/** Titles and attributes are names and figures, in which only a rule's exact phrases mean anything. */
function isProse({ passage: { field }, tokens }: Statement): boolean {
  return (field === 'description' || field === 'message') && tokens.length <= LONGEST_CUED_CLAUSE;
}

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
    const answer = buyerTurn.length ? findAnswer(reply.filter(({ isEcho }) => !isEcho))?.concept : undefined;
    const raised = cuedBy(question, possible);
    const clauses = reply.map(statement => ({ statement, own: gistOf(statement) }));

    return clauses.flatMap(({ statement, own }, index) => {
      const isAnswering = index < ANSWERING_CLAUSES;
      const subjects = new Set<Subject>(
        isProse(statement)
          ? [...cuedBy(own, possible), ...(isAnswering ? raised : []), ...(isMessage(statement) ? UNCUED_IN_MESSAGES : [])]
          : []
      );
      for (const code of ruledOutBy(statement.turn, answer)) subjects.delete(code);
      const votes = votesOn(statement);
      for (const label of votes.keys()) subjects.add(subjectOf(label));
      if (!subjects.size) return [];

      const neighbours = NEIGHBOURS.flatMap(offset => clauses[index + offset] ?? []).filter(
        other => other.statement.sentence === statement.sentence
      );
      const context = {
        own,
        near: mergeGists(neighbours.map(other => other.own)),
        asked: isAnswering ? question : NO_QUESTION,
        answer,
        isUnbranded: !isBranded(deal.identity),
      };
      return { statement, subjects, votes, features: featuresOf(statement, votes, context) };
    });
  });
}
