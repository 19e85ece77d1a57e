import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Draft } from '../../store/drafts/draft';
import { useAppSelector } from '../../store/hooks';
import { selectFinds } from '../../store/selectors/finds';
import { selectDrafts } from '../../store/slices/drafts';
import { selectLastOpenedAtByFindId } from '../../store/slices/explored';
import { selectUserId } from '../../store/slices/session';
import type { RootState } from '../../store/types';
import { createLogbook, type Logbook } from '../../utils/logbook';

function isAlwaysEqual(): boolean {
  return true;
}

/** Keeps the last value while the screen is hidden, so nothing derived from it is recomputed. */
function useSelectorWhileFocused<Value>(selector: (state: RootState) => Value): Value {
  return useAppSelector(selector, useIsFocused() ? Object.is : isAlwaysEqual);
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
  return { logbook, drafts };
}
