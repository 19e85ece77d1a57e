import { useDeferredValue, useMemo } from 'react';
import type { MapViewport } from '../../adapters/map';
import type { Find } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/slices/session';
import { computeVisibleContent, type VisibleContent } from './clustering';
import { filterFinds, type FindFilter } from './findFilter';

interface MapFindsInput {
  finds: Find[];
  filter: FindFilter;
  viewport: MapViewport | null;
  selectedFindId: string | null;
}

interface MapFinds {
  /** The finds that pass the filter, anywhere in the world. */
  matchingFinds: Find[];
  /** True when the fleet has no finds, or the filter hides them all. */
  isEmpty: boolean;
  /** Null until the map is laid out. */
  visible: VisibleContent | null;
}

/** Filters and clusters in a deferred render, so that a tap or a new find shows first. */
export function useMapFinds(input: MapFindsInput): MapFinds {
  const userId = useAppSelector(selectUserId);
  const finds = useDeferredValue(input.finds);
  const filter = useDeferredValue(input.filter);
  const viewport = useDeferredValue(input.viewport);
  const selectedFindId = useDeferredValue(input.selectedFindId);

  const matchingFinds = useMemo(() => filterFinds(finds, filter, userId), [filter, finds, userId]);
  const visible = useMemo(
    () => viewport && computeVisibleContent(matchingFinds, viewport, selectedFindId),
    [matchingFinds, selectedFindId, viewport],
  );
  // The deferred list is still empty in the render that brings the first finds.
  const isEmpty = input.finds.length === 0 || (finds.length > 0 && matchingFinds.length === 0);
  return { matchingFinds, isEmpty, visible };
}
