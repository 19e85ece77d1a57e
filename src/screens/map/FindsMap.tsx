import { type ReactElement, useMemo } from 'react';
import { useAdapters } from '../../adapters/DeviceAdapters';
import type { Find } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectSyncStates } from '../../store/selectors/syncStates';
import { type Coordinates, isWithinBounds } from '../../utils/geo';
import { createSinglePin, type Pin } from './clustering';
import { createChefMarker, createPinMarker } from './markers';
import type { MapCameraState } from './useMapCamera';

interface FindsMapProps {
  camera: MapCameraState;
  pins: Pin[];
  selectedFind: Find | undefined;
  chefPosition: Coordinates | null;
  onPinPress: (pin: Pin) => void;
  onMapPress: () => void;
}

export function FindsMap({
  camera,
  pins,
  selectedFind,
  chefPosition,
  onPinPress,
  onMapPress,
}: FindsMapProps): ReactElement {
  const { MapView } = useAdapters();
  const syncStates = useAppSelector(selectSyncStates);
  const { viewport } = camera;

  const markers = useMemo(() => {
    const createMarker = (pin: Pin, isSelected: boolean) =>
      createPinMarker(pin, { isSelected, syncState: syncStates[pin.find.id] });

    const result = pins
      .filter(pin => pin.find.id !== selectedFind?.id)
      .map(pin => createMarker(pin, false));
    if (selectedFind) {
      // The pins are computed a render later, so a find that was just logged has none yet.
      const findCount = pins.find(pin => pin.find.id === selectedFind.id)?.findCount ?? 1;
      result.push(createMarker({ ...createSinglePin(selectedFind), findCount }, true));
    }
    if (chefPosition && viewport && isWithinBounds(chefPosition, viewport.bounds)) {
      result.push(createChefMarker(chefPosition, viewport.zoom));
    }
    return result;
  }, [chefPosition, pins, selectedFind, syncStates, viewport]);

  const handleMarkerPress = (markerId: string): void => {
    const pressedPin = pins.find(pin => pin.find.id === markerId);
    if (pressedPin) {
      onPinPress(pressedPin);
    }
  };

  return (
    <MapView
      ref={camera.mapRef}
      initialCamera={camera.initialCamera}
      padding={camera.padding}
      markers={markers}
      onViewportChange={camera.handleViewportChange}
      onMarkerPress={handleMarkerPress}
      onMapPress={onMapPress}
    />
  );
}
