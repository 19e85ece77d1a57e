import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { ConfirmRequestSheet } from '../../../components/ConfirmRequestSheet';
import { useToast } from '../../../components/Toast';
import { useAppDispatch } from '../../../store/hooks';
import { updateFleet } from '../../../store/thunks/fleetActions';
import type { MemberSheetProps } from '../sheetTypes';

interface TransferSheetProps extends MemberSheetProps {
  onTransferred?: () => void;
}

export function TransferSheet({
  fleet,
  member,
  onTransferred,
  ...sheetProps
}: TransferSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const confirmTransfer = async (): Promise<void> => {
    await dispatch(updateFleet(fleet.id, { ownerId: member.userId }));
    showToast({ message: `${member.displayName} is now the owner`, icon: Crown });
    onTransferred?.();
  };

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      title={`Make ${member.displayName} the owner?`}
      message="They take over the invite code and the member list. You stay on as a member, and only they can hand the fleet back."
      confirmLabel="Transfer ownership"
      messageOverrides={{ not_found: `${member.displayName} is no longer in the fleet.` }}
      onConfirm={confirmTransfer}
    />
  );
}
