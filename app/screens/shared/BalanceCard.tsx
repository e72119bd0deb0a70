import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useBalance } from '../../hooks/useAccount';

export function BalanceCard({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile name="toll" tone="accent" size={56} />
        <Stack fill>
          <Text variant="display">{t('credits.count', { count: useBalance() })}</Text>
          <Text variant="detail" tone="neutral">
            {t('credits.use')}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
