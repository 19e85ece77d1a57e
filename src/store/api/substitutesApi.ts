import type { Schemas, SubstituteResult } from '../../services/apiTypes';
import { baseApi } from './baseApi';

/** The server's 20-second deadline plus a satellite round trip. */
const SUGGESTION_TIMEOUT_MS = 30_000;

export const substitutesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSubstituteHistory: build.query<Schemas['SubstituteHistory'], undefined>({
      query: () => ({ url: '/substitutes' }),
      // Fetched once a session, to spare a satellite link. The mutations keep the slice current.
      keepUnusedDataFor: Infinity,
    }),
    suggestSubstitutes: build.mutation<SubstituteResult, Schemas['SubstitutesRequest']>({
      query: data => ({
        method: 'post',
        url: '/substitutes',
        data,
        timeout: SUGGESTION_TIMEOUT_MS,
      }),
    }),
    setSubstituteFind: build.mutation<
      SubstituteResult,
      { resultId: string; findId: string | null }
    >({
      query: ({ resultId, findId }) => ({
        method: 'patch',
        url: `/substitutes/${resultId}`,
        data: { findId },
      }),
    }),
  }),
});
