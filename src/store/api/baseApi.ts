import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { type ApiFailure, toApiFailure } from '../../services/apiFailure';
import { createHttpClient } from '../../services/http';
import type { StoreServices } from '../services';

const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure> = async (
  request,
  { extra, signal },
) => {
  // RTK Query types the thunk's extra argument as unknown.
  const { config, session } = extra as StoreServices;
  const http = session?.http ?? createHttpClient(config.apiUrl, null);
  try {
    const { data } = await http.request({ ...request, signal });
    // A reply to an ended session must not reach the next user's store.
    return session?.signal.aborted ? { error: { status: 401, code: 'unauthenticated' } } : { data };
  } catch (error) {
    const failure = toApiFailure(error);
    if (!signal.aborted && (failure.code === 'unreachable' || failure.code === 'fleet_not_found')) {
      session?.requestSync();
    }
    return { error: failure };
  }
};

/** Calls that need the network by nature. Each feature injects its own endpoints. */
export const baseApi = createApi({ baseQuery: sendRequest, endpoints: () => ({}) });
