import { afterAll, afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { startAiStandIn } from '../../dev/ai-stand-in/ai-stand-in.js';
import { createSubstitutesPrompt } from '../substitutes/substitutes-prompt.js';
import { createAiClient } from './ai-client.js';

const SHORT_DEADLINE_MS = 300;

const standIn = await startAiStandIn();
const prompt = createSubstitutesPrompt({ ingredient: 'saffron', excludedIngredients: [] });

function generateOutput({ settings = {}, deadlineMs = undefined as number | undefined } = {}) {
  const client = createAiClient({ ...standIn.environment, ...settings }, deadlineMs);
  return client?.generate(prompt, new AbortController().signal);
}

beforeEach(() => {
  standIn.setMode('normal');
  standIn.requests.length = 0;
});
afterEach(() => vi.unstubAllEnvs());
afterAll(() => standIn.close());

it('requests structured output from the configured model', async () => {
  await generateOutput({ settings: { AI_MODEL: 'configured-model' } });

  expect(standIn.requests[0]?.body).toMatchObject({
    model: 'configured-model',
    output_config: { format: { type: 'json_schema', schema: { required: ['suggestions'] } } },
  });
});

it('names the model that answered', async () => {
  const reply = await generateOutput({ settings: { AI_MODEL: 'configured-model' } });

  expect(reply?.model).toBe('development-stand-in');
});

it.each([
  ['refusal', 'refusal'],
  ['truncated', 'truncated'],
  ['malformed', 'malformed_output'],
  ['too_few_suggestions', 'malformed_output'],
  ['overloaded', 'overloaded'],
  ['rate_limited', 'rate_limited'],
  ['bad_key', 'bad_key'],
] as const)('classifies mode %s as %s', async (mode, reason) => {
  standIn.setMode(mode);

  await expect(generateOutput()).rejects.toMatchObject({ reason });
});

it.each(['timeout', 'long_retry_after'] as const)('ends mode %s at the deadline', async mode => {
  standIn.setMode(mode);

  const reply = generateOutput({ deadlineMs: SHORT_DEADLINE_MS });

  await expect(reply).rejects.toMatchObject({ reason: 'timeout' });
});

it('sets a deadline of 20 seconds by default', async () => {
  const createTimeoutSignal = vi.spyOn(AbortSignal, 'timeout');
  onTestFinished(() => createTimeoutSignal.mockRestore());

  await generateOutput();

  expect(createTimeoutSignal).toHaveBeenCalledWith(20_000);
});

it('classifies a closed port as unreachable', async () => {
  const closedStandIn = await startAiStandIn();
  await closedStandIn.close();

  const reply = generateOutput({ settings: closedStandIn.environment });

  await expect(reply).rejects.toMatchObject({ reason: 'unreachable' });
});

it('retries after an overload', async () => {
  standIn.setMode('overloaded');
  const reply = generateOutput();
  await expect.poll(() => standIn.requests.length, { timeout: 10_000 }).toBeGreaterThan(0);

  standIn.setMode('normal');

  expect((await reply)?.output.suggestions).toHaveLength(4);
});

it('stays off when only ANTHROPIC_API_KEY is set', () => {
  vi.stubEnv('ANTHROPIC_API_KEY', 'machine-key');

  expect(createAiClient({ ...standIn.environment, AI_API_KEY: undefined })).toBeNull();
});

it('ignores ANTHROPIC_* variables', async () => {
  vi.stubEnv('ANTHROPIC_API_KEY', 'machine-key');
  vi.stubEnv('ANTHROPIC_AUTH_TOKEN', 'machine-token');
  vi.stubEnv('ANTHROPIC_PROFILE', 'machine-profile');
  vi.stubEnv('ANTHROPIC_BASE_URL', `${standIn.environment.AI_BASE_URL}/machine`);
  vi.stubEnv('ANTHROPIC_CUSTOM_HEADERS', 'Authorization: Bearer machine-key\nX-Team: machine-team');

  await generateOutput();

  expect(JSON.stringify(standIn.requests[0]?.headers)).not.toContain('machine');
});
