import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { TabParamList } from '../../navigation/routes';
import type { Find } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectFind, selectFinds } from '../../store/selectors/finds';
import { selectUserId } from '../../store/slices/session';
import { type Coordinates, listNearest } from '../../utils/geo';
import { fitCamera, getScreenOffset, PORT_ZOOM, shiftSouth, STREET_ZOOM } from './camera';
import { getExpansionCamera, type Pin, type VisibleContent } from './clustering';
import { EMPTY_FILTER, filterFinds, type FindFilter } from './findFilter';
import { useBoundsPrefetch } from './useBoundsPrefetch';
import { type MapCameraState, useMapCamera } from './useMapCamera';
import { useMapFinds } from './useMapFinds';

/** Holds a selected pin between the banner and the preview card, as a share of the map's height. */
const SELECTION_OFFSET_RATIO = 1 / 12;
/** The preview card and the buttons above it cover a pin that is further below the centre. */
const COVERED_OFFSET_RATIO = 1 / 6;

export interface MapScreenState {
  camera: MapCameraState;
  hasFinds: boolean;
  isEmpty: boolean;
  matchingCount: number;
  visible: VisibleContent | null;
  filter: FindFilter;
  changeFilter: (filter: FindFilter) => void;
  selectedFind: Find | undefined;
  clearSelection: () => void;
  /** The finds in the open list, or null while it is closed. */
  listedFinds: Find[] | null;
  setListedFinds: (finds: Find[] | null) => void;
  pressPin: (pin: Pin) => void;
  focusFind: (find: Find) => void;
  showPosition: (position: Coordinates, zoom: number) => void;
  showMatches: (query: string, matches: Find[]) => void;
  showNearestFind: () => void;
}

/** Calls `focusFind` once for each `focusFindId` that the screen is opened with. */
function useFocusParam(isMapReady: boolean, focusFind: (find: Find) => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Map'>>();
  const findId = useRoute<RouteProp<TabParamList, 'Map'>>().params?.focusFindId;
  const find = useAppSelector(state => (findId ? selectFind(state, findId) : undefined));
  const onFocusRequested = useEffectEvent(focusFind);

  useEffect(() => {
    if (find && isMapReady) {
      onFocusRequested(find);
      navigation.setParams({ focusFindId: undefined });
    }
  }, [find, isMapReady, navigation]);
}

export function useMapScreen(): MapScreenState {
  const finds = useAppSelector(selectFinds);
  const userId = useAppSelector(selectUserId);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedFindId, setSelectedFindId] = useState<string | null>(null);
  const [listedFinds, setListedFinds] = useState<Find[] | null>(null);
  const selectedFind = useAppSelector(state =>
    selectedFindId ? selectFind(state, selectedFindId) : undefined,
  );
  const camera = useMapCamera(finds);
  const { viewport, fitArea, moveCamera } = camera;
  const { matchingFinds, isEmpty, visible } = useMapFinds({
    finds,
    filter,
    viewport,
    selectedFindId,
  });
  const currentCamera = viewport ?? camera.initialCamera;
  useBoundsPrefetch(viewport?.bounds);

  const clearSelection = (): void => setSelectedFindId(null);

  const changeFilter = (nextFilter: FindFilter): void => {
    setFilter(nextFilter);
    clearSelection();
  };

  const centerAbovePreview = (find: Find, zoom: number): void =>
    moveCamera({ center: shiftSouth(find, fitArea.height * SELECTION_OFFSET_RATIO, zoom), zoom });

  const focusFind = (find: Find): void => {
    if (filterFinds([find], filter, userId).length === 0) {
      setFilter(EMPTY_FILTER);
    }
    setSelectedFindId(find.id);
    centerAbovePreview(find, Math.max(currentCamera.zoom, PORT_ZOOM));
  };
  useFocusParam(viewport !== null, focusFind);

  const pressPin = (pin: Pin): void => {
    if (pin.findCount === 1) {
      setSelectedFindId(pin.find.id);
      if (getScreenOffset(pin.find, currentCamera).y > fitArea.height * COVERED_OFFSET_RATIO) {
        centerAbovePreview(pin.find, currentCamera.zoom);
      }
      return;
    }
    clearSelection();
    const expansionCamera = getExpansionCamera(pin, currentCamera.zoom, fitArea);
    if (expansionCamera) {
      moveCamera(expansionCamera);
    } else {
      setListedFinds(pin.listFinds());
    }
  };

  const showMatches = (query: string, matches: Find[]): void => {
    changeFilter({ ...EMPTY_FILTER, query });
    const [nearestMatch] = listNearest(matches, currentCamera.center, 1);
    if (nearestMatch) {
      moveCamera(fitCamera(nearestMatch, matches, fitArea, STREET_ZOOM));
    }
  };

  const showNearestFind = (): void => {
    const [nearestFind] = listNearest(matchingFinds, currentCamera.center, 1);
    if (nearestFind) {
      focusFind(nearestFind);
    }
  };

  return {
    camera,
    hasFinds: finds.length > 0,
    isEmpty,
    matchingCount: matchingFinds.length,
    visible,
    filter,
    changeFilter,
    selectedFind,
    clearSelection,
    listedFinds,
    setListedFinds,
    pressPin,
    focusFind,
    showPosition: ({ lat, lng }, zoom) => {
      clearSelection();
      moveCamera({ center: { lat, lng }, zoom });
    },
    showMatches,
    showNearestFind,
  };
}
