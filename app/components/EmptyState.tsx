import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';
import type { IconName } from '../utils/icons';
import { spacing } from '../utils/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text?: string;
}

interface LoadingStateProps {
  error: string | null;
  onRetry: () => void;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactNode {
  return (
    <Stack gap="md" style={styles.state}>
      <IconTile name={icon} size={80} />
      <Stack gap="sm">
        <Text variant="heading" centered>
          {title}
        </Text>
        {text && (
          <Text variant="detail" tone="neutral" centered>
            {text}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

/** Stands in for content that has not come: a spinner, or why not and a way to try again. */
export function LoadingState({ error, onRetry }: LoadingStateProps): ReactNode {
  const { t } = useTranslation();
  const { primary } = useTheme();
  if (!error) return <ActivityIndicator aria-label={t('common.loading')} size="large" color={primary} style={styles.state} />;
  return (
    <EmptyState icon="cloud-off" title={error}>
      <Button variant="outline" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
});
