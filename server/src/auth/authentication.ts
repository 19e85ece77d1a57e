import { createHash, randomBytes } from 'node:crypto';
import type { Request } from 'express';
import type { DataSource, EntityManager } from 'typeorm';
import { ApiError, createFleetNotFoundError } from '../common/api-error.js';
import { Session } from './session.entity.js';

export const SESSION_IDLE_DAYS = 180;
const TOKEN_BYTE_COUNT = 32;

export interface CurrentSession {
  tokenHash: string;
  userId: string;
  /** The user's fleet when the request started. A write rechecks it under the fleet lock. */
  fleetId: string | null;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Stores a new session and returns its Bearer token. */
export async function createSession(manager: EntityManager, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await manager.insert(Session, { tokenHash: hashToken(token), userId });
  return token;
}

export async function deleteSession(
  manager: EntityManager,
  { tokenHash }: CurrentSession,
): Promise<void> {
  await manager.delete(Session, { tokenHash });
}

export async function authenticateRequest(
  dataSource: DataSource,
  request: Request,
): Promise<CurrentSession> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new ApiError('unauthenticated', 'The Authorization header has no Bearer token.');
  }
  const tokenHash = hashToken(token);
  const [row] = await dataSource.query<
    (Omit<CurrentSession, 'tokenHash'> & { isStale: boolean })[]
  >(
    `SELECT user_id AS "userId", fleet_id AS "fleetId",
            last_used_at < now() - interval '1 day' AS "isStale"
     FROM sessions LEFT JOIN memberships USING (user_id)
     WHERE token_hash = $1 AND last_used_at > now() - interval '${SESSION_IDLE_DAYS} days'`,
    [tokenHash],
  );
  if (!row) {
    throw new ApiError('unauthenticated', 'The Bearer token is unknown or expired.');
  }
  // Renewing once a day keeps reads free of writes.
  if (row.isStale) {
    await dataSource.manager.update(Session, { tokenHash }, { lastUsedAt: new Date() });
  }
  return { tokenHash, userId: row.userId, fleetId: row.fleetId };
}

/** Throws 404 unless the session's user is a member of `fleetId`. */
export function assertFleetMember(session: CurrentSession, fleetId: string): void {
  if (session.fleetId !== fleetId) {
    throw createFleetNotFoundError(fleetId);
  }
}
