import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../contexts/ServicesProvider';
import { applyShare, wouldLoseWork, type Share } from '../services/drafts/shares';
import { useErrorText } from './useErrorText';
import { useToast } from './useToast';

/** Asked when a share would overwrite what the buyer has typed. */
export interface ShareQuestion {
  replaceDraft: () => void;
  keepDraft: () => void;
}

/** Holds what the system's share sheet sent until the app can open it, then puts it in the New Analysis draft. */
export function useIncomingShare(canOpen: boolean, onOpen: () => void): ShareQuestion | null {
  const { drafts } = useServices();
  const toast = useToast();
  const errorText = useErrorText();
  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent();
  const [share, setShare] = useState<Share | null>(null);

  // The library forgets a share when the app turns inactive, as it does under a passkey prompt.
  const hold = useEffectEvent(() => {
    const images = shareIntent.files?.filter(file => file.mimeType.startsWith('image/')) ?? [];
    setShare({ text: shareIntent.text ?? shareIntent.webUrl ?? '', imageUris: images.map(file => file.path) });
    resetShareIntent();
  });
  useEffect(() => {
    if (hasShareIntent) hold();
  }, [hasShareIntent, shareIntent]);

  const open = (): void => {
    if (share) applyShare(share, drafts).catch(error => toast('danger', errorText(error)));
    setShare(null);
    onOpen();
  };
  const isDue = canOpen && share !== null;
  const needsAnswer = isDue && wouldLoseWork(share, drafts.get('new'));
  const openUnasked = useEffectEvent(open);
  useEffect(() => {
    if (isDue && !needsAnswer) openUnasked();
  }, [isDue, needsAnswer]);

  return needsAnswer ? { replaceDraft: open, keepDraft: () => setShare(null) } : null;
}
