import type { Ad } from '@analyser/contract/schemas/ad';
import { useServices } from '../contexts/ServicesProvider';
import { useAction, type Action } from './useAction';
import { useContentDraft, type ContentForm } from './useDraft';

/** The step after a blocked fetch. */
export function useSuppliedContent(ad: Ad): { form: ContentForm; submit: Action } {
  const { ads } = useServices();
  return { form: useContentDraft(`content/${ad.id}`, ad.url), submit: useAction(() => ads.supplyContent(ad.id)) };
}
