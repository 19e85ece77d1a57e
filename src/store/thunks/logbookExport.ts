import { formatLocalDate } from '../../utils/dates';
import { createLogbook } from '../../utils/logbook';
import { formatLogbookCsv } from '../../utils/logbookCsv';
import { getUserDirectory } from '../persistence/storageKeys';
import { selectFinds } from '../selectors/finds';
import { requireSession } from '../services';
import { selectHasSynced } from '../slices/findCache';
import type { AppThunk } from '../types';

/** `incomplete` means that the phone has not received the whole history yet. */
export type ExportOutcome = 'shared' | 'empty' | 'incomplete';

/** Writes the chef's finds and visits to a CSV file and opens the share sheet with it. */
export function shareLogbookCsv(): AppThunk<Promise<ExportOutcome>> {
  return async (_dispatch, getState, services) => {
    if (!selectHasSynced(getState())) {
      return 'incomplete';
    }
    const { userId } = requireSession(services);
    const { entries } = createLogbook(selectFinds(getState()), {}, userId);
    if (entries.finds.length + entries.visits.length === 0) {
      return 'empty';
    }
    const { files, sharing } = services.adapters;
    const directory = `${getUserDirectory(userId)}/exports`;
    const path = `${directory}/quayside-logbook-${formatLocalDate(new Date())}.csv`;
    // The receiving app can read the file after the share sheet closes, so it stays until next time.
    await files.remove(directory);
    await files.writeText(path, formatLogbookCsv(entries));
    await sharing.shareFile(files.getUri(path), 'text/csv');
    return 'shared';
  };
}
