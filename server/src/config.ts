import { z } from 'zod';
import { aiSettings } from './ai/ai.config.js';
import { identitySettings } from './auth/identity.config.js';
import { mailSettings } from './mail/mail.config.js';
import { storageSettings } from './media/storage.config.js';

export const databaseSettings = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const httpSettings = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4100),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const configSchema = databaseSettings
  .and(httpSettings)
  .and(mailSettings)
  .and(storageSettings)
  .and(identitySettings)
  .and(aiSettings);

export type Config = z.infer<typeof configSchema>;

type Environment = Record<string, string | undefined>;

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseSettings(configSchema, environment);
}
