import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: path.join(import.meta.dirname, 'support/globalSetup.js'),
  outputDir: path.join(import.meta.dirname, '../test-results'),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en',
    // No screen may depend on the phone's time zone.
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
