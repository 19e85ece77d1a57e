import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/DeviceAdapters';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { RootStackParamList } from '../../navigation/routes';
import type { DraftLocation } from '../../store/drafts/draft';
import { useAppDispatch } from '../../store/hooks';
import { setDraftLocation } from '../../store/thunks/drafts';
import { CenterPin } from './CenterPin';
import { GpsControls } from './GpsControls';
import { LocationSearchResults } from './LocationSearchResults';
import { PickedPlaceSummary } from './PickedPlaceSummary';
import { usePickedLocation } from './usePickedLocation';

export function LocationPickerScreen(): ReactElement {
  const { draftId } = useRoute<RouteProp<RootStackParamList, 'LocationPicker'>>().params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { MapView } = useAdapters();
  const picker = usePickedLocation(draftId);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  const closeSearch = (): void => {
    Keyboard.dismiss();
    setQuery('');
  };
  useHardwareBack(isSearching, closeSearch);

  const confirmLocation = (location: DraftLocation): void => {
    // The screen stays mounted while it slides away, when a second tap or a fix can arrive.
    if (navigation.isFocused()) {
      dispatch(setDraftLocation(draftId, location));
      navigation.goBack();
    }
  };

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScreenHeader title="Location" />
      <View className="px-5 pb-3">
        <SearchField placeholder="Town, port or address" value={query} onChangeText={setQuery} />
      </View>
      <View className="flex-1">
        <View className="flex-1 overflow-hidden border-t border-border bg-surface-muted">
          <MapView
            ref={picker.mapRef}
            initialCamera={picker.initialCamera}
            onViewportChange={picker.setCamera}
            onMapPress={picker.moveToPosition}
          />
          <CenterPin />
          {!isSearching && <GpsControls onLocated={confirmLocation} />}
        </View>
        <ScreenFooter>
          <PickedPlaceSummary
            placeLabel={picker.location.placeLabel}
            labelStatus={picker.labelStatus}
            isZoomedOut={picker.isZoomedOut}
          />
          <Button
            label="Use this location"
            isDisabled={isSearching || picker.isZoomedOut}
            onPress={() => confirmLocation(picker.location)}
          />
        </ScreenFooter>
        {isSearching && (
          <View
            className="absolute bottom-0 left-0 right-0 top-0 bg-background"
            accessibilityViewIsModal
          >
            <LocationSearchResults
              query={query}
              near={picker.location}
              onPlacePress={(position, placeLabel, zoom) => {
                closeSearch();
                picker.moveToPlace(position, placeLabel, zoom);
              }}
            />
          </View>
        )}
      </View>
    </View>
  );
}
