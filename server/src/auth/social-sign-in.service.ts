import type { EntityManager } from 'typeorm';
import type { Dependencies } from '../dependencies.js';
import { exchangeAppleCode } from './apple-tokens.js';
import type { SignInResult, SocialCredential } from './auth.schemas.js';
import { type VerifiedIdentity, verifyIdentityToken } from './identity-token.js';
import { Identity } from './identity.entity.js';
import { findOrCreateUser, startSession } from './sign-in.service.js';

/** A known subject keeps its user, even after its address at the provider changes. */
async function findOrLinkUser(
  manager: EntityManager,
  { provider, displayName }: SocialCredential,
  { subject, email, name }: VerifiedIdentity,
): Promise<string> {
  const identity = await manager.findOneBy(Identity, { provider, subject });
  if (identity) {
    return identity.userId;
  }
  const userId = await findOrCreateUser(manager, {
    authSubject: `${provider}:${subject}`,
    email,
    displayName: displayName || name,
  });
  await manager.upsert(Identity, { provider, subject, userId }, ['provider', 'subject']);
  return userId;
}

export async function signInWithProvider(
  dependencies: Dependencies,
  credential: SocialCredential,
): Promise<SignInResult> {
  const { provider, authorizationCode } = credential;
  const identity = await verifyIdentityToken(dependencies.identityProviders, credential);
  const refreshToken =
    provider === 'apple' && (await exchangeAppleCode(dependencies, identity, authorizationCode));

  return dependencies.dataSource.transaction(async manager => {
    const userId = await findOrLinkUser(manager, credential, identity);
    if (refreshToken) {
      const { subject, clientId } = identity;
      await manager.update(Identity, { provider, subject }, { refreshToken, clientId });
    }
    return startSession(manager, userId);
  });
}
