import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../adapters/DeviceAdapters';
import type { Coordinates } from '../utils/geo';
import { FindPin, type PinAppearance } from './FindPin';

const PIN_ZOOM = 13;
/** A dot's tile is small, so it shows more of the surroundings. */
const DOT_ZOOM = 10;

interface MapSnippetProps {
  position: Coordinates;
  find?: PinAppearance['find'];
}

/** A static, decorative map that fills its parent. It marks `position` with a pin or a dot. */
export function MapSnippet({ position: { lat, lng }, find }: MapSnippetProps): ReactElement {
  const { MapView } = useAdapters();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <MapView
        key={`${lat},${lng}`}
        isStatic
        initialCamera={{ center: { lat, lng }, zoom: find ? PIN_ZOOM : DOT_ZOOM }}
      />
      {find ? (
        <View className="absolute bottom-1/2 left-0 right-0 items-center">
          <FindPin find={find} />
        </View>
      ) : (
        <View className="absolute bottom-0 left-0 right-0 top-0 items-center justify-center">
          <View className="h-3.5 w-3.5 rounded-pill border-2 border-surface bg-accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
