import type { Find, Schemas } from '../../services/apiTypes';
import { LONG_TIMEOUT_MS } from '../../services/http';
import type { Bounds } from '../../utils/geo';
import { baseApi } from './baseApi';

export const mapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listFindsInBounds: build.query<Find[], { fleetId: string; bounds: Bounds }>({
      query: ({ fleetId, bounds }) => ({
        url: `/fleets/${fleetId}/finds`,
        params: bounds,
        timeout: LONG_TIMEOUT_MS,
      }),
      transformResponse: ({ finds }: Schemas['FindList']) => finds,
      // The rows move to the fleet cache at once.
      keepUnusedDataFor: 0,
    }),
  }),
});
