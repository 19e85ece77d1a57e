import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Typography } from '../../components/Typography';
import { useFailureToast } from '../../hooks/useFailureToast';
import type { Find, SubstituteResult } from '../../services/apiTypes';
import { STORAGE_FAILURE_MESSAGE } from '../../services/failureMessages';
import { substitutesApi } from '../../store/api/substitutesApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { selectUserId } from '../../store/slices/session';
import { selectSavedFindId } from '../../store/slices/substitutes';
import { updateFind } from '../../store/thunks/writes';
import { appendToNotes, formatSubstituteNote } from './substituteNote';

interface SaveToFindButtonProps {
  find: Find;
  result: SubstituteResult;
  onDone: () => void;
}

/** Appends to the chef's own find, and otherwise saves a private note on it. */
export function SaveToFindButton({ find, result, onDone }: SaveToFindButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast();
  const isAuthor = useAppSelector(selectUserId) === find.authorId;
  const isOffline = useAppSelector(selectIsOffline);
  const isSavedPrivately = useAppSelector(state => selectSavedFindId(state, result.id)) === find.id;
  const [setSubstituteFind, { isLoading }] = substitutesApi.useSetSubstituteFindMutation();

  const note = formatSubstituteNote(result);
  const isInNotes = find.notesAvailability?.includes(note) ?? false;
  const notesAvailability = isAuthor ? appendToNotes(find.notesAvailability, note) : null;
  const isSaved = isInNotes || isSavedPrivately;
  const needsConnection = !isSaved && notesAvailability === null && isOffline;

  const saveResult = (): void => {
    if (notesAvailability === null) {
      reportFailure(setSubstituteFind({ resultId: result.id, findId: find.id }).unwrap());
    } else {
      reportFailure(dispatch(updateFind(find.id, { notesAvailability })), STORAGE_FAILURE_MESSAGE);
    }
  };

  const getCaption = (): string => {
    if (isSaved) {
      return isInNotes
        ? 'Added to the availability notes.'
        : 'Saved as your private note on this find.';
    }
    if (needsConnection) {
      return 'Saving a private note needs a connection.';
    }
    if (notesAvailability !== null) {
      return 'Your fleet sees it in the availability notes.';
    }
    return isAuthor
      ? "The find's notes are full, so your note stays private."
      : "This is another chef's find, so your note stays private.";
  };

  return (
    <>
      <Typography
        variant="caption"
        color="textSecondary"
        aria-live="polite"
        className="text-center"
      >
        {getCaption()}
      </Typography>
      {isSaved ? (
        <Button label="Back to the find" variant="success" icon={Check} onPress={onDone} />
      ) : (
        <Button
          label="Save to the find's notes"
          icon={NotebookPen}
          isLoading={isLoading}
          isDisabled={needsConnection}
          onPress={saveResult}
        />
      )}
    </>
  );
}
