import { LANGUAGES } from '../src/i18n/languages';
import { expect, test } from './support/fixtures';
import { loadScenes } from './support/scenes';

const WIDTHS = [390, 320];
// Taller than a phone, so that most of a scrolling screen is on screen, where overlap can be hit-tested.
const HEIGHT = 1200;

test.use({ viewport: { width: WIDTHS[0], height: HEIGHT } });

for (const scene of loadScenes()) {
  test(`${scene.name} is translated and fits in every language`, async ({ app, page }) => {
    await scene.open(app);

    const defects = [];
    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height: HEIGHT });
      for (const language of LANGUAGES) {
        const descriptions = await page.evaluate((language) => window.preview.auditText(language), language);
        defects.push(...descriptions.map((description) => `${language} at ${width}: ${description}`));
      }
    }
    expect(defects).toEqual([]);
  });
}
