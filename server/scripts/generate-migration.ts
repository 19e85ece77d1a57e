import { exitWithError } from '../src/common/startup-failure.js';
import { migrations } from '../src/migrations/index.js';
import { runMigrationGenerator } from './typeorm-cli.js';

const [name] = process.argv.slice(2);
if (!name || !/^[A-Z][A-Za-z]*$/.test(name)) {
  exitWithError('Usage: npm run db:generate -- <NameInPascalCase>');
}

// TypeORM orders migrations by the timestamp in their class name, whatever this clock says.
const timestamps = migrations.map(migration => Number(/\d+$/.exec(migration.name)?.[0]));
const timestamp = Math.max(Date.now(), Math.max(...timestamps) + 1);

process.exitCode = await runMigrationGenerator([
  `src/migrations/${name}`,
  '--pretty',
  `--timestamp=${timestamp}`,
]);
if (process.exitCode === 0) {
  console.log(`Review it, then add ${name}${timestamp} to src/migrations/index.ts.`);
}
