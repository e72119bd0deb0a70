import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../contexts/ThemeProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Stack } from './Stack';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: Error) => void;
}

function Apology({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack fill style={{ backgroundColor: useTheme().background }}>
      <EmptyState icon="healing" title={t('crash.title')} text={t('crash.text')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Stack>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <Apology onRetry={() => this.setState({ hasFailed: false })} /> : this.props.children;
  }
}
