import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef } from 'react';
import { useToast } from '../components/Toast';
import { useAppDispatch } from '../store/hooks';
import { type ExportOutcome, shareLogbookCsv } from '../store/thunks/logbookExport';

const MESSAGES: Record<Exclude<ExportOutcome, 'shared'> | 'failed', string> = {
  empty: 'Nothing to export yet. Log a find or confirm a visit first.',
  incomplete: "Your logbook hasn't finished downloading. Export it once it has.",
  failed: "Couldn't export your logbook. Check that the phone has free space.",
};

/** Returns a function that shares the logbook as CSV, and explains in a toast when it cannot. */
export function useLogbookExport(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isExportingRef = useRef(false);

  return async () => {
    if (isExportingRef.current) {
      return;
    }
    isExportingRef.current = true;
    const outcome = await dispatch(shareLogbookCsv()).catch(() => 'failed' as const);
    isExportingRef.current = false;
    if (outcome !== 'shared') {
      showToast({ message: MESSAGES[outcome], icon: CircleAlert });
    }
  };
}
