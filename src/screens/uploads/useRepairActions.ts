import FilePen from 'lucide-react-native/icons/file-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { isRecordGone } from '../../services/apiFailure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFind } from '../../store/selectors/finds';
import { operationRetried } from '../../store/slices/outbox';
import { type FindOperation, isContentOperation } from '../../store/sync/operations';
import { recoverAsDraft } from '../../store/thunks/unsentWork';
import type { RowAction } from './WorkRow';

/** Returns the actions that can get a rejected `operation`, or its content, to the fleet. */
export function useRepairActions(operation: FindOperation, onEditNote: () => void): RowAction[] {
  const { type, findId, sequence, rejection } = operation;
  const dispatch = useAppDispatch();
  const { openEdit } = useOpenEditor();
  const hasFind = useAppSelector(state => selectFind(state, findId) !== undefined);
  if (!rejection || !hasFind) {
    return [];
  }

  const retry = {
    label: 'Retry',
    icon: RotateCw,
    onPress: () => dispatch(operationRetried(sequence)),
  };
  if (isContentOperation(operation)) {
    return isRecordGone(rejection)
      ? [
          {
            label: 'Keep as a draft',
            icon: FilePen,
            onPress: () => dispatch(recoverAsDraft(findId)),
          },
        ]
      : [retry, { label: 'Edit', icon: Pencil, onPress: () => openEdit(findId) }];
  }
  if (type === 'deleteFind' || type === 'deleteVisit') {
    return [retry];
  }
  // A duplicate visit is refused at every attempt, so only its note can still be sent.
  return rejection.code === 'already_confirmed_today'
    ? [{ label: 'Keep the note', icon: FilePen, onPress: onEditNote }]
    : [retry, { label: 'Edit', icon: Pencil, onPress: onEditNote }];
}
