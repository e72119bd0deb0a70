import type { AdDetail } from '@analyser/contract/schemas/ad';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useOpenUrl } from '../../hooks/useDeviceActions';
import { useSuppliedContent } from '../../hooks/useSuppliedContent';
import { AdContentFields } from '../shared/AdContentFields';

/** The site kept its page from the server, so the buyer brings the ad. */
export function BlockedStep({ detail: { ad, versions } }: { detail: AdDetail }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { form, submit } = useSuppliedContent(ad);
  const site = t(`marketplace.${ad.marketplace}`);
  const title = t(versions[0]?.errorCode === 'ad_removed' ? 'blocked.removed' : 'blocked.title', { site });

  const footer = (
    <>
      {submit.error && <Notice tone="danger" title={submit.error} text={t('common.draftKept')} />}
      <Button
        label={t('newAnalysis.submit')}
        busy={submit.isBusy}
        disabled={!form.hasContent || !form.isValid || form.isBeingRead}
        onPress={submit.run}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Notice tone="info" icon="content-paste" title={title} text={t('blocked.text')}>
        <Button variant="outline" icon="open-in-new" label={t('adDetail.openAd')} onPress={() => openUrl(ad.url)} />
      </Notice>
      <Card>
        <AdContentFields form={form} lines={5} />
      </Card>
    </Screen>
  );
}
