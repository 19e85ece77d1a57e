import { skipToken } from '@reduxjs/toolkit/query/react';
import { type RefObject, useRef, useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { MapCamera, MapHandle } from '../../adapters/map';
import { placesApi } from '../../store/api/placesApi';
import type { DraftLocation } from '../../store/drafts/draft';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { selectDraft } from '../../store/slices/drafts';
import { selectMapCamera } from '../../store/slices/preferences';
import type { Coordinates } from '../../utils/geo';
import { getScreenDistance, STREET_ZOOM, WORLD_CAMERA } from '../map/camera';

const LABEL_DELAY_MS = 250;
/** The map rounds its centre. Within this many points, the pin has not left a chosen place. */
const SNAP_DISTANCE = 2;

/** Below this zoom the pin's tip covers kilometres. */
const MIN_PICK_ZOOM = 8;
/** A tap on a wider view zooms in this far. */
const TAP_ZOOM = 9;

export type LabelStatus = 'known' | 'loading' | 'unavailable' | 'no_town';

interface PickedLocation {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: MapCamera;
  /** What is under the centre pin. */
  location: DraftLocation;
  labelStatus: LabelStatus;
  /** True while the view is too wide for the pin to mean one place. */
  isZoomedOut: boolean;
  setCamera: (camera: MapCamera) => void;
  moveToPosition: (position: Coordinates) => void;
  moveToPlace: (place: Coordinates, placeLabel: string | null, zoom: number) => void;
}

function usePlaceLabel(position: Coordinates | null): { label?: string; status: LabelStatus } {
  const isOffline = useAppSelector(selectIsOffline);
  const [settledPosition] = useDebounce(position, LABEL_DELAY_MS);
  const { currentData: place, isError } = placesApi.useGetNearestPlaceQuery(
    position && position === settledPosition && !isOffline ? position : skipToken,
  );
  if (!position || place) {
    return { label: place?.label, status: 'known' };
  }
  if (place === null) {
    return { status: 'no_town' };
  }
  return { status: isOffline || isError ? 'unavailable' : 'loading' };
}

/** Opens on the draft's location, or else where the chef left the Map. */
export function usePickedLocation(draftId: string): PickedLocation {
  const draftLocation = useAppSelector(state => selectDraft(state, draftId)?.location ?? null);
  const mapCamera = useAppSelector(selectMapCamera);
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState<MapCamera>(
    draftLocation
      ? { center: { lat: draftLocation.lat, lng: draftLocation.lng }, zoom: STREET_ZOOM }
      : (mapCamera ?? WORLD_CAMERA),
  );
  const [camera, setCamera] = useState(initialCamera);
  const [chosenLocation, setChosenLocation] = useState(draftLocation);

  const position: DraftLocation =
    chosenLocation && getScreenDistance(chosenLocation, camera) <= SNAP_DISTANCE
      ? chosenLocation
      : { ...camera.center, placeLabel: null, accuracyMeters: null };
  const isZoomedOut = camera.zoom < MIN_PICK_ZOOM;
  const { label, status } = usePlaceLabel(
    position.placeLabel || isZoomedOut ? null : camera.center,
  );

  const moveCamera = ({ lat, lng }: Coordinates, zoom: number): void => {
    const nextCamera = { center: { lat, lng }, zoom };
    setCamera(nextCamera);
    mapRef.current?.moveCamera(nextCamera);
  };

  return {
    mapRef,
    initialCamera,
    location: { ...position, placeLabel: position.placeLabel ?? label ?? null },
    labelStatus: status,
    isZoomedOut,
    setCamera,
    moveToPosition: target => moveCamera(target, isZoomedOut ? TAP_ZOOM : camera.zoom),
    moveToPlace: ({ lat, lng }, placeLabel, zoom) => {
      setChosenLocation({ lat, lng, placeLabel, accuracyMeters: null });
      moveCamera({ lat, lng }, zoom);
    },
  };
}
