import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/Toast';
import type { Visit } from '../../services/apiTypes';
import { STORAGE_FAILURE_MESSAGE } from '../../services/failureMessages';
import { useAppDispatch } from '../../store/hooks';
import { deleteVisit, updateVisit } from '../../store/thunks/writes';
import { formatShortDate } from '../../utils/dates';
import { useFailureToast } from './useFailureToast';
import { VisitForm, type VisitValues } from './VisitForm';

interface VisitSheetProps {
  visit: Visit;
  /** Called once the visit is saved or removed, or the chef has left it as it was. */
  onDone: () => void;
}

/** Edits one of the chef's visits. It opens when mounted. */
export function VisitSheet({ visit, onDone }: VisitSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const savedValues = { outcome: visit.outcome, note: visit.note ?? '' };
  const [values, setValues] = useState<VisitValues>(savedValues);
  const [step, setStep] = useState<'editing' | 'discarding' | 'removing'>('editing');
  const isNoteChanged = values.note.trim() !== savedValues.note;
  const isOutcomeChanged = values.outcome !== savedValues.outcome;
  const keepEditing = (): void => setStep('editing');

  const save = async (): Promise<void> => {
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

  const remove = async (): Promise<void> => {
    onDone();
    await dispatch(deleteVisit(visit.findId, visit.id));
    showToast({ message: 'Visit removed', icon: Trash });
  };

  return (
    <>
      <Sheet
        isOpen={step === 'editing'}
        onClose={isNoteChanged || isOutcomeChanged ? () => setStep('discarding') : onDone}
        title={`Your visit on ${formatShortDate(visit.visitDate)}`}
      >
        <VisitForm
          initialValues={values}
          onChange={setValues}
          onSave={() => reportFailure(save(), STORAGE_FAILURE_MESSAGE)}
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
            onPress: () => reportFailure(remove(), STORAGE_FAILURE_MESSAGE),
          },
        ]}
      />
    </>
  );
}
