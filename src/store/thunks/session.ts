import type { ThemePreference } from '../../services/apiTypes';
import { createHttpClient } from '../../services/http';
import { baseApi } from '../api/baseApi';
import { listUserKeys, readAccountData } from '../persistence/readAccountData';
import {
  ACCOUNT_KEY,
  getThumbnailDirectory,
  getUserDirectory,
  THEME_KEY,
} from '../persistence/storageKeys';
import { accountDataRestored } from '../rootReducer';
import { requireSession } from '../services';
import { selectHasNetwork } from '../slices/connection';
import { type Account, sessionEnded, sessionStarted, themeChanged } from '../slices/session';
import { startSessionRuntime } from '../sync/startSessionRuntime';
import type { AppThunk } from '../types';
import { applyUser } from './membership';

/** Stops the session's work and resets the store. The account's stored data stays. */
function endSession({ hasExpired }: { hasExpired: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const session = requireSession(services);
    const { storage, files, imageCache } = services.adapters;
    const lastWrite = session.flushStorage();
    session.stop();
    services.session = null;
    dispatch(sessionEnded({ hasExpired }));
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      lastWrite.finally(() => storage.removeMany([ACCOUNT_KEY])),
      imageCache.clear(),
      // An expired session is usually resumed, and a satellite link makes thumbnails costly.
      !hasExpired && files.remove(getThumbnailDirectory(session.userId)),
    ]);
  };
}

/** Restores the account's stored data and starts syncing it. */
function openAccount(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(
      accountDataRestored(await readAccountData(services.adapters.storage, account.user.id)),
    );
    services.session = dispatch(
      startSessionRuntime(account, () => void dispatch(endSession({ hasExpired: true }))),
    );
    dispatch(sessionStarted(account));
    dispatch(applyUser(account.user));
    void services.session.refresh();
  };
}

/** Runs once at start. It rejects if storage cannot be read, and then writes nothing. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    const entries = await adapters.storage.getMany([ACCOUNT_KEY, THEME_KEY]);
    const theme: ThemePreference = JSON.parse(entries[THEME_KEY] ?? '"system"');
    const account: Account | null = JSON.parse(entries[ACCOUNT_KEY] ?? 'null');
    dispatch(themeChanged(theme));
    if (account) {
      await dispatch(openAccount(account));
    } else {
      dispatch(sessionEnded({ hasExpired: false }));
    }
  };
}

/** Starts the session of an account that the server has just signed in. */
export function signIn(account: Account): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(themeChanged(account.user.theme));
    await dispatch(openAccount(account));
  };
}

/** Signs out at once, online or not, and keeps unsent work for the account. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    if (selectHasNetwork(getState())) {
      const http = createHttpClient(services.config.apiUrl, requireSession(services).token);
      // The phone discards the token either way, and the server expires an unused one.
      void Promise.allSettled([http.delete('/auth/session')]);
    }
    await dispatch(endSession({ hasExpired: false }));
  };
}

/** Deletes the account on the server, then everything that the phone holds for it. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { http, userId } = requireSession(services);
    const { storage, files } = services.adapters;
    await http.delete('/me');
    // A concurrent request may already have received the 401 that ends the session.
    if (services.session) {
      await dispatch(endSession({ hasExpired: false }));
    }
    await storage.removeMany(await listUserKeys(storage, userId));
    await files.remove(getUserDirectory(userId));
  };
}

/** Syncs now, for pull-to-refresh. Resolves when the attempt ends. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) => requireSession(services).refresh();
}

/** Stops background work without signing out, for when the app unmounts. */
export function stopSession(): AppThunk {
  return (_dispatch, _getState, { session }) => session?.stop();
}
