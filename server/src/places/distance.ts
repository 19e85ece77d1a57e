export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns how many degrees of each axis `distanceKm` spans at latitude `lat`. */
export function getDegreeDeltas(
  lat: number,
  distanceKm: number,
): { latDelta: number; lngDelta: number } {
  const latDelta = distanceKm / KM_PER_DEGREE;
  return { latDelta, lngDelta: latDelta / Math.cos(lat * RADIANS_PER_DEGREE) };
}
