import type { BoundingBox, Camera, LatLng } from 'react-native-maps';
import { type Coordinates, wrapLongitude } from '../../utils/geo';
import type { MapCamera, MapViewport } from '../map';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function convertToCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

/**
 * Uses the camera and the corners instead of the library's `Region`, whose centre is off when
 * zoomed out and whose longitudes differ between the platforms across 180°.
 */
export function createViewport({ center, zoom = 0 }: Camera, corners: BoundingBox): MapViewport {
  const southWest = convertToCoordinates(corners.southWest);
  const northEast = convertToCoordinates(corners.northEast);
  return {
    center: convertToCoordinates(center),
    zoom,
    bounds: {
      west: southWest.lng,
      south: southWest.lat,
      east: northEast.lng,
      north: northEast.lat,
    },
  };
}
