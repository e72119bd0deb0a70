import { LIMITS } from '@analyser/contract/rules/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useBalance } from '../../hooks/useAccount';
import { useSellerInfo, type SellerInfoOutcome } from '../../hooks/useSellerInfo';
import { PhotoPicker } from '../shared/PhotoPicker';
import { SheetInput } from './SheetInput';
import { TrapWarning } from './TrapWarning';

interface SellerInfoFormProps {
  adId: string;
  onDone: (outcome: SellerInfoOutcome) => void;
}

/** Reads the draft below the sheet, which drops fast-typed letters when it renders with each of them. */
export function SellerInfoForm({ adId, onDone }: SellerInfoFormProps): ReactNode {
  const { t } = useTranslation();
  const balance = useBalance();
  const { form, canSave, upload, error, save, saveAndReassess, alarm } = useSellerInfo(adId, onDone);
  if (alarm) return <TrapWarning warnings={alarm.warnings} onAcknowledge={alarm.acknowledge} />;
  return (
    <>
      <Field
        Input={SheetInput}
        label={t('sellerInfo.text')}
        placeholder={t('sellerInfo.placeholder')}
        lines={5}
        limit={LIMITS.entryChars}
        value={form.draft.text}
        onChangeText={text => form.edit({ text })}
      />
      <PhotoPicker withCamera form={form} libraryLabel={t('photos.library')} />
      {upload && (
        <Stack gap="xs">
          <Text variant="detail" tone="neutral">
            {t('photos.uploading', { ...upload })}
          </Text>
          <ProgressBar label={t('photos.uploading', { ...upload })} {...upload} />
        </Stack>
      )}
      {error && <Notice tone="danger" title={error} text={t('common.draftKept')} />}
      <Stack gap="sm">
        <Button label={t('sellerInfo.saveAndReassess')} busy={saveAndReassess.isBusy} disabled={!canSave} onPress={saveAndReassess.run} />
        <Button variant="outline" label={t('common.save')} busy={save.isBusy} disabled={!canSave} onPress={save.run} />
        <Text variant="caption" tone="neutral" centered>
          {t('sellerInfo.cost', { balance })}
        </Text>
      </Stack>
    </>
  );
}
