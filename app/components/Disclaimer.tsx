import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

export function Disclaimer({ short }: { short?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    // It is pinned to the screen, so at the largest text sizes it would leave no room for the rest.
    <Text variant="caption" tone="neutral" centered maxFontSizeMultiplier={1.4}>
      {t(short ? 'common.shortDisclaimer' : 'common.disclaimer')}
    </Text>
  );
}
