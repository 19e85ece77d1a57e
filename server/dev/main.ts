import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import { exitWithError } from '../src/common/startup-failure.js';
import { startPurgeSchedule } from '../src/maintenance/purge-schedule.js';
import { User } from '../src/users/user.entity.js';
import { startBackend } from './backend.js';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './databases.js';
import { prepareDatabase } from './prepare-database.js';
import { seedFleet } from './seed/seed-fleet.js';

const ENV_FILE = new URL('../.env', import.meta.url);
const MEDIA_DIRECTORY = fileURLToPath(new URL('../.data/media', import.meta.url));

/** The rest of the file may describe a deployment, which must never receive test logins. */
async function readAiSettings(): Promise<NodeJS.ProcessEnv> {
  const fileSettings = existsSync(ENV_FILE) ? parseEnv(await readFile(ENV_FILE, 'utf8')) : {};
  const { AI_API_KEY, AI_BASE_URL, AI_MODEL } = { ...fileSettings, ...process.env };
  return { AI_API_KEY, AI_BASE_URL, AI_MODEL };
}

async function startDevelopmentServer(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  console.log('Preparing the database. The first start also loads the place names.');
  await prepareDatabase(databaseUrl);

  const { dependencies, urls } = await startBackend({
    ...(await readAiSettings()),
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY,
    HOST: process.env.API_HOST || '127.0.0.1',
    PORT: process.env.API_PORT,
    CONTROL_PORT: process.env.CONTROL_PORT,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
  if (!(await dependencies.dataSource.manager.exists(User))) {
    await seedFleet(dependencies);
  }
  startPurgeSchedule(dependencies);

  if (process.send) {
    process.send(urls);
  } else {
    console.log(`API: ${urls.apiUrl}\nInbox: ${urls.controlUrl}/inbox`);
  }
}

process.on('disconnect', () => process.exit());
await startDevelopmentServer().catch(exitWithError);
