import type { Version } from '@analyser/contract/schemas/report';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function FailureNotice({ version, children }: PropsWithChildren<{ version: Version }>): ReactNode {
  const { t } = useTranslation();
  const reason = t(`failure.reason.${version.errorCode ?? 'analysis_error'}`);
  return (
    <Notice tone="danger" title={t('failure.title')} text={t('failure.text', { reason })}>
      {children}
    </Notice>
  );
}
