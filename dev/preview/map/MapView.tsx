import { type LeafletMouseEvent, Map as LeafletMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  type ReactElement,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { MapViewProps } from '../../../src/adapters/map';
import { useTheme } from '../../../src/theme/ThemeProvider';
import { BaseMap } from './BaseMap';
import { getMapCenter, getViewport, toCoordinates } from './camera';
import { getNearestLongitude } from './land';
import './map.css';
import { Marker } from './Marker';

const NO_PADDING = { top: 0, bottom: 0 };
const MOVE_DURATION_SEC = 0.35;

function createMap(container: HTMLElement): LeafletMap {
  return new LeafletMap(container, {
    attributionControl: false,
    zoomControl: false,
    keyboard: false,
    trackResize: false,
    // Leaflet animates a zoom with CSS, which the canvas under it cannot follow.
    zoomAnimation: false,
    zoomSnap: 0,
    minZoom: 1,
    maxZoom: 20,
  });
}

export function MapView({
  ref,
  initialCamera,
  markers = [],
  isStatic = false,
  padding = NO_PADDING,
  onViewportChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LeafletMap>(null);
  const [map, setMap] = useState<LeafletMap>();

  const applyInitialCamera = useEffectEvent((target: LeafletMap) =>
    target.setView(getMapCenter(target, initialCamera, padding), initialCamera.zoom),
  );
  const reportViewport = useEffectEvent((target: LeafletMap) =>
    onViewportChange?.(getViewport(target, padding)),
  );
  const reportPress = useEffectEvent((event: LeafletMouseEvent) =>
    onMapPress?.(toCoordinates(event.latlng)),
  );

  useLayoutEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const container = containerRef.current;
    const newMap = createMap(container);
    applyInitialCamera(newMap);
    newMap.on('moveend', () => reportViewport(newMap)).on('click', event => reportPress(event));
    mapRef.current = newMap;
    setMap(newMap);
    const observer = new ResizeObserver(() => {
      // A screen under another one has no size, and a phone reports nothing then.
      if (container.clientHeight > 0) {
        newMap.invalidateSize({ animate: false });
        reportViewport(newMap);
      }
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      newMap.off().remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      const target = mapRef.current;
      if (target) {
        const { lat, lng } = getMapCenter(target, camera, padding);
        target.flyTo([lat, getNearestLongitude(lng, target.getCenter().lng)], camera.zoom, {
          duration: MOVE_DURATION_SEC,
          // Leaflet's flight path divides by the map's size.
          animate: target.getSize().y > 0,
        });
      }
    },
  }));

  return (
    <div className="map" data-static={isStatic} data-testid="map">
      {map && <BaseMap map={map} markers={markers} />}
      <div ref={containerRef} className="media" />
      {map &&
        markers.map(marker => (
          <Marker key={marker.id} map={map} marker={marker} onPress={onMarkerPress} />
        ))}
      {!isStatic && (
        <small style={{ color: colors.textSecondary }}>
          © OpenStreetMap contributors, GeoNames
        </small>
      )}
    </div>
  );
}
