import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { AppDriver } from './AppDriver';

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

/** Each scene starts the app in English, opens one state of one screen, and resolves once that state is visible. */
export type Scenes = Record<string, (app: AppDriver) => Promise<unknown>>;

/** Returns the `scenes` export of every file in e2e/scenes, each named `<file>-<key>`. */
export function loadScenes() {
  return readdirSync(SCENES_DIRECTORY).flatMap((fileName) => {
    const { scenes }: { scenes: Scenes } = createRequire(__filename)(path.join(SCENES_DIRECTORY, fileName));
    return Object.entries(scenes).map(([key, open]) => ({
      name: `${path.parse(fileName).name}-${key}`,
      open,
    }));
  });
}
