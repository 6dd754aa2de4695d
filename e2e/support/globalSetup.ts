import { startApiServer } from './apiServer';
import { startPreviewServer } from './previewServer';

/** E2E_PREVIEW_URL reuses a running preview and the API behind it; E2E_API_URL reuses a running API only. */
export default async function setUpServers() {
  if (process.env.E2E_PREVIEW_URL) return undefined;

  const apiServer = process.env.E2E_API_URL ? { url: process.env.E2E_API_URL } : await startApiServer();
  try {
    const previewServer = await startPreviewServer(apiServer.url);
    process.env.E2E_PREVIEW_URL = previewServer.url;
    return () => Promise.all([previewServer.stop(), apiServer.stop?.()]);
  } catch (error) {
    await apiServer.stop?.();
    throw error;
  }
}
