import type { EntityManager } from 'typeorm';
import aliasFile from './aliases.json' with { type: 'json' };
import { toSearchName } from './search-name.js';

/**
 * Maps a country or region code, then a town's GeoNames name, to the islands, marinas and bays
 * that resolve to the town. Any listed town, even without aliases, ranks as a yachting port.
 */
const aliasesByArea: Record<string, Record<string, string[]>> = aliasFile;

/** The town's own name is stored as an alias too, which is what marks it as a yachting port. */
function listAliasRows(): object[] {
  return Object.entries(aliasesByArea).flatMap(([areaCode, aliasesByTown]) =>
    Object.entries(aliasesByTown).flatMap(([townName, aliases]) =>
      [null, ...aliases].map(alias => ({
        area_code: areaCode,
        town_name: toSearchName(townName),
        search_name: toSearchName(alias ?? townName),
        alias,
      })),
    ),
  );
}

/** Replaces the stored aliases. Throws if `aliases.json` names a town that the gazetteer lacks. */
export async function replaceAliases(manager: EntityManager): Promise<void> {
  await manager.query("DELETE FROM place_names WHERE kind = 'alias'");
  const unknownTowns = await manager.query<{ description: string }[]>(
    `WITH resolved AS (
       SELECT entry.*, (
         SELECT id FROM place_names JOIN places ON id = place_id
         WHERE search_name = town_name AND kind = 'primary'
           AND area_code IN (country_code, region_code)
         ORDER BY population DESC, id LIMIT 1
       ) AS town_id
       FROM json_to_recordset($1)
         AS entry (area_code text, town_name text, search_name text, alias text)
     ), inserted AS (
       INSERT INTO place_names
       SELECT town_id, search_name, 'alias', alias FROM resolved WHERE town_id IS NOT NULL
     )
     SELECT DISTINCT town_name || ' (' || area_code || ')' AS description
     FROM resolved WHERE town_id IS NULL`,
    [JSON.stringify(listAliasRows())],
  );
  if (unknownTowns.length > 0) {
    const descriptions = unknownTowns.map(town => town.description).join(', ');
    throw new Error(`aliases.json names towns that are not in the gazetteer: ${descriptions}.`);
  }
}
