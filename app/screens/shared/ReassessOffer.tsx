import type { AdDetail } from '@analyser/contract/schemas/ad';
import { nextTrigger } from '@analyser/contract/rules/reportStates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useReassess } from '../../hooks/useAdActions';

interface ReassessOfferProps {
  detail: AdDetail;
  onStarted?: () => void;
}

/** Shown while the ad holds something that its report has not taken into account. */
export function ReassessOffer({ detail: { ad, report, entries }, onStarted }: ReassessOfferProps): ReactNode {
  const { t } = useTranslation();
  const reassess = useReassess(ad.id, onStarted);
  const trigger = report && ad.latestStatus === 'ready' && nextTrigger(report, { ...ad, entryIds: entries.map(entry => entry.id) });
  if (!trigger) return null;

  const count = entries.filter(entry => entry.usedInReportVersion === null).length;
  const news = count > 0 ? t('reassess.entries', { count }) : t('reassess.edited');
  const wording =
    trigger === 'method_change'
      ? { title: t(`reassess.method.${ad.buyingMethod}`), text: t('reassess.methodText') }
      : { title: news, text: t('reassess.text') };
  return (
    <Notice tone="accent" icon="update" {...wording}>
      <Button variant="outline" tone="accent" label={t('reassess.action')} busy={reassess.isBusy} onPress={reassess.run} />
    </Notice>
  );
}
