import { z } from 'zod';

export const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ad') }),
  z.object({ kind: z.literal('note') }),
  z.object({ kind: z.literal('entry'), entryId: z.string(), number: z.int(), fromImage: z.boolean() }),
]);

/** `quote` is null once its seller entry has been deleted: show it as "removed". */
export const citationSchema = z.object({
  source: sourceSchema,
  quote: z.string().nullable(),
  /** The buyer's own question, which the next citation answers. */
  byBuyer: z.boolean().optional(),
});

export const findingSchema = z.object({
  /** Names the same finding across versions and languages. */
  key: z.string(),
  code: z.string(),
  section: z.enum(['strengths', 'pointsToCheck', 'risks', 'unconfirmed']),
  severity: z.enum(['info', 'caution', 'danger']),
  text: z.string(),
  why: z.string().nullable(),
  advice: z.string().nullable(),
  /** Two for a contradiction, earlier statement first; none when the finding is about something left unsaid. */
  citations: z.array(citationSchema),
  origin: z.enum(['rules', 'model']),
});

export type Source = z.infer<typeof sourceSchema>;
export type Citation = z.infer<typeof citationSchema>;
export type Finding = z.infer<typeof findingSchema>;
export type Section = Finding['section'];
export type Severity = Finding['severity'];
