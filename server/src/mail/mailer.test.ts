import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createUser } from '../../test-utils/accounts.js';
import { createEmailAddress, signInByEmail } from '../../test-utils/sign-in.js';
import { startTcpProxy } from '../../test-utils/tcp-proxy.js';
import { useTestServer } from '../../test-utils/test-server.js';

function requestCode(server) {
  return server.request().post('/auth/email-codes').send({ email: createEmailAddress() });
}

describe('during an SMTP outage', () => {
  let proxy;
  const server = useTestServer(async () => {
    proxy = await startTcpProxy(server.inbox.smtpUrl);
    return { SMTP_URL: proxy.url, SUPPORT_EMAIL: 'support@example.com' };
  });
  afterEach(() => proxy.resume());
  afterAll(() => proxy.stop());

  it('reports mail_failed and logs the cause', async () => {
    await proxy.stop();

    const response = await requestCode(server);

    expect(response.body.code).toBe('mail_failed');
    expect(server.logEntries.at(-1).err.message).toContain('ECONNREFUSED');
  });

  it('signs users in again once the server is back', async () => {
    await proxy.stop();
    await requestCode(server);
    await proxy.resume();

    const result = await signInByEmail(server, createEmailAddress());

    expect(result).toHaveProperty('token');
  });

  it('mails a report when its request is repeated', async () => {
    const user = await createUser(server);
    const report = { topic: 'problem', message: 'The map is blank.' };
    await proxy.stop();
    await server.request(user).post('/reports').send(report).expect(502);
    await proxy.resume();

    await server.request(user).post('/reports').send(report).expect(204);

    expect(server.inbox.messages[0].text).toContain(report.message);
  });
});

describe('with the default SMTP_REQUIRE_TLS', () => {
  const server = useTestServer(() => ({ SMTP_REQUIRE_TLS: undefined }));

  it('sends no code to a server without TLS', async () => {
    const response = await requestCode(server);

    expect(response.body.code).toBe('mail_failed');
    expect(server.inbox.messages).toEqual([]);
  });
});
