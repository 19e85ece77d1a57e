import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { operations, useRouteFixtures } from '../test-utils/route-fixture.js';

const { server, callOperation, createFixture, sharedFixture } = useRouteFixtures();

const JSON_TYPE = { 'Content-Type': 'application/json' };
const OVERSIZED_JSON = JSON.stringify({ padding: 'x'.repeat(6 * 1024 * 1024) });

const MALFORMED_BODIES = {
  truncated: { rawBody: '{"name":', headers: JSON_TYPE },
  'null literal': { rawBody: 'null', headers: JSON_TYPE },
  array: { rawBody: '[]', headers: JSON_TYPE },
  'deeply nested': { rawBody: '['.repeat(20_000) + ']'.repeat(20_000), headers: JSON_TYPE },
  'form-encoded': { rawBody: 'name=x' },
  'unknown charset': { rawBody: '{}', headers: { 'Content-Type': 'application/json; charset=x' } },
  'corrupt gzip': { rawBody: '{}', headers: { ...JSON_TYPE, 'Content-Encoding': 'gzip' } },
  absent: {},
};

const OVERSIZED_BODIES = {
  plain: { rawBody: OVERSIZED_JSON, headers: JSON_TYPE },
  gzip: {
    rawBody: gzipSync(OVERSIZED_JSON),
    headers: { ...JSON_TYPE, 'Content-Encoding': 'gzip' },
  },
};

const BAD_PATH_SEGMENTS = [
  '7',
  'null',
  '%00',
  '%E0%A4%A',
  "'%20OR%201=1",
  '..%2F..%2Fa',
  'x'.repeat(4000),
];

const EXTREME_TIMES = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2026-03-10T07:00:00+23:59',
  '2026-02-30T00:00:00Z',
];
const EXTREME_NUMBERS = [-1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324];
const EXTREME_TEXTS = [
  '',
  ' ',
  'a\0b',
  '%_\\\'"{}',
  '\u0301',
  '🍋',
  'x'.repeat(5000),
  ...EXTREME_TIMES,
];
const FIELD_VALUES = [
  undefined,
  null,
  true,
  [],
  [null],
  {},
  '\ud800',
  ...EXTREME_NUMBERS,
  ...EXTREME_TEXTS,
];
const QUERY_VALUES = [
  undefined,
  ['1', '2'],
  'NaN',
  'Infinity',
  ...EXTREME_NUMBERS,
  ...EXTREME_TEXTS,
];
const HEADER_VALUES = [
  '',
  'x',
  '-1',
  '1.5',
  '9'.repeat(30),
  'bytes=9-0',
  `bytes=${'9'.repeat(30)}-`,
];

/** Returns the key path of every property and element in `value`, at any depth. */
function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map(keyPath => [key, ...keyPath]),
  ]);
}

function replaceValue(container, [key, ...remainingKeys], value) {
  const child =
    remainingKeys.length > 0 ? replaceValue(container[key], remainingKeys, value) : value;
  return Object.assign(Array.isArray(container) ? [...container] : { ...container }, {
    [key]: child,
  });
}

/** The AI quota would otherwise answer 429 before a value reaches the code under test. */
async function resetDailyUsage(user = {}) {
  await server.dependencies.dataSource.query('DELETE FROM daily_usage WHERE user_id = $1', [
    user.id,
  ]);
}

function listOperationsWith(inputPart) {
  const emptyFixture = { ids: {}, owner: {}, emailCode: {}, credential: {} };
  return operations.filter(operation => operation.buildInput?.(emptyFixture)[inputPart]);
}

async function listStatuses(operation, alterations) {
  const statuses = [];
  for (const [description, alterInput] of alterations) {
    const response = await callOperation(operation, sharedFixture, sharedFixture.owner, alterInput);
    statuses.push({ description, status: response.status });
  }
  return statuses;
}

function listBodyReplacements(bodies) {
  return Object.entries(bodies).map(([name, body]) => [
    name,
    ({ params }) => ({ params, ...body }),
  ]);
}

describe.each(listOperationsWith('body'))('$operationId', operation => {
  it('answers 400 to a malformed body', async () => {
    const statuses = await listStatuses(operation, listBodyReplacements(MALFORMED_BODIES));

    expect(statuses.filter(({ status }) => status !== 400)).toEqual([]);
  });

  it('answers 413 to an oversized body', async () => {
    const statuses = await listStatuses(operation, listBodyReplacements(OVERSIZED_BODIES));

    expect(statuses.filter(({ status }) => status !== 413)).toEqual([]);
  });
});

it.each(operations.filter(({ path }) => path.includes('{')))(
  '$operationId answers 400 to a malformed path parameter',
  async operation => {
    const alterations = [...operation.path.matchAll(/\{(\w+)\}/g)].flatMap(([, name]) =>
      BAD_PATH_SEGMENTS.map(segment => [
        `${name}=${segment}`,
        input => replaceValue(input, ['params', name], segment),
      ]),
    );

    const statuses = await listStatuses(operation, alterations);

    expect(statuses.filter(({ status }) => status !== 400)).toEqual([]);
  },
);

describe.each([
  ['body', FIELD_VALUES],
  ['query', QUERY_VALUES],
  ['headers', HEADER_VALUES],
])('an extreme value in the %s', (inputPart, values) => {
  it.each(listOperationsWith(inputPart))('gives $operationId no server error', async operation => {
    const fixture = await createFixture(operation);
    const failures = [];

    for (const keyPath of listKeyPaths(operation.buildInput(fixture)[inputPart])) {
      await resetDailyUsage(fixture.owner);
      for (const value of values) {
        const { status } = await callOperation(operation, fixture, fixture.owner, input =>
          replaceValue(input, [inputPart, ...keyPath], value),
        );
        if (status >= 500) {
          failures.push({ keyPath, value, status });
        }
      }
    }

    expect(failures).toEqual([]);
  });
});

it('answers 404 in the error format to an unknown route', async () => {
  const response = await server.request().get('/unknown');

  expect(response.body.code).toBe('not_found');
});
