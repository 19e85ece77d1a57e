import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../../adapters/DeviceAdapters';
import { useAiConsent } from '../../../hooks/useAiConsent';
import { type ApiFailure, toApiFailure } from '../../../services/apiFailure';
import { useAppDispatch } from '../../../store/hooks';
import { analyseDraftPhoto } from '../../../store/thunks/photoAnalysis';
import { useDraftId } from '../editorContext';

interface AnalysisAttempt {
  mediaId: string;
  /** Null while the request runs. */
  failure: ApiFailure | null;
}

export interface PhotoAnalysisState {
  /** The running or failed attempt. A result is stored in the draft. */
  attempt: AnalysisAttempt | null;
  start: (mediaId: string) => void;
  cancel: () => void;
  consentSheet: ReactElement;
}

export function usePhotoAnalysis(): PhotoAnalysisState {
  const dispatch = useAppDispatch();
  const { haptics } = useAdapters();
  const draftId = useDraftId();
  const { runWithConsent, consentSheet } = useAiConsent();
  const [attempt, setAttempt] = useState<AnalysisAttempt | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runAnalysis = async (mediaId: string): Promise<void> => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setAttempt({ mediaId, failure: null });
    const failure = await dispatch(analyseDraftPhoto(draftId, mediaId, signal)).then(
      () => null,
      toApiFailure,
    );
    if (!signal.aborted) {
      haptics.playFeedback(failure ? 'warning' : 'success');
      setAttempt(failure && { mediaId, failure });
    }
  };

  return {
    attempt,
    start: mediaId => runWithConsent(() => void runAnalysis(mediaId)),
    cancel: () => {
      controllerRef.current?.abort();
      setAttempt(null);
    },
    consentSheet,
  };
}
