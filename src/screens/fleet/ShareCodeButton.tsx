import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/DeviceAdapters';
import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';
import type { Fleet } from '../../services/apiTypes';
import { createInvitation } from './fleetInput';

interface ShareCodeButtonProps {
  fleet: Fleet;
}

export function ShareCodeButton({
  fleet: { name, inviteCode },
}: ShareCodeButtonProps): ReactElement {
  const { sharing } = useAdapters();
  const showToast = useToast();

  const shareCode = (): void => {
    if (inviteCode) {
      sharing
        .shareText(createInvitation(name, inviteCode))
        .catch(() =>
          showToast({ message: "Couldn't share the code. Try again.", icon: CircleAlert }),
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
