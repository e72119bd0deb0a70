import type { Account } from '@analyser/contract/schemas/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../utils/theme';

export function Identity({ account: { id, signInMethod, createdAt } }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row top gap="gutter" style={styles.identity}>
      <Icon name={signInMethod === 'passkey' ? 'fingerprint' : 'phonelink-lock'} />
      <Stack fill gap="xs">
        <Text>{t(`account.identity.${signInMethod}.title`)}</Text>
        <Text variant="detail" tone="neutral">
          {t(`account.identity.${signInMethod}.text`)}
        </Text>
        <Text variant="caption" tone="neutral" selectable>
          {t('account.since', { id: id.slice(-8), date: format.date(createdAt) })}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.gutter },
});
