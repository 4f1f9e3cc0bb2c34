import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Coverable from '../components/ui/Coverable.js';
import CrashScreen from '../components/ui/CrashScreen.js';
import ToastHost from '../components/ui/ToastHost.js';
import { ThemeProvider } from '../constants/theme.js';
import NavigationProvider from '../navigation/NavigationProvider.js';
import { AlertsProvider } from './AlertsContext.js';
import { ConfirmProvider } from './ConfirmContext.js';
import { LanguageProvider } from './LanguageContext.js';
import { OutboxProvider } from './OutboxContext.js';
import QueryProvider from './QueryProvider.js';
import { ServicesContext } from './ServicesContext.js';
import { SessionProvider } from './SessionContext.js';

export default function Providers({ services, serverUrl, children }) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <LanguageProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <SessionProvider builtInServerUrl={serverUrl}>
                    <QueryProvider>
                      <OutboxProvider>
                        <NavigationProvider>
                          <AlertsProvider>
                            <ConfirmProvider>
                              <BottomSheetModalProvider>
                                <Coverable grow>{children}</Coverable>
                              </BottomSheetModalProvider>
                            </ConfirmProvider>
                          </AlertsProvider>
                        </NavigationProvider>
                      </OutboxProvider>
                    </QueryProvider>
                  </SessionProvider>
                </ErrorBoundary>
                <ToastHost />
              </LanguageProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
