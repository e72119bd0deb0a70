import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

export function Disclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="neutral" centered>
      {t('common.disclaimer')}
    </Text>
  );
}

/** Pinned under a report. Its growth is capped, or the largest text sizes would leave no room for the report. */
export function PinnedDisclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="neutral" centered maxFontSizeMultiplier={1.4}>
      {t('common.shortDisclaimer')}
    </Text>
  );
}
