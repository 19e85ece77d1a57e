import type { DataSource, EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { normalizeTypedCode } from '../common/typed-code.js';
import type { Dependencies } from '../dependencies.js';
import { erasePendingFinds } from '../finds/erase.service.js';
import { deleteQueuedFiles } from '../media/file-deletion.service.js';
import { lockUser } from '../users/users.service.js';
import { getFleetDetails } from './fleet-details.js';
import {
  assertFleetOwner,
  createOwnerMustTransferError,
  type FleetActor,
  lockFleet,
  lockFleetAsMember,
} from './fleet-lock.js';
import { Fleet } from './fleet.entity.js';
import type { FleetDetails } from './fleets.schemas.js';
import { generateInviteCode } from './invite-code.js';
import { Membership } from './membership.entity.js';
import { PastMembership } from './past-membership.entity.js';

/** Does nothing for a current member of `fleetId`. The caller holds the user and fleet locks. */
export async function addMember(
  manager: EntityManager,
  { fleetId, userId }: FleetActor,
): Promise<void> {
  const membership = await manager.findOneBy(Membership, { userId });
  if (!membership) {
    await manager.insert(Membership, { fleetId, userId });
  } else if (membership.fleetId !== fleetId) {
    throw new ApiError('already_in_fleet', `User ${userId} already belongs to a fleet.`);
  }
}

export function joinFleet(
  dataSource: DataSource,
  userId: string,
  inviteCode: string,
): Promise<FleetDetails> {
  return dataSource.transaction(async manager => {
    await lockUser(manager, userId);
    const fleet = await lockFleet(manager, { inviteCode: normalizeTypedCode(inviteCode) });
    if (!fleet) {
      throw new ApiError('invite_code_not_found', 'No fleet with that code');
    }
    await addMember(manager, { fleetId: fleet.id, userId });
    return getFleetDetails(manager, fleet.id, userId);
  });
}

/** Removes `memberId`, who is either the actor or removed by the owner. Published finds stay. */
export async function removeMember(
  dependencies: Dependencies,
  actor: FleetActor,
  memberId: string,
): Promise<void> {
  await dependencies.dataSource.transaction(async manager => {
    const fleet = await lockFleetAsMember(manager, actor);
    const isLeaving = memberId === actor.userId;
    if (!isLeaving) {
      assertFleetOwner(fleet, actor.userId);
    }
    if (memberId === fleet.ownerId) {
      throw createOwnerMustTransferError(fleet);
    }
    const { affected } = await manager.delete(Membership, { fleetId: fleet.id, userId: memberId });
    if (affected === 0) {
      return;
    }
    await manager.upsert(PastMembership, { fleetId: fleet.id, userId: memberId }, [
      'fleetId',
      'userId',
    ]);
    await erasePendingFinds(manager, fleet.id, memberId);
    if (!isLeaving) {
      // The removed member knows the current code.
      await manager.update(Fleet, fleet.id, { inviteCode: generateInviteCode() });
    }
  });
  await deleteQueuedFiles(dependencies);
}
