import type { DataSource } from 'typeorm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { TemporaryDatabase } from '../../dev/databases.js';
import { createMigratedDatabase } from '../../dev/migrated-database.js';
import { listMisses, readPlaceQueries } from '../../test-utils/place-queries.js';
import { createDataSource } from '../database/data-source.js';
import type { Position } from './distance.js';
import { loadGazetteer } from './gazetteer-loader.js';
import { searchPlaces } from './place-search.service.js';
import { findNearestPlace } from './reverse-lookup.service.js';

let database: TemporaryDatabase;
let dataSource: DataSource;

// The full load takes seconds, so the tests of the loader, search and reverse lookup share it.
beforeAll(async () => {
  database = await createMigratedDatabase();
  dataSource = await createDataSource(database.url).initialize();
});

afterAll(async () => {
  await dataSource.destroy();
  await database.drop();
});

async function countRows(rowSource: string) {
  const [{ count }] = await dataSource.query(`SELECT count(*)::integer FROM ${rowSource}`);
  return count;
}

async function searchLabels(query: string, origin?: Position) {
  return (await searchPlaces(dataSource.manager, query, origin)).map(place => place.label);
}

describe('an empty gazetteer', () => {
  it('finds no nearest place', async () => {
    expect(await findNearestPlace(dataSource.manager, { lat: 43.58, lng: 7.12 })).toBeNull();
  });

  it('stays empty when a load fails partway', async () => {
    await dataSource.query("ALTER TABLE places ADD CONSTRAINT failure CHECK (country_code < 'BE')");

    await expect(loadGazetteer(dataSource)).rejects.toThrow('failure');

    await dataSource.query('ALTER TABLE places DROP CONSTRAINT failure');
    expect(await countRows('places')).toBe(0);
  });
});

describe('a loaded gazetteer', () => {
  beforeAll(async () => {
    await Promise.all([loadGazetteer(dataSource), loadGazetteer(dataSource)]);
  });

  it('holds each name once after two concurrent loads', async () => {
    expect(await countRows("place_names WHERE search_name = 'port vauban'")).toBe(1);
  });

  it('removes an obsolete alias on the next load', async () => {
    const nameCount = await countRows('place_names');
    await dataSource.query("INSERT INTO place_names VALUES (1, 'obsolete', 'alias', 'Obsolete')");

    await loadGazetteer(dataSource);

    expect(await countRows('place_names')).toBe(nameCount);
  });

  it.each(['place-queries.tsv', 'held-out-queries.tsv'])(
    'ranks the expected town first for every query of %s',
    async fileName => {
      expect(await listMisses(dataSource.manager, await readPlaceQueries(fileName))).toEqual([]);
    },
  );

  it('ranks no wrong town first for a query of second-sample-queries.tsv', async () => {
    const queries = await readPlaceQueries('second-sample-queries.tsv');

    const misses = await listMisses(dataSource.manager, queries);

    expect(misses).toEqual([{ query: 'Fiskardo', label: undefined }]);
  });

  it.each([
    ['Antibs, France', 'Antibes, France'],
    ['Nice, Fra', 'Nice, France'],
    ['Newport RI', 'Newport, Rhode Island, United States'],
    ['Monaco', 'Monaco'],
    ['Port Vauban', 'Antibes (Port Vauban), France'],
    ['Simpson Bay', 'Simson Bay Village (Simpson Bay), Sint Maarten'],
    ['Αθήνα', 'Athens, Greece'],
    ['Barbados', 'Bridgetown, Barbados'],
    ['Deia Mallorca', 'Deià, Spain'],
    ['East London', 'East London, South Africa'],
    ['Harrisburg', 'Harrisburg, Pennsylvania, United States'],
    ['Farborough', 'Farnborough, United Kingdom'],
    ['Bar', 'Bar, Montenegro'],
    ['Rue de Paris, Nice', 'Nice, France'],
    ['Cannes, rue Meynadier', 'Cannes, France'],
    ['London Road, Southampton', 'Southampton, United Kingdom'],
    ['Via Roma 5, 18038 Sanremo IM, Italia', 'San Remo, Italy'],
    ['Marché de Saint-Tropez', 'Saint-Tropez, France'],
    ['Alaska', 'Anchorage, Alaska, United States'],
    ['Victoria market Seychelles', 'Victoria, Seychelles'],
  ])('resolves "%s" to "%s"', async (query, label) => {
    expect((await searchLabels(query))[0]).toBe(label);
  });

  it.each([
    'asdfgh',
    'Xyzzy, France',
    'Xyzzy, Florida',
    'Antibes, Italy',
    'Salt Whistle Bay',
    'Sushi Bar',
    'Via Roma 5',
    'Oxford Street',
    'fish market',
    'Delos',
    'Kastos',
    'Star Island',
    'Little Harbour',
    'Marina Grande',
    'Queen Victoria Market',
    'Marché Victor Hugo',
    'Mercado San Miguel',
    'Mercato di San Lorenzo',
  ])('finds nothing for "%s"', async query => {
    expect(await searchLabels(query)).toEqual([]);
  });

  it('favours the namesake near the user', async () => {
    const [label] = await searchLabels('Naples', { lat: 26.12, lng: -80.14 });

    expect(label).toBe('Naples, Florida, United States');
  });

  it('tells namesakes in one country apart by region', async () => {
    expect(await searchLabels('Newport, UK')).toEqual(
      expect.arrayContaining([
        'Newport, Wales, United Kingdom',
        'Newport, England, United Kingdom',
      ]),
    );
  });

  it.each([
    ['a marina', 43.587, 7.129, 'Antibes, France'],
    ['a district of a city', 41.3817, 2.1716, 'Barcelona, Spain'],
    ['an arrondissement', 43.2951, 5.374, 'Marseille, France'],
    ['a small town beside a city', 48.7475, 2.3525, 'Rungis, France'],
    ['a quay nearer to a suburb', 26.113, -80.108, 'Fort Lauderdale, Florida, United States'],
    ['a position across the antimeridian', 63.06, -179.9, 'Beringovskiy, Russia'],
    ['the open ocean', 30, -40, undefined],
    ['the pole', 90, 0, undefined],
  ])('labels %s', async (_description, lat, lng, label) => {
    expect((await findNearestPlace(dataSource.manager, { lat, lng }))?.label).toBe(label);
  });
});
