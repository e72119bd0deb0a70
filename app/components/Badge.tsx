import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import { radius, type Tone } from '../utils/theme';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <Row style={[styles.badge, { backgroundColor: tint }]}>
      <View style={[styles.dot, { backgroundColor: ink }]} />
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, columnGap: 6, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.pill },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
