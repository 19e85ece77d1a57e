import type { ReactElement } from 'react';
import { ConfirmRequestSheet } from '../../../components/ConfirmRequestSheet';
import { useAppDispatch } from '../../../store/hooks';
import { replaceInviteCode } from '../../../store/thunks/fleetActions';
import type { FleetSheetProps } from '../sheetTypes';

export function NewCodeSheet({ fleet, ...sheetProps }: FleetSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ConfirmRequestSheet
      {...sheetProps}
      title="Make a new code?"
      message="The current code stops working at once. Chefs who have already joined stay in the fleet."
      confirmLabel="Make a new code"
      onConfirm={() => dispatch(replaceInviteCode(fleet.id))}
    />
  );
}
