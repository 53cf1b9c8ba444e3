import path from 'node:path';
import {expect, test as appTest} from '../support/fixtures.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const SAFE_AREA_INSETS = {
  390: {top: 44, bottom: 24},
  320: {top: 24, bottom: 0},
};
const RENDER_DELAY_MS = 500;
const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

// A browser has no system font scale, so each text is enlarged in place. Icons keep their size.
function scaleFonts(fontScale) {
  for (const element of document.querySelectorAll(
    '[dir="auto"]:not([data-scaled])',
  )) {
    const {fontFamily, fontSize, lineHeight} = window.getComputedStyle(element);
    if (!fontFamily.includes('Icons')) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
    }
  }
}

export const test = appTest.extend({
  /** `captureScreen(name)` waits for skeletons to go, unless `name` ends in `-loading`. */
  captureScreen: async ({page, viewport, t}, use, {project}) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS[viewport.width],
    });

    await use(async name => {
      if (!name.endsWith('-loading')) {
        await expect(
          page.getByRole('progressbar', {name: t('common.loading')}),
        ).toHaveCount(0);
      }
      await page.waitForTimeout(RENDER_DELAY_MS);
      if (FONT_SCALE !== 1) {
        await page.evaluate(scaleFonts, FONT_SCALE);
      }
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    });
  },

  /**
   * Captures a screen that has no data yet: loading, failed and unreachable.
   * Call it before the screen has loaded once. It leaves the app restarted.
   */
  captureRequestStates: async ({app, captureScreen}, use) => {
    await use(async (name, {pathPrefix, openScreen}) => {
      const faults = {
        loading: () => app.stallRequests(pathPrefix),
        error: () => app.failRequests(pathPrefix),
        unreachable: () => app.disconnectNetwork(),
      };
      for (const [state, injectFault] of Object.entries(faults)) {
        await injectFault();
        await app.restartApp();
        await openScreen();
        await captureScreen(`${name}-${state}`);
      }
      await app.restoreNetwork();
      await app.restartApp();
    });
  },
});
