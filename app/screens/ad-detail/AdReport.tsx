import type { AdDetail } from '@analyser/contract/schemas/ad';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { Screen, type Scroller } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useChecklist } from '../../hooks/useChecklist';
import { ChecklistSection } from '../report/ChecklistSection';
import { ReportSections } from '../report/ReportSections';
import { OfflineNotice } from '../shared/OfflineNotice';
import { ReassessOffer } from '../shared/ReassessOffer';
import { AdHeader } from './AdHeader';
import { AdSource } from './AdSource';
import { RunStatus } from './RunStatus';

export function AdReport({ detail }: { detail: AdDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ad, report, versions, entries } = detail;
  const { items, toggle, unsavedCount, saveUnsaved } = useChecklist(ad.id, report?.checklist ?? []);
  const progress = { done: items.filter(item => item.checked).length, total: items.length };
  const scroller = useRef<Scroller>(null);
  const checklist = useRef<View>(null);

  // What a new version or entry changes is told at the top.
  useEffect(() => scroller.current?.toTop(), [versions.length, entries.length]);

  const footer = (
    <>
      {unsavedCount > 0 && (
        <Row wrap spread>
          <Text variant="label" tone="accent" role="status">
            {t('checklist.unsavedCount', { count: unsavedCount })}
          </Text>
          <Button
            variant="plain"
            tone="accent"
            icon="cloud-upload"
            label={t('checklist.save')}
            busy={saveUnsaved.isBusy}
            onPress={saveUnsaved.run}
          />
        </Row>
      )}
      <Row>
        {report && (
          <Button
            variant="outline"
            icon="checklist"
            label={`${progress.done}/${progress.total}`}
            spokenLabel={t('checklist.goTo', progress)}
            onPress={() => scroller.current?.to(checklist.current)}
          />
        )}
        <Stack fill>
          <Button label={t('sellerInfo.title')} onPress={() => navigation.navigate('SellerInfo', { adId: ad.id })} />
        </Stack>
      </Row>
      <Disclaimer short />
    </>
  );

  return (
    <Screen scroller={scroller} header={<AdHeader ad={ad} />} footer={footer}>
      <OfflineNotice />
      <RunStatus detail={detail} />
      <ReassessOffer detail={detail} />
      {report && (
        <>
          <ReportSections report={report} />
          <View ref={checklist} collapsable={false}>
            <ChecklistSection items={items} sellerMessage={report.content?.sellerMessage} onToggle={toggle} />
          </View>
          <Disclaimer />
          <AdSource detail={detail} />
        </>
      )}
    </Screen>
  );
}
