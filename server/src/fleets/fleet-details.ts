import type { EntityManager } from 'typeorm';
import { createFleetNotFoundError } from '../common/api-error.js';
import { Fleet } from './fleet.entity.js';
import type { FleetDetails, FleetMember } from './fleets.schemas.js';

async function listMembers(manager: EntityManager, fleet: Fleet): Promise<FleetMember[]> {
  const rows = await manager.query<(Omit<FleetMember, 'joinedAt'> & { joinedAt: Date })[]>(
    `SELECT user_id AS "userId", display_name AS "displayName", joined_at AS "joinedAt",
            CASE WHEN user_id = $2 THEN 'owner' ELSE 'member' END AS role,
            coalesce(find_count, 0) AS "findCount"
     FROM memberships
     JOIN users ON users.id = user_id
     LEFT JOIN (
       SELECT author_id, count(*)::integer AS find_count FROM finds
       WHERE fleet_id = $1 AND status = 'published' GROUP BY author_id
     ) AS find_counts ON author_id = user_id
     WHERE fleet_id = $1
     ORDER BY user_id = $2 DESC, joined_at, user_id`,
    [fleet.id, fleet.ownerId],
  );
  return rows.map(row => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

function listFormerMembers(
  manager: EntityManager,
  fleetId: string,
): Promise<FleetDetails['formerMembers']> {
  return manager.query(
    `SELECT id AS "userId", display_name AS "displayName"
     FROM past_memberships JOIN users ON users.id = user_id
     WHERE fleet_id = $1
       AND NOT EXISTS (SELECT FROM memberships WHERE user_id = users.id AND fleet_id = $1)
       AND EXISTS (
         SELECT FROM finds WHERE author_id = users.id AND fleet_id = $1 AND status = 'published'
         UNION ALL
         SELECT FROM visits JOIN finds ON finds.id = find_id
         WHERE user_id = users.id AND fleet_id = $1 AND status = 'published'
       )
     ORDER BY display_name, id`,
    [fleetId],
  );
}

/** Returns the fleet as the member `viewerId` may see it. */
export async function getFleetDetails(
  manager: EntityManager,
  fleetId: string,
  viewerId: string,
): Promise<FleetDetails> {
  const fleet = await manager.findOneBy(Fleet, { id: fleetId });
  if (!fleet) {
    throw createFleetNotFoundError(fleetId);
  }
  return {
    id: fleet.id,
    name: fleet.name,
    ownerId: fleet.ownerId,
    createdAt: fleet.createdAt.toISOString(),
    inviteCode: fleet.ownerId === viewerId ? fleet.inviteCode : null,
    members: await listMembers(manager, fleet),
    formerMembers: await listFormerMembers(manager, fleet.id),
  };
}
