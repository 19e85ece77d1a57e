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
/** Rounded down, so that a difference in latitude gives a lower bound of the distance. */
const METERS_PER_LATITUDE_DEGREE = 110_000;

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

/** Extends each side of `bounds` by `ratio` of its size, up to the whole world. */
export function padBounds({ west, south, east, north }: Bounds, ratio: number): Bounds {
  const width = west <= east ? east - west : east - west + 360;
  const lngMargin = width * ratio;
  const latMargin = (north - south) * ratio;
  const isWholeWorld = width + 2 * lngMargin >= 360;
  return {
    west: isWholeWorld ? -180 : wrapLongitude(west - lngMargin),
    south: Math.max(south - latMargin, -90),
    east: isWholeWorld ? 180 : wrapLongitude(east + lngMargin),
    north: Math.min(north + latMargin, 90),
  };
}

/** Returns `items` ordered by their distance from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map(item => ({ item, distance: getDistanceMeters(origin, item) }))
    .sort((left, right) => left.distance - right.distance)
    .map(({ item }) => item);
}

/** Returns the first `count` of `sortByDistance`, in linear time for a small `count`. */
export function listNearest<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
  count: number,
): Item[] {
  let nearestItems: Item[] = [];
  let cutoffMeters = Infinity;
  for (const item of items) {
    const minDistanceMeters = Math.abs(item.lat - origin.lat) * METERS_PER_LATITUDE_DEGREE;
    if (minDistanceMeters < cutoffMeters && getDistanceMeters(origin, item) < cutoffMeters) {
      nearestItems = sortByDistance([...nearestItems, item], origin).slice(0, count);
      const lastItem = nearestItems[count - 1];
      cutoffMeters = lastItem ? getDistanceMeters(origin, lastItem) : Infinity;
    }
  }
  return nearestItems;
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
