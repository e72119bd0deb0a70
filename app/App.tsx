import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ServicesProvider } from './contexts/ServicesProvider';
import { ThemeProvider } from './contexts/ThemeProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/createServices';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <ErrorBoundary onError={error => services.logger.error('render_failed', error)}>
              <RootNavigator />
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
