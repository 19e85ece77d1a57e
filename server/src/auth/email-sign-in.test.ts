import { describe, expect, it } from 'vitest';
import {
  createEmailAddress,
  requestCode,
  signInByEmail,
  submitCode,
} from '../../test-utils/sign-in.js';
import { useTestServer } from '../../test-utils/test-server.js';
import { EmailCode } from './email-code.entity.js';

const server = useTestServer();

async function createPendingSignIn() {
  const email = createEmailAddress();
  const code = await requestCode(server, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function submitConcurrently(requestCount, email, code) {
  return Promise.all(Array.from({ length: requestCount }, () => submitCode(server, email, code)));
}

describe('POST /auth/email-codes', () => {
  it('mails the code as text and HTML', async () => {
    const { email, code } = await createPendingSignIn();

    expect(server.inbox.messages[0]).toMatchObject({
      to: email,
      subject: `${code} is your Quayside sign-in code`,
      text: expect.stringContaining('10 minutes'),
      html: expect.stringContaining(`>${code}<`),
    });
  });

  it('stores a hash that expires in 10 minutes', async () => {
    const { email, code } = await createPendingSignIn();

    const stored = await server.dependencies.dataSource.manager.findOneBy(EmailCode, { email });

    expect(stored.codeHash).not.toContain(code);
    expect((stored.expiresAt - Date.now()) / 60_000).toBeCloseTo(10, 0);
  });

  it.each(['', 'chef', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
    'rejects the address %j',
    async email => {
      const response = await server.request().post('/auth/email-codes').send({ email });

      expect(response.body.fieldErrors).toHaveProperty('email');
    },
  );
});

describe('POST /auth/email-sessions', () => {
  it('returns a token that authenticates the new user', async () => {
    const result = await signInByEmail(server, createEmailAddress());

    const response = await server.request(result).get('/me');

    expect(response.body).toEqual(result.user);
  });

  it.each([
    ['marie.dubois+crew', 'Marie Dubois'],
    ['20451', 'Chef'],
    ['x'.repeat(60), `X${'x'.repeat(39)}`],
  ])('derives a provisional display name from %s', async (localPart, displayName) => {
    const { user } = await signInByEmail(server, `${localPart}@names.example.com`);

    expect(user).toMatchObject({ displayName, isProfileComplete: false, fleetId: null });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const email = createEmailAddress();
    const first = await signInByEmail(server, email);

    const second = await signInByEmail(server, ` ${email.toUpperCase()} `);

    expect(second.user.id).toBe(first.user.id);
  });

  it('ignores spaces and invisible characters in a pasted code', async () => {
    const { email, code } = await createPendingSignIn();

    const response = await submitCode(
      server,
      email,
      `\u200e${code.slice(0, 3)} ${code.slice(3)}\n`,
    );

    expect(response.status).toBe(200);
  });

  it.each(['12345', '1234567', 'abcdef'])('rejects the malformed code %s', async code => {
    const response = await submitCode(server, createEmailAddress(), code);

    expect(response.body.fieldErrors).toHaveProperty('code');
  });

  it('rejects a wrong code', async () => {
    const { email, wrongCode } = await createPendingSignIn();

    const response = await submitCode(server, email, wrongCode);

    expect(response.body.code).toBe('code_incorrect');
  });

  it('rejects an expired code', async () => {
    const { email, code } = await createPendingSignIn();
    const expiresAt = new Date(Date.now() - 1);
    await server.dependencies.dataSource.manager.update(EmailCode, { email }, { expiresAt });

    const response = await submitCode(server, email, code);

    expect(response.body.code).toBe('code_expired');
  });

  it('rejects a code that was sent to another address', async () => {
    const { code } = await createPendingSignIn();

    const response = await submitCode(server, createEmailAddress(), code);

    expect(response.status).toBe(400);
  });

  it('rejects a code that a resend replaced', async () => {
    const { email, code } = await createPendingSignIn();
    await requestCode(server, email);

    const response = await submitCode(server, email, code);

    expect(response.body.code).toBe('code_incorrect');
  });

  it('accepts a code once among concurrent requests', async () => {
    const { email, code } = await createPendingSignIn();

    const responses = await submitConcurrently(8, email, code);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(400)]);
  });

  it('accepts the right code on the fifth attempt', async () => {
    const { email, code, wrongCode } = await createPendingSignIn();
    await submitConcurrently(4, email, wrongCode);

    const response = await submitCode(server, email, code);

    expect(response.status).toBe(200);
  });

  it('rejects the right code after five wrong attempts', async () => {
    const { email, code, wrongCode } = await createPendingSignIn();
    await submitConcurrently(5, email, wrongCode);

    const response = await submitCode(server, email, code);

    expect(response.body.code).toBe('code_attempts_exhausted');
  });

  it('compares only five of twenty concurrent attempts', async () => {
    const { email, wrongCode } = await createPendingSignIn();

    const responses = await submitConcurrently(20, email, wrongCode);

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  });

  it('accepts a new code after the attempts ran out', async () => {
    const { email, wrongCode } = await createPendingSignIn();
    await submitConcurrently(5, email, wrongCode);

    const { user } = await signInByEmail(server, email);

    expect(user.email).toBe(email);
  });

  it('logs no address, code or token', async () => {
    const { email, code } = await createPendingSignIn();
    const { body: result } = await submitCode(server, email, code);
    await server.request(result).get('/me');

    const log = JSON.stringify(server.logEntries);

    expect(log).toContain('/auth/email-sessions');
    expect(log).not.toMatch(new RegExp(`${email}|${result.token}|\\b${code}\\b`));
  });
});
