import { create } from 'zustand';

/** Stands in for expo-share-intent's hook. */
export const useShareIntent = create(set => ({
  hasShareIntent: false,
  shareIntent: {},
  resetShareIntent: () => set({ hasShareIntent: false, shareIntent: {} }),
}));

export const shareToApp = shareIntent => useShareIntent.setState({ hasShareIntent: true, shareIntent });
