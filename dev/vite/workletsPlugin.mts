import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = fileURLToPath(new URL('../../node_modules/.cache/worklets/', import.meta.url));

const SCRIPT_ID = /\.(js|tsx?)$/;
const WORKLET_SOURCE =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)|\buseAnimated[A-Z]/;

async function transformWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    configFile: false,
    babelrc: false,
    retainLines: true,
    presets: ['@babel/preset-typescript'],
    plugins: [
      ...(filename.endsWith('.ts') ? [] : ['@babel/plugin-syntax-jsx']),
      'react-native-worklets/plugin',
    ],
  });
  return result?.code ?? code;
}

/** Runs the worklets Babel plugin, as Metro does. Babel dominates the build time, so its output is cached. */
export function createWorkletsPlugin(): Plugin {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: SCRIPT_ID, exclude: /\/\.vite\// }, code: WORKLET_SOURCE },
      async handler(code, id) {
        const cachePath =
          CACHE_DIRECTORY +
          createHash('sha1').update(`${workletsPackage.version}\n${id}\n${code}`).digest('hex');
        if (!existsSync(cachePath)) {
          // The rename keeps a concurrent build from reading a partial file.
          const temporaryPath = `${cachePath}.${process.pid}`;
          writeFileSync(temporaryPath, await transformWorklets(code, id));
          renameSync(temporaryPath, cachePath);
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
