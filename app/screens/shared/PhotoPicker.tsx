import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeProvider';
import type { DraftForm } from '../../hooks/useDraft';
import { useDraftPhotoUri } from '../../hooks/usePhotoUri';
import { deviceRefusalOf } from '../../utils/errors';
import { spacing, thumbnail } from '../../utils/theme';

interface PhotoPickerProps {
  form: DraftForm;
  libraryLabel: string;
  withCamera?: boolean;
}

interface DraftPhotoProps {
  photoId: string;
  number: number;
  onRemove: () => void;
}

function DraftPhoto({ photoId, number, onRemove }: DraftPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { divider } = useTheme();
  return (
    <View>
      <Image
        source={useDraftPhotoUri(photoId)}
        accessibilityLabel={t('photos.photo', { number })}
        cachePolicy="none"
        contentPosition="top"
        style={[thumbnail, { borderColor: divider }]}
      />
      <Touchable aria-label={t('photos.remove', { number })} onPress={onRemove} style={styles.remove}>
        <IconTile name="close" tone="neutral" size={26} />
      </Touchable>
    </View>
  );
}

export function PhotoPicker({ form, libraryLabel, withCamera }: PhotoPickerProps): ReactNode {
  const { t } = useTranslation();
  const { primary } = useTheme();
  const { draft, addPhotos, removePhoto, openSettings } = form;
  const refusal = deviceRefusalOf(addPhotos.cause);
  const isDenied = refusal === 'camera_denied' || refusal === 'library_denied';
  return (
    <Stack gap="sm">
      {draft.photoIds.length > 0 && (
        <Row wrap>
          {draft.photoIds.map((photoId, index) => (
            <DraftPhoto key={photoId} photoId={photoId} number={index + 1} onRemove={() => removePhoto(photoId)} />
          ))}
        </Row>
      )}
      <Row wrap="tight">
        <Chip icon="add-photo-alternate" label={libraryLabel} onPress={() => addPhotos.run('library')} />
        {withCamera && <Chip icon="photo-camera" label={t('photos.camera')} onPress={() => addPhotos.run('camera')} />}
        {addPhotos.isBusy && <ActivityIndicator aria-label={t('common.loading')} color={primary} />}
      </Row>
      {addPhotos.error && !isDenied && <FieldError message={addPhotos.error} />}
      {addPhotos.error && isDenied && (
        <Notice tone="warning" icon="no-photography" title={addPhotos.error} text={t('photos.whyAccess')}>
          <Button variant="outline" tone="warning" label={t('photos.openSettings')} onPress={openSettings} />
        </Notice>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', justifyContent: 'flex-start', padding: spacing.xs },
});
