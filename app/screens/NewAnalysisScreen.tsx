import { LIMITS } from '@analyser/contract/rules/limits';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Dialog } from '../components/Dialog';
import { Field } from '../components/Field';
import { Notice } from '../components/Notice';
import { Screen, type Scroller } from '../components/Screen';
import { useNewAnalysis } from '../hooks/useNewAnalysis';
import { ClearButton } from './new-analysis/ClearButton';
import { LinkField } from './new-analysis/LinkField';
import { MethodToggle } from './new-analysis/MethodToggle';
import { AdContentFields } from './shared/AdContentFields';

export function NewAnalysisScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);
  const analysis = useNewAnalysis({
    onOpenAd: adId => {
      scroller.current?.toTop();
      navigation.navigate('AdDetail', { adId });
    },
    onInvalid: part => (part === 'link' ? scroller.current?.toTop() : scroller.current?.to(content.current)),
  });
  const { form, submit, openDuplicate } = analysis;

  const footer = (
    <>
      {submit.error && !openDuplicate && <Notice tone="danger" title={submit.error} text={t('common.draftKept')} />}
      <Button label={t('newAnalysis.submit')} busy={submit.isBusy} disabled={form.isBeingRead} onPress={submit.run} />
    </>
  );

  return (
    <Screen inTabs scroller={scroller} footer={footer}>
      <Card>
        <LinkField analysis={analysis} />
        <MethodToggle
          selected={form.draft.buyingMethod}
          error={analysis.methodError}
          onSelect={buyingMethod => form.edit({ buyingMethod })}
        />
      </Card>
      <View ref={content} collapsable={false}>
        <Card>
          <AdContentFields form={form} lines={3} hint={form.hasContent ? undefined : t('newAnalysis.contentHint')} />
        </Card>
      </View>
      <Card>
        <Field
          label={t('newAnalysis.note')}
          placeholder={t('newAnalysis.notePlaceholder')}
          lines={2}
          limit={LIMITS.noteChars}
          value={form.draft.note}
          onChangeText={note => form.edit({ note })}
        />
      </Card>
      {!analysis.isBlank && <ClearButton onClear={analysis.clear} />}
      {openDuplicate && (
        <Dialog
          title={t('errors.duplicate_ad')}
          text={t('newAnalysis.duplicateText')}
          confirm={{ label: t('newAnalysis.openExisting'), onPress: openDuplicate }}
          onCancel={submit.reset}
        />
      )}
    </Screen>
  );
}
