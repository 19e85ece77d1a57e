import type { SubstituteResult } from '../services/apiTypes';
import { substitutesApi } from '../store/api/substitutesApi';
import { useAppSelector } from '../store/hooks';
import { selectIsOffline } from '../store/slices/connection';
import { selectSubstituteResults } from '../store/slices/substitutes';

interface SubstituteHistory {
  /** Newest first. Offline, these are the results that the phone last stored. */
  results: SubstituteResult[];
  isLoading: boolean;
  /** False once the server has reported that it has no AI service. */
  isConfigured: boolean;
}

export function useSubstituteHistory(): SubstituteHistory {
  const isOffline = useAppSelector(selectIsOffline);
  const results = useAppSelector(selectSubstituteResults);
  const { data, isLoading } = substitutesApi.useGetSubstituteHistoryQuery(undefined, {
    skip: isOffline,
  });
  return { results, isLoading, isConfigured: data?.isConfigured ?? true };
}
