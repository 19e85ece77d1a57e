import type { EntityManager } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { FIND_PAGE_SIZE, listFindsById } from './find-reads.service.js';
import type { ChangePage } from './finds.schemas.js';

interface Change {
  id: string;
  revision: number;
  isDeleted: boolean;
}

/** A find that changes between the two queries gets a later revision, so a later page has it. */
export async function listChanges(
  manager: EntityManager,
  session: CurrentSession,
  sinceRevision: number,
): Promise<ChangePage> {
  const rows = await manager.query<Change[]>(
    `(SELECT id, revision, status = 'deleted' AS "isDeleted" FROM finds
      WHERE fleet_id = $1 AND revision > $3 AND (status <> 'pending_upload' OR author_id = $2)
      ORDER BY revision LIMIT $4)
     UNION ALL
     (SELECT id, revision, true FROM find_tombstones
      WHERE fleet_id = $1 AND revision > $3
      ORDER BY revision LIMIT $4)
     ORDER BY revision LIMIT $4`,
    [session.fleetId, session.userId, sinceRevision, FIND_PAGE_SIZE + 1],
  );
  const changes = rows.slice(0, FIND_PAGE_SIZE);
  const liveIds = changes.filter(change => !change.isDeleted).map(change => change.id);
  return {
    finds: liveIds.length > 0 ? await listFindsById(manager, session, liveIds) : [],
    deletedFindIds: changes.filter(change => change.isDeleted).map(change => change.id),
    revision: changes.at(-1)?.revision ?? sinceRevision,
    hasMore: rows.length > FIND_PAGE_SIZE,
  };
}
