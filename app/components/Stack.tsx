import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../utils/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  fill?: boolean;
}

interface RowProps extends StackProps {
  top?: boolean;
  /** `tight` leaves no gap between the lines. */
  wrap?: boolean | 'tight';
  spread?: boolean;
}

export function Stack({ gap, fill, style, ...rest }: StackProps): ReactNode {
  return <View style={[gap && { rowGap: spacing[gap], columnGap: spacing[gap] }, fill && styles.fill, style]} {...rest} />;
}

export function Row({ gap = 'sm', top, wrap, spread, style, ...rest }: RowProps): ReactNode {
  return (
    <Stack
      gap={gap}
      style={[styles.row, top && styles.top, wrap && styles.wrap, wrap === 'tight' && styles.tight, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  tight: { rowGap: 0 },
  spread: { justifyContent: 'space-between' },
});
