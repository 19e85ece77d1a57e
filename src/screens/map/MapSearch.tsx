import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { MapOverlay } from '../../components/MapOverlay';
import { SearchField } from '../../components/SearchField';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { Coordinates } from '../../utils/geo';
import { type MapSearchActions, MapSearchResults } from './MapSearchResults';
import { useIsCompact } from './useIsCompact';

const SEARCH_LABEL = 'Ingredient, supplier or port';

interface MapSearchProps extends MapSearchActions {
  /** The query that the pins are filtered by. */
  appliedQuery: string;
  onClearQuery: () => void;
  mapCenter: Coordinates;
  /** Shown beside the field. The open search replaces it, and `children` too. */
  accessory: ReactNode;
  children: ReactNode;
}

/** Holds the typed text itself, so that typing does not render the map. */
export function MapSearch({
  appliedQuery,
  onClearQuery,
  mapCenter,
  accessory,
  children,
  ...actions
}: MapSearchProps): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const [typedQuery, setTypedQuery] = useState<string | null>(null);
  const isOpen = typedQuery !== null;

  const closeSearch = (): void => {
    Keyboard.dismiss();
    setTypedQuery(null);
  };
  useHardwareBack(isOpen, closeSearch);

  // Another screen can return here to show a pin, which the open search would cover.
  useEffect(() => navigation.addListener('blur', () => setTypedQuery(null)), [navigation]);

  const changeQuery = (text: string): void => {
    if (text === '' && appliedQuery !== '') {
      onClearQuery();
    }
    if (isOpen || text !== '') {
      setTypedQuery(text);
    }
  };

  const withClose =
    <Args extends unknown[]>(action: (...args: Args) => void) =>
    (...args: Args): void => {
      closeSearch();
      action(...args);
    };

  return (
    <MapOverlay
      className={clsx('absolute bottom-0 left-0 right-0 top-0', isOpen && 'bg-background')}
      style={{ paddingTop: insets.top }}
      accessibilityViewIsModal={isOpen}
    >
      <MapOverlay className="flex-row items-center gap-3 px-4 py-2.5">
        {isOpen && (
          <View className="-mx-2.5">
            <IconButton icon={ChevronLeft} label="Close search" onPress={closeSearch} />
          </View>
        )}
        <View className="flex-1">
          <SearchField
            isFloating
            aria-label={SEARCH_LABEL}
            placeholder={isCompact ? 'Search' : SEARCH_LABEL}
            value={typedQuery ?? appliedQuery}
            onChangeText={changeQuery}
            onFocus={() => setTypedQuery(query => query ?? appliedQuery)}
          />
        </View>
        {!isOpen && accessory}
      </MapOverlay>
      {isOpen ? (
        <MapSearchResults
          query={typedQuery}
          mapCenter={mapCenter}
          onFindPress={withClose(actions.onFindPress)}
          onPlacePress={withClose(actions.onPlacePress)}
          onShowMatches={withClose(actions.onShowMatches)}
        />
      ) : (
        children
      )}
    </MapOverlay>
  );
}
