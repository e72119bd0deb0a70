import type { Ad } from '@analyser/contract/schemas/ad';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { CATEGORY_ICONS } from '../../utils/icons';
import { StatusBadge } from '../shared/StatusBadge';

export function AdCard({ ad }: { ad: Ad }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="gutter">
      <Row top gap="gutter">
        <IconTile name={CATEGORY_ICONS[ad.category]} size={44} />
        <Stack fill>
          <Row top wrap="tight" spread>
            <Text variant="strong" numberOfLines={2} style={styles.title}>
              {format.adTitle(ad)}
            </Text>
            {ad.askedPriceCents !== null && <Text variant="strong">{format.money(ad.askedPriceCents, ad.currency)}</Text>}
          </Row>
          <Text variant="detail" tone="neutral">{`${t(`marketplace.${ad.marketplace}`)} · ${format.date(ad.createdAt)}`}</Text>
        </Stack>
      </Row>
      <Row wrap spread>
        <StatusBadge status={ad.latestStatus} verdict={ad.verdict} needsContent={ad.fetchStatus === 'failed'} />
        {ad.verdict && (
          <Text variant="detail" tone="neutral">
            {ad.priceLowCents !== null && ad.priceHighCents !== null
              ? t('history.estimate', { range: format.range(ad.priceLowCents, ad.priceHighCents) })
              : t('history.noEstimate')}
          </Text>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 120 },
});
