import type { SellerEntry } from '@analyser/contract/schemas/entry';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useEntryDeletion } from '../../hooks/useAdActions';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../utils/theme';
import { StoredPhotos } from '../shared/StoredPhotos';

interface EntryCardProps {
  adId: string;
  entry: SellerEntry;
  number: number;
}

export function EntryCard({ adId, entry, number }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isAsking, setAsking] = useState(false);
  const deletion = useEntryDeletion(adId, entry.id);
  const version = entry.usedInReportVersion;
  return (
    <Card
      title={t('conversation.entry', { number })}
      aside={
        <Text variant="caption" tone="neutral">
          {format.dateTime(entry.createdAt)}
        </Text>
      }
    >
      {entry.text && <Text selectable>{entry.text}</Text>}
      <StoredPhotos images={entry.images} />
      <Row spread style={styles.footing}>
        {version === null ? (
          <Badge tone="accent" label={t('conversation.unused')} />
        ) : (
          <Badge tone="neutral" label={t('conversation.used', { version })} />
        )}
        <IconButton icon="delete-outline" label={t('conversation.delete', { number })} onPress={() => setAsking(true)} />
      </Row>
      {isAsking && (
        <Dialog
          title={t('conversation.deleteTitle')}
          text={t('conversation.deleteText')}
          error={deletion.error}
          confirm={{ label: t('common.delete'), tone: 'danger', busy: deletion.isBusy, onPress: deletion.run }}
          onCancel={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footing: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
