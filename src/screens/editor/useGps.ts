import { useEffect, useState } from 'react';
import type { PositionResult } from '../../adapters/system';
import { hasDraftChanges } from '../../store/drafts/draft';
import { useAppDispatch } from '../../store/hooks';
import { locateDraft } from '../../store/thunks/draftLocation';
import { useDraftId, useDraftSelector } from './editorContext';

export type GpsStatus = 'idle' | 'locating' | PositionResult['status'];

export interface Gps {
  status: GpsStatus;
  retry: () => void;
}

/** Starts GPS for a new find only: a resumed draft may have been written in another port. */
export function useGps(): Gps {
  const dispatch = useAppDispatch();
  const draftId = useDraftId();
  const isNew = useDraftSelector(draft => !draft.location && !hasDraftChanges(draft));
  const [status, setStatus] = useState<GpsStatus>(isNew ? 'locating' : 'idle');

  useEffect(() => {
    if (status === 'locating') {
      dispatch(locateDraft(draftId)).then(setStatus, () => setStatus('unavailable'));
    }
  }, [dispatch, draftId, status]);

  return { status, retry: () => setStatus('locating') };
}
