import type { Version } from '@analyser/contract/schemas/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../utils/theme';
import { StatusBadge } from '../shared/StatusBadge';

interface VersionRowProps {
  version: Version;
  isCurrent: boolean;
  onPress: () => void;
}

export function VersionRow({ version: { version, status, verdict, trigger, createdAt }, isCurrent, onPress }: VersionRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <Stack fill gap="xs">
          <Row wrap spread>
            <Row>
              <Text variant="strong">{t('versions.number', { version })}</Text>
              {isCurrent && (
                <Text variant="label" tone="info">
                  {t('versions.current')}
                </Text>
              )}
            </Row>
            <StatusBadge status={status} verdict={verdict} />
          </Row>
          <Text variant="detail">{t(`trigger.${trigger}`)}</Text>
          <Text variant="caption" tone="neutral">
            {format.dateTime(createdAt)}
          </Text>
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.gutter },
});
