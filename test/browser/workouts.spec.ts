import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {createPersona} from '../../dev/personas';
import {measureEndClearanceM, parseGpxPoints} from '../support/routes';
import {
  expect,
  expectAccessible,
  open,
  settled,
  tap,
  test,
} from './support/app';

const ZONE = 'Europe/Berlin';
const persona = createPersona('everyday', {zone: ZONE, anchor: '2027-01-07'});
const workouts = persona.workouts({
  start: Date.parse('2027-01-01'),
  end: Date.parse('2027-01-07'),
});
const walk = workouts.find(({sport}) => sport === 'walk');
const run = workouts.find(({sport}) => sport === 'run');
const RUN_PATH = `/workouts/2027-01-05/${run.id}`;

const formatClock = (time: number) =>
  new Date(time).toLocaleTimeString('en-GB', {
    timeZone: ZONE,
    timeStyle: 'short',
  });
const getPins = (page: Page) => page.getByRole('button', {name: /^Map pin/});

async function raiseTrim(page: Page, stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    await tap(page, /^Raise/);
  }
}

async function shareFile(page: Page) {
  const download = page.waitForEvent('download');
  await tap(page, /^Share$/);
  return readFile(await (await download).path());
}

test('acceptance 4: a walk exported as GPX with a 500 m trim keeps 500 m from its true ends', async ({
  page,
}) => {
  await open(page, '/workouts');
  await page
    .getByRole('button', {name: /Morning walk/})
    .first()
    .click();
  await tap(page, 'Export');
  await tap(page, 'GPX', 'radio');
  await raiseTrim(page, 6);
  await expect(page.getByText('at least 500 m', {exact: true})).toBeVisible();

  const points = parseGpxPoints(String(await shareFile(page)));
  const route = persona.route(walk.id);
  expect(points.length).toBeGreaterThan(100);
  expect(
    Math.min(...points.map(point => measureEndClearanceM(point, route))),
  ).toBeGreaterThanOrEqual(500);
});

test('acceptance 5: two photos taken during a run appear as two pins with their times', async ({
  page,
}) => {
  await open(page, '/workouts');
  await page
    .getByRole('button', {name: /Evening run/})
    .first()
    .click();

  const times = persona.captures(run).map(({takenAt}) => formatClock(takenAt));
  expect(times).toHaveLength(2);
  await expect(getPins(page)).toHaveText(times);
  await settled(page);
  await expectAccessible(page);
  await getPins(page).last().click();
  await expect(
    page.getByRole('heading', {name: `Photo at ${times[1]}`}),
  ).toBeVisible();
});

test('the list filters by sport', async ({page}) => {
  await open(page, '/workouts');
  await expectAccessible(page);
  await tap(page, 'Walk', 'radio');
  await expect(page.getByRole('button', {name: /walk/}).first()).toBeVisible();
  await expect(page.getByRole('button', {name: /run/})).toHaveCount(0);
});

test('an older workout opens the Paywall without premium', async ({page}) => {
  await open(page, '/workouts');
  await page
    .getByRole('button', {name: /29 Dec/})
    .first()
    .click();
  await expect(
    page.getByRole('heading', {name: 'Daykeel Premium'}),
  ).toBeVisible();
});

test('touching the heart rate chart also reads out the pace', async ({
  page,
}) => {
  await open(page, RUN_PATH);
  await expect(page.getByText(/\/km average$/)).toBeVisible();
  await tap(page, /^Heart rate over/, 'img');
  await expect(page.getByText(/^\d+ bpm at \d\.\d km$/)).toBeVisible();
  await expect(page.getByText(/\/km average$/)).toBeHidden();
});

test('selecting more photos under limited access adds their pins', async ({
  page,
}) => {
  await open(page, RUN_PATH, {photos: 'limited'});
  await expect(getPins(page)).toHaveCount(0);
  await tap(page, /Select more/, 'link');
  await expect(getPins(page)).toHaveCount(2);
});

test('a chosen trim applies to the detail map', async ({page}) => {
  await open(page, RUN_PATH);
  await tap(page, 'Export');
  await raiseTrim(page, 2);
  await tap(page, 'Back');
  await expect(page.getByText(/At least 300 m around/)).toBeVisible();
});

test('a story is shared at 1080 × 1920 without metadata', async ({page}) => {
  await open(page, `${RUN_PATH}/export`);
  await tap(page, 'Memory image', 'radio');
  await tap(page, 'Story', 'radio');
  await settled(page);
  await expectAccessible(page);
  const {width, height, exif, xmp} = await sharp(
    await shareFile(page),
  ).metadata();
  expect({width, height, exif, xmp}).toEqual({width: 1080, height: 1920});
});

test('a failed export says so and offers Retry', async ({page}) => {
  await open(page, `${RUN_PATH}/export`, {export: 'diskFull'});
  await tap(page, 'CSV', 'radio');
  await tap(page, /^Share$/);
  await expect(page.getByRole('alert')).toContainText(/space|storage/);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeEnabled();
});
