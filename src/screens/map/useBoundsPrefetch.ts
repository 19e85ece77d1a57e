import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import { mapApi } from '../../store/api/mapApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { findsReceived, selectFleetId, selectHasSynced } from '../../store/slices/findCache';
import type { Bounds } from '../../utils/geo';

/** A small fleet's first pull ends within this time, and then needs no second download. */
const PREFETCH_DELAY_MS = 400;

/** Fetches the finds within `bounds` into the fleet cache, until the first full pull has ended. */
export function useBoundsPrefetch(bounds: Bounds | undefined): void {
  const dispatch = useAppDispatch();
  const fleetId = useAppSelector(selectFleetId);
  const isNeeded = useAppSelector(state => !selectHasSynced(state) && !selectIsOffline(state));
  const [settledBounds] = useDebounce(isNeeded ? bounds : undefined, PREFETCH_DELAY_MS);
  const { currentData: finds } = mapApi.useListFindsInBoundsQuery(
    isNeeded && fleetId && settledBounds ? { fleetId, bounds: settledBounds } : skipToken,
  );

  useEffect(() => {
    if (finds) {
      dispatch(findsReceived(finds));
    }
  }, [dispatch, finds]);
}
