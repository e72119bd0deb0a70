import type { SaidCode, Signal } from '../../types/evidence.ts';
import { oldestFirst, rankOf } from '../chronology.ts';
import type { Judgement } from '../classifier/judge.ts';
import { SAID_CODES } from '../classifier/labels.ts';
import type { Deal } from '../deal.ts';
import { quoteSentence, type Statement } from '../parsing/statement.ts';
import { describeDefects } from './defect.ts';
import { sentCodes } from './externalLink.ts';
import { lockScreens } from './lockedDevice.ts';
import { flawedReports } from './missingPapers.ts';

/** Clearest first. */
function saidSignals(code: SaidCode, judgements: Judgement[]): Map<Statement, Signal> {
  const found = judgements.flatMap(({ statement, signals }) => {
    const reading = signals.get(code);
    return reading ? { statement, ...reading } : [];
  });
  return new Map(
    found
      .sort((a, b) => b.score - a.score)
      .map(({ statement, score, ...reading }) => [statement, { code, ...quoteSentence(statement), ...reading }])
  );
}

/** Each defect and each missing paper is a finding of its own. Any other signal counts once for a source. */
function keyOf(signal: Signal): string {
  const detail = { defect: signal.quote, missing_papers: signal.variant }[signal.code as string];
  return [signal.code, rankOf(signal), detail].join(' ');
}

const weightOf = ({ firm, variant }: Signal): number => (firm ? 2 : 0) + (variant === 'other' ? 0 : 1);

export function findSignals(deal: Deal, judgements: Judgement[]): Signal[] {
  const said = SAID_CODES.flatMap(code => {
    const found = saidSignals(code, judgements);
    return code === 'defect' ? describeDefects(found, deal) : [...found.values()];
  });
  const strongest = new Map<string, Signal>();
  for (const signal of [...sentCodes(deal), ...said, ...flawedReports(deal), ...lockScreens(deal)]) {
    const kept = strongest.get(keyOf(signal));
    if (!kept || weightOf(signal) > weightOf(kept)) strongest.set(keyOf(signal), signal);
  }
  return oldestFirst([...strongest.values()]);
}
