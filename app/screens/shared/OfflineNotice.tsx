import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return !useIsOnline() && <Notice tone="neutral" icon="cloud-off" title={t('offline.title')} text={t('offline.text')} />;
}
