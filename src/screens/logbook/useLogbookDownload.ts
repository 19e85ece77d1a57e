import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { logbookApi } from '../../store/api/logbookApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { selectHasSynced } from '../../store/slices/findCache';
import { refreshAccount } from '../../store/thunks/session';
import type { Category } from '../../utils/categories';

const PREFETCH_DEBOUNCE_MS = 300;

export interface LogbookDownload {
  /** Every value but `complete` means that the first full pull has not ended. */
  status: 'complete' | 'loading' | 'offline' | 'failed';
  isRefreshing: boolean;
  refresh: () => void;
}

/** Until the first full pull ends, fetches the entries that match the search ahead of it. */
export function useLogbookDownload(query: string, category: Category | null): LogbookDownload {
  const dispatch = useAppDispatch();
  const hasSynced = useAppSelector(selectHasSynced);
  const isOffline = useAppSelector(selectIsOffline);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [search] = useDebounce(hasSynced ? '' : query, PREFETCH_DEBOUNCE_MS);
  const prefetch = logbookApi.usePrefetchLogbookQuery(
    { search, category },
    { skip: hasSynced || isOffline },
  );

  const getStatus = (): LogbookDownload['status'] => {
    if (hasSynced) {
      return 'complete';
    }
    if (isOffline) {
      return 'offline';
    }
    return prefetch.isError && !prefetch.isFetching ? 'failed' : 'loading';
  };

  const refresh = (): void => {
    if (prefetch.isError) {
      void prefetch.refetch();
    }
    setIsRefreshing(true);
    void dispatch(refreshAccount()).finally(() => setIsRefreshing(false));
  };

  return { status: getStatus(), isRefreshing, refresh };
}
