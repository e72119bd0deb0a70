import type { z } from 'zod';

export interface ModelQuestion<Answer> {
  name: string;
  instructions: string;
  /** Users' text. It is sent as JSON, apart from the instructions. */
  data: unknown;
  photo?: Buffer;
  answer: z.ZodType<Answer>;
}

export interface LanguageModel {
  readonly name: string;
  readonly takesImages: boolean;
  /** Null unless a whole answer that fits the schema came in time. */
  ask<Answer>(question: ModelQuestion<Answer>): Promise<Answer | null>;
}
