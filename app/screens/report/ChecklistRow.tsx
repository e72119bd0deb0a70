import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeProvider';
import type { ShownItem } from '../../hooks/useChecklist';
import { radius, spacing } from '../../utils/theme';

interface ChecklistRowProps {
  item: ShownItem;
  onToggle?: (item: ShownItem) => void;
}

export function ChecklistRow({ item, onToggle }: ChecklistRowProps): ReactNode {
  const { t } = useTranslation();
  const { tickFill, outline } = useTheme();
  const { text, checked, conflict, reopened, isUnsaved } = item;
  const line = (
    <Row top gap="gutter" style={styles.line}>
      <View aria-hidden pointerEvents="none" style={[styles.frame, { borderColor: outline }]}>
        <Checkbox value={checked} color={onToggle ? tickFill : outline} style={[styles.box, !checked && styles.unseen]} />
      </View>
      <Stack fill gap="xs">
        <Text tone={checked ? 'neutral' : undefined}>{text}</Text>
        {conflict && (
          <Text variant="label" tone="danger">
            {reopened ? t('checklist.reopened', { conflict }) : conflict}
          </Text>
        )}
        {isUnsaved && (
          <Text variant="caption" tone="accent">
            {t('checklist.unsaved')}
          </Text>
        )}
      </Stack>
    </Row>
  );
  return onToggle ? (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onToggle(item)}>
      {line}
    </Touchable>
  ) : (
    <View accessible role="checkbox" aria-checked={checked} aria-disabled>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.sm },
  frame: { borderWidth: 2, borderRadius: radius.sm },
  box: { width: 22, height: 22, margin: -2 },
  // In a browser, an empty box is white even in dark mode. The frame stands in for it.
  unseen: { opacity: 0 },
});
