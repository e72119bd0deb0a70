import type { StoredImage } from '@analyser/contract/schemas/entry';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedUri } from '../../hooks/usePhotoUri';

interface SignedImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'contentPosition'> {
  image: StoredImage;
  number: number;
}

export function SignedImage({ image, number, ...rest }: SignedImageProps): ReactNode {
  const { t } = useTranslation();
  const { uri, renew } = useSignedUri(image);
  // The address changes with each signature, so the cache goes by id.
  return (
    <Image source={uri ? { uri, cacheKey: image.id } : null} accessibilityLabel={t('photos.photo', { number })} onError={renew} {...rest} />
  );
}
