import { type ReactElement, useEffect, useReducer, useRef, useState } from 'react';
import { View } from 'react-native';
import { type MapMarker as MarkerHandle, Marker } from 'react-native-maps';
import { useTheme } from '../../theme/ThemeProvider';
import type { MapMarker } from '../map';
import { convertToLatLng } from './mapGeometry';

/** The time that the native views get to mount and paint before the bitmap is final. */
const TRACKING_DURATION_MS = 250;
const BOTTOM_CENTER = { x: 0.5, y: 1 };

interface BitmapMarkerProps {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

/** Tracks its content only just after a change, because tracking rasterises it on every frame. */
export function BitmapMarker({ marker, onPress }: BitmapMarkerProps): ReactElement {
  const { scheme } = useTheme();
  const markerRef = useRef<MarkerHandle>(null);
  const [imageLoadCount, countImageLoad] = useReducer((count: number) => count + 1, 0);
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  const contentKey = `${scheme}/${marker.appearanceKey}/${imageLoadCount}`;

  useEffect(() => {
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawnKey(contentKey);
    }, TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(marker.position)}
      anchor={BOTTOM_CENTER}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={drawnKey !== contentKey}
      onPress={() => onPress?.(marker.id)}
    >
      <View collapsable={false} style={marker.size}>
        {marker.renderContent(countImageLoad)}
      </View>
    </Marker>
  );
}
