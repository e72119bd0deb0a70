import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { PricedPack } from '../../services/billing/PurchaseService';

interface PackCardProps {
  pack: PricedPack;
  disabled: boolean;
  onBuy: () => void;
}

export function PackCard({ pack: { size, amountCents, currency, storePrice }, disabled, onBuy }: PackCardProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const price = storePrice ?? money(amountCents, currency);
  return (
    <Card>
      <Row>
        <Stack fill>
          <Text variant="heading">{t('credits.count', { count: size })}</Text>
          {!storePrice && (
            <Text variant="detail" tone="neutral">
              {t('credits.unitPrice', { price: money(Math.round(amountCents / size), currency) })}
            </Text>
          )}
        </Stack>
        <Button label={price} spokenLabel={t('credits.buyPack', { size, price })} disabled={disabled} onPress={onBuy} />
      </Row>
    </Card>
  );
}
