import weights from '../../knowledge/language/weights.json' with { type: 'json' };
import { type SaidCode, SIGNAL_VARIANTS, type SignalCode, type SignalVariant, type Topic, TOPICS } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { isMessage, type Statement } from '../parsing/statement.ts';
import type { Reading } from '../signals/rule.ts';
import { type Candidate, findCandidates } from './candidates.ts';
import { SAID_CODES, TOPIC_DENIED_BY } from './labels.ts';
import { LinearModel, type Scores } from './LinearModel.ts';

type ScoredReading = Reading<SignalCode> & { score: number };

interface ScoredStance {
  state: 'claimed' | 'denied';
  score: number;
  /** A rule or a signal says the same. */
  isBacked: boolean;
}

/** What holds of a statement once the classifier has weighed the rules' votes with its wording. */
export interface Judgement {
  statement: Statement;
  signals: Map<SaidCode, ScoredReading>;
  topics: Map<Topic, ScoredStance>;
}

/** A firm signal can end the deal, so one that no rule backs needs this score. Real ads stray furthest from the training data. */
const FIRM_SCORE = { message: 1.5, ad: 4 };

const model = new LinearModel(weights);

function readingOf(code: SaidCode, { statement, votes }: Candidate, scoreOf: Scores): ScoredReading {
  const score = scoreOf(code);
  const variants: readonly SignalVariant[] = SIGNAL_VARIANTS[code];
  const variant = variants.reduce((best, other) => (scoreOf(`${code}/${other}`) > scoreOf(`${code}/${best}`) ? other : best));
  const reading = votes.get(code) ?? { variant, firm: score >= FIRM_SCORE[isMessage(statement) ? 'message' : 'ad'] };
  return { topic: TOPIC_DENIED_BY[`${code}/${reading.variant}`], ...reading, score };
}

function stanceOf(topic: Topic, { statement, votes }: Candidate, signals: Judgement['signals'], scoreOf: Scores): ScoredStance {
  const ruleDenies = votes.has(`${topic}=denied`);
  // The classifier cannot read dates, so it may drop a rule's denial and never turn it into a claim.
  const claimed = ruleDenies ? -Infinity : scoreOf(`${topic}=claimed`);
  let denied = scoreOf(`${topic}=denied`);
  // "Ni CT ni carte grise" is one signal and two denials.
  if (ruleDenies && signals.has('missing_papers')) denied = scoreOf('missing_papers');
  if (topic === 'working_order') {
    const isLateAdmission = ruleDenies && isMessage(statement) && signals.get('defect')?.variant !== 'minor';
    denied = !signals.has('defect') ? -Infinity : isLateAdmission ? scoreOf('defect') : denied;
  }
  const state = claimed > denied ? 'claimed' : 'denied';
  return { state, score: Math.max(claimed, denied), isBacked: votes.has(`${topic}=${state}`) };
}

function judgeCandidate(candidate: Candidate): Judgement {
  const { statement, subjects, features } = candidate;
  const scoreOf = model.score(features);
  const codes = SAID_CODES.filter(code => subjects.has(code) && scoreOf(code) > 0);
  const signals = new Map(codes.map(code => [code, readingOf(code, candidate, scoreOf)]));

  const stances = TOPICS.filter(topic => subjects.has(topic)).map(topic => [topic, stanceOf(topic, candidate, signals, scoreOf)] as const);
  const topics = new Map(stances.filter(([, { score }]) => score > 0));
  for (const [code, { variant, score }] of signals) {
    const topic = TOPIC_DENIED_BY[`${code}/${variant}`];
    if (topic) topics.set(topic, { state: 'denied', score, isBacked: true });
  }
  return { statement, signals, topics };
}

export const judge = (deal: Deal): Judgement[] => findCandidates(deal).map(judgeCandidate);
