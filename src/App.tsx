import '../global.css';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import {
  type AppConfig,
  AppEnvironmentContext,
  type DeviceAdapters,
} from './adapters/DeviceAdapters';
import { AppShell } from './navigation/AppShell';
import { createAppStore } from './store/createAppStore';
import { networkChanged } from './store/slices/connection';
import { stopSession } from './store/thunks/session';

interface AppProps {
  adapters: DeviceAdapters;
  config: AppConfig;
}

export function App({ adapters, config }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(adapters, config));
  const environment = useMemo(() => ({ adapters, config }), [adapters, config]);

  useEffect(
    () =>
      adapters.connectivity.subscribe(isConnected => store.dispatch(networkChanged(isConnected))),
    [adapters, store],
  );

  // Android can destroy the activity and keep the JavaScript runtime.
  useEffect(() => () => store.dispatch(stopSession()), [store]);

  return (
    <AppEnvironmentContext.Provider value={environment}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppShell />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </AppEnvironmentContext.Provider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
