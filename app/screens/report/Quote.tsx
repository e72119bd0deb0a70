import type { Citation } from '@analyser/contract/schemas/finding';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeProvider';
import { spacing } from '../../utils/theme';

export function Quote({ citation: { source, quote, byBuyer } }: { citation: Citation }): ReactNode {
  const { t } = useTranslation();
  const { outline } = useTheme();
  const origin =
    source.kind === 'entry' ? t(source.fromImage ? 'source.image' : 'source.entry', { number: source.number }) : t(`source.${source.kind}`);
  return (
    <Stack style={[styles.quote, { borderColor: outline }]}>
      <Text variant="quote" selectable tone={quote === null ? 'neutral' : undefined}>
        {quote === null ? t('source.removed') : t('common.quoted', { quote })}
      </Text>
      <Text variant="caption" tone="neutral">
        {byBuyer ? t('source.buyer') : origin}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { gap: 2, paddingLeft: spacing.gutter, borderLeftWidth: 2 },
});
