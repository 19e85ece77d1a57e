import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { type IdentityStandIn, startIdentityStandIn } from '../dev/identity-stand-in.js';
import { type TestServer, useTestServer } from './test-server.js';

export function createEmailAddress(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

/** Requests a sign-in code and reads it from the inbox. */
export async function requestCode(server: TestServer, email: string) {
  await server.request().post('/auth/email-codes').send({ email }).expect(204);
  return server.inbox.messages[0].text.match(/\d{6}/)[0];
}

export function submitCode(server: TestServer, email: string, code: string) {
  return server.request().post('/auth/email-sessions').send({ email, code });
}

export async function signInByEmail(server: TestServer, email: string) {
  const response = await submitCode(server, email, await requestCode(server, email)).expect(200);
  return response.body;
}

/** Runs a test server whose Apple and Google settings point at an identity stand-in. */
export function useServerWithProviders(environment = {}) {
  const standIn = {} as IdentityStandIn;
  const server = useTestServer(async () => {
    Object.assign(standIn, await startIdentityStandIn());
    return { ...standIn.environment, ...environment };
  });
  afterAll(() => standIn.close());

  const submitCredential = (credential: object) =>
    server.request().post('/auth/social-sessions').send(credential);
  const signIn = async (request: Parameters<IdentityStandIn['issueCredential']>[0]) =>
    submitCredential(await standIn.issueCredential(request));
  return { server, standIn, submitCredential, signIn };
}
