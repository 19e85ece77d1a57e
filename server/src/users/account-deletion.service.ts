import { Not, type EntityManager } from 'typeorm';
import { revokeAppleTokens } from '../auth/apple-tokens.js';
import { EmailCode } from '../auth/email-code.entity.js';
import { Identity } from '../auth/identity.entity.js';
import type { Dependencies } from '../dependencies.js';
import { eraseUserContent } from '../finds/erase.service.js';
import { createOwnerMustTransferError, lockFleet } from '../fleets/fleet-lock.js';
import { eraseFleet } from '../fleets/fleets.service.js';
import { Membership } from '../fleets/membership.entity.js';
import { deleteQueuedFiles } from '../media/file-deletion.service.js';
import { User } from './user.entity.js';
import { lockUser } from './users.service.js';

/** Erases the user's fleet if they are its only member, and throws if they own one with others. */
async function releaseOwnedFleet(manager: EntityManager, userId: string): Promise<void> {
  const membership = await manager.findOneBy(Membership, { userId });
  const fleet = membership && (await lockFleet(manager, { id: membership.fleetId }));
  if (fleet?.ownerId !== userId) {
    return;
  }
  if (await manager.existsBy(Membership, { fleetId: fleet.id, userId: Not(userId) })) {
    throw createOwnerMustTransferError(fleet);
  }
  await eraseFleet(manager, fleet.id);
}

export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const appleIdentities = await dependencies.dataSource.transaction(async manager => {
    const { email } = await lockUser(manager, userId);
    // This comes first because it locks all of the user's fleets in a deadlock-free order.
    await eraseUserContent(manager, userId);
    await releaseOwnedFleet(manager, userId);
    const identities = await manager.findBy(Identity, { userId, provider: 'apple' });
    if (email) {
      await manager.delete(EmailCode, { email });
    }
    // Sessions, identities, the membership, history and reports cascade.
    await manager.delete(User, userId);
    return identities;
  });
  await Promise.all([
    revokeAppleTokens(dependencies, appleIdentities),
    deleteQueuedFiles(dependencies),
  ]);
}
