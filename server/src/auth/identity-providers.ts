import type { KeyObject } from 'node:crypto';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import type { Provider } from './auth.schemas.js';
import type { IdentitySettings } from './identity.config.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface IdentityProvider {
  issuers: string[];
  clientIds: string[];
  getKey: JWTVerifyGetKey;
}

export interface AppleProvider extends IdentityProvider {
  baseUrl: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The client and return address of the web flow, which Android uses. */
  servicesId?: string;
  redirectUri?: string;
}

/** A provider is null when its settings are absent. */
export interface IdentityProviders {
  apple: AppleProvider | null;
  google: IdentityProvider | null;
}

function createAppleProvider(settings: IdentitySettings): AppleProvider | null {
  const {
    APPLE_BUNDLE_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
    APPLE_SERVICES_ID: servicesId,
    APPLE_REDIRECT_URI: redirectUri,
    APPLE_BASE_URL: baseUrl,
  } = settings;
  if (!bundleId || !teamId || !keyId || !privateKey) {
    return null;
  }
  return {
    issuers: [APPLE_ISSUER],
    clientIds: servicesId ? [bundleId, servicesId] : [bundleId],
    getKey: createRemoteJWKSet(new URL('/auth/keys', baseUrl)),
    baseUrl,
    teamId,
    keyId,
    privateKey,
    servicesId,
    redirectUri,
  };
}

function createGoogleProvider(settings: IdentitySettings): IdentityProvider | null {
  if (!settings.GOOGLE_CLIENT_IDS) {
    return null;
  }
  return {
    issuers: GOOGLE_ISSUERS,
    clientIds: settings.GOOGLE_CLIENT_IDS,
    getKey: createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL)),
  };
}

export function createIdentityProviders(settings: IdentitySettings): IdentityProviders {
  return { apple: createAppleProvider(settings), google: createGoogleProvider(settings) };
}

export function listConfiguredProviders(providers: IdentityProviders): Provider[] {
  return (['apple', 'google'] as const).filter(provider => providers[provider]);
}
