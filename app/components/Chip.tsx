import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import type { IconName } from '../utils/icons';
import { radius, spacing } from '../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  opensMenu?: boolean;
  /** Caps the text's growth where the chip has no room to grow. */
  maxTextScale?: number;
}

export function Chip({ label, icon, selected, opensMenu, maxTextScale, ...rest }: ChipProps): ReactNode {
  const theme = useTheme();
  const color = selected ? theme.textOnFill : theme.text;
  const fill = { backgroundColor: selected ? theme.primary : theme.surface, borderColor: selected ? theme.primary : theme.outline };
  return (
    <Touchable aria-label={label} {...rest}>
      <View style={[styles.chip, opensMenu && styles.withArrow, fill]}>
        {icon && <Icon name={icon} size={18} color={selected ? color : theme.primary} />}
        <Text variant="label" maxFontSizeMultiplier={maxTextScale} style={{ color }}>
          {label}
        </Text>
        {opensMenu && <Icon name="arrow-drop-down" size={18} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
    marginVertical: 2,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  withArrow: { columnGap: spacing.xs, paddingLeft: 10, paddingRight: spacing.xs },
});
