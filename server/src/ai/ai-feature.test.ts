import { expect, it } from 'vitest';
import { createUser } from '../../test-utils/accounts.js';
import { useAiServer } from '../../test-utils/ai-server.js';
import { recordRequests } from '../../test-utils/rate-limits.js';

const POLL_OPTIONS = { timeout: 10_000 };

const { server, standIn } = await useAiServer();

function requestSubstitutes(user: { token: string }) {
  return server.request(user).post('/substitutes').send({ ingredient: 'Guest cake' });
}

async function disconnectDuringModelCall(user: { token: string }) {
  standIn.setMode('timeout');
  const request = requestSubstitutes(user);
  const completion = Promise.allSettled([request]);
  await expect.poll(() => standIn.requests, POLL_OPTIONS).toHaveLength(1);
  request.abort();
  await completion;
}

it.each([
  ['refusal', 'refusal'],
  ['truncated', 'truncated'],
  ['malformed', 'malformed_output'],
  ['overloaded', 'overloaded'],
  ['bad_key', 'bad_key'],
] as const)('logs mode %s with the reason %s', async (mode, reason) => {
  standIn.setMode(mode);

  await requestSubstitutes(await createUser(server));

  expect(server.logEntries).toContainEqual(
    expect.objectContaining({ feature: 'substitutes', reason }),
  );
});

it("keeps the key, the chef's text and the output out of the log", async () => {
  standIn.setMode('malformed');

  await requestSubstitutes(await createUser(server));

  expect(JSON.stringify(server.logEntries)).not.toMatch(/stand-in-|Guest cake|This reply/);
});

it('aborts the model call when the app disconnects', async () => {
  await disconnectDuringModelCall(await createUser(server));

  await expect.poll(() => standIn.requests[0]?.isAborted, POLL_OPTIONS).toBe(true);
});

it('uses no quota for a cancelled request', async () => {
  const user = await createUser(server);
  await disconnectDuringModelCall(user);
  await expect
    .poll(() => server.logEntries, POLL_OPTIONS)
    .toContainEqual(expect.objectContaining({ reason: 'cancelled' }));

  const response = await server.request(user).get('/substitutes');

  expect(response.body.quota.remainingCount).toBe(30);
});

it('caps attempts, including failed ones, at 500 a day', async () => {
  const user = await createUser(server);
  standIn.setMode('refusal');
  await recordRequests(server, 'ai-attempts', user.id, 499);
  await requestSubstitutes(user);

  const response = await requestSubstitutes(user);

  expect(response.body.code).toBe('rate_limited');
  expect(standIn.requests).toHaveLength(1);
});
