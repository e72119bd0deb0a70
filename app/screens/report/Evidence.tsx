import type { Finding } from '@analyser/contract/schemas/finding';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Quote } from './Quote';

/** A finding's quotes, why it matters and what to do. */
export function Evidence({ finding }: { finding: Finding }): ReactNode {
  const { t } = useTranslation();
  const explanations = (['why', 'advice'] as const).filter(part => finding[part]);
  return (
    <Stack gap="gutter">
      {finding.citations.map((citation, index) => (
        <Quote key={index} citation={citation} />
      ))}
      {explanations.map(part => (
        <Stack key={part}>
          <Text variant="label">{t(`report.explanation.${part}`)}</Text>
          <Text variant="detail">{finding[part]}</Text>
        </Stack>
      ))}
    </Stack>
  );
}
