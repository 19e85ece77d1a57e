import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useChefPosition } from '../../hooks/useChefPosition';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useToday } from '../../hooks/useToday';
import { PORT_ZOOM } from './camera';
import { FilterButton } from './FilterButton';
import { FilterSheet } from './FilterSheet';
import { describeSheetFilter } from './findFilter';
import { FindListSheet } from './FindListSheet';
import { FindsMap } from './FindsMap';
import { MapControls } from './MapControls';
import { MapSearch } from './MapSearch';
import { useMapScreen } from './useMapScreen';

export function MapScreen(): ReactElement {
  const navigation = useNavigation();
  const map = useMapScreen();
  const chefPosition = useChefPosition();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { camera, filter, selectedFind } = map;
  const mapCenter = (camera.viewport ?? camera.initialCamera).center;
  // The card, the list and the Offline banner name days relative to today.
  useToday();
  useHardwareBack(useIsFocused() && selectedFind !== undefined, map.clearSelection);

  const openFind = (findId: string): void => {
    map.setListedFinds(null);
    navigation.navigate('FindDetail', { findId });
  };

  return (
    <View className="flex-1 bg-surface-muted">
      <FindsMap
        camera={camera}
        pins={map.visible?.pins ?? []}
        selectedFind={selectedFind}
        chefPosition={chefPosition}
        onPinPress={map.pressPin}
        onMapPress={map.clearSelection}
      />
      <MapSearch
        appliedQuery={filter.query}
        onClearQuery={() => map.changeFilter({ ...filter, query: '' })}
        mapCenter={mapCenter}
        onFindPress={map.focusFind}
        onPlacePress={position => {
          map.changeFilter({ ...filter, query: '' });
          map.showPosition(position, PORT_ZOOM);
        }}
        onShowMatches={map.showMatches}
        accessory={
          <FilterButton
            isActive={describeSheetFilter(filter) !== null}
            onPress={() => setIsFilterOpen(true)}
          />
        }
      >
        <MapControls map={map} onFindPress={openFind} />
      </MapSearch>
      <FilterSheet
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        filter={filter}
        onChange={map.changeFilter}
        matchingCount={map.matchingCount}
      />
      <FindListSheet
        finds={map.listedFinds}
        origin={{ position: chefPosition ?? mapCenter, isChef: chefPosition !== null }}
        onClose={() => map.setListedFinds(null)}
        onFindPress={openFind}
      />
    </View>
  );
}
