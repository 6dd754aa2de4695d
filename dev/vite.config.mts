import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './vite/workletsPlugin.mts';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const apiUrl = `http://127.0.0.1:${process.env.PORT || 4000}`;

// The libraries' own web builds come first, and some ship JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  return {
    root: resolvePath('.'),
    cacheDir: resolvePath('../node_modules/.vite'),
    clearScreen: false,
    define,
    plugins: [createWorkletsPlugin()],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        transform: { define },
      },
    },
    server: {
      host: '127.0.0.1',
      port: Number(process.env.PREVIEW_PORT || 5173),
      strictPort: true,
      proxy: { '/v1/': apiUrl, '/dev/': apiUrl },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: [resolvePath('index.html'), resolvePath('app.html')],
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
