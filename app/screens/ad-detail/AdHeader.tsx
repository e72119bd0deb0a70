import type { Ad } from '@analyser/contract/schemas/ad';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../utils/theme';
import { AdChoices } from './AdChoices';
import { AdShortcuts } from './AdShortcuts';
import { EditAdDialog } from './EditAdDialog';

const LONG_TITLE_CHARS = 50;

export function AdHeader({ ad }: { ad: Ad }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setEditing] = useState(false);
  const title = format.adTitle(ad);

  return (
    <Stack gap="xs" style={styles.header}>
      <Row top style={styles.naming}>
        <Stack fill>
          <Text variant={title.length > LONG_TITLE_CHARS ? 'heading' : 'title'} role="heading" numberOfLines={3}>
            {title}
          </Text>
          <Row wrap="tight">
            {ad.askedPriceCents !== null && <Text variant="heading">{format.money(ad.askedPriceCents, ad.currency)}</Text>}
            <Text variant="detail" tone="neutral">
              {t('adDetail.onSite', { site: t(`marketplace.${ad.marketplace}`) })}
            </Text>
            {ad.state !== 'live' && <Badge tone="danger" label={t(`adState.${ad.state}`)} />}
          </Row>
        </Stack>
        <IconButton icon="edit" label={t('adDetail.edit')} onPress={() => setEditing(true)} />
      </Row>
      <AdChoices ad={ad} />
      <AdShortcuts ad={ad} />
      {isEditing && <EditAdDialog ad={ad} onClose={() => setEditing(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.gutter },
  naming: { marginRight: -spacing.gutter },
});
