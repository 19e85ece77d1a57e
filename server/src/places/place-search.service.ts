import type { EntityManager } from 'typeorm';
import { getDistanceKm, type Position } from './distance.js';
import type { Place } from './places.schemas.js';
import { toPlace, type Town, TOWN_COLUMNS } from './town.js';

export async function searchPlaces(
  manager: EntityManager,
  query: string,
  origin?: Position,
): Promise<Place[]> {
  const towns = await manager.query<Town[]>(
    `SELECT ${TOWN_COLUMNS} FROM places WHERE lower(name) = lower($1) ORDER BY population DESC`,
    [query],
  );
  if (origin) {
    towns.sort((first, second) => getDistanceKm(origin, first) - getDistanceKm(origin, second));
  }
  return towns.map(town => toPlace(town));
}
