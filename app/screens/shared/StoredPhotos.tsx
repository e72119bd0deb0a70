import type { StoredImage } from '@analyser/contract/schemas/entry';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeProvider';
import { thumbnail } from '../../utils/theme';
import { PhotoViewer } from './PhotoViewer';
import { SignedImage } from './SignedImage';

/** Thumbnails that open full screen, each beside what was read from it. */
export function StoredPhotos({ images }: { images: StoredImage[] }): ReactNode {
  const { t } = useTranslation();
  const { divider, background } = useTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <>
      {images.map((image, index) => (
        <Row key={image.id} gap="gutter">
          <Touchable aria-label={t('photos.open', { number: index + 1 })} onPress={() => setOpenIndex(index)}>
            <SignedImage
              image={image}
              contentPosition="top"
              number={index + 1}
              style={[thumbnail, { borderColor: divider, backgroundColor: background }]}
            />
          </Touchable>
          <Stack fill>
            <Text variant="label">{t(`reading.${image.reading.kind}`)}</Text>
            <Text variant="detail" tone="neutral" numberOfLines={3}>
              {image.reading.kind === 'no_text' ? t('photos.notJudged') : image.reading.excerpts.join(' · ')}
            </Text>
          </Stack>
        </Row>
      ))}
      {openIndex !== null && <PhotoViewer images={images} index={openIndex} onMove={setOpenIndex} onClose={() => setOpenIndex(null)} />}
    </>
  );
}
