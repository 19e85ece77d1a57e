import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/Toast';
import { useFailureToast } from '../../hooks/useFailureToast';
import type { Visit } from '../../services/apiTypes';
import { STORAGE_FAILURE_MESSAGE } from '../../services/failureMessages';
import { useAppDispatch } from '../../store/hooks';
import { deleteVisit, updateVisit } from '../../store/thunks/writes';
import { formatShortDate } from '../../utils/dates';
import { VisitForm, type VisitValues } from './VisitForm';

interface VisitSheetProps {
  visit: Visit;
  shouldFocusNote: boolean;
  /** Called once the visit is saved or removed, or the chef has left it as it was. */
  onDone: () => void;
}

/** Edits one of the chef's visits. It opens when mounted. */
export function VisitSheet({ visit, shouldFocusNote, onDone }: VisitSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const noteRef = useRef<TextInput>(null);
  const savedValues = { outcome: visit.outcome, note: visit.note ?? '' };
  const [values, setValues] = useState<VisitValues>(savedValues);
  const [step, setStep] = useState<'editing' | 'discarding' | 'removing'>('editing');
  const isNoteChanged = values.note.trim() !== savedValues.note;
  const isOutcomeChanged = values.outcome !== savedValues.outcome;
  const keepEditing = (): void => setStep('editing');

  const saveVisit = async (): Promise<void> => {
    Keyboard.dismiss();
    onDone();
    if (isNoteChanged || isOutcomeChanged) {
      await dispatch(
        updateVisit(visit.findId, visit.id, {
          ...(isNoteChanged && { note: values.note.trim() || null }),
          ...(isOutcomeChanged && { outcome: values.outcome }),
        }),
      );
      showToast({ message: 'Visit saved', icon: Check });
    }
  };

  const removeVisit = async (): Promise<void> => {
    onDone();
    await dispatch(deleteVisit(visit.findId, visit.id));
    showToast({ message: 'Visit removed', icon: Trash });
  };

  return (
    <>
      <Sheet
        isOpen={step === 'editing'}
        onClose={isNoteChanged || isOutcomeChanged ? () => setStep('discarding') : onDone}
        onOpened={shouldFocusNote ? () => noteRef.current?.focus() : undefined}
        title={`Your visit on ${formatShortDate(visit.visitDate)}`}
      >
        <VisitForm
          initialValues={values}
          noteRef={noteRef}
          onChange={setValues}
          onSave={() => reportFailure(saveVisit(), STORAGE_FAILURE_MESSAGE)}
          onRemove={() => setStep('removing')}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={step === 'discarding'}
        onClose={keepEditing}
        title="Discard your changes?"
        message="The visit itself stays recorded."
        actions={[{ label: 'Discard', variant: 'danger', onPress: onDone }]}
        cancelLabel="Keep editing"
      />
      <ConfirmSheet
        isOpen={step === 'removing'}
        onClose={keepEditing}
        title="Remove this visit?"
        message="The visit and its note will be removed from this find and your logbook."
        actions={[
          {
            label: 'Remove',
            variant: 'danger',
            onPress: () => reportFailure(removeVisit(), STORAGE_FAILURE_MESSAGE),
          },
        ]}
      />
    </>
  );
}
