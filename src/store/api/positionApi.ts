import type { PositionResult } from '../../adapters/system';
import type { StoreServices } from '../services';
import { baseApi } from './baseApi';

const FIX_TIMEOUT_MS = 15_000;

/** A query, so that screens share one fix and concurrent callers share one GPS request. */
export const positionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getChefPosition: build.query<PositionResult, undefined>({
      queryFn: async (_argument, { extra }) => {
        // RTK Query types the thunk's extra argument as unknown.
        const { permissions, geolocation } = (extra as StoreServices).adapters;
        return (await permissions.getStatus('location')) === 'granted'
          ? { data: await geolocation.getCurrentPosition(FIX_TIMEOUT_MS) }
          : { data: { status: 'permission_denied' } };
      },
    }),
  }),
});
