import { expect, it, vi } from 'vitest';
import { deleteAccount } from '../../src/features/accounts/deleteAccount.js';
import { useTestServer } from '../support/useTestServer.js';
import { createExampleRequests } from './exampleRequests.js';
import { operations, sendOperation } from './operations.js';
import { createOwnerRecords } from './ownerRecords.js';

const server = useTestServer();
const writeOperations = operations.filter(({ isPrivate, method }) => isPrivate && method !== 'get');

it('no write fails with a 5xx when its user is deleted after authentication', async () => {
  const { ids } = await createOwnerRecords(server);
  const examples = createExampleRequests(ids, server.clock.now());
  const consumeLimit = vi.spyOn(server.dependencies.rateLimiter, 'consume');
  const failedOperationIds = [];
  for (const operation of writeOperations) {
    const user = await server.createUser();
    // The write limit is consumed between authentication and the route's handler.
    consumeLimit.mockImplementationOnce(() => deleteAccount(server.dependencies, user.id));
    const request = examples[operation.operationId] ?? {};
    const response = await sendOperation(server.url, operation, request, await user.getAccessToken());
    expect((await user.get('/v1/me')).status, operation.operationId).toBe(401);
    if (response.status >= 500) failedOperationIds.push(operation.operationId);
  }
  expect(failedOperationIds).toEqual([]);
});
