import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PlaceResults } from '../../components/PlaceResults';
import { SearchResultsPanel } from '../../components/SearchResultsPanel';
import { SectionLabel } from '../../components/SectionLabel';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useAppSelector } from '../../store/hooks';
import { searchKnownPlaces, selectKnownSuppliers } from '../../store/selectors/knownPlaces';
import type { Coordinates } from '../../utils/geo';
import { STALL_ZOOM, STREET_ZOOM } from '../map/camera';

const MAX_SUPPLIER_COUNT = 3;

interface LocationSearchResultsProps {
  query: string;
  near: Coordinates;
  onPlacePress: (position: Coordinates, placeLabel: string | null, zoom: number) => void;
}

export function LocationSearchResults({
  query,
  near,
  onPlacePress,
}: LocationSearchResultsProps): ReactElement {
  const placeSearch = usePlaceSearch(query, near);
  const knownSuppliers = useAppSelector(selectKnownSuppliers);
  const suppliers = searchKnownPlaces(knownSuppliers, query).slice(0, MAX_SUPPLIER_COUNT);
  const hasOnlySuppliers =
    suppliers.length > 0 && placeSearch.places.length === 0 && placeSearch.status !== 'failed';

  return (
    <SearchResultsPanel>
      {suppliers.length > 0 && (
        <View className="gap-2">
          <SectionLabel>Your fleet's suppliers</SectionLabel>
          <ListGroup>
            {suppliers.map(supplier => (
              <ListRow
                key={`${supplier.name}/${supplier.placeLabel}`}
                icon={Store}
                label={supplier.name}
                description={supplier.placeLabel ?? undefined}
                onPress={() => onPlacePress(supplier, supplier.placeLabel, STALL_ZOOM)}
              />
            ))}
          </ListGroup>
        </View>
      )}
      {!hasOnlySuppliers && (
        <PlaceResults
          search={placeSearch}
          onPlacePress={place => onPlacePress(place, place.label, STREET_ZOOM)}
        />
      )}
    </SearchResultsPanel>
  );
}
