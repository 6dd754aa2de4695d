import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Makes a production build of the preview. It loads many times faster than Vite's dev server. */
export async function buildPreview() {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'paperwick-preview-'));
  const config = {
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error',
    build: { outDir },
  } as const;
  await build(config);

  /** Serves the build on a free port. */
  async function startServer(apiUrl: string) {
    const server = await preview({
      ...config,
      preview: { port: 0, proxy: { '/v1/': apiUrl, '/dev/': apiUrl } },
    });
    return { url: server.resolvedUrls.local[0], stop: () => server.close() };
  }

  return { startServer, remove: () => rm(outDir, { recursive: true }) };
}
