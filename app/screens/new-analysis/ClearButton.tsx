import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';

export function ClearButton({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button variant="plain" tone="neutral" label={t('newAnalysis.clear')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('newAnalysis.clearTitle')}
          text={t('newAnalysis.clearText')}
          confirm={{ label: t('newAnalysis.clearConfirm'), tone: 'danger', onPress: onClear }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
