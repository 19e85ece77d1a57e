import type { EntityManager } from 'typeorm';
import type { CurrentSession } from '../auth/authentication.js';
import { ApiError } from '../common/api-error.js';
import { FindTombstone } from './find-tombstone.entity.js';
import { Find } from './find.entity.js';

/** The SQL condition for the `finds` rows that user $2, a member of fleet $1, can read. */
export const IS_VISIBLE_SQL = `finds.fleet_id = $1 AND finds.deleted_at IS NULL
  AND (finds.status = 'published' OR finds.author_id = $2)`;

/** Returns a find that the user can read, or null if it is a deleted find of the user's fleet. */
export async function loadFindUnlessDeleted(
  manager: EntityManager,
  { userId, fleetId }: CurrentSession,
  findId: string,
): Promise<Find | null> {
  const find = await manager.findOneBy(Find, { id: findId });
  const record = find ?? (await manager.findOneBy(FindTombstone, { id: findId }));
  const isHidden = find?.status === 'pending_upload' && find.authorId !== userId;
  if (record?.fleetId !== fleetId || isHidden) {
    throw new ApiError('not_found', `Find ${findId} was not found.`);
  }
  return find?.deletedAt ? null : find;
}

/** Returns the find that a write refers to. Throws 404 if it is hidden and 410 if it is deleted. */
export async function loadLiveFind(
  manager: EntityManager,
  session: CurrentSession,
  findId: string,
): Promise<Find> {
  const find = await loadFindUnlessDeleted(manager, session, findId);
  if (!find) {
    throw new ApiError('find_deleted', `Find ${findId} was deleted.`);
  }
  return find;
}

export function assertAuthor(session: CurrentSession, find: Find): void {
  if (find.authorId !== session.userId) {
    throw new ApiError('not_author', `Only the author can change find ${find.id}.`);
  }
}
