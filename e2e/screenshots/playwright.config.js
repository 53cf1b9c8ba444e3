import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config.js';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 640},
];

export default defineConfig(baseConfig, {
  testMatch: '*.screens.js',
  timeout: 240_000,
  projects: ['en', 'id'].flatMap(locale =>
    VIEWPORTS.map(viewport => ({
      name: `${locale}-${viewport.width}`,
      use: {locale, viewport, deviceScaleFactor: 2, reducedMotion: 'reduce'},
    })),
  ),
});
