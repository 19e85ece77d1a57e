import type { Schemas } from '../../services/apiTypes';
import type { Category } from '../../utils/categories';
import { findsReceived } from '../slices/findCache';
import { baseApi } from './baseApi';

const ENTRY_TYPES = ['explored', 'finds', 'visits'];

export const logbookApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Puts the finds of each tab's first page into the cache, ahead of the change feed. */
    prefetchLogbook: build.query<null, { search: string; category: Category | null }>({
      keepUnusedDataFor: 0,
      queryFn: async (filter, { dispatch }, _extraOptions, sendRequest) => {
        const results = await Promise.all(
          ENTRY_TYPES.map(entryType =>
            sendRequest({ url: '/logbook', params: { entryType, ...filter } }),
          ),
        );
        for (const { data, error } of results) {
          if (error) {
            return { error };
          }
          // The base query types every response body as unknown.
          const { entries } = data as Schemas['LogbookPage'];
          dispatch(findsReceived(entries.map(entry => entry.find)));
        }
        return { data: null };
      },
    }),
  }),
});
