import type { DataSource, EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import type { Dependencies } from '../dependencies.js';
import { eraseFleetContent } from '../finds/erase.service.js';
import { deleteQueuedFiles } from '../media/file-deletion.service.js';
import { lockUser } from '../users/users.service.js';
import { getFleetDetails } from './fleet-details.js';
import { assertFleetOwner, type FleetActor, lockFleetAsMember } from './fleet-lock.js';
import { Fleet } from './fleet.entity.js';
import type { FleetDetails, UpdateFleetRequest } from './fleets.schemas.js';
import { generateInviteCode } from './invite-code.js';
import { Membership } from './membership.entity.js';
import { addMember } from './memberships.service.js';

export function createFleet(
  dataSource: DataSource,
  ownerId: string,
  name: string,
): Promise<FleetDetails> {
  return dataSource.transaction(async manager => {
    await lockUser(manager, ownerId);
    // A repeated request finds the fleet that the first one created.
    const fleet =
      (await manager.findOneBy(Fleet, { ownerId, name })) ??
      (await manager.save(Fleet, { ownerId, name, inviteCode: generateInviteCode() }));
    await addMember(manager, { fleetId: fleet.id, userId: ownerId });
    return getFleetDetails(manager, fleet.id, ownerId);
  });
}

export function updateFleet(
  dataSource: DataSource,
  actor: FleetActor,
  changes: UpdateFleetRequest,
): Promise<FleetDetails> {
  return dataSource.transaction(async manager => {
    const fleet = await lockFleetAsMember(manager, actor);
    const { name = fleet.name, ownerId = fleet.ownerId } = changes;
    // The sender of a repeated transfer is no longer the owner.
    const isRepeatedTransfer = changes.ownerId === fleet.ownerId && name === fleet.name;
    if (!isRepeatedTransfer) {
      assertFleetOwner(fleet, actor.userId);
    }
    if (!(await manager.existsBy(Membership, { fleetId: fleet.id, userId: ownerId }))) {
      throw new ApiError('not_found', `ownerId ${ownerId} is not a member of fleet ${fleet.id}.`);
    }
    await manager.update(Fleet, fleet.id, { name, ownerId });
    return getFleetDetails(manager, fleet.id, actor.userId);
  });
}

export function replaceInviteCode(
  dataSource: DataSource,
  actor: FleetActor,
): Promise<FleetDetails> {
  return dataSource.transaction(async manager => {
    assertFleetOwner(await lockFleetAsMember(manager, actor), actor.userId);
    await manager.update(Fleet, actor.fleetId, { inviteCode: generateInviteCode() });
    return getFleetDetails(manager, actor.fleetId, actor.userId);
  });
}

/** The caller holds the fleet lock, and calls `deleteQueuedFiles` after the commit. */
export async function eraseFleet(manager: EntityManager, fleetId: string): Promise<void> {
  await eraseFleetContent(manager, fleetId);
  await manager.delete(Fleet, fleetId);
}

export async function deleteFleet(dependencies: Dependencies, actor: FleetActor): Promise<void> {
  await dependencies.dataSource.transaction(async manager => {
    assertFleetOwner(await lockFleetAsMember(manager, actor), actor.userId);
    await eraseFleet(manager, actor.fleetId);
  });
  await deleteQueuedFiles(dependencies);
}
