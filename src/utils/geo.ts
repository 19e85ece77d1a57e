import computeHaversineDistance from 'haversine-distance';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `west > east` means that the box crosses 180°. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const METERS_PER_KILOMETER = 1000;

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return computeHaversineDistance(from, to);
}

/** Wraps `lng` into the range from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

export function isWithinBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  if (lat < bounds.south || lat > bounds.north) {
    return false;
  }
  return bounds.west <= bounds.east
    ? lng >= bounds.west && lng <= bounds.east
    : lng >= bounds.west || lng <= bounds.east;
}

/** Formats a distance as "450 m", "11.6 km" or "1,204 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < METERS_PER_KILOMETER) {
    return `${roundedMeters} m`;
  }
  const kilometers = meters / METERS_PER_KILOMETER;
  return kilometers < 100
    ? `${Number(kilometers.toFixed(1))} km`
    : `${Math.round(kilometers).toLocaleString('en-GB')} km`;
}
