import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmProvider } from './components/ConfirmProvider.jsx';
import { ErrorBoundary } from './components/ErrorBoundary.jsx';
import { RootNavigator } from './navigation/RootNavigator.jsx';
import { RuntimeContext } from './runtime/RuntimeContext.js';
import { darkThemes, lightThemes } from './theme/libraryThemes.js';

/** `runtime` is from createRuntime. */
export function App({ runtime }) {
  const isDark = useColorScheme() === 'dark';
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    runtime.ready.then(() => setIsReady(true));
    return runtime.startUpdates();
  }, [runtime]);

  useEffect(() => {
    if (isReady) runtime.platform.splashScreen.hide();
  }, [isReady, runtime]);

  const themes = isDark ? darkThemes : lightThemes;

  if (!isReady) return null;

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <PaperProvider theme={themes.paper}>
                <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
                <ErrorBoundary>
                  <ConfirmProvider>
                    <RootNavigator theme={themes.navigation} />
                  </ConfirmProvider>
                </ErrorBoundary>
              </PaperProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
