import type { ChecklistGroup } from '@analyser/contract/schemas/enums';
import type { Topic } from './evidence.ts';
import type { Bilingual } from './wording.ts';

/** A checklist line in both languages: the report takes the buyer's, the message to the seller takes the ad's. */
export interface Step {
  key: string;
  text: Bilingual;
  topic?: Topic;
}

export interface PlannedStep extends Step {
  group: ChecklistGroup;
  contradicted: boolean;
}
