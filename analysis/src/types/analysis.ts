import type { BuyingMethod, Category, Locale, Marketplace } from '@analyser/contract/schemas/enums';
import type { Source } from '@analyser/contract/schemas/finding';
import type { ChecklistLine, ReportContent } from '@analyser/contract/schemas/report';
import type { AdFields } from './ad.ts';
import type { Signal, SignalCode, Topic } from './evidence.ts';
import type { EntryInput } from './passage.ts';

/** What an operator's language model suggests. The rules keep only what the seller's words support. */
export interface Proposals {
  modelName: string;
  signals: { code: SignalCode; quote: string }[];
  topics: { topic: Topic; state: 'claimed' | 'denied'; quote: string }[];
  photoRemarks: { source: Source; remark: string; showsDamage: boolean }[];
  range: { lowCents: number; highCents: number } | null;
}

export interface AnalysisInput {
  ad: AdFields;
  marketplace: Marketplace | null;
  buyingMethod: BuyingMethod;
  locale: Locale;
  /** The day of the analysis, as an ISO date. */
  asOf: string;
  /** The category, when the buyer chose it. */
  chosenCategory: Category | null;
  note: string | null;
  /** Oldest first. */
  entries: EntryInput[];
  previous: ReportContent | null;
  proposals?: Proposals;
}

export interface Analysis {
  category: Category;
  /** The ad may have a range but the catalogue knows no model for it, so a language model's range would count. */
  wantsRange: boolean;
  signals: Signal[];
  content: ReportContent;
  checklist: ChecklistLine[];
}
