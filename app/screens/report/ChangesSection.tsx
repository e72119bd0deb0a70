import type { Change } from '@analyser/contract/schemas/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';

const MARKS = {
  better: { icon: 'trending-up', tone: 'success' },
  worse: { icon: 'trending-down', tone: 'danger' },
  neutral: { icon: 'trending-flat', tone: 'neutral' },
} as const;

export function ChangesSection({ changes }: { changes: Change[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('report.changes')}>
      {changes.map(({ direction, text }, index) => (
        <IconLine key={index} {...MARKS[direction]} text={text} />
      ))}
    </Card>
  );
}
