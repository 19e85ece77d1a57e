import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useToast } from '../../components/Toast';
import { hasDraftChanges } from '../../store/drafts/draft';
import { useAppDispatch } from '../../store/hooks';
import { discardDraft, discardUnchangedDraft } from '../../store/thunks/drafts';
import { useDraftId, useDraftSelector } from './editorContext';

export interface LeaveGuard {
  isConfirming: boolean;
  keepEditing: () => void;
  saveAndLeave: () => void;
  discardAndLeave: () => void;
  /** Lets the next navigation through without a question. */
  allowLeaving: () => void;
}

/** Asks before leaving a changed draft, and removes an unchanged one with the editor. */
export function useLeaveGuard(isImporting: boolean): LeaveGuard {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const draftId = useDraftId();
  const hasChanges = useDraftSelector(hasDraftChanges);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);
  const isDraftKeptRef = useRef(false);

  usePreventRemove(hasChanges || isImporting, ({ data: { action } }) =>
    isLeavingAllowedRef.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  useEffect(
    () => () => {
      // A kept draft may be unchanged only until its first photo has been imported.
      if (!isDraftKeptRef.current) {
        dispatch(discardUnchangedDraft(draftId));
      }
    },
    [dispatch, draftId],
  );

  const leaveEditor = (): void => {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return {
    isConfirming: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    saveAndLeave: () => {
      isDraftKeptRef.current = true;
      leaveEditor();
      showToast({ message: 'Draft saved in your logbook' });
    },
    discardAndLeave: () => {
      leaveEditor();
      dispatch(discardDraft(draftId));
    },
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
