import type { EntityManager } from 'typeorm';
import { getDegreeDeltas, getDistanceKm, type Position } from './distance.js';
import type { Place } from './places.schemas.js';
import { getEffectivePopulation, toPlace, type Town, TOWN_COLUMNS } from './town.js';

const MAX_DISTANCE_KM = 50;
/** A town's radius grows roughly with this power of its population. */
const POPULATION_EXPONENT = 0.3;
/** Quays lie at the edge of a port, often nearer to the centre of a suburb. */
const PORT_RADIUS_FACTOR = 1.5;
/** Neighbourhoods and arrondissements, which would hide the city that contains them. */
const DISTRICT_FEATURE_CODES = ['PPLX', 'PPLA5'];

function getRelativeRadius(town: Town): number {
  return (
    getEffectivePopulation(town) ** POPULATION_EXPONENT * (town.isPort ? PORT_RADIUS_FACTOR : 1)
  );
}

/** Returns the town that `position` most likely lies in, or null if none is within 50 km. */
export async function findNearestPlace(
  manager: EntityManager,
  position: Position,
): Promise<Place | null> {
  const { latDelta, lngDelta } = getDegreeDeltas(position.lat, MAX_DISTANCE_KM);
  // The second operand of `least` is the longitude difference across the antimeridian.
  const towns = await manager.query<Town[]>(
    `SELECT ${TOWN_COLUMNS} FROM places
     WHERE lat BETWEEN $1 AND $2 AND least(abs(lng - $3), 360 - abs(lng - $3)) <= $4
       AND feature_code <> ALL($5)`,
    [
      position.lat - latDelta,
      position.lat + latDelta,
      position.lng,
      lngDelta,
      DISTRICT_FEATURE_CODES,
    ],
  );
  const getRelativeDistance = (town: Town): number =>
    getDistanceKm(position, town) / getRelativeRadius(town);
  const [nearestTown] = towns
    .filter(town => getDistanceKm(position, town) <= MAX_DISTANCE_KM)
    .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second));
  return nearestTown ? toPlace(nearestTown) : null;
}
