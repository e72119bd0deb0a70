import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import type { IconName } from '../utils/icons';
import { radius, spacing } from '../utils/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  opensMenu?: boolean;
  disabled?: boolean;
}

export function Chip({ label, icon, selected, opensMenu, ...rest }: ChipProps): ReactNode {
  const theme = useTheme();
  const color = selected ? theme.textOnFill : theme.text;
  const fill = { backgroundColor: selected ? theme.primary : theme.surface, borderColor: selected ? theme.primary : theme.outline };
  return (
    <Touchable aria-label={label} {...rest}>
      <Row style={[styles.chip, opensMenu && styles.withArrow, fill]}>
        {icon && <Icon name={icon} size={18} color={selected ? color : theme.primary} />}
        <Text variant="label" style={{ color }}>
          {label}
        </Text>
        {opensMenu && <Icon name="arrow-drop-down" size={18} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: 6, borderWidth: 1, borderRadius: radius.pill },
  withArrow: { paddingRight: 6 },
});
