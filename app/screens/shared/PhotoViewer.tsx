import type { StoredImage } from '@analyser/contract/schemas/entry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeProvider';
import { spacing } from '../../utils/theme';
import { SignedImage } from './SignedImage';

interface PhotoViewerProps {
  images: StoredImage[];
  index: number;
  onMove: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({ images, index, onMove, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { background } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const image = images[index];
  if (!image) return null;
  const position = t('photos.position', { number: index + 1, total: images.length });
  const move = (step: number): void => onMove((index + step + images.length) % images.length);

  return (
    <Modal statusBarTranslucent animationType="fade" aria-label={position} onRequestClose={onClose}>
      <Stack fill style={{ paddingTop: top, paddingBottom: bottom, backgroundColor: background }}>
        <Row style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text variant="heading" role="heading">
            {t(`reading.${image.reading.kind}`)}
          </Text>
        </Row>
        <ScrollView key={image.id} maximumZoomScale={4} contentContainerStyle={styles.fill}>
          <SignedImage image={image} number={index + 1} contentFit="contain" style={styles.fill} />
        </ScrollView>
        {images.length > 1 && (
          <Row spread style={styles.bar}>
            <IconButton icon="chevron-left" label={t('photos.previous')} onPress={() => move(-1)} />
            <Text variant="label">{position}</Text>
            <IconButton icon="chevron-right" label={t('photos.next')} onPress={() => move(1)} />
          </Row>
        )}
      </Stack>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.sm },
  fill: { flex: 1 },
});
