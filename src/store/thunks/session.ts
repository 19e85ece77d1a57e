import { isInternalError, isOutage, toApiFailure } from '../../services/apiFailure';
import type { ThemePreference } from '../../services/apiTypes';
import { createHttpClient } from '../../services/http';
import { baseApi } from '../api/baseApi';
import { readAccountData } from '../persistence/readAccountData';
import { listKeys, removeKeys } from '../persistence/storageBatches';
import {
  ACCOUNT_KEY,
  getThumbnailDirectory,
  getUserDirectory,
  getUserKeyPrefix,
  THEME_KEY,
} from '../persistence/storageKeys';
import { accountDataRestored } from '../rootReducer';
import { requireSession } from '../services';
import { selectHasNetwork } from '../slices/connection';
import { selectUnsentTheme } from '../slices/outbox';
import {
  type Account,
  deletionUnconfirmedChanged,
  selectIsDeletionUnconfirmed,
  sessionEnded,
  type SessionEndReason,
  sessionStarted,
  themeChanged,
} from '../slices/session';
import { reportBackgroundError } from '../sync/reportBackgroundError';
import { startSessionRuntime } from '../sync/startSessionRuntime';
import type { AppThunk } from '../types';
import { applyUser } from './membership';

/** Stops the session's work and resets the store. The account's stored data stays. */
function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { session } = services;
    if (!session) {
      return;
    }
    const { storage, files, imageCache } = services.adapters;
    const lastWrite = session.flushStorage();
    session.stop();
    services.session = null;
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      // Full storage has been reported already, and must not leave the token on the phone.
      Promise.allSettled([lastWrite]).then(() => storage.removeMany([ACCOUNT_KEY])),
      imageCache.clear(),
      // An expired session is usually resumed, and a satellite link makes thumbnails costly.
      reason !== 'expired' && files.remove(getThumbnailDirectory(session.userId)),
    ]);
  };
}

/** Removes everything that the phone holds for an account that the server has deleted. */
function eraseAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters: { storage, files }, session }) => {
    if (session?.userId === userId) {
      await dispatch(endSession('deleted'));
    } else if (!session) {
      // A concurrent request got its 401 first, and reported the session as expired.
      dispatch(sessionEnded('deleted'));
    }
    await removeKeys(storage, await listKeys(storage, getUserKeyPrefix(userId)));
    await files.remove(getUserDirectory(userId));
  };
}

/** After a deletion request that got no answer, a 401 means that the account is deleted. */
function handleRefusedToken(userId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      selectIsDeletionUnconfirmed(getState()) ? eraseAccount(userId) : endSession('expired'),
    );
}

/** Restores the account's stored data and starts syncing it. */
function openAccount(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const userId = account.user.id;
    const accountData = await readAccountData(services.adapters.storage, userId);
    // Two overlapping sign-ins must not leave two sets of workers.
    services.session?.stop();
    dispatch(accountDataRestored(accountData));
    services.session = dispatch(
      startSessionRuntime(account, () => {
        dispatch(handleRefusedToken(userId)).catch(reportBackgroundError);
      }),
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
      dispatch(sessionEnded('signedOut'));
    }
  };
}

/** Starts the session of an account that the server has just signed in. */
export function signIn(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(openAccount(account));
    dispatch(themeChanged(selectUnsentTheme(getState()) ?? account.user.theme));
  };
}

/** Signs out at once, online or not, and keeps unsent work for the account. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { config, session }) => {
    if (session && selectHasNetwork(getState())) {
      const http = createHttpClient(config.apiUrl, session.token);
      // The phone discards the token either way, and the server expires an unused one.
      void Promise.allSettled([http.delete('/auth/session')]);
    }
    await dispatch(endSession('signedOut'));
  };
}

/** Deletes the account on the server, then everything that the phone holds for it. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { token, userId, signal, refresh } = requireSession(services);
    const isRepeat = selectIsDeletionUnconfirmed(getState());
    try {
      // The session's own client would abort this request when a concurrent one gets its 401.
      await createHttpClient(services.config.apiUrl, token).delete('/me');
    } catch (error) {
      const failure = toApiFailure(error);
      if (!(isRepeat && failure.status === 401)) {
        if (!signal.aborted && (isOutage(failure) || isInternalError(failure))) {
          dispatch(deletionUnconfirmedChanged(true));
        }
        // GET /me reveals whether the account and the session still exist.
        void refresh();
        throw error;
      }
    }
    await dispatch(eraseAccount(userId));
  };
}

/** Syncs now, for pull-to-refresh. Resolves when the attempt ends. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) => requireSession(services).refresh();
}

/** Stops background work without signing out, for when the app unmounts. */
export function stopSession(): AppThunk {
  return (dispatch, _getState, { session }) => {
    session?.stop();
    dispatch(baseApi.util.resetApiState());
  };
}
