import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import {
  type CryptoKey,
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  type JWTPayload,
  jwtVerify,
  SignJWT,
} from 'jose';
import type { Provider, SocialCredential } from '../src/auth/auth.schemas.js';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const CLIENT_IDS = { apple: 'app.quayside', google: 'stand-in.apps.googleusercontent.com' };
const APPLE_SERVICES_ID = 'app.quayside.web';
const APPLE_REDIRECT_URI = 'https://quayside.example/apple';
const APPLE_TEAM_ID = 'STANDIN001';
const KEY_ID = 'STANDINKEY';
const TOKEN_LIFETIME_SECONDS = 600;

interface CredentialRequest {
  provider: Provider;
  email: string;
  displayName?: string;
  /** Overrides claims of the identity token. */
  claims?: JWTPayload;
}

export interface IdentityStandIn {
  /** The server settings that enable both providers and point them at this stand-in. */
  environment: Record<string, string>;
  /** Returns the body for `POST /auth/social-sessions`. One address always has one subject. */
  issueCredential: (request: CredentialRequest) => Promise<SocialCredential>;
  /** The subjects whose Apple refresh token was revoked, oldest first. */
  revokedSubjects: string[];
  close: () => Promise<void>;
}

interface AppleGrant {
  idToken: string;
  claims: JWTPayload;
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

function createClaims(
  { provider, email, displayName, claims }: CredentialRequest,
  nonce: string,
): JWTPayload {
  const providerClaims = {
    apple: { email_verified: 'true', nonce: hashText(nonce) },
    google: { email_verified: true, hd: email.split('@')[1], name: displayName },
  };
  const issuedAt = Math.floor(Date.now() / 1000);
  return {
    iss: ISSUERS[provider],
    aud: CLIENT_IDS[provider],
    sub: hashText(`${provider}:${email}`),
    iat: issuedAt,
    exp: issuedAt + TOKEN_LIFETIME_SECONDS,
    email,
    ...providerClaims[provider],
    ...claims,
  };
}

function requireClientSecret(publicKey: CryptoKey): RequestHandler {
  return (request, response, next) => {
    jwtVerify(request.body.client_secret, publicKey, {
      issuer: APPLE_TEAM_ID,
      subject: request.body.client_id,
      audience: ISSUERS.apple,
      requiredClaims: ['iat', 'exp'],
    }).then(
      () => next(),
      () => response.status(400).json({ error: 'invalid_client' }),
    );
  };
}

/** Apple's token and revocation endpoints. An authorization code works once. */
function createAppleTokenRouter(
  clientPublicKey: CryptoKey,
  grantsByCode: Map<string, AppleGrant>,
  revokedSubjects: string[],
): express.Router {
  const claimsByRefreshToken = new Map<string, JWTPayload>();
  return express
    .Router()
    .use(express.urlencoded(), requireClientSecret(clientPublicKey))
    .post('/token', ({ body }, response) => {
      const grant = grantsByCode.get(body.code);
      grantsByCode.delete(body.code);
      const redirectUri = body.client_id === APPLE_SERVICES_ID ? APPLE_REDIRECT_URI : undefined;
      if (
        !grant ||
        grant.claims.aud !== body.client_id ||
        body.grant_type !== 'authorization_code' ||
        body.redirect_uri !== redirectUri
      ) {
        response.status(400).json({ error: 'invalid_grant' });
        return;
      }
      const refreshToken = randomUUID();
      claimsByRefreshToken.set(refreshToken, grant.claims);
      response.json({ refresh_token: refreshToken, id_token: grant.idToken });
    })
    .post('/revoke', ({ body }, response) => {
      const claims = claimsByRefreshToken.get(body.token);
      if (claims?.sub && claims.aud === body.client_id) {
        revokedSubjects.push(claims.sub);
      }
      response.end();
    });
}

/** Starts a stand-in for Apple and Google on a free loopback port, with keys of its own. */
export async function startIdentityStandIn(): Promise<IdentityStandIn> {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const keySet = { keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: KEY_ID }] };
  const grantsByCode = new Map<string, AppleGrant>();
  const revokedSubjects: string[] = [];

  const httpServer = express()
    .get('/auth/keys', (_request, response) => response.json(keySet))
    .use('/auth', createAppleTokenRouter(clientKeys.publicKey, grantsByCode, revokedSubjects))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  async function issueCredential(request: CredentialRequest): Promise<SocialCredential> {
    const { provider, displayName } = request;
    const nonce = randomUUID();
    const claims = createClaims(request, nonce);
    const idToken = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(signingKeys.privateKey);
    if (provider === 'google') {
      return { provider, idToken };
    }
    const authorizationCode = randomUUID();
    grantsByCode.set(authorizationCode, { idToken, claims });
    return { provider, idToken, nonce, authorizationCode, displayName };
  }

  return {
    environment: {
      APPLE_BASE_URL: url,
      APPLE_BUNDLE_ID: CLIENT_IDS.apple,
      APPLE_SERVICES_ID,
      APPLE_REDIRECT_URI,
      APPLE_TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: await exportPKCS8(clientKeys.privateKey),
      GOOGLE_CLIENT_IDS: CLIENT_IDS.google,
      GOOGLE_KEYS_URL: `${url}/auth/keys`,
    },
    issueCredential,
    revokedSubjects,
    close: async () => {
      await once(httpServer.close(), 'close');
    },
  };
}
