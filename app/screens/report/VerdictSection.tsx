import type { ReportContent, Version } from '@analyser/contract/schemas/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeProvider';
import { useFormat } from '../../hooks/useFormat';
import { VERDICT_ICONS } from '../../utils/icons';
import { radius, shadow, spacing, VERDICT_TONES } from '../../utils/theme';

interface VerdictSectionProps {
  version: Version;
  content: ReportContent;
}

export function VerdictSection({ version, content: { verdict, summary, buyingMethod } }: VerdictSectionProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones, textOnFill } = useTheme();
  const { ink, tint, band = { fill: ink, text: textOnFill } } = tones[VERDICT_TONES[verdict]];
  return (
    <Stack style={[styles.card, { backgroundColor: tint }]}>
      <Row gap="gutter" style={[styles.band, { backgroundColor: band.fill }]}>
        <Icon name={VERDICT_ICONS[verdict]} size={30} color={band.text} />
        <Text
          variant="display"
          role="heading"
          aria-label={t('report.verdict', { verdict: t(`verdict.${verdict}`) })}
          aria-live="polite"
          style={{ color: band.text }}
        >
          {t(`verdict.${verdict}`)}
        </Text>
      </Row>
      <Stack gap="sm" style={styles.reason}>
        <Text selectable>{summary}</Text>
        <Text variant="caption" tone="neutral">
          {[t('versions.number', { version: version.version }), t(`method.${buyingMethod}`), format.date(version.createdAt)].join(' · ')}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, boxShadow: shadow.medium },
  band: { paddingHorizontal: spacing.md, paddingVertical: spacing.gutter, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  reason: { paddingHorizontal: spacing.md, paddingVertical: spacing.gutter },
});
