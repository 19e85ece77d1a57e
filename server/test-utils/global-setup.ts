import type { TestProject } from 'vitest/node';
import { createMigratedDatabase } from '../dev/migrated-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

export default async function createTestDatabase(project: TestProject) {
  const database = await createMigratedDatabase();
  project.provide('databaseUrl', database.url);
  return database.drop;
}
