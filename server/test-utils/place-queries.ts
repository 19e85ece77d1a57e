import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { EntityManager } from 'typeorm';
import { getDistanceKm } from '../src/places/distance.js';
import { searchPlaces } from '../src/places/place-search.service.js';

interface PlaceQuery {
  query: string;
  lat: number;
  lng: number;
  tolerance_km: number;
}

/** Reads a file of `src/places/test-data`. */
export async function readPlaceQueries(fileName: string) {
  const text = await readFile(new URL(`../src/places/test-data/${fileName}`, import.meta.url));
  return parse<PlaceQuery>(text, { columns: true, delimiter: '\t', comment: '#', cast: true });
}

/** Returns the queries whose first result is absent or beyond the tolerance. */
export async function listMisses(manager: EntityManager, queries: PlaceQuery[]) {
  const misses = [];
  for (const expected of queries) {
    const [place] = await searchPlaces(manager, expected.query);
    if (!place || getDistanceKm(place, expected) > expected.tolerance_km) {
      misses.push({ query: expected.query, label: place?.label });
    }
  }
  return misses;
}
