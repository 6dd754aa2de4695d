import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Serves a production build of the preview on a free port. It loads many times faster than Vite's dev server. */
export async function startPreviewServer(apiUrl: string) {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'paperwick-preview-'));
  const config = {
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error',
    build: { outDir },
  } as const;

  await build(config);
  const server = await preview({
    ...config,
    preview: { port: 0, proxy: { '/v1/': apiUrl, '/dev/': apiUrl } },
  });
  return {
    url: server.resolvedUrls.local[0],
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
