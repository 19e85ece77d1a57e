import type { EntityManager } from 'typeorm';
import { User } from '../users/user.entity.js';
import { DISPLAY_NAME_MAX_LENGTH, displayNameSchema } from '../users/users.schemas.js';
import { getUserProfile } from '../users/users.service.js';
import type { SignInResult } from './auth.schemas.js';
import { createSession } from './authentication.js';

const FALLBACK_DISPLAY_NAME = 'Chef';

interface VerifiedCredential {
  authSubject: string;
  /** Null unless the holder of the credential is known to control the address. */
  email: string | null;
  displayName?: string;
}

/** Turns `marie.dubois+crew@example.com` into `Marie Dubois`. */
function deriveDisplayName(email: string | null): string {
  const words = email?.split(/[+@]/)[0]?.match(/[a-z]+/g) ?? [FALLBACK_DISPLAY_NAME];
  return words
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .slice(0, DISPLAY_NAME_MAX_LENGTH)
    .trim();
}

/** Returns the id of the user who has the credential's subject or address, inserting one if none. */
export async function findOrCreateUser(
  manager: EntityManager,
  { authSubject, email, displayName }: VerifiedCredential,
): Promise<string> {
  const providedName = displayNameSchema.safeParse(displayName);
  await manager
    .createQueryBuilder()
    .insert()
    .into(User)
    .values({
      authSubject,
      email,
      displayName: providedName.data ?? deriveDisplayName(email),
      isProfileComplete: providedName.success,
    })
    .orIgnore()
    .execute();
  const user = await manager.findOneByOrFail(
    User,
    email ? [{ email }, { authSubject }] : { authSubject },
  );
  return user.id;
}

export async function startSession(manager: EntityManager, userId: string): Promise<SignInResult> {
  return {
    token: await createSession(manager, userId),
    user: await getUserProfile(manager, userId),
  };
}
