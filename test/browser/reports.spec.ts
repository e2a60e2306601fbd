import {expect, expectAccessible, open, tap, test} from './support/app';

const getPaywall = page => page.getByRole('heading', {name: 'Daykeel Premium'});

test('acceptance 2: a free user who taps 3 months on Trends sees the Paywall', async ({
  page,
}) => {
  await open(page, '/trends');
  await tap(page, '3 months', 'radio');
  await expect(getPaywall(page)).toBeVisible();
});

test('a link to a longer period opens the Paywall, over the last 7 days', async ({
  page,
}) => {
  await open(page, '/reports/activity', {period: '1y'});
  await expect(getPaywall(page)).toBeVisible();
  await tap(page, /^(Back|Close)$/);
  await expect(page.getByText('1 to 7 Jan 2027')).toBeVisible();
});

test('a free user who pages back sees the Paywall', async ({page}) => {
  await open(page, '/reports/heart');
  await tap(page, 'Earlier');
  await expect(getPaywall(page)).toBeVisible();
});

test('a link to an earlier day shows the lock instead of its readings', async ({
  page,
}) => {
  await open(page, '/readings/steps/2026-12-01');
  await expect(page.getByRole('button', {name: /Premium/})).toBeVisible();
  await expect(page.getByText(/\d+ records/)).toHaveCount(0);
});

test('a subscriber’s period carries from Trends into a report, which pages back', async ({
  page,
}) => {
  await open(page, '/trends', {premium: 1});
  await tap(page, '30 days', 'radio');
  await tap(page, /^Steps/);
  await tap(page, 'Earlier');
  await expect(page.getByText('9 Nov 2026 to 8 Dec 2026')).toBeVisible();
});

test('the list follows the focus and is accessible', async ({page}) => {
  await open(page, '/reports', {focus: 'loseWeight'});
  const reports = page.getByRole('button', {
    name: /^(Activity|Nutrition|Body Measurements)/,
  });
  await expect(reports).toHaveText([
    /^Body Measurements/,
    /^Nutrition/,
    /^Activity/,
  ]);
  await expectAccessible(page);
});

test('touching a night leads to its hypnogram and sources', async ({page}) => {
  await open(page, '/reports/sleep');
  await expectAccessible(page);
  await page
    .getByRole('img', {name: /^Time asleep/})
    .click({position: {x: 20, y: 80}});
  await tap(page, 'Fri 1 Jan in detail');
  await expect(page.getByRole('heading', {name: 'Main sleep'})).toBeVisible();
  await expect(page.getByText('Watch', {exact: true}).first()).toBeVisible();
});

test('an own entry is edited from its day, which then shows the change', async ({
  page,
}) => {
  await open(page, '/reports/body', {persona: 'empty'});
  await tap(page, 'Log weight');
  await page.getByRole('textbox').first().fill('72.4');
  await tap(page, 'Save');
  await tap(page, 'Today in detail');
  await tap(page, /^72\.4 kg/);
  await page.getByRole('textbox').first().fill('71.4');
  await tap(page, 'Save');
  await expect(page.getByRole('button', {name: /^71\.4 kg/})).toBeVisible();
});

test('a refused read on iOS shows no figure and offers Settings', async ({
  page,
}) => {
  await open(page, '/reports/sleep', {deny: 'sleep'});
  await expect(page.getByRole('heading', {name: 'No data yet'})).toBeVisible();
  await expect(
    page.getByRole('link', {name: 'Allow access in Settings'}),
  ).toBeVisible();
});
