import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import type { IconName } from '../utils/icons';
import { radius, spacing, type Tone } from '../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  /** For screen readers, when the label leans on what is around it. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: 'filled' | 'outline' | 'plain';
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'filled',
  tone = 'info',
  icon,
  busy,
  disabled,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { ink } = theme.tones[tone];
  const color = variant === 'filled' ? theme.textOnFill : ink;
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { borderColor: ink },
        variant !== 'plain' && { backgroundColor: variant === 'filled' ? ink : theme.surface },
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" centered style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%', padding: spacing.sm, borderRadius: radius.md },
  filled: { minHeight: 48, paddingHorizontal: spacing.md },
  outline: { minHeight: 48, paddingHorizontal: spacing.md, borderWidth: 1 },
  plain: {},
});
