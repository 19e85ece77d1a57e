import type { AxiosInstance } from 'axios';
import type { AppConfig, DeviceAdapters } from '../adapters/DeviceAdapters';

/** The background work of one signed-in account. */
export interface SessionRuntime {
  userId: string;
  token: string;
  /** Sends the account's token, and ends the session on a 401. */
  http: AxiosInstance;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Resolves once the current state is in storage, and rejects if writing it fails. */
  flushStorage: () => Promise<void>;
  requestSync: () => void;
  /** Syncs everything now. Resolves when the attempt ends, with or without success. */
  refresh: () => Promise<void>;
  stop: () => void;
}

/** The extra argument of every thunk. */
export interface StoreServices {
  adapters: DeviceAdapters;
  config: AppConfig;
  session: SessionRuntime | null;
  subscribe: (listener: () => void) => () => void;
}

export function requireSession({ session }: StoreServices): SessionRuntime {
  if (!session) {
    throw new Error('This thunk requires a signed-in session.');
  }
  return session;
}
