import type { Locale } from '@analyser/contract/schemas/enums';
import type { SignalCode, SignalVariant } from './evidence.ts';

export type Bilingual = Record<Locale, string>;

export interface SignalAdvice {
  /** A noun phrase, for the summary and the list of changes. */
  name: Bilingual;
  text: Bilingual;
  why: Bilingual;
  advice: Bilingual;
  /** The follow-up to send to the seller; null where no answer could help. */
  ask: Bilingual | null;
}

/** A variant overrides the parts of its signal's advice that differ. */
export type SignalAdviceTable = {
  [Code in SignalCode]: SignalAdvice & { variants?: Partial<Record<SignalVariant<Code>, Partial<SignalAdvice>>> };
};

export interface TopicAdvice {
  /** With its article, to go inside a sentence. */
  name: Bilingual;
  /** The good news in a claim, to go in a list; null where the claim is worth nothing unproven. */
  asset: Bilingual | null;
  unknown: Bilingual;
  claimed: Bilingual;
  denied: Bilingual;
  why: Bilingual;
  /** The checklist line that settles it. */
  proof: Bilingual;
}
