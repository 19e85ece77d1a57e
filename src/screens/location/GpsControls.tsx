import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../adapters/DeviceAdapters';
import { Banner } from '../../components/Banner';
import { FloatingPill } from '../../components/FloatingPill';
import { MapOverlay } from '../../components/MapOverlay';
import { NO_FIX_MESSAGE, useLocateChef } from '../../hooks/useLocateChef';
import { useOnForeground } from '../../hooks/useOnForeground';
import type { DraftLocation } from '../../store/drafts/draft';

interface GpsControlsProps {
  /** Not called for a fix that arrives after these controls are gone. */
  onLocated: (location: DraftLocation) => void;
}

/** The GPS button, and the reason when it cannot be used. It covers its parent. */
export function GpsControls({ onLocated }: GpsControlsProps): ReactElement {
  const { permissions } = useAdapters();
  const { locateChef, isLocating } = useLocateChef();
  const [isDenied, setIsDenied] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isMountedRef = useRef(false);

  const checkPermission = useCallback(
    async () => setIsDenied((await permissions.getStatus('location')) === 'denied'),
    [permissions],
  );
  useOnForeground(checkPermission);

  useEffect(() => {
    isMountedRef.current = true;
    void checkPermission();
    return () => {
      isMountedRef.current = false;
    };
  }, [checkPermission]);

  const handlePress = async (): Promise<void> => {
    setHasFailed(false);
    const result = await locateChef();
    if (result.status === 'permission_denied') {
      setIsDenied(true);
    } else if (result.status !== 'located') {
      setHasFailed(true);
    } else if (isMountedRef.current) {
      onLocated({ ...result.position, placeLabel: null, accuracyMeters: result.accuracyMeters });
    }
  };

  return (
    <MapOverlay className="absolute bottom-0 left-0 right-0 top-0 px-3 pb-8 pt-3">
      {isDenied && (
        <Banner
          isFloating
          icon={LocateOff}
          tone="warning"
          title="Location is off"
          message="Turn it on to use GPS."
          action={{ label: 'Settings', onPress: () => void permissions.openSystemSettings() }}
        />
      )}
      {hasFailed && <Banner isFloating icon={LocateOff} tone="warning" title={NO_FIX_MESSAGE} />}
      <MapOverlay className="flex-1 flex-row items-end justify-end">
        <FloatingPill
          icon={isDenied ? LocateOff : LocateFixed}
          label="Use GPS"
          isDisabled={isDenied}
          isLoading={isLocating}
          onPress={() => void handlePress()}
        />
      </MapOverlay>
    </MapOverlay>
  );
}
