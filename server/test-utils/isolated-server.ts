import { afterAll } from 'vitest';
import { createMigratedDatabase } from '../dev/migrated-database.js';
import { useTestServer } from './test-server.js';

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
