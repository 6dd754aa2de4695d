import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Makes a production build of the preview. It loads many times faster than Vite's dev server. */
export async function buildPreview(checkoutDirectory = path.join(__dirname, '../..')) {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'paperwick-preview-'));
  const config = {
    configFile: path.join(checkoutDirectory, 'dev/vite.config.mts'),
    // The default loader writes a temporary file into the checkout.
    configLoader: 'runner',
    logLevel: 'error',
    build: { outDir },
  } as const;
  await build(config);

  /** Serves the build on a free port. */
  async function startServer(apiUrl: string) {
    const server = await preview({
      configFile: false,
      logLevel: 'error',
      build: { outDir },
      preview: { host: '127.0.0.1', port: 0, proxy: { '/v1/': apiUrl, '/dev/': apiUrl } },
    });
    return { url: server.resolvedUrls.local[0], stop: () => server.close() };
  }

  return { startServer, remove: () => rm(outDir, { recursive: true }) };
}
