import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../adapters/DeviceAdapters';
import type { PositionResult } from '../../adapters/system';
import { useLocateChef } from '../../hooks/useLocateChef';
import { useOnForeground } from '../../hooks/useOnForeground';
import { hasDraftChanges } from '../../store/drafts/draft';
import { useAppDispatch } from '../../store/hooks';
import { applyGpsFix } from '../../store/thunks/draftLocation';
import { useDraftId, useDraftSelector } from './editorContext';

export type GpsStatus = 'idle' | 'locating' | PositionResult['status'];

export interface Gps {
  status: GpsStatus;
  retry: () => void;
}

/** Starts GPS for a new find only: a resumed draft may have been written in another port. */
export function useGps(): Gps {
  const dispatch = useAppDispatch();
  const { permissions } = useAdapters();
  const draftId = useDraftId();
  const { locateChef } = useLocateChef();
  const isNew = useDraftSelector(draft => !draft.location && !hasDraftChanges(draft));
  const [status, setStatus] = useState<GpsStatus>(isNew ? 'locating' : 'idle');

  const locateDraft = useEffectEvent(async (): Promise<GpsStatus> => {
    const fix = await locateChef();
    if (fix.status === 'located') {
      dispatch(applyGpsFix(draftId, fix.position, fix.accuracyMeters));
    }
    return fix.status;
  });

  useEffect(() => {
    if (status === 'locating') {
      locateDraft().then(setStatus, () => setStatus('unavailable'));
    }
  }, [status]);

  // The chef may have granted the permission in the system settings.
  useOnForeground(async () => {
    if (status === 'permission_denied' && (await permissions.getStatus('location')) === 'granted') {
      setStatus('locating');
    }
  });

  return { status, retry: () => setStatus('locating') };
}
