import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FindRow } from '../../components/FindRow';
import { IconCircle } from '../../components/IconCircle';
import { PlaceResults } from '../../components/PlaceResults';
import { SearchResultsPanel } from '../../components/SearchResultsPanel';
import { SectionLabel } from '../../components/SectionLabel';
import { Typography } from '../../components/Typography';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import type { Find } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectFinds } from '../../store/selectors/finds';
import { formatDay } from '../../utils/dates';
import type { Coordinates } from '../../utils/geo';
import { containsAllWords, normalizeText, parseSearchWords } from '../../utils/search';
import { formatCount } from '../../utils/text';
import { searchFinds } from './findSearch';

/** A word that matches finds is rarely meant as a town, so only towns of that name join them. */
const MAX_PLACE_COUNT_WITH_FINDS = 2;

export interface MapSearchActions {
  onFindPress: (find: Find) => void;
  onPlacePress: (position: Coordinates) => void;
  onShowMatches: (query: string, matches: Find[]) => void;
}

interface MapSearchResultsProps extends MapSearchActions {
  query: string;
  mapCenter: Coordinates;
}

export function MapSearchResults({
  query,
  mapCenter,
  onFindPress,
  onPlacePress,
  onShowMatches,
}: MapSearchResultsProps): ReactElement {
  const finds = useAppSelector(selectFinds);
  const placeSearch = usePlaceSearch(query, mapCenter);
  const findQuery = useDeferredValue(query.trim());
  const { bestMatches, matches } = useMemo(
    () => searchFinds(finds, findQuery, mapCenter),
    [findQuery, finds, mapCenter],
  );

  const searchWords = parseSearchWords(findQuery);
  const places =
    matches.length > 0
      ? placeSearch.places
          .filter(place => containsAllWords(normalizeText(place.label), searchWords))
          .slice(0, MAX_PLACE_COUNT_WITH_FINDS)
      : placeSearch.places;

  return (
    <SearchResultsPanel>
      {query.trim() === '' && placeSearch.places.length === 0 && (
        <EmptyState
          illustration={<IconCircle icon={Search} />}
          title="What are you after?"
          message="Search your fleet's ingredients, suppliers and notes, or go to a port."
        />
      )}
      {findQuery !== '' && (
        <View>
          <SectionLabel>Finds</SectionLabel>
          {bestMatches.map(find => (
            <FindRow
              key={find.id}
              find={find}
              detail={formatDay(find.createdAt)}
              searchWords={searchWords}
              onPress={() => onFindPress(find)}
            />
          ))}
          {matches.length === 0 && (
            <Typography variant="bodySmall" color="textSecondary" className="pt-2">
              No finds match “{findQuery}”.
            </Typography>
          )}
          {matches.length > 1 && (
            <Button
              label={`Show ${formatCount(matches.length, 'find')} on the map`}
              icon={MapIcon}
              variant="secondary"
              className="mt-1"
              onPress={() => onShowMatches(findQuery, matches)}
            />
          )}
        </View>
      )}
      {(matches.length === 0 || places.length > 0) && (
        <PlaceResults search={{ ...placeSearch, places }} onPlacePress={onPlacePress} />
      )}
    </SearchResultsPanel>
  );
}
