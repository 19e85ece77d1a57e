import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { PickedFile } from '../../../adapters/media';
import { useAppDispatch } from '../../../store/hooks';
import {
  attachMedia,
  type MediaRefusal,
  pickMedia,
  type PickSource,
} from '../../../store/thunks/draftMedia';
import { useDraftId } from '../editorContext';

export type PickFailure = MediaRefusal & { source: PickSource };

export interface MediaPickerState {
  /** True while picked files are being resized and stored. */
  isImporting: boolean;
  failure: PickFailure | null;
  pick: (source: PickSource) => void;
  dismissFailure: () => void;
}

export function useMediaPicker(): MediaPickerState {
  const dispatch = useAppDispatch();
  const draftId = useDraftId();
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<PickFailure | null>(null);
  // A ref, because a second tap can arrive before the next render.
  const isBusyRef = useRef(false);

  /** Imports one file at a time, which keeps their order and one decoded photo in memory. */
  const importFiles = async (files: PickedFile[], source: PickSource): Promise<void> => {
    setIsImporting(true);
    for (const file of files) {
      const refusal = await dispatch(attachMedia(draftId, file, source)).catch(
        (): MediaRefusal => ({ reason: 'failed' }),
      );
      if (refusal) {
        setFailure({ ...refusal, source });
      }
    }
    setIsImporting(false);
  };

  const importFromSource = async (source: PickSource): Promise<void> => {
    isBusyRef.current = true;
    Keyboard.dismiss();
    setFailure(null);
    const result = await dispatch(pickMedia(draftId, source)).catch(
      () => ({ status: 'failed' }) as const,
    );
    if (result.status === 'picked') {
      await importFiles(result.files, source);
    } else if (result.status !== 'cancelled') {
      setFailure({ reason: result.status, source });
    }
    isBusyRef.current = false;
  };

  return {
    isImporting,
    failure,
    pick: source => {
      if (!isBusyRef.current) {
        void importFromSource(source);
      }
    },
    dismissFailure: () => setFailure(null),
  };
}
