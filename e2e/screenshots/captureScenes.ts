import { loadScenes, sceneTest as test } from '../support/scenes';

const { languages, themes, widths, height, scale, fontScale } = JSON.parse(process.env.SCREENSHOT_OPTIONS);
const fileSuffix = fontScale === 1 ? '' : `.x${fontScale}`;
// react-native-web ignores allowFontScaling, which the tab bar's labels set to false.
const fontScaleCss = `html { text-size-adjust: ${fontScale * 100}% } [data-testid='tab-bar'] { text-size-adjust: 100% }`;

test.use({ viewport: { width: widths[0], height }, sceneScale: scale });

for (const scene of loadScenes()) {
  test(scene.name, async ({ app, page }) => {
    await scene.open(app);
    await page.addStyleTag({ content: fontScaleCss });
    for (const width of widths) {
      await page.setViewportSize({ width, height });
      for (const language of languages) {
        const defects = await page.evaluate((language) => window.preview.auditText(language), language);
        for (const theme of themes) {
          await page.evaluate((theme) => window.preview.setTheme(theme), theme);
          await page.evaluate(() => window.preview.waitForImages());
          const path = `screenshots/${scene.name}.${language}.${width}.${theme}${fileSuffix}.png`;
          await page.screenshot({ path });
          console.log([path, ...defects].join('\n  '));
        }
      }
    }
  });
}
