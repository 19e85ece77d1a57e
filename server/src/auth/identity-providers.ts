import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import type { IdentitySettings } from './identity.config.js';

export type IdentityProviders = Record<'apple' | 'google', JWTVerifyGetKey>;

export function createIdentityProviders(settings: IdentitySettings): IdentityProviders {
  return {
    apple: createRemoteJWKSet(new URL(`${settings.APPLE_BASE_URL}/auth/keys`)),
    google: createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL)),
  };
}
