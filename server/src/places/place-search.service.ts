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

function keepFirstByKey<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(getKey(item)) === index);
}

/** Returns the towns that `query` names, best first. Towns near `origin` rank higher. */
export async function searchPlaces(
  manager: EntityManager,
  query: string,
  origin?: Position,
): Promise<Place[]> {
  const ranking = rankMatches(await findNameMatches(manager, listPhrases(query)), origin);
  const bestMatches = keepFirstByKey(ranking, match => match.id).slice(0, MAX_RESULT_COUNT);
  const places = bestMatches.map(match =>
    toPlace(match, {
      alias: match.alias,
      isAmbiguous: bestMatches.some(other => isNamesake(match, other)),
    }),
  );
  return keepFirstByKey(places, place => place.label);
}
