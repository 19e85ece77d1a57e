import type { EntityManager } from 'typeorm';
import type { Position } from './distance.js';
import { rankMatches } from './match-ranking.js';
import { findNameMatches } from './name-matches.js';
import type { Place } from './places.schemas.js';
import { listPhrases } from './query-phrases.js';
import { toPlace, type Town } from './town.js';

const MAX_RESULT_COUNT = 8;

function isNamesake(town: Town, other: Town): boolean {
  return town.id !== other.id && town.name === other.name && town.countryCode === other.countryCode;
}

/** Returns the towns that `query` names, best first. Towns near `origin` rank higher. */
export async function searchPlaces(
  manager: EntityManager,
  query: string,
  origin?: Position,
): Promise<Place[]> {
  const ranking = rankMatches(await findNameMatches(manager, listPhrases(query)), origin);
  const bestMatches = ranking
    .filter((match, index) => ranking.findIndex(other => other.id === match.id) === index)
    .slice(0, MAX_RESULT_COUNT);
  return bestMatches.map(match =>
    toPlace(match, {
      alias: match.alias,
      isAmbiguous: bestMatches.some(other => isNamesake(match, other)),
    }),
  );
}
