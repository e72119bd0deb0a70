import type { Ad } from '@analyser/contract/schemas/ad';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useAdDeletion } from '../../hooks/useAdActions';

interface DeleteAdDialogProps {
  ad: Ad;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteAdDialog({ ad, onDeleted, onCancel }: DeleteAdDialogProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useAdDeletion(ad.id, onDeleted);
  return (
    <Dialog
      title={t('deleteAd.title')}
      error={deletion.error}
      confirm={{ label: t('common.delete'), tone: 'danger', busy: deletion.isBusy, onPress: deletion.run }}
      onCancel={onCancel}
    >
      {ad.title && (
        <Text variant="strong" numberOfLines={2}>
          {ad.title}
        </Text>
      )}
      <Text tone="neutral">{t('deleteAd.text')}</Text>
    </Dialog>
  );
}
