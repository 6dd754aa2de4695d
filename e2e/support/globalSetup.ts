import type { FullConfig } from '@playwright/test';
import { startApiServer } from './apiServer';
import { buildPreview } from './previewServer';
import { setPreviewUrl } from './previewUrls';

/**
 * Starts a server for each worker, so that the prices that one pins never reach another.
 * E2E_PREVIEW_URL reuses a running preview and the API behind it; E2E_API_URL reuses a running API only.
 */
export default async function setUpServers({ workers }: FullConfig) {
  if (process.env.E2E_PREVIEW_URL) return undefined;

  const stopFunctions: (() => Promise<void>)[] = [];
  async function tearDown() {
    for (const stop of stopFunctions.reverse()) await stop();
  }

  async function startApi() {
    const apiServer = await startApiServer();
    stopFunctions.push(apiServer.stop);
    return apiServer.url;
  }

  async function startWorkerServers(parallelIndex: number) {
    const apiUrl = process.env.E2E_API_URL || (await startApi());
    const previewServer = await (await previewBuildPromise).startServer(apiUrl);
    stopFunctions.push(previewServer.stop);
    setPreviewUrl(parallelIndex, previewServer.url);
  }

  // The API servers seed their databases while the preview is built.
  const previewBuildPromise = buildPreview();
  const results = await Promise.allSettled([
    previewBuildPromise.then(({ remove }) => stopFunctions.push(remove)),
    ...Array.from({ length: workers }, (_, parallelIndex) => startWorkerServers(parallelIndex)),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (!failure) return tearDown;
  await tearDown();
  throw failure.reason;
}
