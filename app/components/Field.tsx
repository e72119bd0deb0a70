import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import { radius, spacing, typography } from '../utils/theme';
import { FieldError } from './FieldError';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Longer text is flagged and never cut. */
  limit?: number;
  lines?: number;
  accessory?: ReactNode;
  Input?: ComponentType<TextInputProps>;
}

export function Field({ label, hint, error, limit, lines = 1, accessory, Input = TextInput, ...input }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  const excess = input.value.length - (limit ?? Infinity);
  const problem = excess > 0 ? t('common.tooLong', { count: excess }) : error;
  const restingColor = isFocused ? theme.primary : theme.outline;
  const borderColor = problem ? theme.tones.danger.ink : restingColor;
  const areaHeight = lines * typography.body.lineHeight + 2 * spacing.gutter;

  return (
    <Stack style={styles.field}>
      <Row spread>
        <Text variant="label">{label}</Text>
        {limit !== undefined && (
          <Text variant="caption" tone={excess > 0 ? 'danger' : 'neutral'} style={styles.counter}>
            {t('common.counter', { length: input.value.length, limit })}
          </Text>
        )}
      </Row>
      {hint && (
        <Text variant="detail" tone="neutral">
          {hint}
        </Text>
      )}
      <Row style={[styles.box, { borderColor, backgroundColor: theme.surface }, isFocused && { boxShadow: `0 0 0 1px ${borderColor}` }]}>
        <Input
          aria-label={label}
          multiline={lines > 1}
          placeholderTextColor={theme.textSecondary}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { color: theme.text }, lines > 1 && [styles.area, { height: areaHeight }]]}
          {...input}
        />
        {accessory}
      </Row>
      {problem && <FieldError message={problem} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  counter: { flexShrink: 0 },
  box: { gap: 0, borderWidth: 1, borderRadius: radius.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacing.gutter,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  area: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
