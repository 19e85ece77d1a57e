import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createEmailAddress,
  signInByEmail,
  useServerWithProviders,
} from '../../test-utils/sign-in.js';

const { server, standIn, submitCredential, signIn } = useServerWithProviders();

describe.each(['apple', 'google'])('signing in with %s', provider => {
  it('creates a user with the provided name', async () => {
    const email = createEmailAddress();
    const { body: result } = await signIn({ provider, email, displayName: 'Inès Moreau' });

    const response = await server.request(result).get('/me');

    expect(response.body).toMatchObject({
      email,
      displayName: 'Inès Moreau',
      isProfileComplete: true,
    });
  });

  it.each([undefined, 'x'.repeat(41)])('asks for a name when it is %j', async displayName => {
    const response = await signIn({ provider, email: createEmailAddress(), displayName });

    expect(response.body.user.isProfileComplete).toBe(false);
  });

  it('returns the same user after the address and name change at the provider', async () => {
    const claims = { sub: randomUUID() };
    const first = await signIn({ provider, email: createEmailAddress(), claims });

    const second = await signIn({
      provider,
      email: createEmailAddress(),
      displayName: 'New',
      claims,
    });

    expect(second.body.user).toEqual(first.body.user);
  });

  it('creates one user from concurrent first sign-ins', async () => {
    const credential = await standIn.issueCredential({ provider, email: createEmailAddress() });

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => submitCredential(credential)),
    );

    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });
});

describe('linking by address', () => {
  it.each([
    ['a verified Apple address', 'apple', 'example.com', {}],
    [
      'a verified Apple address with a boolean claim',
      'apple',
      'example.com',
      { email_verified: true },
    ],
    ['a Gmail address', 'google', 'gmail.com', { hd: undefined }],
    ['a Google Workspace address', 'google', 'example.com', {}],
  ])('links %s to the email account', async (_description, provider, domain, claims) => {
    const email = createEmailAddress(domain);
    const { user } = await signInByEmail(server, email);

    const response = await signIn({ provider, email: email.toUpperCase(), claims });

    expect(response.body.user.id).toBe(user.id);
  });

  it.each([
    ['an unverified Apple address', 'apple', { email_verified: 'false' }],
    ['an Apple token without an address', 'apple', { email: undefined }],
    ['an unverified Google address', 'google', { email_verified: false }],
    ['a verified address that Google does not host', 'google', { hd: undefined }],
  ])('keeps %s apart from the email account', async (_description, provider, claims) => {
    const email = createEmailAddress();
    const { user } = await signInByEmail(server, email);

    const response = await signIn({ provider, email, claims });

    expect(response.body.user.id).not.toBe(user.id);
    expect(response.body.user.email).toBeNull();
  });

  it('signs a code in to the account that a vouched address created', async () => {
    const email = createEmailAddress();
    const response = await signIn({ provider: 'google', email });

    const { user } = await signInByEmail(server, email);

    expect(user.id).toBe(response.body.user.id);
  });
});

describe("Apple's refresh token", () => {
  function issueAppleCredential(claims) {
    return standIn.issueCredential({ provider: 'apple', email: createEmailAddress(), claims });
  }

  it.each(['app.quayside', 'app.quayside.web'])('is revoked for %s on deletion', async aud => {
    const sub = randomUUID();
    const { body: result } = await submitCredential(await issueAppleCredential({ sub, aud }));

    await server.request(result).delete('/me').expect(204);

    expect(standIn.revokedSubjects).toContain(sub);
  });

  it('survives a repeated request whose authorization code is spent', async () => {
    const sub = randomUUID();
    const credential = await issueAppleCredential({ sub });
    await submitCredential(credential);
    const { body: result } = await submitCredential(credential);

    await server.request(result).delete('/me').expect(204);

    expect(standIn.revokedSubjects).toContain(sub);
  });

  it('is not stored when the authorization code belongs to another subject', async () => {
    const sub = randomUUID();
    const { authorizationCode } = await issueAppleCredential({ sub });
    const credential = { ...(await issueAppleCredential({})), authorizationCode };
    const { body: result } = await submitCredential(credential);

    await server.request(result).delete('/me').expect(204);

    expect(standIn.revokedSubjects).not.toContain(sub);
  });
});

describe('while Apple is unreachable', () => {
  const outage = useServerWithProviders();

  it('deletes the account and logs the failed revocation', async () => {
    const { body: result } = await outage.signIn({
      provider: 'apple',
      email: createEmailAddress(),
    });
    await outage.standIn.close();

    await outage.server.request(result).delete('/me').expect(204);

    expect(outage.server.logEntries).toContainEqual(
      expect.objectContaining({ msg: 'Apple token revocation failed' }),
    );
  });
});
