import { exitWithError } from './common/startup-failure.js';
import { databaseSettings, parseSettings } from './config.js';
import { connectDatabase } from './dependencies.js';
import { loadGazetteer } from './places/gazetteer-loader.js';

async function migrateDatabase(): Promise<void> {
  const dataSource = await connectDatabase(
    parseSettings(databaseSettings, process.env).DATABASE_URL,
  );
  const migrations = await dataSource.runMigrations();
  console.log(`Applied migrations: ${migrations.map(({ name }) => name).join(', ') || 'none'}`);
  await loadGazetteer(dataSource);
  console.log('The gazetteer is loaded.');
  await dataSource.destroy();
}

await migrateDatabase().catch(exitWithError);
