import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createUploadQueue } from './uploadQueue.js';

const LARGE_BYTES = 20e6;

/** Submits uploads that never finish, and returns the user ids of those that have started. */
async function listStartedUploads(uploads: [userId: string, sizeBytes: number][]) {
  const { runUpload } = createUploadQueue();
  const startedUserIds: string[] = [];
  for (const [userId, sizeBytes] of uploads)
    void runUpload(userId, sizeBytes, () => new Promise(() => startedUserIds.push(userId)));
  await setImmediate();
  return startedUserIds;
}

it("starts one upload of a user at a time, without delaying another user's", async () => {
  expect(
    await listStartedUploads([
      ['ada', LARGE_BYTES],
      ['ada', LARGE_BYTES],
      ['noor', LARGE_BYTES],
    ]),
  ).toEqual(['ada', 'noor']);
});

it('starts two large uploads at a time, and a small one beside them', async () => {
  expect(
    await listStartedUploads([
      ['ada', LARGE_BYTES],
      ['noor', LARGE_BYTES],
      ['deniz', LARGE_BYTES],
      ['kim', 500],
    ]),
  ).toEqual(['ada', 'noor', 'kim']);
});

it('refuses an upload when 50 are waiting', async () => {
  const { runUpload } = createUploadQueue();
  for (let index = 0; index < 52; index += 1)
    void runUpload(`user${index}`, LARGE_BYTES, () => new Promise(() => undefined));
  await setImmediate();
  await expect(runUpload('ada', LARGE_BYTES, () => Promise.resolve())).rejects.toThrow(
    '503 service_unavailable',
  );
});
