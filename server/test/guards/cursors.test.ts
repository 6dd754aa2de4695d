import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/http/cursor.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const id = randomUUID();

describe.each([
  ['/v1/news', (time: string) => ({ publishedAt: time, id })],
  ['/v1/feedback', (time: string) => [time, id]],
  ['/v1/mock/trades', (time: string) => [0, time, id]],
])('the cursor of %s', (path, createSortKey) => {
  it.each([
    [3, 200],
    [200, 400],
  ])('with %i fractional digits answers %i', async (digitCount, expectedStatus) => {
    const cursor = encodeCursor(createSortKey(`2027-01-01T00:00:00.${'1'.repeat(digitCount)}Z`));
    const user = await server.createUser();
    expect((await user.get(`${path}?cursor=${cursor}`)).status).toBe(expectedStatus);
  });
});
