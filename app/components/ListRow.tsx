import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import type { IconName } from '../utils/icons';
import { spacing, type Tone } from '../utils/theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  icon?: IconName;
  label: string;
  detail?: string;
  value?: string;
  tone?: Tone;
  endIcon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

export function ListRow({ icon, label, detail, value, tone, endIcon = 'chevron-right', onPress, ...rest }: ListRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} {...rest}>
      <Row gap="gutter" style={styles.row}>
        {icon && <Icon name={icon} tone={tone} />}
        <Stack fill>
          <Text tone={tone}>{label}</Text>
          {detail && (
            <Text variant="detail" tone="neutral">
              {detail}
            </Text>
          )}
        </Stack>
        {value && <Text tone="neutral">{value}</Text>}
        <Icon name={endIcon} tone={tone} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.gutter },
});
