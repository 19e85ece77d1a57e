import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { Draft } from '../../store/drafts/draft';
import { useAppSelector } from '../../store/hooks';
import { selectFinds } from '../../store/selectors/finds';
import { selectDrafts } from '../../store/slices/drafts';
import { selectLastOpenedAtByFindId } from '../../store/slices/explored';
import { selectUserId } from '../../store/slices/session';
import type { RootState } from '../../store/types';
import { createLogbook, type Logbook } from '../../utils/logbook';
import { warmSearchText } from '../../utils/logbookSearch';

/** About 5 ms of work without a JIT compiler, which fits in a frame. */
const WARM_UP_SLICE_SIZE = 250;

function isAlwaysEqual(): boolean {
  return true;
}

/** Keeps the last value while the screen is hidden, so nothing derived from it is recomputed. */
function useSelectorWhileFocused<Value>(selector: (state: RootState) => Value): Value {
  return useAppSelector(selector, useIsFocused() ? Object.is : isAlwaysEqual);
}

function useSearchWarmUp({ distinctFinds, userId }: Logbook): void {
  useEffect(() => {
    let timer = setTimeout(() => warmSlice(0), 0);
    function warmSlice(start: number): void {
      const end = start + WARM_UP_SLICE_SIZE;
      warmSearchText(distinctFinds.slice(start, end), userId);
      if (end < distinctFinds.length) {
        timer = setTimeout(() => warmSlice(end), 0);
      }
    }
    return () => clearTimeout(timer);
  }, [distinctFinds, userId]);
}

/** Returns the chef's whole history and drafts, as of the last time the screen was visible. */
export function useLogbookData(): { logbook: Logbook; drafts: Draft[] } {
  const finds = useSelectorWhileFocused(selectFinds);
  const lastOpenedAtByFindId = useSelectorWhileFocused(selectLastOpenedAtByFindId);
  const drafts = useSelectorWhileFocused(selectDrafts);
  const userId = useAppSelector(selectUserId) ?? '';
  const logbook = useMemo(
    () => createLogbook(finds, lastOpenedAtByFindId, userId),
    [finds, lastOpenedAtByFindId, userId],
  );
  useSearchWarmUp(logbook);
  return { logbook, drafts };
}
