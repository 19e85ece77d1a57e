import type { LatLng, Map as LeafletMap } from 'leaflet';
import type { MapCamera, MapViewport, MapViewProps } from '../../../src/adapters/map';
import { type Coordinates, wrapLongitude } from '../../../src/utils/geo';

export type MapPadding = NonNullable<MapViewProps['padding']>;

export function toCoordinates({ lat, lng }: LatLng): Coordinates {
  return { lat, lng: wrapLongitude(lng) };
}

/** Returns the centre of the whole map that puts `camera` at the centre of the padded area. */
export function getMapCenter(map: LeafletMap, camera: MapCamera, padding: MapPadding): LatLng {
  const { center, zoom } = camera;
  const offset = (padding.top - padding.bottom) / 2;
  return map.unproject(map.project(center, zoom).subtract([0, offset]), zoom);
}

/** Describes the area inside `padding`, as Google Maps does. */
export function getViewport(map: LeafletMap, padding: MapPadding): MapViewport {
  const { x: width, y: height } = map.getSize();
  // getCenter() is exact, while container points are rounded to whole pixels.
  const centerPoint = map.project(map.getCenter());
  const getPosition = (x: number, y: number): LatLng => map.unproject(centerPoint.add([x, y]));
  const northWest = getPosition(-width / 2, padding.top - height / 2);
  const southEast = getPosition(width / 2, height / 2 - padding.bottom);
  const spansWorld = southEast.lng - northWest.lng >= 360;
  return {
    center: toCoordinates(getPosition(0, (padding.top - padding.bottom) / 2)),
    zoom: map.getZoom(),
    bounds: {
      west: spansWorld ? -180 : wrapLongitude(northWest.lng),
      south: southEast.lat,
      east: spansWorld ? 180 : wrapLongitude(southEast.lng),
      north: northWest.lat,
    },
  };
}
