import type { DataSource, EntityManager } from 'typeorm';
import { replaceAliases } from './alias-loader.js';
import { listEnglishCountryNames } from './areas.js';
import { type DatasetTown, readTownBatches } from './geonames-dataset.js';
import { FUZZY_NAME_PREDICATE, type NameKind } from './place-name.js';
import { toSearchName } from './search-name.js';
import { MIN_CITY_POPULATION } from './town.js';

const BATCH_SIZE = 5000;

function listNames(town: DatasetTown): Map<string, NameKind> {
  const alternateKind = town.population >= MIN_CITY_POPULATION ? 'major_alternate' : 'alternate';
  // A later `set` wins, so the strongest kind comes last.
  const kindByName = new Map<string, NameKind>();
  town.alternateNames.forEach(name => kindByName.set(toSearchName(name), alternateKind));
  if (town.featureCode === 'PPLC') {
    listEnglishCountryNames(town.countryCode).forEach(name =>
      kindByName.set(toSearchName(name), 'country'),
    );
  }
  return kindByName.set(toSearchName(town.name), 'primary');
}

/** Returns the JSON parameters of `INSERT_BATCH_SQL`. */
function serializeBatch(towns: DatasetTown[]): string[] {
  const placeRows = towns.map(town => ({
    id: town.id,
    name: town.name,
    country_code: town.countryCode,
    region_code: town.regionCode,
    subregion_code: town.subregionCode,
    population: town.population,
    lat: town.lat,
    lng: town.lng,
    feature_code: town.featureCode,
  }));
  const nameRows = towns.flatMap(town =>
    [...listNames(town)].map(([name, kind]) => ({ place_id: town.id, search_name: name, kind })),
  );
  return [JSON.stringify(placeRows), JSON.stringify(nameRows)];
}

async function* serializeBatches(): AsyncGenerator<string[]> {
  for await (const towns of readTownBatches(BATCH_SIZE)) {
    yield serializeBatch(towns);
  }
}

const INSERT_BATCH_SQL = `
  WITH inserted AS (INSERT INTO places SELECT * FROM json_populate_recordset(NULL::places, $1))
  INSERT INTO place_names SELECT * FROM json_populate_recordset(NULL::place_names, $2)`;

async function insertTowns(manager: EntityManager): Promise<void> {
  const batches = serializeBatches();
  let batch = await batches.next();
  while (!batch.done) {
    // The next batch is parsed while PostgreSQL inserts this one.
    [batch] = await Promise.all([batches.next(), manager.query(INSERT_BATCH_SQL, batch.value)]);
  }
  await manager.query(`
    SET LOCAL maintenance_work_mem = '256MB';
    CREATE INDEX places_position_index ON places (lat, lng);
    CREATE INDEX place_names_prefix_index ON place_names (search_name);
    CREATE INDEX place_names_trigram_index ON place_names USING gin (search_name gin_trgm_ops)
      WITH (fastupdate = off) WHERE ${FUZZY_NAME_PREDICATE};
    CREATE INDEX place_names_alias_index ON place_names (place_id) WHERE kind = 'alias';
    ANALYZE places, place_names`);
}

/**
 * Fills the gazetteer tables if they are empty, and brings the aliases up to date. It is one
 * transaction, so an interrupted run leaves nothing behind and a concurrent run waits for it.
 */
export async function loadGazetteer(dataSource: DataSource): Promise<void> {
  await dataSource.transaction(async manager => {
    // This mode excludes other loaders and admits readers.
    await manager.query('LOCK TABLE places IN EXCLUSIVE MODE');
    const existingRows = await manager.query<unknown[]>('SELECT FROM places LIMIT 1');
    if (existingRows.length === 0) {
      await insertTowns(manager);
    }
    await replaceAliases(manager);
  });
}
