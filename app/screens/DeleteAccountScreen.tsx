import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Field } from '../components/Field';
import { IconLine } from '../components/IconLine';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useAccountActions, useBalance } from '../hooks/useAccount';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const balance = useBalance();
  const { exportData } = useAccountActions();
  const { typed, setTyped, isConfirmed, deletion } = useAccountDeletion();

  const footer = (
    <>
      {deletion.error && <Notice tone="danger" title={t('deletion.failed')} text={deletion.error} />}
      <Button tone="danger" label={t('deletion.action')} busy={deletion.isBusy} disabled={!isConfirmed} onPress={deletion.run} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Card title={t('deletion.whatGoes')}>
        <IconLine icon="description" tone="danger" text={t('deletion.ads')} />
        <IconLine icon="photo-library" tone="danger" text={t('deletion.photos')} />
        <IconLine icon="toll" tone="danger" text={t('deletion.credits', { balance })} />
        <IconLine icon="person-outline" tone="danger" text={t('deletion.account')} />
        <Text variant="detail" tone="neutral">
          {t('deletion.when')}
        </Text>
      </Card>
      <Card title={t('deletion.keepCopy')}>
        <Text variant="detail" tone="neutral">
          {t('deletion.exportText')}
        </Text>
        <Button variant="outline" icon="download" label={t('account.export')} busy={exportData.isBusy} onPress={exportData.run} />
      </Card>
      <Card>
        <Field
          label={t('deletion.confirm', { word: t('deletion.word') })}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </Card>
    </Screen>
  );
}
