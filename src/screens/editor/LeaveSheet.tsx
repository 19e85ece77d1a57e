import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { LeaveGuard } from './useLeaveGuard';

const NEW_FIND_TEXT = {
  title: 'Leave this find?',
  message: "It hasn't been logged yet. A draft stays on this phone, in your logbook.",
};
const EDIT_TEXT = {
  title: 'Leave without saving?',
  message: "The fleet won't see your changes. A draft keeps them on this phone, in your logbook.",
};

interface LeaveSheetProps {
  isEdit: boolean;
  leaveGuard: LeaveGuard;
}

export function LeaveSheet({ isEdit, leaveGuard }: LeaveSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...(isEdit ? EDIT_TEXT : NEW_FIND_TEXT)}
      isOpen={leaveGuard.isConfirming}
      onClose={leaveGuard.keepEditing}
      actions={[
        { label: 'Save draft', onPress: leaveGuard.saveAndLeave },
        { label: 'Discard', variant: 'danger', onPress: leaveGuard.discardAndLeave },
      ]}
      cancelLabel="Keep editing"
    />
  );
}
