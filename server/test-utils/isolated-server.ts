import { afterAll } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { createDataSource } from '../src/database/data-source.js';
import { useTestServer } from './test-server.js';

export async function createMigratedDatabase() {
  const database = await createTemporaryDatabase();
  const dataSource = await createDataSource(database.url).initialize();
  await dataSource.runMigrations();
  await dataSource.destroy();
  return database;
}

/** Like `useTestServer` with its own database, for jobs that act on every user's rows. */
export function useIsolatedTestServer() {
  let database;
  // afterAll hooks run in reverse order, so the server disconnects first.
  afterAll(() => database.drop());
  return useTestServer(async () => {
    database = await createMigratedDatabase();
    return { DATABASE_URL: database.url };
  });
}
