import { configureStore, type Store } from '@reduxjs/toolkit';
import type { AppConfig, DeviceAdapters } from '../adapters/DeviceAdapters';
import { baseApi } from './api/baseApi';
import { rootReducer } from './rootReducer';
import type { StoreServices } from './services';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(adapters: DeviceAdapters, config: AppConfig): AppStore {
  const services: StoreServices = {
    adapters,
    config,
    session: null,
    subscribe: listener => store.subscribe(listener),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action, which is too slow for a fleet's cache.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  return store;
}
