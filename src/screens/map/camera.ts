import type { MapCamera } from '../../adapters/map';
import { type Coordinates, getDistanceMeters, wrapLongitude } from '../../utils/geo';

export const WORLD_CAMERA: MapCamera = { center: { lat: 35, lng: 5 }, zoom: 2 };
export const PORT_ZOOM = 12;
export const STREET_ZOOM = 15;
/** Pins that still overlap at this zoom are within GPS error of each other. */
export const STALL_ZOOM = 18;

/** The width of the world at zoom 0, in points. */
export const WORLD_WIDTH = 256;
const MAX_MERCATOR_LATITUDE = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

const RECENT_FIND_COUNT = 20;
const RECENT_FIND_RADIUS_METERS = 40_000;

export interface Size {
  width: number;
  height: number;
}

/** Returns the Web Mercator y of `lat`, in points at zoom 0, increasing southwards. */
function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(lat, MAX_MERCATOR_LATITUDE));
  return (-Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) * WORLD_WIDTH) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh((-y * 2 * Math.PI) / WORLD_WIDTH)) / RADIANS_PER_DEGREE;
}

/** Returns how many points right of and below the camera's centre `position` is drawn. */
export function getScreenOffset(
  position: Coordinates,
  { center, zoom }: MapCamera,
): { x: number; y: number } {
  return {
    x: (wrapLongitude(position.lng - center.lng) / 360) * WORLD_WIDTH * 2 ** zoom,
    y: (projectLatitude(position.lat) - projectLatitude(center.lat)) * 2 ** zoom,
  };
}

/** Returns the distance in points between the camera's centre and `position`. */
export function getScreenDistance(position: Coordinates, camera: MapCamera): number {
  const { x, y } = getScreenOffset(position, camera);
  return Math.hypot(x, y);
}

/** Returns the position that is drawn `offsetY` points below `position` at `zoom`. */
export function shiftSouth(position: Coordinates, offsetY: number, zoom: number): Coordinates {
  return {
    lat: unprojectLatitude(projectLatitude(position.lat) + offsetY / 2 ** zoom),
    lng: position.lng,
  };
}

/** Returns the centre of the box around `origin` and `positions`, and its size at zoom 0. */
export function getExtent(
  origin: Coordinates,
  positions: Coordinates[],
): Size & { center: Coordinates } {
  // Longitudes are relative to the origin, so a box may cross 180°.
  let [west, east, south, north] = [0, 0, origin.lat, origin.lat];
  for (const { lat, lng } of positions) {
    const relativeLng = wrapLongitude(lng - origin.lng);
    west = Math.min(west, relativeLng);
    east = Math.max(east, relativeLng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const [top, bottom] = [projectLatitude(north), projectLatitude(south)];
  return {
    center: {
      lat: unprojectLatitude((top + bottom) / 2),
      lng: wrapLongitude(origin.lng + (west + east) / 2),
    },
    width: ((east - west) / 360) * WORLD_WIDTH,
    height: bottom - top,
  };
}

/**
 * Returns the closest camera, up to `maxZoom`, that shows `origin` and `positions` within `area`.
 * When they are too far apart for any zoom, it shows the widest view around `origin`.
 */
export function fitCamera(
  origin: Coordinates,
  positions: Coordinates[],
  area: Size,
  maxZoom: number,
): MapCamera {
  const { center, width, height } = getExtent(origin, positions);
  const zoom = Math.min(Math.log2(area.width / width), Math.log2(area.height / height), maxZoom);
  return zoom >= WORLD_CAMERA.zoom
    ? { center, zoom }
    : { center: { lat: origin.lat, lng: origin.lng }, zoom: WORLD_CAMERA.zoom };
}

/** Frames the newest find and the recent ones near it. Returns null when `finds` is empty. */
export function fitRecentFinds(
  finds: (Coordinates & { createdAt: string })[],
  area: Size,
): MapCamera | null {
  const [newestFind, ...recentFinds] = [...finds]
    .sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1))
    .slice(0, RECENT_FIND_COUNT);
  if (!newestFind) {
    return null;
  }
  const nearbyFinds = recentFinds.filter(
    find => getDistanceMeters(find, newestFind) <= RECENT_FIND_RADIUS_METERS,
  );
  return fitCamera(newestFind, nearbyFinds, area, PORT_ZOOM);
}
