import type { Report } from '@analyser/contract/schemas/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../utils/theme';

/** The ad as this version saw it, whatever has been edited since. */
export function VersionHeader({ report: { inputs, content, trigger } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const price = inputs.askedPriceCents === null ? [] : [format.money(inputs.askedPriceCents, content?.price.currency)];
  return (
    <Stack gap="xs" style={styles.header}>
      {inputs.title && (
        <Text variant="title" role="heading" numberOfLines={3}>
          {inputs.title}
        </Text>
      )}
      <Text>{[...price, t(`category.${inputs.category}`), t(`method.${inputs.buyingMethod}`)].join(' · ')}</Text>
      <Row wrap spread>
        <Text variant="detail" tone="neutral">
          {t(`trigger.${trigger}`)}
        </Text>
        <Badge tone="neutral" label={t('versions.readOnly')} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.gutter },
});
