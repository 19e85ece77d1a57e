import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createMigratedDatabase } from '../dev/migrated-database.js';

const CLI_PATH = fileURLToPath(import.meta.resolve('typeorm/cli.js'));
const DATA_SOURCE_PATH = fileURLToPath(new URL('typeorm-data-source.ts', import.meta.url));

/**
 * Runs `typeorm migration:generate` with `cliArguments` on a throwaway database that has every
 * migration applied, and returns its exit code.
 */
export async function runMigrationGenerator(cliArguments: string[]): Promise<number> {
  const database = await createMigratedDatabase();
  const { status } = spawnSync(
    process.execPath,
    ['--import=tsx', CLI_PATH, 'migration:generate', '-d', DATA_SOURCE_PATH, ...cliArguments],
    { env: { ...process.env, DATABASE_URL: database.url }, stdio: 'inherit' },
  );
  await database.drop();
  return status ?? 1;
}
