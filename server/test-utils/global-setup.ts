import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../dev/databases.js';
import { createDataSource } from '../src/database/data-source.js';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

export default async function createTestDatabase(project: TestProject) {
  const database = await createTemporaryDatabase();
  const dataSource = await createDataSource(database.url).initialize();
  await dataSource.runMigrations();
  await dataSource.destroy();
  project.provide('databaseUrl', database.url);
  return database.drop;
}
