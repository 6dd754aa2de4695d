import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/http/cursor.js';
import { DEFAULT_RATE_LIMITS } from '../../src/http/rateLimits.js';
import { routes } from '../../src/routes.js';
import { useTestServer } from '../support/useTestServer.js';
import { createExampleRequests } from './exampleRequests.js';
import { operations, sendOperation } from './operations.js';
import { createOwnerRecords } from './ownerRecords.js';

const UNUSUAL_VALUES = [
  ...[
    '',
    ' ',
    'NaN',
    'Infinity',
    '1e400',
    '-1',
    '0',
    '9'.repeat(20),
    '9'.repeat(400),
    '0.00000000000000000001',
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    "'; -- & | ! :*\\",
    '__proto__',
  ],
  ...[null, true, -1, 1.5, 1e308, Number.MAX_SAFE_INTEGER, [], [null], ['a', 'b'], {}],
  ...[[], ['\0', '\0'], [1e308, 1e308], ['0000-01-01T00:00:00Z', -1]].map(encodeCursor),
  ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), {
    seed: 1,
    numRuns: 6,
  }),
];

const rateLimits = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((name) => [
    name,
    { requestCount: 1e6, windowSeconds: 60, isShared: false },
  ]),
);
const server = useTestServer(() => ({ rateLimits }));
let examples;
let accessToken;

beforeEach(async () => {
  const { ids } = await createOwnerRecords(server);
  examples = createExampleRequests(ids, server.clock.now());
  accessToken = await (await server.createUser()).getAccessToken();
});

/** The operation's example once per field, with that field set to `value`. */
function replaceEachField(operation, value) {
  const example = examples[operation.operationId] ?? {};
  const fieldNames = {
    params: Object.keys(example.params ?? {}),
    query: operation.queryNames,
    body: Object.keys(example.body ?? {}),
  };
  return Object.entries(fieldNames).flatMap(([part, names]) =>
    names.map((name) => ({
      operation,
      name,
      request: { ...example, [part]: { ...example[part], [name]: value } },
    })),
  );
}

const replaceEachBody = (body) =>
  operations
    .filter((operation) => operation.hasBody)
    .map((operation) => ({ operation, name: 'body', request: { ...examples[operation.operationId], body } }));

async function findUnexpectedResponses(cases, isExpected) {
  const descriptions = [];
  for (const { operation, name, request } of cases) {
    const response = await sendOperation(server.url, operation, request, accessToken);
    if (!isExpected(response))
      descriptions.push(
        `${operation.operationId} ${name}: ${response.status} for ${JSON.stringify(request).slice(0, 300)}`,
      );
  }
  return descriptions;
}

// An `unauthorized` refusal would mean that the input was never validated.
const isClearRefusal = ({ status, body }) =>
  status >= 400 && status < 500 && body.code !== 'unauthorized' && /^\p{Lu}.* /u.test(body.message);

describe('every operation', () => {
  it('refuses a NUL character in any field', async () => {
    const cases = operations.flatMap((operation) => replaceEachField(operation, 'a\0b'));
    expect(await findUnexpectedResponses(cases, isClearRefusal)).toEqual([]);
  });

  it('refuses a body field of the wrong type', async () => {
    const cases = operations
      .flatMap((operation) => replaceEachField(operation, [[{}]]))
      .filter(({ name, request }) => name in (request.body ?? {}));
    expect(await findUnexpectedResponses(cases, isClearRefusal)).toEqual([]);
  });

  it.each([
    ['is not JSON', '{"a":'],
    ['is nested 10,000 levels deep', '['.repeat(10_000) + ']'.repeat(10_000)],
  ])('refuses a body that %s', async (_description, body) => {
    expect(await findUnexpectedResponses(replaceEachBody(body), isClearRefusal)).toEqual([]);
  });

  it('refuses a body above the largest limit as too large', async () => {
    const maxBodyBytes = Math.max(...routes.map((route) => route.maxBodyBytes ?? 0));
    const cases = replaceEachBody(JSON.stringify({ padding: 'x'.repeat(maxBodyBytes) }));
    expect(
      await findUnexpectedResponses(cases, (response) => response.status === 413 && isClearRefusal(response)),
    ).toEqual([]);
  });

  it('accepts or clearly refuses an unusual value in any field', { timeout: 240_000 }, async () => {
    const cases = operations.flatMap((operation) =>
      UNUSUAL_VALUES.flatMap((value) => replaceEachField(operation, value)),
    );
    expect(
      await findUnexpectedResponses(cases, (response) => response.ok || isClearRefusal(response)),
    ).toEqual([]);
  });
});
