import { createDataSource } from '../src/database/data-source.js';
import { createTemporaryDatabase, type TemporaryDatabase } from './databases.js';

/** Creates a throwaway database that has every migration applied and an empty gazetteer. */
export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryDatabase();
  try {
    const dataSource = await createDataSource(database.url).initialize();
    await dataSource.runMigrations().finally(() => dataSource.destroy());
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}
