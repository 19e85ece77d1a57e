import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { FleetSheetProps } from '../sheetTypes';

interface OwnerLeaveSheetProps extends FleetSheetProps {
  onTransfer: () => void;
  onDelete: () => void;
}

export function OwnerLeaveSheet({
  fleet,
  onTransfer,
  onDelete,
  ...sheetProps
}: OwnerLeaveSheetProps): ReactElement {
  const transferAction = { label: 'Transfer ownership', onPress: onTransfer };
  const deleteAction = { label: 'Delete fleet', variant: 'danger', onPress: onDelete } as const;
  const hasOtherMembers = fleet.members.length > 1;
  return (
    <ConfirmSheet
      {...sheetProps}
      title="A fleet needs an owner"
      message={
        hasOtherMembers
          ? `To leave ${fleet.name}, hand it to another chef first, or delete it.`
          : `You are the only chef in ${fleet.name}. To leave, invite a chef and hand it over, or delete it.`
      }
      actions={hasOtherMembers ? [transferAction, deleteAction] : [deleteAction]}
    />
  );
}
