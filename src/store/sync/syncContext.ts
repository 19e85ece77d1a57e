import type { AxiosInstance } from 'axios';
import type { FileSystem } from '../../adapters/files';
import type { AppDispatch, RootState } from '../types';

/** What the background workers of one session share. */
export interface SyncContext {
  userId: string;
  apiUrl: string;
  authorizationHeader: Record<string, string>;
  http: AxiosInstance;
  files: FileSystem;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Throws once the session has ended, so that late work never reaches another user's store. */
  dispatch: AppDispatch;
  /** Throws once the session has ended. */
  getState: () => RootState;
  flushStorage: () => Promise<void>;
  /** Calls `listener` whenever the selected value changes, until the session ends. */
  watch: (selector: (state: RootState) => unknown, listener: () => void) => void;
}
