import type { UnknownAction } from '@reduxjs/toolkit';
import { toApiFailure } from '../../services/apiFailure';
import { STORAGE_FAILURE_MESSAGE } from '../../services/failureMessages';
import { createAuthorizationHeader, createHttpClient } from '../../services/http';
import { createStorageWriter } from '../persistence/createStorageWriter';
import type { SessionRuntime } from '../services';
import { noticeRaised } from '../slices/notice';
import type { Account } from '../slices/session';
import type { AppDispatch, AppThunk } from '../types';
import { startLocalMediaCleaner } from './localMediaCleaner';
import { startMediaUploader } from './mediaUploader';
import { startRecordSync } from './recordSync';
import type { SyncContext } from './syncContext';
import { startThumbnailCache } from './thumbnailCache';

/** Starts persistence and the background workers for `account`, from the restored state. */
export function startSessionRuntime(
  account: Account,
  onTokenRefused: () => void,
): AppThunk<SessionRuntime> {
  return (dispatch, getState, { adapters, config, subscribe }) => {
    const controller = new AbortController();
    const { signal } = controller;
    const { token, user } = account;
    const assertActive = (): void => {
      if (signal.aborted) {
        throw new Error(`The session of user ${user.id} has ended.`);
      }
    };
    const listeners: (() => void)[] = [];
    // A listener can end the session, and the remaining ones must not run then.
    const unsubscribe = subscribe(() =>
      listeners.forEach(listener => signal.aborted || listener()),
    );
    signal.addEventListener('abort', unsubscribe);

    const http = createHttpClient(config.apiUrl, token, signal);
    http.interceptors.response.use(undefined, (error: unknown) => {
      if (toApiFailure(error).status === 401 && !signal.aborted) {
        onTokenRefused();
      }
      throw error;
    });

    const writeState = createStorageWriter(adapters.storage, user.id, getState());
    const context: SyncContext = {
      userId: user.id,
      apiUrl: config.apiUrl,
      authorizationHeader: createAuthorizationHeader(token),
      http,
      files: adapters.files,
      signal,
      // A wrapper cannot repeat the overloads of the dispatch type.
      dispatch: ((action: UnknownAction) => {
        assertActive();
        return dispatch(action);
      }) as AppDispatch,
      getState: () => {
        assertActive();
        return getState();
      },
      flushStorage: async () => writeState(context.getState()),
      watch: (selector, listener) => {
        let previousValue = selector(getState());
        listeners.push(() => {
          const value = selector(getState());
          if (value !== previousValue) {
            previousValue = value;
            listener();
          }
        });
      },
    };

    let hasStorageFailed = false;
    listeners.push(() => {
      context.flushStorage().then(
        () => (hasStorageFailed = false),
        () => {
          if (!hasStorageFailed) {
            hasStorageFailed = true;
            dispatch(noticeRaised(STORAGE_FAILURE_MESSAGE));
          }
        },
      );
    });

    const { sync, refresh } = startRecordSync(context);
    startMediaUploader(context, sync);
    startThumbnailCache(context);
    startLocalMediaCleaner(context);

    return {
      userId: user.id,
      token,
      http,
      signal,
      flushStorage: context.flushStorage,
      requestSync: () => void sync(),
      refresh,
      stop: () => controller.abort(),
    };
  };
}
