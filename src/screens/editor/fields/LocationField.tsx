import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { MapSnippet } from '../../../components/MapSnippet';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../theme/ThemeProvider';
import { useDraftId, useDraftSelector, useFieldError } from '../editorContext';
import {
  describeLocationSource,
  isGalleryItemAtGpsFix,
  MISSING_LOCATION_TEXT,
} from '../locationText';
import type { Gps } from '../useGps';
import { useLocationName } from '../useLocationName';

const GALLERY_HINT = 'This is where you are now. Change it if the photo was taken somewhere else.';
const LOCATING_ERROR = 'Still waiting for GPS. Give it a moment, or choose the location yourself.';

export function LocationField({ gps }: { gps: Gps }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const draftId = useDraftId();
  const location = useDraftSelector(draft => draft.location);
  const locationName = useLocationName();
  const locationSource = useDraftSelector(describeLocationSource);
  const needsCheck = useDraftSelector(draft => isGalleryItemAtGpsFix(draft, gps.status));
  const error = useFieldError('location');

  const isLocating = !location && gps.status === 'locating';
  const hasGpsFailed = !location && (gps.status === 'timeout' || gps.status === 'unavailable');
  const actionLabel = location ? 'Change' : 'Choose';
  const { title, detail } = location
    ? { title: locationName, detail: locationSource }
    : MISSING_LOCATION_TEXT[gps.status];

  return (
    <View className="gap-1">
      <Field
        label="Location"
        error={error && isLocating ? LOCATING_ERROR : error}
        hint={needsCheck ? GALLERY_HINT : undefined}
      >
        <Pressable
          role="button"
          aria-label={`${actionLabel} location. ${title}. ${detail}`}
          onPress={() => navigation.navigate('LocationPicker', { draftId })}
          className={clsx(
            'flex-row items-center gap-3 rounded-card border bg-surface p-2 pr-4 active:opacity-70',
            error ? 'border-danger' : 'border-border',
          )}
        >
          <View
            aria-hidden
            className="h-14 w-14 items-center justify-center overflow-hidden rounded-input bg-surface-muted"
          >
            {location && <MapSnippet position={location} />}
            {isLocating && <ActivityIndicator color={colors.primary} />}
            {!location && !isLocating && <Icon icon={MapPinOff} size={22} color="textSecondary" />}
          </View>
          <View className="flex-1 gap-px">
            <Typography variant="label" numberOfLines={2}>
              {title}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {detail}
            </Typography>
          </View>
          <Typography variant="label" color="primary">
            {actionLabel}
          </Typography>
        </Pressable>
      </Field>
      {hasGpsFailed && (
        <View className="items-start">
          <TextButton label="Try GPS again" icon={LocateFixed} onPress={gps.retry} />
        </View>
      )}
    </View>
  );
}
