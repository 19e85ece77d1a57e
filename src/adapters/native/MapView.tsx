import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { type MapPressEvent, PROVIDER_GOOGLE } from 'react-native-maps';
import { createMapStyle } from '../../theme/mapStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { MapCamera, MapViewProps } from '../map';
import { BitmapMarker } from './BitmapMarker';
import { convertToCamera, convertToCoordinates, createViewport } from './mapGeometry';

export function MapView({
  ref,
  initialCamera,
  markers = [],
  isStatic = false,
  padding = { top: 0, bottom: 0 },
  onViewportChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const { colors, scheme } = useTheme();
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);
  const mapRef = useRef<GoogleMap>(null);
  const isReadyRef = useRef(false);
  // Android drops a move before the map is ready, and it rebuilds a map that a screen has covered.
  const pendingCameraRef = useRef<MapCamera | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera) {
        pendingCameraRef.current = camera;
        if (isReadyRef.current) {
          mapRef.current?.animateCamera(convertToCamera(camera));
        }
      },
    }),
    [],
  );

  const reportViewport = (): void => {
    const map = mapRef.current;
    if (!map || !isReadyRef.current || !onViewportChange) {
      return;
    }
    Promise.all([map.getCamera(), map.getMapBoundaries()]).then(
      ([camera, corners]) => onViewportChange(createViewport(camera, corners)),
      (error: unknown) => console.warn('Reading the map viewport failed.', error),
    );
  };

  const handleMapReady = (): void => {
    isReadyRef.current = true;
    if (pendingCameraRef.current) {
      mapRef.current?.setCamera(convertToCamera(pendingCameraRef.current));
    }
    reportViewport();
  };

  const handleMovementEnd = (): void => {
    if (isReadyRef.current) {
      pendingCameraRef.current = null;
    }
    reportViewport();
  };

  const handlePress = ({ nativeEvent }: MapPressEvent): void => {
    // A marker's press bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') {
      onMapPress?.(convertToCoordinates(nativeEvent.coordinate));
    }
  };

  return (
    <GoogleMap
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={convertToCamera(initialCamera)}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      customMapStyle={mapStyle}
      userInterfaceStyle={scheme}
      // iOS paints the style's background where tiles are missing, but only if both are set.
      loadingBackgroundColor={colors.mapWater}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapWater }]}
      // Android ignores userInterfaceStyle when liteMode is passed, even as false.
      liteMode={isStatic || undefined}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      showsMyLocationButton={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={handleMapReady}
      onLayout={reportViewport}
      onRegionChangeComplete={handleMovementEnd}
      onPress={handlePress}
    >
      {markers.map(marker => (
        <BitmapMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
    </GoogleMap>
  );
}
