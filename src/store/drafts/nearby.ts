import type { Find } from '../../services/apiTypes';
import { type Coordinates, getDistanceMeters, listNearest } from '../../utils/geo';
import { containsAllWords, normalizeText, parseSearchWords } from '../../utils/search';

/** A market and the streets around it. */
const NEARBY_SUPPLIER_RADIUS_METERS = 1000;
/** Beyond a day's passage, a find says nothing about the local currency. */
const CURRENCY_RADIUS_METERS = 300_000;
/** A town and its harbour. */
const PLACE_RADIUS_METERS = 3000;
const MAX_SUPPLIER_COUNT = 6;

export interface Supplier {
  name: string;
  normalizedName: string;
  /** Null when the draft has no location. */
  distanceMeters: number | null;
}

/** Returns each supplier that the fleet has logged once, nearest to `position` first. */
export function listSuppliers(finds: Find[], position: Coordinates | null): Supplier[] {
  const entries = finds
    .flatMap(({ supplierName: name, lat, lng }) =>
      name ? [{ name, distanceMeters: position && getDistanceMeters(position, { lat, lng }) }] : [],
    )
    .sort((left, right) => (left.distanceMeters ?? 0) - (right.distanceMeters ?? 0));
  const suppliersByName = new Map<string, Supplier>();
  for (const entry of entries) {
    const normalizedName = normalizeText(entry.name);
    if (!suppliersByName.has(normalizedName)) {
      suppliersByName.set(normalizedName, { ...entry, normalizedName });
    }
  }
  return [...suppliersByName.values()];
}

/** Returns the nearby `suppliers` for an empty `query`, and otherwise its matches anywhere. */
export function matchSuppliers(suppliers: Supplier[], query: string): Supplier[] {
  const words = parseSearchWords(query);
  const isMatch = ({ name, normalizedName, distanceMeters }: Supplier): boolean =>
    words.length === 0
      ? distanceMeters !== null && distanceMeters <= NEARBY_SUPPLIER_RADIUS_METERS
      : name !== query.trim() && containsAllWords(normalizedName, words);
  return suppliers.filter(isMatch).slice(0, MAX_SUPPLIER_COUNT);
}

function getNearestFind(
  finds: Find[],
  position: Coordinates,
  radiusMeters: number,
): Find | undefined {
  const [nearestFind] = listNearest(finds, position, 1);
  return nearestFind && getDistanceMeters(position, nearestFind) <= radiusMeters
    ? nearestFind
    : undefined;
}

/** Returns the currency of the priced find nearest to `position`. */
export function getNearestCurrency(finds: Find[], position: Coordinates): string | null {
  const pricedFinds = finds.filter(({ priceAmount }) => priceAmount !== null);
  return getNearestFind(pricedFinds, position, CURRENCY_RADIUS_METERS)?.priceCurrency ?? null;
}

/** Returns the place label of the labelled find nearest to `position`. */
export function getNearestPlaceLabel(finds: Find[], position: Coordinates): string | null {
  const labelledFinds = finds.filter(({ placeLabel }) => placeLabel !== null);
  return getNearestFind(labelledFinds, position, PLACE_RADIUS_METERS)?.placeLabel ?? null;
}
