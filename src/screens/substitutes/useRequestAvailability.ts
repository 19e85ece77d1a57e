import { useSubstituteHistory } from '../../hooks/useSubstituteHistory';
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

  if (isOffline) {
    return { status: 'offline' };
  }
  if (!isConfigured) {
    return { status: 'not_configured' };
  }
  if (!quota || Date.parse(quota.resetsAt) <= Date.now()) {
    return { status: 'available' };
  }
  return quota.remainingCount > 0
    ? { status: 'available', remainingCount: quota.remainingCount }
    : { status: 'limit_reached', resetsAt: quota.resetsAt };
}
