import type { AdDetail } from '@analyser/contract/schemas/ad';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useReassess } from '../../hooks/useAdActions';
import { FailureNotice } from '../report/FailureNotice';
import { ReportSkeleton } from './ReportSkeleton';

/** The latest version, for as long as it is not a ready report. */
export function RunStatus({ detail: { ad, report, versions } }: { detail: AdDetail }): ReactNode {
  const { t } = useTranslation();
  const retry = useReassess(ad.id);
  const [latest] = versions;
  if (!latest || latest.status === 'ready') return null;
  const hasFailed = latest.status === 'failed';
  return (
    <>
      {hasFailed ? (
        <FailureNotice version={latest}>
          <Button variant="outline" tone="danger" icon="refresh" label={t('common.retry')} busy={retry.isBusy} onPress={retry.run} />
        </FailureNotice>
      ) : (
        <Notice tone="info" icon="spinner" title={t('status.analyzing')} text={t('adDetail.analyzingText')} />
      )}
      {report && (
        <Text variant="label" tone="neutral">
          {t('adDetail.lastReady', { version: report.version })}
        </Text>
      )}
      {!report && !hasFailed && <ReportSkeleton />}
    </>
  );
}
