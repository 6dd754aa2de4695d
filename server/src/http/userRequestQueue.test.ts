import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createUserRequestQueue, REQUEST_CLASSES, type RequestClass } from './userRequestQueue.js';

it.each<[RequestClass, number]>([
  ['read', 4],
  ['expensiveRead', 1],
  ['longPoll', 10],
])('starts, of 10 requests of class %s, %i at once', async (requestClass, expectedCount) => {
  const queue = createUserRequestQueue();
  const run = vi.fn(() => new Promise(() => undefined));
  for (let index = 0; index < 10; index++) void queue.runRequest('user', requestClass, run);
  await setImmediate();
  expect(run).toHaveBeenCalledTimes(expectedCount);
});

it('frees the slots of requests that fail', async () => {
  const queue = createUserRequestQueue();
  await Promise.allSettled(
    Array.from({ length: REQUEST_CLASSES.read.maxRequestCount }, () =>
      queue.runRequest('user', 'read', () => Promise.reject(new Error())),
    ),
  );
  expect(await queue.runRequest('user', 'read', () => 'result')).toBe('result');
});
