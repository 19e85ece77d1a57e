import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/DeviceAdapters';
import { Button } from '../../components/Button';
import { useFailureToast } from '../../hooks/useFailureToast';
import type { Fleet } from '../../services/apiTypes';
import { createInvitation } from './fleetInput';

interface ShareCodeButtonProps {
  fleet: Fleet;
}

export function ShareCodeButton({
  fleet: { name, inviteCode },
}: ShareCodeButtonProps): ReactElement {
  const { sharing } = useAdapters();
  const showToastOnFailure = useFailureToast();

  const shareCode = (): void => {
    if (inviteCode) {
      showToastOnFailure(
        sharing.shareText(createInvitation(name, inviteCode)),
        "Couldn't share the code. Try again.",
      );
    }
  };

  return (
    <Button
      label="Share code"
      icon={Share}
      variant="secondary"
      isDisabled={!inviteCode}
      onPress={shareCode}
    />
  );
}
