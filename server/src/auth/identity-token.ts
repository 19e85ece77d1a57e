import { createHash } from 'node:crypto';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import { emailSchema, type Provider, type SocialCredential } from './auth.schemas.js';
import type { IdentityProvider, IdentityProviders } from './identity-providers.js';

const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  exp: z.number(),
  nonce: z.string().optional(),
  name: z.string().optional(),
  email: z.string().optional(),
  // Apple sends either a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  /** Google's hosted domain, present for Workspace accounts. */
  hd: z.string().optional(),
});

type Claims = z.infer<typeof claimsSchema>;

export interface VerifiedIdentity {
  subject: string;
  clientId: string;
  /** Null unless the provider vouches that the user controls the address now. */
  email: string | null;
  name?: string;
}

function createTokenError(reason: string): ApiError {
  return new ApiError('identity_token_invalid', `idToken was rejected: ${reason}.`);
}

/** Separates an unreachable key set, which is worth a retry, from a token with an unknown key. */
function createKeyResolver(provider: IdentityProvider): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await provider.getKey(header, token);
    } catch (cause) {
      const isTokenFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenFault
        ? cause
        : new ApiError('service_unavailable', "The provider's keys are unavailable.", { cause });
    }
  };
}

async function verifyClaims(provider: IdentityProvider, idToken: string): Promise<Claims> {
  try {
    const { payload } = await jwtVerify(idToken, createKeyResolver(provider), {
      algorithms: ['RS256'],
      issuer: provider.issuers,
      audience: provider.clientIds,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw createTokenError(error.message);
    }
    throw error instanceof z.ZodError ? createTokenError('a claim is missing or malformed') : error;
  }
}

/** Google's `email_verified` on an address that it does not host may predate a change of owner. */
function getVouchedEmail(provider: Provider, claims: Claims): string | null {
  const email = emailSchema.safeParse(claims.email).data;
  if (!email || !claims.email_verified) {
    return null;
  }
  const isAuthoritative = provider === 'apple' || email.endsWith('@gmail.com') || claims.hd;
  return isAuthoritative ? email : null;
}

export async function verifyIdentityToken(
  providers: IdentityProviders,
  { provider: providerName, idToken, nonce }: SocialCredential,
): Promise<VerifiedIdentity> {
  const provider = providers[providerName];
  if (!provider) {
    throw new ApiError('provider_not_configured', `Provider ${providerName} is not configured.`);
  }
  const claims = await verifyClaims(provider, idToken);
  const hasMatchingNonce =
    nonce && claims.nonce === createHash('sha256').update(nonce).digest('hex');
  if (providerName === 'apple' && !hasMatchingNonce) {
    throw createTokenError('the nonce claim is not the SHA-256 of nonce');
  }
  return {
    subject: claims.sub,
    clientId: claims.aud,
    email: getVouchedEmail(providerName, claims),
    name: claims.name,
  };
}
