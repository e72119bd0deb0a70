import type { Ad } from '@analyser/contract/schemas/ad';
import type { Category } from '@analyser/contract/schemas/enums';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesProvider';
import { useAction, type Action } from './useAction';
import { useLoad, type Loaded } from './useLoad';

const SCREENFUL = 20;

interface AdHistory {
  ads: Ad[];
  hasAnyAd: boolean;
  /** More ads may come: the first page, or a later one. */
  hasMore: boolean;
  filling: Loaded<void>;
  refresh: Action;
  loadMore: Action;
}

export function useAdHistory(category: Category | null): AdHistory {
  const { stores, history, account } = useServices();
  const { ads: all, isListed, nextCursor } = useStore(stores.ads);
  const ads = useMemo(() => (category ? all.filter(ad => ad.category === category) : all), [all, category]);

  // Filtering is local, so that it works offline. A rare category pages on until it fills the screen.
  const wantedCursor = ads.length < SCREENFUL ? nextCursor : null;
  const fill = useCallback(async () => {
    if (!isListed) await history.refresh();
    else if (wantedCursor) await history.loadMore();
  }, [history, isListed, wantedCursor]);

  return {
    ads,
    hasAnyAd: all.length > 0,
    hasMore: !isListed || nextCursor !== null,
    filling: useLoad(fill),
    refresh: useAction(() => Promise.all([history.refresh(), account.refresh()]), { toastError: true }),
    loadMore: useAction(() => history.loadMore()),
  };
}
