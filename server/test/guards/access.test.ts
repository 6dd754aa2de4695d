import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer.js';
import { createExampleRequests } from './exampleRequests.js';
import { operations, sendOperation } from './operations.js';
import { createOwnerRecords } from './ownerRecords.js';

// Any user's request may change these: they hold counts, not one user's records.
const SHARED_COUNTER_TABLES = ['league_free_slots', 'rate_limit_counters'];

const server = useTestServer();
const privateOperations = operations.filter((operation) => operation.isPrivate);

async function selectAllRows() {
  const { pool } = server.dependencies;
  const tables = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [SHARED_COUNTER_TABLES],
  );
  const selects = tables.rows.map(
    ({ tablename }) => `SELECT '${tablename}' || record::text AS text FROM "${tablename}" record`,
  );
  return (await pool.query(selects.join(' UNION ALL '))).rows.map((row) => row.text);
}

/** Sends every private operation with the owner's ids, each as a new user, and collects what `inspect` reports. */
async function inspectRequestsOfOtherUsers(ids, inspect) {
  const examples = createExampleRequests(ids, server.clock.now());
  const findings = [];
  for (const operation of privateOperations) {
    const otherUser = await server.createUser();
    await otherUser.put('/v1/push/device', { token: otherUser.id, platform: 'ios' });
    const response = await sendOperation(
      server.url,
      operation,
      examples[operation.operationId] ?? {},
      await otherUser.getAccessToken(),
    );
    // A request that fails validation or crashes would prove nothing about access.
    expect([400, 401, 500], operation.operationId).not.toContain(response.status);
    findings.push(...(await inspect(response)).map((finding) => `${operation.operationId}: ${finding}`));
  }
  return findings;
}

it('has an example request for every operation that takes input', () => {
  const operationIds = operations
    .filter((operation) => operation.hasInput)
    .map((operation) => operation.operationId);
  expect(Object.keys(createExampleRequests({}, new Date())).sort()).toEqual(operationIds.sort());
});

describe('every private operation', () => {
  it.each([
    ['no token', undefined],
    ['an invalid token', 'not.a.token'],
  ])('answers 401 to %s', async (_description, accessToken) => {
    for (const operation of privateOperations) {
      const response = await sendOperation(server.url, operation, {}, accessToken);
      expect(response, operation.operationId).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    }
  });

  it("returns nothing from another user's records", async () => {
    const { ids, secrets } = await createOwnerRecords(server);
    const findLeaks = (response) => secrets.filter((secret) => response.text.includes(secret));
    expect(await inspectRequestsOfOtherUsers(ids, findLeaks)).toEqual([]);
  });

  it("changes none of another user's records", async () => {
    const { ids } = await createOwnerRecords(server);
    const originalRows = await selectAllRows();
    async function findChangedRows() {
      const currentRows = new Set(await selectAllRows());
      return originalRows.filter((row) => !currentRows.has(row));
    }
    expect(await inspectRequestsOfOtherUsers(ids, findChangedRows)).toEqual([]);
  });
});
