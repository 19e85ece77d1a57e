import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { resolveDraftPlace } from '../../store/thunks/draftLocation';
import { useDraftId, useDraftSelector } from './editorContext';

/** Looks up the place and its currency when the location changes, and again on reconnecting. */
export function usePlaceLookup(): void {
  const dispatch = useAppDispatch();
  const draftId = useDraftId();
  const location = useDraftSelector(draft => draft.location);
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    if (location) {
      void dispatch(resolveDraftPlace(draftId, location));
    }
  }, [dispatch, draftId, isOffline, location]);
}
