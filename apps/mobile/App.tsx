import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from './src/components/Toast';
import { PreferencesProvider } from './src/hooks/PreferencesProvider';
import { Root } from './src/navigation/Root';
import { ErrorScreen } from './src/screens/ErrorScreen';
import { type Services, ServicesContext } from './src/services/services';

void preventAutoHideAsync();

export function App({ services }: Readonly<{ services: Services }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesProvider>
              <ToastProvider>
                <ErrorBoundary
                  FallbackComponent={ErrorScreen}
                  onError={services.system.reportError}
                >
                  <Root />
                </ErrorBoundary>
              </ToastProvider>
            </PreferencesProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
