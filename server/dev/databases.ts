import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 30_000;

/** Returns `DATABASE_URL`, defaulting to the local server and the operating system's user. */
export function getDevelopmentDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  const url = process.env.DATABASE_URL || `postgres://${username}@127.0.0.1:5432/quayside_dev`;
  if (!URL.canParse(url) || !getDatabaseName(url)) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:5432/database.');
  }
  return url;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Connects to the `postgres` database on the server that `databaseUrl` names. */
export async function connectToMaintenanceDatabase(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${error.message || error.code}): start it, or set DATABASE_URL to ` +
        'postgres://user:password@host:5432/quayside_dev.',
    );
  });
  return client;
}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  sql: string,
  parameters: string[] = [],
): Promise<pg.QueryResult> {
  const client = await connectToMaintenanceDatabase(databaseUrl);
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
