import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { limits } from '../../services/limits.generated';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectReplacementVisit } from '../../store/selectors/unsentWork';
import type { VisitOperation } from '../../store/sync/operations';
import { resendVisitNote } from '../../store/thunks/unsentWork';
import { formatShortDate } from '../../utils/dates';
import { getLengthError } from '../../utils/text';

const MAX_NOTE_LENGTH = limits.UpdateVisitRequest.note.maxLength;

interface VisitNoteFormProps {
  operation: VisitOperation;
  unsentNote: string;
  onSaved: () => void;
}

export function VisitNoteForm({
  operation,
  unsentNote,
  onSaved,
}: VisitNoteFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const replacement = useAppSelector(state => selectReplacementVisit(state, operation));
  const [note, setNote] = useState([replacement?.note, unsentNote].filter(Boolean).join('\n'));
  const error = getLengthError(note, MAX_NOTE_LENGTH);

  const saveNote = (): void => {
    onSaved();
    dispatch(resendVisitNote(operation, note.trim()));
  };

  return (
    <>
      <TextField
        label="Note"
        hint={
          replacement &&
          `This goes on the visit you confirmed on ${formatShortDate(replacement.visitDate)}.`
        }
        error={error}
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
        autoCapitalize="sentences"
        autoComplete="off"
        value={note}
        onChangeText={setNote}
      />
      <Button label="Save note" isDisabled={Boolean(error)} onPress={saveNote} />
    </>
  );
}
