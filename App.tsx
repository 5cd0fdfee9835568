import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppErrorBoundary from './src/components/layout/AppErrorBoundary';
import PreferencesProvider from './src/context/PreferencesProvider';
import { ServicesContext } from './src/context/ServicesContext';
import StoreProvider from './src/context/StoreProvider';
import AppNavigator from './src/navigation/AppNavigator';
import type { AppServices } from './src/services/types';

export default function App({ services }: { services: AppServices }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider>
              <PreferencesProvider>
                <AppErrorBoundary>
                  <AppNavigator />
                </AppErrorBoundary>
              </PreferencesProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
