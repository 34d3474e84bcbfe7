import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Klubbslag from './src';
import { Toasts } from './src/components/Toasts';
import { DeviceContext } from './src/device';
import { store } from './src/redux/store';
import { persistOptions, queryClient } from './src/services/cache';
import { ThemeProvider } from './src/styles/theme';

export default function App({ device }) {
  return (
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <Provider store={store}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
          >
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <Toasts>
                    <Klubbslag />
                  </Toasts>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </PersistQueryClientProvider>
        </Provider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
