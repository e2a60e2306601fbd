import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/node/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/playwright',
  globalSetup: './test/browser/support/serve.ts',
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  // A test that passes on its retry is listed as flaky.
  retries: 1,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: {width: 390, height: 844},
    timezoneId: 'Europe/Berlin',
    locale: 'en-GB',
    actionTimeout: 20_000,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: findChromium(),
      // Chromium otherwise preloads two address bar pages for every test.
      args: [
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI',
      ],
    },
  },
});
