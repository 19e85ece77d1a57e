import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { MapCamera, MapViewport, MapViewProps } from '../src/adapters/map';
import type { ImageProps, VideoPlayerProps } from '../src/adapters/media';

const VIEW_SIZE = { width: 390, height: 844 };
const TILE_SIZE = 256;
const MAX_LATITUDE = 85;

function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

/** Approximates the bounds that a phone shows around `camera`. */
export function createViewport(camera: MapCamera): MapViewport {
  const { lat, lng } = camera.center;
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** camera.zoom);
  const halfWidth = (VIEW_SIZE.width / 2) * degreesPerPoint;
  const halfHeight = (VIEW_SIZE.height / 2) * degreesPerPoint * Math.cos((lat * Math.PI) / 180);
  const showsAllLongitudes = halfWidth >= 180;
  return {
    ...camera,
    bounds: {
      west: showsAllLongitudes ? -180 : wrapLongitude(lng - halfWidth),
      east: showsAllLongitudes ? 180 : wrapLongitude(lng + halfWidth),
      south: Math.max(lat - halfHeight, -MAX_LATITUDE),
      north: Math.min(lat + halfHeight, MAX_LATITUDE),
    },
  };
}

/** `fireEvent(map, 'cameraMove', camera)` pans it, and `'mapPress'` with a position taps it. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { ref, initialCamera, markers = [], isStatic, onViewportChange, onMarkerPress } = props;
  const [camera, setCamera] = useState(initialCamera);
  const reportViewport = useEffectEvent(() => onViewportChange?.(createViewport(camera)));
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }), []);
  useEffect(() => reportViewport(), [camera]);

  return (
    <View testID={isStatic ? 'map-snippet' : 'map'} {...{ camera, onCameraMove: setCamera }}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          {marker.renderContent(() => undefined)}
        </Pressable>
      ))}
    </View>
  );
}

export function FakeImage(props: ImageProps): ReactElement {
  return <View testID="image" {...props} />;
}

export function FakeVideoPlayer(props: VideoPlayerProps): ReactElement {
  return <View testID="video-player" {...props} />;
}
