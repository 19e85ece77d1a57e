import type { DataSource } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { formatTimeSql } from '../database/sql.js';
import { clampToNow } from '../finds/client-time.js';
import { IS_VISIBLE_SQL, loadLiveFind } from '../finds/find-access.service.js';
import type { ExploredEntryList } from './logbook.schemas.js';

/**
 * A write is stamped before it commits, and instances' clocks differ. Consecutive syncs overlap
 * by this much so that neither hides an entry; receiving one twice is harmless.
 */
const SYNC_OVERLAP_MS = 60_000;

export async function recordExploredEntry(
  dataSource: DataSource,
  session: CurrentSession,
  findId: string,
  lastOpenedAt: string,
): Promise<void> {
  await loadLiveFind(dataSource.manager, session, findId);
  // The row lock keeps a concurrent erasure from turning this into a foreign key violation.
  await dataSource.query(
    `INSERT INTO explored_entries (user_id, find_id, last_opened_at)
     SELECT $1, id, $3 FROM finds WHERE id = $2 FOR KEY SHARE
     ON CONFLICT (user_id, find_id) DO UPDATE
       SET last_opened_at = excluded.last_opened_at, updated_at = now()
       WHERE explored_entries.last_opened_at < excluded.last_opened_at`,
    [session.userId, findId, clampToNow(lastOpenedAt)],
  );
}

export async function listExploredEntries(
  dataSource: DataSource,
  { fleetId, userId }: CurrentSession,
  updatedSince: string | undefined,
): Promise<ExploredEntryList> {
  const syncedAt = new Date(Date.now() - SYNC_OVERLAP_MS).toISOString();
  const entries = await dataSource.query<ExploredEntryList['entries']>(
    `SELECT find_id AS "findId", ${formatTimeSql('last_opened_at')} AS "lastOpenedAt"
     FROM explored_entries JOIN finds ON finds.id = find_id
     WHERE user_id = $2 AND explored_entries.updated_at >= $3 AND ${IS_VISIBLE_SQL}
     ORDER BY last_opened_at DESC`,
    [fleetId, userId, new Date(updatedSince ?? 0)],
  );
  return { entries, syncedAt };
}
