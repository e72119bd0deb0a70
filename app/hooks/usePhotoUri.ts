import type { StoredImage } from '@analyser/contract/schemas/entry';
import { useCallback, useState } from 'react';
import { useServices } from '../contexts/ServicesProvider';
import { useLoad } from './useLoad';

export function useDraftPhotoUri(photoId: string): string | null {
  const { photos } = useServices();
  return useLoad(useCallback(() => photos.localUri(photoId), [photos, photoId])).value ?? null;
}

/** Call `renew` when the image fails to load: its address is then asked for again, once. */
export function useSignedUri(image: StoredImage): { uri: string | undefined; renew: () => void } {
  const { photos } = useServices();
  const [refusedUrl, setRefusedUrl] = useState<string | null>(null);
  const wasRefused = refusedUrl === image.url;
  const { value } = useLoad(useCallback(() => photos.signedUri(image, wasRefused), [photos, image, wasRefused]));
  return { uri: value, renew: () => setRefusedUrl(image.url) };
}
