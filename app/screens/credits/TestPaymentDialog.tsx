import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Stack } from '../../components/Stack';
import { useFormat } from '../../hooks/useFormat';
import type { TestPayment } from '../../stores/overlayStore';

/** Takes the place of the store's payment sheet on a local server. */
export function TestPaymentDialog({ pack, answer }: TestPayment): ReactNode {
  const { t } = useTranslation();
  const price = useFormat().money(pack.amountCents, pack.currency);
  return (
    <Dialog title={t('testPayment.title')} text={t('testPayment.text', { size: pack.size, price })} onCancel={() => answer('cancelled')}>
      <Stack gap="sm">
        <Button label={t('testPayment.pay')} onPress={() => answer('paid')} />
        <Button variant="outline" label={t('testPayment.fail')} onPress={() => answer('failed')} />
      </Stack>
    </Dialog>
  );
}
