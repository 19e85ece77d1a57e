import { View } from 'react-native';
import type { MapMarker } from '../../adapters/map';
import { FindPin, getPinSize } from '../../components/FindPin';
import { describeSyncState } from '../../components/syncStateDisplay';
import type { SyncState } from '../../store/selectors/syncStates';
import { CATEGORY_LABELS } from '../../utils/categories';
import type { Coordinates } from '../../utils/geo';
import { getCoverPhoto } from '../../utils/media';
import { formatCount } from '../../utils/text';
import { shiftSouth } from './camera';
import type { Pin } from './clustering';

const Z_INDEXES = { chef: 0, find: 1, cluster: 2, selected: 3 };
const CHEF_DOT_SIZE = { width: 28, height: 28 };

function describePin(
  { find, findCount }: Pin,
  isSelected: boolean,
  syncState: SyncState | undefined,
): string {
  const subject =
    findCount > 1 && !isSelected
      ? `${formatCount(findCount, 'find')}, including ${find.ingredient}`
      : `${find.ingredient}, ${CATEGORY_LABELS[find.category]}`;
  return syncState ? `${subject}, ${describeSyncState(syncState).label}` : subject;
}

export function createPinMarker(
  pin: Pin,
  { isSelected, syncState }: { isSelected: boolean; syncState: SyncState | undefined },
): MapMarker {
  const { find, findCount, position } = pin;
  const appearance = { find, findCount, isSelected, syncState };
  const restingZIndex = findCount > 1 ? Z_INDEXES.cluster : Z_INDEXES.find;
  return {
    id: find.id,
    position,
    size: getPinSize(appearance),
    accessibilityLabel: describePin(pin, isSelected, syncState),
    zIndex: isSelected ? Z_INDEXES.selected : restingZIndex,
    appearanceKey: [
      find.category,
      getCoverPhoto(find.media)?.id,
      findCount,
      isSelected,
      syncState?.status,
    ].join('/'),
    renderContent: onImageLoad => <FindPin {...appearance} onImageLoad={onImageLoad} />,
  };
}

export function createChefMarker(position: Coordinates, zoom: number): MapMarker {
  return {
    id: 'chef',
    // A marker stands on its position, and the dot must be centred on it.
    position: shiftSouth(position, CHEF_DOT_SIZE.height / 2, zoom),
    size: CHEF_DOT_SIZE,
    accessibilityLabel: 'You are here',
    zIndex: Z_INDEXES.chef,
    appearanceKey: 'chef',
    renderContent: () => (
      <View collapsable={false} className="items-center justify-center" style={CHEF_DOT_SIZE}>
        <View className="absolute bottom-0 left-0 right-0 top-0 rounded-pill bg-primary opacity-20" />
        <View className="h-4 w-4 rounded-pill border-2 border-surface bg-primary" />
      </View>
    ),
  };
}
