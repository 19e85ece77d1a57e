import type { Schemas } from '../../services/apiTypes';
import { baseApi } from './baseApi';

const ANALYSIS_TIMEOUT_MS = 20_000;

export const analysisApi = baseApi.injectEndpoints({
  endpoints: build => ({
    analysePhoto: build.mutation<Schemas['PhotoAnalysis'], Schemas['PhotoAnalysisRequest']>({
      query: data => ({
        url: '/photo-analyses',
        method: 'POST',
        data,
        timeout: ANALYSIS_TIMEOUT_MS,
      }),
    }),
  }),
});
