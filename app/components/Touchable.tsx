import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET_SIZE } from '../utils/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Under every control: a role, a thumb-sized target and a pressed state. */
export function Touchable({ style, disabled, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
