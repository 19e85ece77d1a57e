import type { EntityManager } from 'typeorm';
import { lockFleet } from '../fleets/fleet-lock.js';
import { queueFindFileDeletions } from '../media/file-deletion.service.js';
import { Visit } from '../visits/visit.entity.js';
import { Find } from './find.entity.js';
import { recordFindChanges } from './revisions.service.js';

// These functions run in the caller's transaction. They queue files for `deleteQueuedFiles`.

type FindFilter = Partial<Pick<Find, 'fleetId' | 'authorId' | 'status'>>;

async function listFindIds(manager: EntityManager, where: FindFilter): Promise<string[]> {
  const finds = await manager.find(Find, { select: { id: true }, where });
  return finds.map(find => find.id);
}

async function eraseFinds(manager: EntityManager, findIds: string[]): Promise<void> {
  await queueFindFileDeletions(manager, findIds);
  await manager.query('DELETE FROM finds WHERE id = ANY($1)', [findIds]);
}

/** Erases finds and leaves tombstones at their revisions. The caller holds the fleet lock. */
export async function replaceFindsWithTombstones(
  manager: EntityManager,
  findIds: string[],
): Promise<void> {
  await manager.query(
    `INSERT INTO find_tombstones (id, fleet_id, revision)
     SELECT id, fleet_id, revision FROM finds WHERE id = ANY($1)`,
    [findIds],
  );
  await eraseFinds(manager, findIds);
}

async function eraseUserContentInFleet(
  manager: EntityManager,
  fleetId: string,
  userId: string,
): Promise<void> {
  await lockFleet(manager, { id: fleetId });
  const authoredIds = await listFindIds(manager, { fleetId, authorId: userId });
  const visits = await manager
    .createQueryBuilder()
    .delete()
    .from(Visit)
    .where('user_id = :userId AND find_id IN (SELECT id FROM finds WHERE fleet_id = :fleetId)')
    .setParameters({ userId, fleetId })
    .returning('find_id AS id')
    .execute();
  const visitedIds: string[] = visits.raw.map((find: { id: string }) => find.id);
  await recordFindChanges(manager, fleetId, [...new Set([...authoredIds, ...visitedIds])]);
  await replaceFindsWithTombstones(manager, authoredIds);
}

/** Erases a user's finds, media and visits in every fleet, and reports that in the change feeds. */
export async function eraseUserContent(manager: EntityManager, userId: string): Promise<void> {
  // Locking fleets in id order keeps two concurrent erasures from deadlocking.
  const fleets = await manager.query<{ id: string }[]>(
    `SELECT fleet_id AS id FROM memberships WHERE user_id = $1
     UNION SELECT fleet_id FROM finds WHERE author_id = $1
     UNION SELECT fleet_id FROM visits JOIN finds ON finds.id = find_id WHERE user_id = $1
     ORDER BY id`,
    [userId],
  );
  for (const fleet of fleets) {
    await eraseUserContentInFleet(manager, fleet.id, userId);
  }
}

/** Erases every find of a fleet that the caller then deletes. */
export async function eraseFleetContent(manager: EntityManager, fleetId: string): Promise<void> {
  await lockFleet(manager, { id: fleetId });
  await eraseFinds(manager, await listFindIds(manager, { fleetId }));
}

/**
 * Erases the finds that a departing member never published. They leave no tombstone: nobody else
 * has seen them, and the author's phone keeps them as drafts that can be logged under the same id.
 */
export async function erasePendingFinds(
  manager: EntityManager,
  fleetId: string,
  userId: string,
): Promise<void> {
  await lockFleet(manager, { id: fleetId });
  const filter: FindFilter = { fleetId, authorId: userId, status: 'pending_upload' };
  await eraseFinds(manager, await listFindIds(manager, filter));
}
