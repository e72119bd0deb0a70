import type { Finding } from '@analyser/contract/schemas/finding';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Evidence } from '../report/Evidence';

interface TrapWarningProps {
  warnings: Finding[];
  onAcknowledge: () => void;
}

export function TrapWarning({ warnings, onAcknowledge }: TrapWarningProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      <Notice tone="danger" icon="dangerous" title={t('trap.title')} text={t('trap.text')} />
      {warnings.map(finding => (
        <Stack key={finding.key} gap="sm">
          <Text variant="strong">{finding.text}</Text>
          <Evidence finding={finding} />
        </Stack>
      ))}
      <Button label={t('trap.acknowledge')} onPress={onAcknowledge} />
    </Stack>
  );
}
