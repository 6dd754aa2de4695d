import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  async guest(app) {
    await app.start();
    await app.page.getByRole('tab', { name: 'Progress' }).click();
  },
};
