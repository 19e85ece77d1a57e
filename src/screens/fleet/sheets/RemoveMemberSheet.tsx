import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ConfirmRequestSheet } from '../../../components/ConfirmRequestSheet';
import { useToast } from '../../../components/Toast';
import { useAppDispatch } from '../../../store/hooks';
import { removeMember } from '../../../store/thunks/fleetActions';
import type { MemberSheetProps } from '../sheetTypes';

export function RemoveMemberSheet({
  fleet,
  member,
  ...sheetProps
}: MemberSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const confirmRemoval = async (): Promise<void> => {
    await dispatch(removeMember(fleet.id, member.userId));
    showToast({ message: `${member.displayName} was removed`, icon: Check });
  };

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      title={`Remove ${member.displayName}?`}
      message="They lose access at once, and their finds stay with the fleet under their name. The invite code is replaced, so they can't rejoin with it."
      confirmLabel="Remove"
      confirmVariant="danger"
      onConfirm={confirmRemoval}
    />
  );
}
