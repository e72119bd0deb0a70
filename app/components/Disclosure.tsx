import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../utils/theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Disclosure({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <Stack>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row spread style={styles.label}>
          <Text variant="label" tone="info">
            {label}
          </Text>
          <Icon name={isOpen ? 'expand-less' : 'expand-more'} tone="info" />
        </Row>
      </Touchable>
      {isOpen && (
        <Stack gap="sm" style={styles.content}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.sm },
  content: { paddingBottom: spacing.gutter },
});
