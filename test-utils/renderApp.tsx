import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { App } from '../src/App';
import type { RootStackParamList } from '../src/navigation/routes';
import type { AppStore } from '../src/store/createAppStore';
import { stopSession } from '../src/store/thunks/session';
import { registerCleanup } from './cleanup';
import type { Scenario } from './scenario';

const ASYNC_UTIL_TIMEOUT_MS = 15_000;

configure({ asyncUtilTimeout: ASYNC_UTIL_TIMEOUT_MS });

interface RenderedApp {
  store: AppStore;
  /** Opens a screen directly, for a test that is not about the way there. */
  navigate: <Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ) => Promise<void>;
  /** Kills the app and starts it again from the phone's storage. */
  restart: () => Promise<RenderedApp>;
}

/** Renders the whole app on the scenario's phone, and waits for its first sync. */
export async function renderApp(scenario: Scenario): Promise<RenderedApp> {
  const { device, config, waitUntilIdle } = scenario;
  // Background sync updates the screen whenever a response arrives, which `act` cannot enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const { hideSplashScreen } = device.adapters.systemUi;
  hideSplashScreen.mockClear();
  const { unmount } = render(<App adapters={device.adapters} config={config} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  await waitUntilIdle();

  const store: AppStore = screen.UNSAFE_getByType(Provider).props.store;
  // RTK Query starts a cache timer when a screen unmounts, and the timer would keep Jest alive.
  registerCleanup(async () => {
    unmount();
    await waitUntilIdle();
    store.dispatch(stopSession());
  });

  return {
    store,
    navigate: async (name, params) => {
      const [scene] = screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation);
      act(() => scene?.props.navigation.navigate(name, params));
      await waitUntilIdle();
    },
    restart: async () => {
      screen.unmount();
      await waitUntilIdle();
      return renderApp(scenario);
    },
  };
}
