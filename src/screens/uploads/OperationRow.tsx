import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { IconCircle } from '../../components/IconCircle';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { getFailureMessage } from '../../services/failureMessages';
import { useAppSelector } from '../../store/hooks';
import { selectOperations } from '../../store/slices/outbox';
import {
  type FindOperation,
  isModifiable,
  isVisitOperation,
  mergeVisitChanges,
} from '../../store/sync/operations';
import { discardOperation } from '../../store/thunks/unsentWork';
import { getOperationTitle } from './descriptions';
import type { Removal } from './useRemoval';
import { useRepairActions } from './useRepairActions';
import { VisitNoteForm } from './VisitNoteForm';
import { LEADING_SIZE, WorkRow } from './WorkRow';

const DISPLAYS: Record<FindOperation['type'], { icon: LucideIcon; noun: string; effect: string }> =
  {
    createFind: {
      icon: MapPinPlus,
      noun: 'find',
      effect: 'It is deleted with its photos, videos and visits, and your fleet never sees it.',
    },
    updateFind: {
      icon: Pencil,
      noun: 'edit',
      effect: 'The find goes back to how it was before this edit.',
    },
    deleteFind: { icon: MapPinOff, noun: 'deletion', effect: 'The find stays on the map.' },
    createVisit: { icon: BadgeCheck, noun: 'visit', effect: 'The visit and any note are lost.' },
    updateVisit: {
      icon: Pencil,
      noun: 'edit',
      effect: 'Your visit goes back to how it was before this edit.',
    },
    deleteVisit: { icon: CircleOff, noun: 'removal', effect: 'Your visit stays on the find.' },
  };

interface OperationRowProps {
  operation: FindOperation;
  findName: string;
  onRemove: (removal: Removal) => void;
}

export function OperationRow({ operation, findName, onRemove }: OperationRowProps): ReactElement {
  const { type, rejection } = operation;
  const { icon, noun, effect } = DISPLAYS[type];
  const [isEditingNote, setIsEditingNote] = useState(false);
  const actions = useRepairActions(operation, () => setIsEditingNote(true));
  const note = useAppSelector(state =>
    isVisitOperation(operation)
      ? mergeVisitChanges(selectOperations(state), operation.visitId).note
      : null,
  );
  const canDiscard = type === 'createFind' || type === 'createVisit' || isModifiable(operation);

  const requestRemoval = (): void =>
    onRemove({
      title: `Discard this ${noun}?`,
      message: effect,
      actionLabel: `Discard ${noun}`,
      action: discardOperation(operation),
    });

  return (
    <WorkRow
      leading={
        <IconCircle icon={icon} tone={rejection ? 'danger' : 'neutral'} size={LEADING_SIZE} />
      }
      title={getOperationTitle(operation)}
      findName={findName}
      status={rejection ? '' : 'Waiting'}
      failureMessage={rejection && getFailureMessage(rejection)}
      actions={actions}
      removeAction={canDiscard ? { label: 'Discard', onPress: requestRemoval } : null}
    >
      {note ? (
        <Typography variant="bodySmall" selectable>
          “{note}”
        </Typography>
      ) : null}
      {rejection && isVisitOperation(operation) && (
        <Sheet title="Your note" isOpen={isEditingNote} onClose={() => setIsEditingNote(false)}>
          <VisitNoteForm
            operation={operation}
            unsentNote={note ?? ''}
            onSaved={() => setIsEditingNote(false)}
          />
        </Sheet>
      )}
    </WorkRow>
  );
}
