import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import { radius, shadow, spacing } from '../utils/theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Sits at the end of the title's line. */
  aside?: ReactNode;
  /** For rows that bring their own padding. */
  list?: boolean;
}

export function Card({ title, aside, list, children }: CardProps): ReactNode {
  const { surface } = useTheme();
  return (
    <Stack style={[styles.card, list ? styles.list : styles.padded, { backgroundColor: surface }]}>
      {title && (
        <Row spread wrap style={list && styles.listTitle}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, borderRadius: radius.md, boxShadow: shadow.medium },
  padded: { paddingVertical: spacing.md, gap: spacing.gutter },
  list: { paddingVertical: spacing.xs },
  listTitle: { paddingTop: spacing.gutter },
});
