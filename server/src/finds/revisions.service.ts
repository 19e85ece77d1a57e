import type { DataSource, EntityManager } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import { lockFleetAsMember } from '../fleets/fleet-lock.js';

/**
 * Runs `write` in a transaction that holds the lock of the session's fleet. The lock makes
 * revisions commit in order, so the change feed skips none.
 */
export async function runFleetTransaction<Result>(
  dataSource: DataSource,
  { userId, fleetId }: CurrentSession,
  write: (manager: EntityManager) => Promise<Result>,
): Promise<Result> {
  if (!fleetId) {
    throw new ApiError('not_found', 'The resource was not found: the user has no fleet.');
  }
  return dataSource.transaction(async manager => {
    await lockFleetAsMember(manager, { fleetId, userId });
    return write(manager);
  });
}

/**
 * Gives each of `findIds` its own new revision, and publishes the pending ones that have no
 * outstanding media. The caller holds the fleet lock.
 */
export async function recordFindChanges(
  manager: EntityManager,
  fleetId: string,
  findIds: string[],
): Promise<void> {
  await manager.query(
    `WITH fleet AS (
       UPDATE fleets SET revision = revision + $3 WHERE id = $1
       RETURNING revision - $3 AS previous_revision
     )
     UPDATE finds SET
       revision = previous_revision + changed.ordinal,
       status = CASE
         WHEN status = 'pending_upload' AND NOT EXISTS (
           SELECT FROM media_items WHERE find_id = finds.id AND upload_state <> 'uploaded'
         ) THEN 'published'
         ELSE status
       END
     FROM fleet, unnest($2::uuid[]) WITH ORDINALITY AS changed (id, ordinal)
     WHERE finds.id = changed.id`,
    [fleetId, findIds, findIds.length],
  );
}
