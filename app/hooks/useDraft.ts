import type { AdPreview } from '@analyser/contract/schemas/ad';
import { LIMITS } from '@analyser/contract/rules/limits';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesProvider';
import type { PhotoOrigin } from '../services/photos/PhotoSource';
import { EMPTY_DRAFT, hasContent, type Draft, type FormId } from '../stores/draftsStore';
import { correctionsOf } from '../utils/corrections';
import { useAction, type Action } from './useAction';
import { useLoad, type Loaded } from './useLoad';

const PREVIEW_DELAY_MS = 300;

export interface DraftForm {
  draft: Draft;
  hasContent: boolean;
  edit: (change: Partial<Draft>) => void;
  addPhotos: Action<[PhotoOrigin]>;
  removePhoto: (photoId: string) => void;
  openSettings: () => void;
}

export function useDraft(formId: FormId): DraftForm {
  const { stores, drafts, photos, device } = useServices();
  const draft = useStore(stores.drafts, state => state.forms[formId] ?? EMPTY_DRAFT);
  const addPhotos = useAction(async (origin: PhotoOrigin) => drafts.addPhotos(formId, await photos.pick(origin, drafts.photoRoom(formId))));
  return {
    draft,
    addPhotos,
    hasContent: hasContent(draft),
    edit: change => drafts.edit(formId, change),
    removePhoto: photoId => {
      addPhotos.reset();
      drafts.removePhoto(formId, photoId);
    },
    openSettings: device.openSettings,
  };
}

export interface ContentForm extends DraftForm {
  preview: Loaded<AdPreview | null>;
  isReadable: boolean;
  /** No credit is spent before the buyer can see what was read. */
  isBeingRead: boolean;
  isValid: boolean;
}

/** An ad's pasted text and screenshots, with what the server reads from them as they come. */
export function useContentDraft(formId: FormId, url: string): ContentForm {
  const { ads } = useServices();
  const form = useDraft(formId);
  const { text, photoIds } = form.draft;
  const fits = text.length <= LIMITS.pastedChars;
  const isReadable = form.hasContent && fits;
  const read = useCallback(async () => (isReadable ? ads.preview(url, { text, photoIds }) : null), [ads, isReadable, url, text, photoIds]);
  const preview = useLoad(read, isReadable ? PREVIEW_DELAY_MS : 0);
  return {
    ...form,
    preview,
    isReadable,
    isBeingRead: form.addPhotos.isBusy || (isReadable && preview.isLoading),
    isValid: fits && correctionsOf(form.draft).isValid,
  };
}
