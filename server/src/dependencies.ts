import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { type AiClient, createAiClient } from './ai/ai-client.js';
import { createIdentityProviders, type IdentityProviders } from './auth/identity-providers.js';
import { createLogger } from './common/logger.js';
import type { Config } from './config.js';
import { createDataSource } from './database/data-source.js';
import { createMailer, type Mailer } from './mail/mailer.js';
import { createMediaStorage, type MediaStorage } from './media/media-storage.js';

export interface Dependencies {
  config: Config;
  logger: Logger;
  dataSource: DataSource;
  mailer: Mailer;
  storage: MediaStorage;
  identityProviders: IdentityProviders;
  aiClient: AiClient | null;
}

export async function connectDatabase(databaseUrl: string): Promise<DataSource> {
  try {
    return await createDataSource(databaseUrl).initialize();
  } catch (cause) {
    throw new Error('Cannot connect to the database that DATABASE_URL names.', { cause });
  }
}

/** Builds the real clients from `config` and connects to the database. */
export async function createDependencies(
  config: Config,
  logger: Logger = createLogger(config.LOG_LEVEL),
): Promise<Dependencies> {
  return {
    config,
    logger,
    dataSource: await connectDatabase(config.DATABASE_URL),
    mailer: createMailer(config),
    storage: createMediaStorage(config),
    identityProviders: createIdentityProviders(config),
    aiClient: createAiClient(config),
  };
}
