import type { PriceAdvice } from '@analyser/contract/schemas/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { IconLine } from '../../components/IconLine';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeProvider';
import { useFormat } from '../../hooks/useFormat';
import { radius, spacing } from '../../utils/theme';
import { PriceBar } from './PriceBar';

function Offer({ cents, reason }: { cents: number; reason: string | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack style={[styles.offer, { backgroundColor: useTheme().tones.accent.tint }]}>
      <Row wrap spread>
        <Text variant="strong" tone="accent">
          {t('price.suggestedOffer')}
        </Text>
        <Text variant="title" tone="accent">
          {format.money(cents)}
        </Text>
      </Row>
      {reason && <Text variant="detail">{reason}</Text>}
    </Stack>
  );
}

export function PriceSection({ price }: { price: PriceAdvice }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { lowCents, highCents, askedCents, offerCents, confidence } = price;
  const total = price.total && <IconLine icon="receipt-long" text={price.total} />;
  const basis = price.basis.map(line => (
    <Text key={line} variant="detail" tone="neutral">
      {line}
    </Text>
  ));

  if (lowCents === null || highCents === null) {
    return (
      <Card title={t('price.title')}>
        <Text>{t('price.none')}</Text>
        {basis}
        {total}
      </Card>
    );
  }
  return (
    <Card
      title={t('price.title')}
      aside={confidence && <Badge tone={confidence === 'low' ? 'warning' : 'neutral'} label={t(`price.confidence.${confidence}`)} />}
    >
      <Text variant="title">{format.range(lowCents, highCents)}</Text>
      {askedCents !== null && <PriceBar range={{ lowCents, highCents }} askedCents={askedCents} offerCents={offerCents} />}
      {offerCents !== null && <Offer cents={offerCents} reason={price.offerReason} />}
      {total}
      <View style={styles.basis}>
        <Disclosure label={t('price.basis')}>{basis}</Disclosure>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { padding: spacing.gutter, borderRadius: radius.md },
  basis: { marginTop: -spacing.sm, marginBottom: -spacing.gutter },
});
