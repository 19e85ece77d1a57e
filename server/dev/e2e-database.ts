// Forked by Playwright's global setup. It sends a throwaway database's address to its parent, and
// drops the database when the parent disconnects, also after an interrupted run.
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import type pg from 'pg';
import { exitWithError } from '../src/common/startup-failure.js';
import {
  connectToMaintenanceDatabase,
  createTemporaryDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
  type TemporaryDatabase,
} from './databases.js';
import { prepareDatabase } from './prepare-database.js';

/** Loading the gazetteer takes far longer than copying it, so runs share one template. */
const TEMPLATE_NAME = 'quayside_e2e_template';
const SOURCE_DIRECTORY = new URL('../src/', import.meta.url);
const GAZETTEER_SOURCES = [
  'places/aliases.json',
  'places/alias-loader.ts',
  'places/gazetteer-loader.ts',
  'places/geonames-dataset.ts',
  'places/search-name.ts',
];

async function hashTemplateSources(): Promise<string> {
  const migrationNames = await readdir(new URL('migrations', SOURCE_DIRECTORY));
  const hash = createHash('sha256');
  for (const path of [...migrationNames.map(name => `migrations/${name}`), ...GAZETTEER_SOURCES]) {
    hash.update(await readFile(new URL(path, SOURCE_DIRECTORY)));
  }
  return hash.digest('hex');
}

/** The template's comment holds the hash of its sources, and is written when it is complete. */
async function updateTemplate(client: pg.Client): Promise<void> {
  const sourceHash = await hashTemplateSources();
  const { rowCount } = await client.query(
    "SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2",
    [TEMPLATE_NAME, sourceHash],
  );
  if (rowCount === 0) {
    await client.query(`DROP DATABASE IF EXISTS ${TEMPLATE_NAME} WITH (FORCE)`);
    await client.query(`CREATE DATABASE ${TEMPLATE_NAME} TEMPLATE template0 ENCODING 'UTF8'`);
    await prepareDatabase(replaceDatabaseName(getDevelopmentDatabaseUrl(), TEMPLATE_NAME));
    await client.query(`COMMENT ON DATABASE ${TEMPLATE_NAME} IS '${sourceHash}'`);
  }
}

async function copyTemplate(): Promise<TemporaryDatabase> {
  const client = await connectToMaintenanceDatabase(getDevelopmentDatabaseUrl());
  try {
    // Concurrent runs take turns. The lock ends with the connection.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_NAME]);
    await updateTemplate(client);
    return await createTemporaryDatabase(TEMPLATE_NAME);
  } finally {
    await client.end();
  }
}

// Ctrl-C reaches the whole process group, and the parent's exit then triggers the clean-up.
process.on('SIGINT', () => undefined);
const disconnection = once(process, 'disconnect');
const database = await copyTemplate().catch(exitWithError);
if (process.connected) {
  process.send?.(database.url);
}
await disconnection;
await database.drop();
