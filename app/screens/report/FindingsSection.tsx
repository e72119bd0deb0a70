import type { Finding, Section } from '@analyser/contract/schemas/finding';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divided } from '../../components/Divider';
import { Text } from '../../components/Text';
import { FindingRow } from './FindingRow';

interface FindingsSectionProps {
  section: Section;
  findings: Finding[];
}

export function FindingsSection({ section, findings }: FindingsSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card list={findings.length > 0} title={t(`report.sections.${section}.title`)}>
      {findings.length === 0 && (
        <Text variant="detail" tone="neutral">
          {t(`report.sections.${section}.empty`)}
        </Text>
      )}
      <Divided>
        {findings.map(finding => (
          <FindingRow key={finding.key} finding={finding} />
        ))}
      </Divided>
    </Card>
  );
}
