import { LANGUAGES } from '../src/i18n/languages';
import { expect } from './support/fixtures';
import { loadScenes, sceneTest as test } from './support/scenes';

const WIDTHS = [390, 320];
// Taller than a phone, so that most of a scrolling screen is on screen, where overlap can be hit-tested.
const HEIGHT = 1200;

test.use({ viewport: { width: WIDTHS[0], height: HEIGHT } });

// A loading state shows a skeleton and a part of the loaded state's text.
const scenes = loadScenes().filter(({ name }) => !/loading/i.test(name));

for (const scene of scenes) {
  test(`${scene.name} is translated and fits in every language`, async ({ app, page }) => {
    await scene.open(app);
    // They would render again on each change of language.
    await page.evaluate(() => window.preview.unmountCoveredScreens());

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
