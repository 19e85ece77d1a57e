import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUnsentCount } from '../store/selectors/syncStates';
import { selectDrafts } from '../store/slices/drafts';
import { signOut } from '../store/thunks/session';
import { formatCount } from '../utils/text';
import { Banner } from './Banner';
import { ConfirmRequestSheet } from './ConfirmRequestSheet';
import { OfflineBanner } from './OfflineBanner';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet(sheetProps: SignOutSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);
  const draftCount = useAppSelector(selectDrafts).length;
  const localWork = [
    unsentCount > 0 && formatCount(unsentCount, 'unsent item'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
  ].filter(Boolean);

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      title="Sign out?"
      message="Your finds and visits stay in your account, ready for when you sign in again."
      confirmLabel="Sign out"
      onConfirm={() => dispatch(signOut())}
    >
      {localWork.length > 0 && (
        <Banner
          icon={CloudOff}
          tone="warning"
          title={`You have ${localWork.join(' and ')}`}
          message="This work is only on this phone. It is kept here until you sign in to this account again."
        />
      )}
      <OfflineBanner message="Signing back in needs a connection." />
    </ConfirmRequestSheet>
  );
}
