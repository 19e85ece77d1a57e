import 'reflect-metadata';
import { DataSource } from 'typeorm';
import { DailyUsage } from '../ai/daily-usage.entity.js';
import { EmailCode } from '../auth/email-code.entity.js';
import { Identity } from '../auth/identity.entity.js';
import { Session } from '../auth/session.entity.js';
import { RateLimitCounter } from '../common/rate-limit.entity.js';
import { FindTombstone } from '../finds/find-tombstone.entity.js';
import { Find } from '../finds/find.entity.js';
import { Fleet } from '../fleets/fleet.entity.js';
import { Membership } from '../fleets/membership.entity.js';
import { PastMembership } from '../fleets/past-membership.entity.js';
import { ExploredEntry } from '../logbook/explored-entry.entity.js';
import { FileDeletion } from '../media/file-deletion.entity.js';
import { MediaItem } from '../media/media-item.entity.js';
import { migrations } from '../migrations/index.js';
import { Report } from '../reports/report.entity.js';
import { SubstituteResult } from '../substitutes/substitute-result.entity.js';
import { User } from '../users/user.entity.js';
import { Visit } from '../visits/visit.entity.js';
import { SnakeCaseNamingStrategy } from './snake-case-naming.js';

const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Frees a fleet's lock when an instance vanishes mid-transaction without closing its sockets. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function createDataSource(databaseUrl: string): DataSource {
  return new DataSource({
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: {
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    uuidExtension: 'pgcrypto',
    // gen_random_uuid() is built into PostgreSQL 13 and later.
    installExtensions: false,
    namingStrategy: new SnakeCaseNamingStrategy(),
    migrations,
    entities: [
      DailyUsage,
      EmailCode,
      ExploredEntry,
      FileDeletion,
      Find,
      FindTombstone,
      Fleet,
      Identity,
      MediaItem,
      Membership,
      PastMembership,
      RateLimitCounter,
      Report,
      Session,
      SubstituteResult,
      User,
      Visit,
    ],
  });
}
