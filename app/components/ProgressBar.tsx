import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import { radius } from '../utils/theme';

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[styles.track, { backgroundColor: tones.neutral.tint }]}
    >
      <View style={{ flexGrow: done, backgroundColor: tones[done === total ? 'success' : 'info'].ink }} />
      <View style={{ flexGrow: total - done }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
