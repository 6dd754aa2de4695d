import { loadScenes, sceneTest as test } from '../support/scenes';

const { languages, widths, height, scale } = JSON.parse(process.env.SCREENSHOT_OPTIONS);

test.use({ viewport: { width: widths[0], height }, sceneScale: scale });

for (const scene of loadScenes()) {
  test(scene.name, async ({ app, page }) => {
    await scene.open(app);
    for (const width of widths) {
      await page.setViewportSize({ width, height });
      for (const language of languages) {
        const defects = await page.evaluate((language) => window.preview.auditText(language), language);
        await page.evaluate(() => window.preview.waitForImages());
        const path = `screenshots/${scene.name}.${language}.${width}.png`;
        await page.screenshot({ path });
        console.log([path, ...defects].join('\n  '));
      }
    }
  });
}
