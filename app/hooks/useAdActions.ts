import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesProvider';
import type { AdEdit } from '../services/ads/AdService';
import { useAction, type Action } from './useAction';
import { useToast } from './useToast';

export function useReassess(adId: string, onStarted?: () => void): Action {
  const { ads } = useServices();
  return useAction(() => ads.reassess(adId).then(onStarted), { toastError: true });
}

export function useAdEdit(adId: string, { onSaved, toastError }: { onSaved?: () => void; toastError?: boolean }): Action<[AdEdit]> {
  const { ads } = useServices();
  return useAction((edit: AdEdit) => ads.edit(adId, edit).then(onSaved), { toastError });
}

export function useAdDeletion(adId: string, onDeleted: () => void): Action {
  const { t } = useTranslation();
  const { ads } = useServices();
  const toast = useToast();
  return useAction(async () => {
    await ads.delete(adId);
    toast('success', t('deleteAd.done'));
    onDeleted();
  });
}

export function useEntryDeletion(adId: string, entryId: string): Action {
  const { ads } = useServices();
  return useAction(() => ads.deleteEntry(adId, entryId));
}
