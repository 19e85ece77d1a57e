import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { selectFleet } from '../../store/slices/fleet';
import { joinParts } from '../../utils/text';
import { useDraftId, useDraftSelector } from './editorContext';
import { isGalleryItemAtGpsFix, MISSING_LOCATION_TEXT } from './locationText';
import type { GpsStatus } from './useGps';
import { useLocationName } from './useLocationName';

/** States beside the main button where the find will be pinned and who will see it. */
export function LocationSummary({ gpsStatus }: { gpsStatus: GpsStatus }): ReactElement {
  const navigation = useNavigation();
  const draftId = useDraftId();
  const location = useDraftSelector(draft => draft.location);
  const locationName = useLocationName();
  const needsCheck = useDraftSelector(draft => isGalleryItemAtGpsFix(draft, gpsStatus));
  const isOffline = useAppSelector(selectIsOffline);
  const fleetName = useAppSelector(state => selectFleet(state)?.name ?? 'your fleet');

  const audience = isOffline ? 'sends when back online' : `shared with ${fleetName}`;
  const summary = location
    ? joinParts(locationName, needsCheck ? 'where you are now' : audience)
    : MISSING_LOCATION_TEXT[gpsStatus].title;
  const isMissing = !location && gpsStatus !== 'locating';
  const actionLabel = isMissing ? 'Choose' : 'Change';
  const color = needsCheck ? 'warning' : 'textSecondary';

  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={isMissing ? MapPinOff : MapPin} size={14} color={color} />
      <Typography
        variant="caption"
        color={color}
        numberOfLines={needsCheck ? 2 : 1}
        className="shrink"
      >
        {summary}
      </Typography>
      {(needsCheck || isMissing) && (
        <View className="-my-1.5 pl-1.5">
          <TextButton
            label={actionLabel}
            accessibilityLabel={`${actionLabel} where you found it`}
            onPress={() => navigation.navigate('LocationPicker', { draftId })}
          />
        </View>
      )}
    </View>
  );
}
