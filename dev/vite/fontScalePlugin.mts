import { fileURLToPath } from 'node:url';
import { normalizePath, type Plugin } from 'vite';

const resolvePath = (path: string) => normalizePath(fileURLToPath(new URL(path, import.meta.url)));

const APP_SOURCE_DIRECTORY = resolvePath('../../src/');
const SCALED_MODULE_PATH = resolvePath('../preview/scaledReactNative.tsx');

/** Resolves the app's imports of react-native to a module that applies `fontScale` as a phone does. */
export function createFontScalePlugin(fontScale: number): Plugin {
  return {
    name: 'font-scale',
    enforce: 'pre',
    config: () => ({ define: { __FONT_SCALE__: String(fontScale) } }),
    // The alias of react-native is applied before any plugin.
    resolveId: (source, importer) =>
      source === 'react-native-web' && importer?.startsWith(APP_SOURCE_DIRECTORY) ? SCALED_MODULE_PATH : null,
  };
}
