import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Returns `DATABASE_URL`, defaulting to the local server and the operating system's user. */
export function getDevelopmentDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${username}@127.0.0.1:5432/quayside_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function queryMaintenanceDatabase(
  databaseUrl: string,
  sql: string,
  parameters: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${templateName} ENCODING 'UTF8'`,
    );
  }
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates a uniquely named database, empty by default, on the development database's server. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `quayside_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url, templateName);
  return {
    url,
    drop: async () => {
      await queryMaintenanceDatabase(url, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
