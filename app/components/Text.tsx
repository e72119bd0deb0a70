import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import { typography, type Tone } from '../utils/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centered?: boolean;
  /** Takes the rest of its row. */
  fill?: boolean;
}

export function Text({ variant = 'body', tone, centered, fill, style, ...rest }: TextProps): ReactNode {
  const theme = useTheme();
  const color = tone ? theme.tones[tone].ink : theme.text;
  return (
    <NativeText style={[styles.text, typography[variant], { color }, centered && styles.centered, fill && styles.fill, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
