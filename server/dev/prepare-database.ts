import { createDataSource } from '../src/database/data-source.js';
import { loadGazetteer } from '../src/places/gazetteer-loader.js';

/** Applies pending migrations and loads the gazetteer, as `npm run db:migrate` does. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const dataSource = await createDataSource(databaseUrl).initialize();
  try {
    await dataSource.runMigrations();
    await loadGazetteer(dataSource);
  } finally {
    await dataSource.destroy();
  }
}
