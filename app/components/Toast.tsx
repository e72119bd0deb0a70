import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeProvider';
import { column, radius, shadow, spacing } from '../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { success: 'check-circle', danger: 'error', info: 'info' } as const;

interface ToastProps {
  tone: keyof typeof ICONS;
  text: string;
}

export function Toast({ tone, text }: ToastProps): ReactNode {
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { top: top + spacing.sm }]}>
      <Animated.View
        role="alert"
        entering={FadeInUp}
        style={[styles.toast, theme.isDark && styles.outlined, { backgroundColor: theme.surface, borderColor: theme.tones[tone].ink }]}
      >
        <Icon name={ICONS[tone]} tone={tone} />
        <Text variant="label">{text}</Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'none' },
  // A shadow does not show on a dark ground.
  outlined: { borderTopWidth: 1, borderRightWidth: 1, borderBottomWidth: 1 },
  toast: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderLeftWidth: 4,
    borderRadius: radius.md,
    boxShadow: shadow.high,
  },
});
