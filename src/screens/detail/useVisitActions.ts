import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/DeviceAdapters';
import { useDismissToast, useToast } from '../../components/Toast';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useToday } from '../../hooks/useToday';
import type { Find, Visit } from '../../services/apiTypes';
import { STORAGE_FAILURE_MESSAGE } from '../../services/failureMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/slices/session';
import { confirmVisit } from '../../store/thunks/writes';
import { formatLocalDate } from '../../utils/dates';

const RECORDED_TOASTS = {
  found: { message: 'Visit confirmed', icon: BadgeCheck },
  not_found: { message: 'Marked as not there', icon: CircleOff },
};

export interface VisitActions {
  todaysVisit: Visit | undefined;
  /** The chef's visit whose sheet is open. */
  editedVisit: Visit | undefined;
  /** True when the sheet was opened by "Add a note". */
  isAddingNote: boolean;
  record: (outcome: Visit['outcome']) => void;
  edit: (visitDate: string) => void;
  stopEditing: () => void;
}

/** A toast's "Add a note" opens this screen's sheet, so it must not outlive the screen. */
function useToastDismissalOnLeave(): void {
  const navigation = useNavigation();
  const dismissToast = useDismissToast();
  useEffect(() => {
    const removers = [
      navigation.addListener('blur', dismissToast),
      navigation.addListener('beforeRemove', dismissToast),
    ];
    return () => removers.forEach(remove => remove());
  }, [dismissToast, navigation]);
}

export function useVisitActions(find: Find): VisitActions {
  useToastDismissalOnLeave();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const { haptics } = useAdapters();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  // A date and not an id: when another phone confirmed first, its visit replaces this phone's.
  const [editedDate, setEditedDate] = useState<string | null>(null);
  const [editedVisit, setEditedVisit] = useState<Visit>();
  const [isAddingNote, setIsAddingNote] = useState(false);
  const today = useToday();

  const getOwnVisit = (visitDate: string | null): Visit | undefined =>
    find.visits.find(visit => visit.userId === userId && visit.visitDate === visitDate);

  // The sheet stays open, with its text, between the refusal of one and the arrival of the other.
  const latestVisit = getOwnVisit(editedDate);
  if (latestVisit && latestVisit !== editedVisit) {
    setEditedVisit(latestVisit);
  }

  const recordVisit = async (outcome: Visit['outcome']): Promise<void> => {
    // Midnight can have passed since the last render.
    const visitDate = formatLocalDate(new Date());
    const addNote = {
      label: 'Add a note',
      onPress: (): void => {
        setEditedDate(visitDate);
        setIsAddingNote(true);
      },
    };
    const visitId = await dispatch(confirmVisit(find.id, outcome));
    haptics.playFeedback(visitId ? 'success' : 'warning');
    if (visitId) {
      showToast({ ...RECORDED_TOASTS[outcome], action: addNote });
      return;
    }
    const visit = getOwnVisit(visitDate);
    const changeOutcome = { label: 'Change', onPress: () => setEditedDate(visitDate) };
    // A double tap replaces the first toast, so this one repeats its offer.
    const noteAction = visit?.note ? undefined : addNote;
    showToast({
      message: 'Already confirmed today',
      icon: BadgeCheck,
      action: visit?.outcome === 'not_found' ? changeOutcome : noteAction,
    });
  };

  return {
    todaysVisit: getOwnVisit(today),
    editedVisit,
    isAddingNote,
    record: outcome => reportFailure(recordVisit(outcome), STORAGE_FAILURE_MESSAGE),
    edit: setEditedDate,
    stopEditing: () => {
      setEditedDate(null);
      setEditedVisit(undefined);
      setIsAddingNote(false);
    },
  };
}
