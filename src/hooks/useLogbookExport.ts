import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useToast } from '../components/Toast';
import { useAppDispatch } from '../store/hooks';
import { type ExportOutcome, shareLogbookCsv } from '../store/thunks/logbookExport';
import { useAsyncAction } from './useAsyncAction';

const MESSAGES: Record<Exclude<ExportOutcome, 'shared'> | 'failed', string> = {
  empty: 'Nothing to export yet. Log a find or confirm a visit first.',
  incomplete: "Your logbook hasn't finished downloading. Export it once it has.",
  failed: "Couldn't export your logbook. Check that the phone has free space.",
};

interface LogbookExport {
  /** Shares the logbook as CSV, and explains in a toast when it cannot. */
  exportLogbook: () => void;
  isExporting: boolean;
}

export function useLogbookExport(): LogbookExport {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { run, isPending } = useAsyncAction(async () => {
    const outcome = await dispatch(shareLogbookCsv()).catch(() => 'failed' as const);
    if (outcome !== 'shared') {
      showToast({ message: MESSAGES[outcome], icon: CircleAlert });
    }
  });
  return { exportLogbook: () => void run(), isExporting: isPending };
}
