import type { SaidCode, Signal } from '../../types/evidence.ts';
import { oldestFirst, rankOf } from '../chronology.ts';
import type { Judgement } from '../classifier/judge.ts';
import { SAID_CODES } from '../classifier/labels.ts';
import type { Deal } from '../deal.ts';
import { quoteClause, quoteSentence, type Statement } from '../parsing/statement.ts';
import type { TextSpan } from '../parsing/TextSpan.ts';
import { describeDefects } from './defect.ts';
import { sentCodes } from './externalLink.ts';
import { lockScreens } from './lockedDevice.ts';
import { flawedReports } from './missingPapers.ts';

/** A shorter clause ("par virement") does not read well alone. */
const STANDALONE_WORDS = 4;

/** The clauses to quote without their sentence, because the rest of it carries another signal. */
function standaloneClauses(judgements: Judgement[]): Set<Statement> {
  const codesIn = new Map<TextSpan, Set<SaidCode>>();
  for (const { statement, signals } of judgements)
    codesIn.set(statement.sentence, new Set([...(codesIn.get(statement.sentence) ?? []), ...signals.keys()]));
  const standsAlone = ({ statement: { sentence, tokens, mood, isEcho }, signals }: Judgement): boolean =>
    codesIn.get(sentence)?.size !== signals.size && tokens.length >= STANDALONE_WORDS && mood !== 'condition' && !isEcho;
  return new Set(judgements.filter(standsAlone).map(({ statement }) => statement));
}

/** Clearest first. */
function saidSignals(code: SaidCode, judgements: Judgement[], standalone: Set<Statement>): Map<Statement, Signal> {
  const found = judgements.flatMap(({ statement, signals }) => {
    const reading = signals.get(code);
    const quote = standalone.has(statement) ? quoteClause : quoteSentence;
    return reading ? { statement, code, ...quote(statement), ...reading } : [];
  });
  return new Map(found.sort((a, b) => b.score - a.score).map(({ statement, score, ...signal }) => [statement, signal]));
}

/** Each defect and each missing paper is a finding of its own. Any other signal counts once for a source. */
function keyOf(signal: Signal): string {
  const detail = { defect: signal.quote, missing_papers: signal.variant }[signal.code as string];
  return [signal.code, rankOf(signal), detail].join(' ');
}

const weightOf = ({ firm, variant }: Signal): number => (firm ? 2 : 0) + (variant === 'other' ? 0 : 1);

export function findSignals(deal: Deal, judgements: Judgement[]): Signal[] {
  const flagged = judgements.filter(({ signals }) => signals.size);
  const standalone = standaloneClauses(flagged);
  const said = SAID_CODES.flatMap(code => {
    const found = saidSignals(code, flagged, standalone);
    return code === 'defect' ? describeDefects(found, deal) : [...found.values()];
  });
  const strongest = new Map<string, Signal>();
  for (const signal of [...sentCodes(deal), ...said, ...flawedReports(deal), ...lockScreens(deal)]) {
    const kept = strongest.get(keyOf(signal));
    if (!kept || weightOf(signal) > weightOf(kept)) strongest.set(keyOf(signal), signal);
  }
  return oldestFirst([...strongest.values()]);
}
