import {mkdirSync} from 'node:fs';
import {chromium} from '@playwright/test';
import sharp from 'sharp';
import config from '../playwright.config';
import {open, settled} from './browser/support/app';
import startServers from './browser/support/serve';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const DEFAULT_FLAGS = {focus: 'sleep', since: 40, premium: 1};
const SCREENSHOTS = [
  {name: 'today', path: '/today'},
  {name: 'focus', path: '/focus'},
  {name: 'report', path: '/reports/sleep', colorScheme: 'dark'},
  {
    name: 'workout',
    path: '/workouts',
    flags: {persona: 'runner', focus: 'sport'},
    buttonName: /run.*Sun 3 Jan/,
  },
];

async function captureScreenshot(browser, screenshot) {
  const {name, path, flags, colorScheme, buttonName} = screenshot;
  const page = await browser.newPage({
    baseURL: process.env.PREVIEW_URL,
    viewport: config.use.viewport,
    timezoneId: config.use.timezoneId,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    colorScheme,
  });
  await open(page, path, {...DEFAULT_FLAGS, ...flags});
  if (buttonName) {
    await page.getByRole('button', {name: buttonName}).click();
    await settled(page);
  }
  await sharp(await page.screenshot())
    .webp({quality: 88})
    .toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
  await page.close();
}

async function captureScreenshots() {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const stopServers = await startServers();
  const browser = await chromium.launch(config.use.launchOptions);
  try {
    for (const screenshot of SCREENSHOTS) {
      await captureScreenshot(browser, screenshot);
    }
  } finally {
    await browser.close();
    await stopServers?.();
  }
}

captureScreenshots();
