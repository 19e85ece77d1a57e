import { type AppStore, createAppStore } from '../src/store/createAppStore';
import { networkChanged } from '../src/store/slices/connection';
import { restoreSession, stopSession } from '../src/store/thunks/session';
import { registerCleanup } from './cleanup';
import { installFakeClock } from './clock';
import { createScenario, type Scenario } from './scenario';

/** Starts the store and its background work without any screen, and waits for the first sync. */
export async function startStore({ device, config, waitUntilIdle }: Scenario): Promise<AppStore> {
  const store = createAppStore(device.adapters, config);
  registerCleanup(
    device.adapters.connectivity.subscribe(isConnected =>
      store.dispatch(networkChanged(isConnected)),
    ),
  );
  registerCleanup(() => store.dispatch(stopSession()));
  await store.dispatch(restoreSession());
  await waitUntilIdle();
  return store;
}

/** Stops `store` as a killed process would, and starts a new one from the phone's storage. */
export async function restartStore(scenario: Scenario, store: AppStore): Promise<AppStore> {
  store.dispatch(stopSession());
  await scenario.waitUntilIdle();
  return startStore(scenario);
}

/** A default scenario with a running store and a fake clock. */
export async function startSyncScenario(
  options?: Parameters<typeof createScenario>[0],
): Promise<Scenario & { store: AppStore }> {
  installFakeClock();
  const scenario = await createScenario(options);
  return { ...scenario, store: await startStore(scenario) };
}
