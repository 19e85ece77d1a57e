import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAdapters } from '../../adapters/DeviceAdapters';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { NO_FIX_MESSAGE, useLocateChef } from '../../hooks/useLocateChef';
import { shadows } from '../../theme/shadows';
import { useTheme } from '../../theme/ThemeProvider';
import type { Coordinates } from '../../utils/geo';

interface LocateButtonProps {
  onLocated: (position: Coordinates) => void;
}

export function LocateButton({ onLocated }: LocateButtonProps): ReactElement {
  const { permissions } = useAdapters();
  const { colors } = useTheme();
  const { locateChef, isLocating } = useLocateChef();
  const showToast = useToast();

  const handlePress = async (): Promise<void> => {
    const result = await locateChef();
    if (result.status === 'located') {
      onLocated(result.position);
    } else if (result.status === 'permission_denied') {
      showToast({
        message: 'Location is off for Quayside.',
        icon: LocateOff,
        action: { label: 'Open settings', onPress: () => void permissions.openSystemSettings() },
      });
    } else {
      showToast({ message: NO_FIX_MESSAGE, icon: LocateOff });
    }
  };

  return isLocating ? (
    <View
      className="h-12 w-12 items-center justify-center rounded-pill border border-floating-border bg-surface"
      style={shadows.floating}
    >
      <ActivityIndicator aria-label="Finding where you are" color={colors.text} />
    </View>
  ) : (
    <IconButton
      icon={LocateFixed}
      label="Centre on me"
      variant="floating"
      onPress={() => void handlePress()}
    />
  );
}
