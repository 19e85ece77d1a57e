import { useEffect } from 'react';
import { useSubstituteHistory } from '../../hooks/useSubstituteHistory';
import { substitutesApi } from '../../store/api/substitutesApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { selectSubstituteQuota } from '../../store/slices/substitutes';

export type RequestAvailability =
  | { status: 'available'; remainingCount?: number }
  | { status: 'offline' | 'not_configured' }
  | { status: 'limit_reached'; resetsAt: string };

/** Returns whether the chef can ask for substitutes now, and if not, why. */
export function useRequestAvailability(): RequestAvailability {
  const isOffline = useAppSelector(selectIsOffline);
  const quota = useAppSelector(selectSubstituteQuota);
  const { isConfigured } = useSubstituteHistory();
  const fetchHistory = substitutesApi.usePrefetch('getSubstituteHistory', { force: true });
  const isQuotaExpired = quota !== undefined && Date.parse(quota.resetsAt) <= Date.now();

  // A session can outlast the day whose quota it fetched.
  useEffect(() => {
    if (isQuotaExpired && !isOffline) {
      fetchHistory(undefined);
    }
  }, [fetchHistory, isOffline, isQuotaExpired]);

  if (isOffline) {
    return { status: 'offline' };
  }
  if (!isConfigured) {
    return { status: 'not_configured' };
  }
  if (!quota || isQuotaExpired) {
    return { status: 'available' };
  }
  return quota.remainingCount > 0
    ? { status: 'available', remainingCount: quota.remainingCount }
    : { status: 'limit_reached', resetsAt: quota.resetsAt };
}
