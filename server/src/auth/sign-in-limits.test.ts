import { expect, it } from 'vitest';
import { recordRequests } from '../../test-utils/rate-limits.js';
import { createEmailAddress } from '../../test-utils/sign-in.js';
import { useTestServer } from '../../test-utils/test-server.js';
import { RateLimitCounter } from '../common/rate-limit.entity.js';

const server = useTestServer();

function requestCodeFrom(clientAddress, email = createEmailAddress()) {
  return server
    .request()
    .post('/auth/email-codes')
    .set('X-Forwarded-For', clientAddress)
    .send({ email });
}

it('sends five of ten codes requested for one address from different IPs', async () => {
  const email = createEmailAddress();

  await Promise.all(
    Array.from({ length: 10 }, (_, index) => requestCodeFrom(`192.0.2.${index}`, email)),
  );

  expect(server.inbox.messages.filter(message => message.to === email)).toHaveLength(5);
});

it('refuses the 21st code of a day and says when to retry', async () => {
  const email = createEmailAddress();
  await recordRequests(server, 'code-email-daily', email, 20);

  const response = await requestCodeFrom('192.0.2.20', email);

  expect(response.body.code).toBe('rate_limited');
  expect(Date.parse(response.body.retryAt)).toBeGreaterThan(Date.now());
});

it('sends codes to a crew of 30 behind one IP', async () => {
  const responses = await Promise.all(
    Array.from({ length: 30 }, () => requestCodeFrom('192.0.2.30')),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(30).fill(204));
});

it('limits codes by IP without affecting another IP', async () => {
  await recordRequests(server, 'code-ip', '192.0.2.40', 300);

  const responses = [await requestCodeFrom('192.0.2.40'), await requestCodeFrom('192.0.2.41')];

  expect(responses.map(({ status }) => status)).toEqual([429, 204]);
});

it('takes the client IP from the trusted proxy hop only', async () => {
  await recordRequests(server, 'code-ip', '192.0.2.50', 300);

  const response = await requestCodeFrom('198.51.100.1, 192.0.2.50');

  expect(response.status).toBe(429);
});

it.each([
  ['/auth/email-sessions', '192.0.2.60', { email: createEmailAddress(), code: '123456' }],
  ['/auth/social-sessions', '192.0.2.61', { provider: 'google', idToken: 'token' }],
])('limits %s by IP', async (path, clientAddress, body) => {
  await recordRequests(server, 'sign-in-ip', clientAddress, 600);

  const response = await server
    .request()
    .post(path)
    .set('X-Forwarded-For', clientAddress)
    .send(body);

  expect(response.body.code).toBe('rate_limited');
});

it('stores no address in the counters', async () => {
  await requestCodeFrom('192.0.2.70');

  const counters = await server.dependencies.dataSource.manager.find(RateLimitCounter);

  expect(counters).not.toEqual([]);
  expect(JSON.stringify(counters)).not.toMatch(/example\.com|192\.0\.2/);
});
