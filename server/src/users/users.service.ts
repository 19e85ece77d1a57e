import type { EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { User } from './user.entity.js';
import type { UpdateUserRequest, UserProfile } from './users.schemas.js';

function createUserDeletedError(userId: string): ApiError {
  return new ApiError('unauthenticated', `User ${userId} was deleted.`);
}

export async function getUserProfile(manager: EntityManager, userId: string): Promise<UserProfile> {
  const [row] = await manager.query<(Omit<UserProfile, 'createdAt'> & { createdAt: Date })[]>(
    `SELECT id, email, display_name AS "displayName", is_profile_complete AS "isProfileComplete",
            theme, created_at AS "createdAt", fleet_id AS "fleetId"
     FROM users LEFT JOIN memberships ON user_id = id
     WHERE id = $1`,
    [userId],
  );
  if (!row) {
    throw createUserDeletedError(userId);
  }
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function updateUserProfile(
  manager: EntityManager,
  userId: string,
  { displayName, theme }: UpdateUserRequest,
): Promise<UserProfile> {
  if (displayName || theme) {
    await manager.update(User, userId, {
      ...(displayName && { displayName, isProfileComplete: true }),
      ...(theme && { theme }),
    });
  }
  return getUserProfile(manager, userId);
}

/** Serialises one user's transactions. To avoid deadlocks, lock the user before any fleet. */
export async function lockUser(manager: EntityManager, userId: string): Promise<User> {
  const user = await manager.findOne(User, {
    where: { id: userId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!user) {
    throw createUserDeletedError(userId);
  }
  return user;
}
