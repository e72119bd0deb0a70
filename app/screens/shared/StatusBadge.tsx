import type { ReportStatus, Verdict } from '@analyser/contract/schemas/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { VERDICT_TONES } from '../../utils/theme';
import { isRunning } from '@analyser/contract/rules/reportStates';

interface StatusBadgeProps {
  status: ReportStatus;
  verdict: Verdict | null;
  needsContent?: boolean;
}

export function StatusBadge({ status, verdict, needsContent }: StatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  if (isRunning(status)) return <Badge tone="neutral" label={t('status.analyzing')} />;
  if (verdict) return <Badge tone={VERDICT_TONES[verdict]} label={t(`verdict.${verdict}`)} />;
  return <Badge tone="neutral" label={t(needsContent ? 'status.needsContent' : 'status.failed')} />;
}
