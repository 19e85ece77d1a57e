import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { startIdentityStandIn } from '../../dev/identity-stand-in.js';
import { createEmailAddress, useServerWithProviders } from '../../test-utils/sign-in.js';

const email = createEmailAddress();

describe('with both providers', () => {
  const { server, standIn, submitCredential, signIn } = useServerWithProviders();

  it('lists both', async () => {
    const response = await server.request().get('/auth/providers');

    expect(response.body).toEqual({ providers: ['apple', 'google'] });
  });

  describe.each(['apple', 'google'])('a token from %s', provider => {
    it.each([
      ['another issuer', { iss: 'https://issuer.example' }],
      ['another audience', { aud: 'another.app' }],
      ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 120 }],
      ['no expiry', { exp: undefined }],
      ['no subject', { sub: undefined }],
    ])('is rejected with %s', async (_description, claims) => {
      const response = await signIn({ provider, email, claims });

      expect(response.body.code).toBe('identity_token_invalid');
    });

    it('is rejected when another key signed it', async () => {
      const otherStandIn = await startIdentityStandIn();
      const credential = await otherStandIn.issueCredential({ provider, email });
      await otherStandIn.close();

      const response = await submitCredential(credential);

      expect(response.body.code).toBe('identity_token_invalid');
    });

    it('is rejected without a signature', async () => {
      const credential = await standIn.issueCredential({ provider, email });
      const idToken = new UnsecuredJWT(decodeJwt(credential.idToken)).encode();

      const response = await submitCredential({ ...credential, idToken });

      expect(response.body.code).toBe('identity_token_invalid');
    });

    it('is rejected when it is not a JWT', async () => {
      const response = await submitCredential({ provider, idToken: 'not.a.token' });

      expect(response.body.code).toBe('identity_token_invalid');
    });
  });

  it.each([undefined, '', 'another-nonce'])('rejects an Apple token with nonce %j', async nonce => {
    const credential = await standIn.issueCredential({ provider: 'apple', email });

    const response = await submitCredential({ ...credential, nonce });

    expect(response.body.code).toBe('identity_token_invalid');
  });

  it('rejects an Apple token whose nonce claim is sent as the nonce', async () => {
    const credential = await standIn.issueCredential({ provider: 'apple', email });
    const { nonce } = decodeJwt(credential.idToken);

    const response = await submitCredential({ ...credential, nonce });

    expect(response.body.code).toBe('identity_token_invalid');
  });

  it('rejects an Apple token presented as a Google token', async () => {
    const credential = await standIn.issueCredential({ provider: 'apple', email });

    const response = await submitCredential({ ...credential, provider: 'google' });

    expect(response.body.code).toBe('identity_token_invalid');
  });

  it("accepts Google's issuer without a scheme", async () => {
    const claims = { iss: 'accounts.google.com' };

    const response = await signIn({ provider: 'google', email, claims });

    expect(response.status).toBe(200);
  });
});

describe('without Google settings', () => {
  const { server, signIn } = useServerWithProviders({ GOOGLE_CLIENT_IDS: undefined });

  it('lists only Apple', async () => {
    const response = await server.request().get('/auth/providers');

    expect(response.body).toEqual({ providers: ['apple'] });
  });

  it('refuses a Google token', async () => {
    const response = await signIn({ provider: 'google', email });

    expect(response.body.code).toBe('provider_not_configured');
  });
});

describe("while the provider's keys are unreachable", () => {
  const { standIn, signIn } = useServerWithProviders();

  it('reports an outage instead of an invalid token', async () => {
    await standIn.close();

    const response = await signIn({ provider: 'google', email });

    expect(response.body.code).toBe('service_unavailable');
  });
});
