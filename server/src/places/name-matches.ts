import type { EntityManager } from 'typeorm';
import { FUZZY_NAME_PREDICATE, type NameKind } from './place-name.js';
import { type Phrase, selectApproximatePhrases } from './query-phrases.js';
import { MIN_CITY_POPULATION, type Town, TOWN_COLUMNS } from './town.js';
import { isMisspelling, MIN_LENGTH_FOR_ONE_TYPO } from './typos.js';

const MAX_APPROXIMATE_MATCH_COUNT = 100;

export type MatchType = 'exact' | 'prefix' | 'typo';

interface NameRow extends Town {
  phraseText: string;
  matchType: MatchType;
  searchName: string;
  kind: NameKind;
  alias: string | null;
}

/** A town that has a name resembling one phrase of the query. */
export interface NameMatch extends NameRow {
  phrase: Phrase;
}

/** The LIMIT keeps this an index lookup. As a join, it is planned as a scan of every town. */
const TOWN_LOOKUP_SQL = 'LATERAL (SELECT * FROM places WHERE id = place_id LIMIT 1) AS town';

// Search names hold only letters, digits and spaces, so U+10FFFF sorts after every completion.
// A city's exact name is no typo, and common names have the slowest trigram scans.
const MATCH_SQL = `
  WITH possible_typos AS MATERIALIZED (
    SELECT phrase FROM unnest($3::text[]) AS phrase WHERE NOT EXISTS (
      SELECT FROM place_names, ${TOWN_LOOKUP_SQL}
      WHERE search_name = phrase AND kind = 'primary' AND population >= ${MIN_CITY_POPULATION}
    )
  ), matches AS (
    SELECT search_name AS phrase, 'exact' AS match_type, * FROM place_names
    WHERE search_name = ANY($1)
    UNION ALL
    SELECT phrase, 'prefix', completion.* FROM unnest($2::text[]) AS phrase, LATERAL (
      SELECT place_names.* FROM place_names, ${TOWN_LOOKUP_SQL}
      WHERE search_name > phrase AND search_name < phrase || chr(1114111)
      ORDER BY kind = 'alias' DESC, population DESC LIMIT ${MAX_APPROXIMATE_MATCH_COUNT}
    ) AS completion
    UNION ALL
    SELECT phrase, 'typo', similar_name.* FROM possible_typos, LATERAL (
      SELECT * FROM place_names WHERE search_name % phrase AND ${FUZZY_NAME_PREDICATE}
      ORDER BY search_name <-> phrase LIMIT ${MAX_APPROXIMATE_MATCH_COUNT}
    ) AS similar_name
  )
  SELECT ${TOWN_COLUMNS}, phrase AS "phraseText", match_type AS "matchType",
    search_name AS "searchName", kind, alias
  FROM matches, ${TOWN_LOOKUP_SQL}`;

export async function findNameMatches(
  manager: EntityManager,
  phrases: Phrase[],
): Promise<NameMatch[]> {
  const approximateTexts = selectApproximatePhrases(phrases).map(phrase => phrase.text);
  const rows = await manager.query<NameRow[]>(MATCH_SQL, [
    phrases.map(phrase => phrase.text),
    approximateTexts,
    approximateTexts.filter(text => text.length >= MIN_LENGTH_FOR_ONE_TYPO),
  ]);
  return rows
    .filter(row => row.matchType !== 'typo' || isMisspelling(row.phraseText, row.searchName))
    .flatMap(row =>
      phrases.filter(phrase => phrase.text === row.phraseText).map(phrase => ({ ...row, phrase })),
    );
}
