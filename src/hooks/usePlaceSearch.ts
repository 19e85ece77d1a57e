import { skipToken } from '@reduxjs/toolkit/query/react';
import { useDebounce } from 'use-debounce';
import { getFailureMessage } from '../services/failureMessages';
import { placesApi } from '../store/api/placesApi';
import { useAppSelector } from '../store/hooks';
import { searchKnownPlaces, selectKnownPorts } from '../store/selectors/knownPlaces';
import { selectIsOffline } from '../store/slices/connection';
import type { Coordinates } from '../utils/geo';

const SEARCH_DELAY_MS = 300;
const MIN_QUERY_LENGTH = 2;
const MAX_PLACE_COUNT = 6;

export interface PlaceResult extends Coordinates {
  label: string;
  /** Set for a port from the fleet's own finds. */
  findCount?: number;
}

export interface PlaceSearch {
  /** Unless `status` is `found`, `places` are the fleet's own ports. */
  status: 'idle' | 'loading' | 'found' | 'offline' | 'failed';
  places: PlaceResult[];
  failureMessage?: string;
  retry: () => void;
}

/** Searches the gazetteer as the chef types, preferring places close to `near`. */
export function usePlaceSearch(query: string, near: Coordinates): PlaceSearch {
  const isOffline = useAppSelector(selectIsOffline);
  const knownPorts = useAppSelector(selectKnownPorts);
  const trimmedQuery = query.trim();
  const [settledQuery] = useDebounce(trimmedQuery, SEARCH_DELAY_MS);
  const isSearchable = trimmedQuery.length >= MIN_QUERY_LENGTH;
  // Whole degrees are enough for ranking, and keep the vessel's position out of the address.
  const { currentData, error, isFetching, refetch } = placesApi.useSearchPlacesQuery(
    isSearchable && !isOffline && settledQuery === trimmedQuery
      ? { query: trimmedQuery, lat: Math.round(near.lat), lng: Math.round(near.lng) }
      : skipToken,
  );

  const createResult = (status: PlaceSearch['status'], places: PlaceResult[]): PlaceSearch => ({
    status,
    places: places.slice(0, MAX_PLACE_COUNT),
    failureMessage: error && getFailureMessage(error),
    retry: () => void refetch(),
  });
  const ownPorts = searchKnownPlaces(knownPorts, query).map(({ name, lat, lng, findCount }) => ({
    label: name,
    lat,
    lng,
    findCount,
  }));

  if (!isSearchable) {
    return createResult('idle', ownPorts);
  }
  if (isOffline) {
    return createResult('offline', ownPorts);
  }
  if (currentData) {
    return createResult('found', currentData);
  }
  return error && !isFetching ? createResult('failed', ownPorts) : createResult('loading', []);
}
