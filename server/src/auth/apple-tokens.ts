import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { APPLE_ISSUER, type AppleProvider } from './identity-providers.js';
import type { VerifiedIdentity } from './identity-token.js';
import type { Identity } from './identity.entity.js';

const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

function signClientSecret(apple: AppleProvider, clientId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(apple.privateKey);
}

async function postForm(
  apple: AppleProvider,
  path: string,
  fields: Record<string, string> & { client_id: string },
): Promise<Response> {
  const clientSecret = await signClientSecret(apple, fields.client_id);
  const response = await fetch(new URL(path, apple.baseUrl), {
    method: 'POST',
    body: new URLSearchParams({ ...fields, client_secret: clientSecret }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}

/**
 * Returns the refresh token that account deletion revokes, or null on failure. The identity token
 * alone proves the sign-in, and a repeated request carries a code that is already spent.
 */
export async function exchangeAppleCode(
  { identityProviders: { apple }, logger }: Dependencies,
  { clientId, subject }: VerifiedIdentity,
  authorizationCode: string | undefined,
): Promise<string | null> {
  if (!apple || !authorizationCode) {
    return null;
  }
  const redirectUri = clientId === apple.servicesId ? apple.redirectUri : undefined;
  try {
    const response = await postForm(apple, '/auth/token', {
      client_id: clientId,
      grant_type: 'authorization_code',
      code: authorizationCode,
      ...(redirectUri && { redirect_uri: redirectUri }),
    });
    const tokens = tokenResponseSchema.parse(await response.json());
    return decodeJwt(tokens.id_token).sub === subject ? tokens.refresh_token : null;
  } catch (error) {
    logger.warn({ err: error }, 'Apple authorization code exchange failed');
    return null;
  }
}

/** Logs failures, because an outage at Apple must not prevent the deletion of an account. */
export async function revokeAppleTokens(
  { identityProviders: { apple }, logger }: Dependencies,
  identities: Identity[],
): Promise<void> {
  for (const { clientId, refreshToken } of identities) {
    if (apple && clientId && refreshToken) {
      await postForm(apple, '/auth/revoke', {
        client_id: clientId,
        token: refreshToken,
        token_type_hint: 'refresh_token',
      }).catch((error: unknown) => logger.error({ err: error }, 'Apple token revocation failed'));
    }
  }
}
