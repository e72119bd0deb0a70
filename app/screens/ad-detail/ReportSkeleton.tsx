import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { useTheme } from '../../contexts/ThemeProvider';
import { radius } from '../../utils/theme';

const LINE_WIDTHS = [
  ['45%', '100%', '80%'],
  ['35%', '60%', '100%', '70%'],
] as const;

export function ReportSkeleton(): ReactNode {
  const backgroundColor = useTheme().tones.neutral.tint;
  return LINE_WIDTHS.map(widths => (
    <Card key={widths[0]}>
      {widths.map(width => (
        <View key={width} style={[styles.line, { width, backgroundColor }]} />
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  line: { height: 16, borderRadius: radius.pill },
});
