import { isRunning } from '@analyser/contract/rules/reportStates';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../components/Disclaimer';
import { LoadingState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useReportVersion } from '../hooks/useAdDetail';
import type { ScreenProps } from '../navigation/types';
import { ChecklistSection } from './report/ChecklistSection';
import { FailureNotice } from './report/FailureNotice';
import { ReportSections } from './report/ReportSections';
import { VersionHeader } from './versions/VersionHeader';

export function VersionScreen({ route, navigation }: ScreenProps<'Version'>): ReactNode {
  const { t } = useTranslation();
  const { value: report, error, reload } = useReportVersion(route.params.adId, route.params.reportId);
  const version = report?.version;

  useLayoutEffect(() => {
    if (version) navigation.setOptions({ title: t('versions.number', { version }) });
  }, [navigation, version, t]);

  if (!report) return <LoadingState error={error} onRetry={reload} />;
  return (
    <Screen header={<VersionHeader report={report} />} footer={<Disclaimer short />}>
      {report.status === 'failed' && <FailureNotice version={report} />}
      {isRunning(report.status) && <Notice tone="info" icon="spinner" title={t('status.analyzing')} />}
      {report.content && (
        <>
          <ReportSections report={report} />
          <ChecklistSection items={report.checklist} />
          <Disclaimer />
        </>
      )}
    </Screen>
  );
}
