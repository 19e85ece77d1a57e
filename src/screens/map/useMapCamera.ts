import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapCamera, MapHandle, MapViewport } from '../../adapters/map';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import type { Find } from '../../services/apiTypes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasSynced } from '../../store/slices/findCache';
import { preferencesChanged, selectMapCamera } from '../../store/slices/preferences';
import { fitRecentFinds, getScreenDistance, type Size, WORLD_CAMERA } from './camera';

/** The heights of the search bar and of the "finds here" pill, with their margins. */
const TOP_CONTROLS_HEIGHT = 64;
const BOTTOM_CONTROLS_HEIGHT = 64;
/** Keeps a framed pin, which rises above its position, whole on the screen. */
const FIT_MARGIN = 56;
/** The map can report the same view twice, with rounding differences. */
const MIN_PAN_DISTANCE = 4;
const MIN_ZOOM_CHANGE = 0.1;

export interface MapCameraState {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: MapCamera;
  padding: { top: number; bottom: number };
  /** The part of the screen in which positions are framed. */
  fitArea: Size;
  /** Null until the map is laid out. */
  viewport: MapViewport | null;
  handleViewportChange: (viewport: MapViewport) => void;
  moveCamera: (camera: MapCamera) => void;
}

function hasCameraMoved(from: MapCamera, to: MapCamera): boolean {
  return (
    Math.abs(to.zoom - from.zoom) > MIN_ZOOM_CHANGE ||
    getScreenDistance(to.center, from) > MIN_PAN_DISTANCE
  );
}

/** Opens where the chef left the map. Until they have moved it, it frames the recent finds. */
export function useMapCamera(finds: Find[]): MapCameraState {
  const dispatch = useAppDispatch();
  const savedCamera = useAppSelector(selectMapCamera);
  const hasSynced = useAppSelector(selectHasSynced);
  const { width, height } = useWindowDimensions();
  const top = useSafeAreaInsets().top + TOP_CONTROLS_HEIGHT;
  const bottom = useBottomClearance() + BOTTOM_CONTROLS_HEIGHT;
  const padding = useMemo(() => ({ top, bottom }), [top, bottom]);
  const fitArea = useMemo(
    () => ({
      width: width - 2 * FIT_MARGIN,
      height: Math.max(height - top - bottom - 2 * FIT_MARGIN, 2 * FIT_MARGIN),
    }),
    [bottom, height, top, width],
  );

  const mapRef = useRef<MapHandle>(null);
  const firstViewportRef = useRef<MapViewport | null>(null);
  const [initialCamera] = useState(savedCamera ?? WORLD_CAMERA);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const saveCamera = useCallback(
    ({ center, zoom }: MapCamera) =>
      dispatch(
        preferencesChanged({ mapCamera: { center: { lat: center.lat, lng: center.lng }, zoom } }),
      ),
    [dispatch],
  );

  const moveCamera = useCallback(
    (camera: MapCamera) => {
      saveCamera(camera);
      mapRef.current?.moveCamera(camera);
    },
    [saveCamera],
  );

  const hasSavedCamera = savedCamera !== null;
  const handleViewportChange = useCallback(
    (nextViewport: MapViewport) => {
      firstViewportRef.current ??= nextViewport;
      if (hasSavedCamera || hasCameraMoved(firstViewportRef.current, nextViewport)) {
        saveCamera(nextViewport);
      }
      setViewport(nextViewport);
    },
    [hasSavedCamera, saveCamera],
  );

  const shouldFrameFinds = !hasSavedCamera && hasSynced && viewport !== null;
  useEffect(() => {
    const camera = shouldFrameFinds ? fitRecentFinds(finds, fitArea) : null;
    if (camera) {
      moveCamera(camera);
    }
  }, [finds, fitArea, moveCamera, shouldFrameFinds]);

  return { mapRef, initialCamera, padding, fitArea, viewport, handleViewportChange, moveCamera };
}
