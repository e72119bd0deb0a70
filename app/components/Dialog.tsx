import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import { radius, shadow, spacing, type Tone } from '../utils/theme';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Row } from './Stack';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  text?: string;
  error?: string | null;
  confirm?: { label: string; onPress: () => void; tone?: Tone; busy?: boolean };
  cancelLabel?: string;
  onCancel: () => void;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, text, error, confirm, cancelLabel, onCancel, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: theme.scrim }]}>
        <View style={[styles.dialog, { backgroundColor: theme.surface }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {text && <Text tone="neutral">{text}</Text>}
            {children}
            {error && <FieldError message={error} />}
            <Row wrap style={styles.actions}>
              <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
              {confirm && <Button {...confirm} />}
            </Row>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '85%', borderRadius: radius.xl, boxShadow: shadow.high },
  content: { gap: spacing.md, padding: spacing.lg },
  actions: { justifyContent: 'flex-end' },
});
