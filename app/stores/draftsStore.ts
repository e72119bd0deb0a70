import { buyingMethodSchema } from '@analyser/contract/schemas/enums';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What a form holds until the server has taken it. Each form uses the fields that it shows. */
const draftSchema = z.object({
  /** Changes with every edit, so that only an unchanged draft counts as a resend. */
  idempotencyKey: z.string(),
  link: z.string(),
  buyingMethod: buyingMethodSchema.nullable(),
  note: z.string(),
  text: z.string(),
  photoIds: z.array(z.string()),
  /** The buyer's corrections to what was read, as typed. */
  title: z.string().nullable(),
  price: z.string().nullable(),
});

export const draftsStateSchema = z.object({
  forms: z.record(z.string(), draftSchema),
  /** Ticks that the server does not have yet, by ad and by checklist key. */
  ticks: z.record(z.string(), z.record(z.string(), z.boolean())),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftsState = z.infer<typeof draftsStateSchema>;
export type DraftsStore = StoreApi<DraftsState>;
export type FormId = 'new' | `content/${string}` | `entry/${string}`;

export const EMPTY_DRAFT: Draft = {
  idempotencyKey: '',
  link: '',
  buyingMethod: null,
  note: '',
  text: '',
  photoIds: [],
  title: null,
  price: null,
};

export const hasContent = (draft: Pick<Draft, 'text' | 'photoIds'>): boolean => draft.text.trim() !== '' || draft.photoIds.length > 0;

/** More than a link, which is quickly pasted again. */
export const hasWork = (draft: Draft): boolean => hasContent(draft) || draft.note.trim() !== '';

export const createDraftsStore = (): DraftsStore => createStore<DraftsState>(() => ({ forms: {}, ticks: {} }));
