import { LIMITS } from '@analyser/contract/rules/limits';
import type { Finding } from '@analyser/contract/schemas/finding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesProvider';
import type { UploadProgress } from '../services/photos/PhotoService';
import { refusalOf } from '../utils/errors';
import { useAction, type Action } from './useAction';
import { useDraft, type DraftForm } from './useDraft';
import { useErrorText } from './useErrorText';
import { useToast } from './useToast';

export type SellerInfoOutcome = 'saved' | 'reassessing' | 'needs_credits' | 'not_reassessed';

interface SellerInfo {
  form: DraftForm;
  canSave: boolean;
  upload: UploadProgress | null;
  error: string | null;
  save: Action;
  saveAndReassess: Action;
  /** Payment traps in what was just saved. The sheet stays open until they are acknowledged. */
  alarm: { warnings: Finding[]; acknowledge: () => void } | null;
}

export function useSellerInfo(adId: string, onDone: (outcome: SellerInfoOutcome) => void): SellerInfo {
  const { t } = useTranslation();
  const { ads } = useServices();
  const toast = useToast();
  const errorText = useErrorText();
  const form = useDraft(`entry/${adId}`);
  const [upload, setUpload] = useState<UploadProgress | null>(null);
  const [alarm, setAlarm] = useState<SellerInfo['alarm']>(null);

  /** The entry is already safe, so a refusal here is no failure of the form. */
  const reassess = async (): Promise<SellerInfoOutcome> => {
    try {
      await ads.reassess(adId);
      return 'reassessing';
    } catch (error) {
      if (refusalOf(error) === 'no_credits') return 'needs_credits';
      toast('danger', t('sellerInfo.savedOnly', { reason: errorText(error) }));
      return 'not_reassessed';
    }
  };

  const submit = async (withReassessment: boolean): Promise<void> => {
    (withReassessment ? save : saveAndReassess).reset();
    setUpload(null);
    const warnings = await ads.addEntry(adId, setUpload);
    const outcome = withReassessment ? await reassess() : 'saved';
    // A new report opens with the trap, so it needs no second warning.
    if (warnings.length > 0 && outcome !== 'reassessing') return setAlarm({ warnings, acknowledge: () => onDone(outcome) });
    onDone(outcome);
  };

  const save: Action = useAction(() => submit(false));
  const saveAndReassess: Action = useAction(() => submit(true));
  const isSaving = save.isBusy || saveAndReassess.isBusy;
  return {
    form,
    save,
    saveAndReassess,
    alarm,
    upload: isSaving ? upload : null,
    error: save.error ?? saveAndReassess.error,
    canSave: form.hasContent && form.draft.text.length <= LIMITS.entryChars && !isSaving && !form.addPhotos.isBusy,
  };
}
