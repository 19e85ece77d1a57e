import { runMigrationGenerator } from './typeorm-cli.js';

process.exitCode = await runMigrationGenerator(['MissingMigration', '--check', '--pretty']);
