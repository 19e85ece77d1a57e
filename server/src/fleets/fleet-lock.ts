import type { EntityManager } from 'typeorm';
import { ApiError, createFleetNotFoundError } from '../common/api-error.js';
import { Fleet } from './fleet.entity.js';
import { Membership } from './membership.entity.js';

export interface FleetActor {
  fleetId: string;
  userId: string;
}

/** Takes the row lock that orders membership changes with each other and with writes to finds. */
export function lockFleet(
  manager: EntityManager,
  where: Pick<Fleet, 'id'> | Pick<Fleet, 'inviteCode'>,
): Promise<Fleet | null> {
  return manager.findOne(Fleet, { where, lock: { mode: 'for_no_key_update' } });
}

/** Locks the fleet, then throws 404 unless the actor is still a member. */
export async function lockFleetAsMember(
  manager: EntityManager,
  { fleetId, userId }: FleetActor,
): Promise<Fleet> {
  const fleet = await lockFleet(manager, { id: fleetId });
  if (!fleet || !(await manager.existsBy(Membership, { fleetId, userId }))) {
    throw createFleetNotFoundError(fleetId);
  }
  return fleet;
}

export function assertFleetOwner(fleet: Fleet, userId: string): void {
  if (fleet.ownerId !== userId) {
    throw new ApiError('not_owner', `Only the owner can change fleet ${fleet.id}.`);
  }
}

export function createOwnerMustTransferError(fleet: Fleet): ApiError {
  return new ApiError('owner_must_transfer', `Transfer or delete fleet ${fleet.id} first.`);
}
