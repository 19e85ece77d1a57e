import { createMigratedDatabase } from '../dev/migrated-database.js';
import { createDataSource } from '../src/database/data-source.js';
import { loadGazetteer } from '../src/places/gazetteer-loader.js';
import { searchPlaces } from '../src/places/place-search.service.js';
import { findNearestPlace } from '../src/places/reverse-lookup.service.js';
import { listMisses, readPlaceQueries } from '../test-utils/place-queries.js';

const QUERY_FILE_NAMES = ['place-queries.tsv', 'held-out-queries.tsv', 'second-sample-queries.tsv'];
const ROUND_COUNT = 5;

async function measureMs(operation: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await operation();
  return performance.now() - startTime;
}

async function describeLatency<Input>(
  inputs: Input[],
  operation: (input: Input) => Promise<unknown>,
): Promise<string> {
  const durations: number[] = [];
  for (const input of Array.from({ length: ROUND_COUNT }, () => inputs).flat()) {
    durations.push(await measureMs(() => operation(input)));
  }
  durations.sort((first, second) => first - second);
  const formatPercentile = (percentile: number): string =>
    `p${percentile} ${durations[Math.ceil((durations.length * percentile) / 100) - 1]?.toFixed(1)} ms`;
  return [50, 95, 100].map(formatPercentile).join(', ');
}

const database = await createMigratedDatabase();
const dataSource = createDataSource(database.url);
try {
  const { manager } = await dataSource.initialize();
  console.log(`Load: ${Math.round(await measureMs(() => loadGazetteer(dataSource)))} ms`);
  for (const fileName of QUERY_FILE_NAMES) {
    const queries = await readPlaceQueries(fileName);
    const misses = await listMisses(manager, queries);
    console.log(`${fileName}: ${queries.length - misses.length} of ${queries.length} right`);
    misses.forEach(({ query, label }) => console.log(`  miss: ${query} -> ${label ?? 'none'}`));
    console.log(
      `  search: ${await describeLatency(queries, row => searchPlaces(manager, row.query))}`,
    );
    console.log(
      `  reverse: ${await describeLatency(queries, row => findNearestPlace(manager, row))}`,
    );
  }
} finally {
  await dataSource.destroy();
  await database.drop();
}
