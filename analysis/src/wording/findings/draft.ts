import type { Citation, Finding, Section, Severity } from '@analyser/contract/schemas/finding';
import type { Quoted } from '../../types/evidence.ts';
import type { Bilingual } from '../../types/wording.ts';
import type { Voice } from '../voice.ts';

const CITATIONS_AT_MOST = 6;

/** A finding before it is given a section and a language. */
export interface Draft {
  code: string;
  /** Tells apart the findings of one code. */
  subject?: string;
  severity?: Severity;
  text: Bilingual;
  why?: Bilingual;
  advice?: Bilingual;
  quotes?: Quoted[];
}

/** A bare "yes" means nothing without its question. */
function cite({ source, quote, question }: Quoted): Citation[] {
  return [...(question ? [{ source: question.source, quote: question.quote, byBuyer: true }] : []), { source, quote }];
}

export function toFinding(draft: Draft, section: Section, voice: Voice): Finding {
  const { code, subject, severity = 'info', text, why, advice, quotes = [] } = draft;
  const distinct = [...new Map(quotes.map(quoted => [`${quoted.question?.quote}${quoted.quote}`, quoted])).values()];
  const proposed = quotes.length > 0 && quotes.every(quoted => quoted.proposed);
  return {
    key: subject ? `${code}:${subject}` : code,
    code,
    section,
    severity,
    text: voice.say(text),
    why: why ? voice.say(why) : null,
    advice: advice ? voice.say(advice) : null,
    citations: distinct.slice(0, CITATIONS_AT_MOST).flatMap(cite),
    origin: proposed ? 'model' : 'rules',
  };
}
