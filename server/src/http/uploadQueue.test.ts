import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createUploadQueue } from './uploadQueue.js';

const LARGE_BYTES = 20e6;

it('starts one large upload at a time, and smaller ones beside it', async () => {
  const { runUpload } = createUploadQueue();
  const startedSizes: number[] = [];
  for (const sizeBytes of [20e6, 21e6, 5e6, 500])
    void runUpload(sizeBytes, () => new Promise(() => startedSizes.push(sizeBytes)));
  await setImmediate();
  expect(startedSizes).toEqual([20e6, 5e6, 500]);
});

it('refuses an upload when 50 are waiting', async () => {
  const { runUpload } = createUploadQueue();
  for (let index = 0; index < 51; index += 1) void runUpload(LARGE_BYTES, () => new Promise(() => undefined));
  await expect(runUpload(LARGE_BYTES, () => Promise.resolve())).rejects.toThrow('503 service_unavailable');
});
