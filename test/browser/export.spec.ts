import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {extractPdfPages} from '../support/pdf';
import {readRows, readWorkbook} from '../support/workbook';
import {expect, expectAccessible, open, tap, test} from './support/app';

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download', {timeout: 60_000});
  await tap(page, buttonName);
  return readFile(await (await download).path());
}

test('acceptance 10: three reports make one cover with contents, and every page has its number, report and period', async ({
  page,
}) => {
  await open(page, '/reports', {premium: 1, focus: 'sleep'});
  await tap(page, /^Export/);
  await tap(page, 'Select all');
  await tap(page, 'Select none');
  for (const name of ['Activity', 'Heart', 'Sleep']) {
    await tap(page, name, 'checkbox');
  }
  await tap(page, '30 days', 'radio');
  const pages = await extractPdfPages(await downloadFile(page, 'Share PDF'));

  const titles = pages.map(
    text => text.match(/^(.+?) 9 Dec 2026 to 7 Jan 2027/)?.[1],
  );
  expect([...new Set(titles)]).toEqual([
    'Health reports',
    'Sleep',
    'Heart',
    'Activity',
  ]);
  pages.forEach((text, index) =>
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`),
  );
  expect(pages.filter(text => text.includes('Contents'))).toEqual([pages[0]]);
  const entries = ['Sleep', 'Heart', 'Activity'].map(
    title => `${title} .+ ${titles.indexOf(title) + 1}`,
  );
  expect(pages[0]).toMatch(new RegExp(`Contents ${entries.join(' ')} Daykeel`));
});

test('the screen, PDF, spreadsheet and JSON give the same average', async ({
  page,
}) => {
  await open(page, '/reports/activity', {premium: 1});
  const headline = /([\d,]+)\s*steps\s[^]*?daily average over 6 full days/;
  const readAverage = (text: string) =>
    Number(text.match(headline)[1].replace(',', ''));
  const screenAverage = readAverage(await page.locator('body').innerText());

  await tap(page, /^Export/);
  const [pdfText] = await extractPdfPages(
    await downloadFile(page, 'Share PDF'),
  );
  await tap(page, 'Spreadsheet', 'radio');
  const [headers, stepsRow] = readRows(
    await readWorkbook(await downloadFile(page, 'Share spreadsheet')),
    'Summary',
  );
  await tap(page, 'JSON', 'radio');
  const {reports} = JSON.parse(
    (await downloadFile(page, 'Share JSON')).toString(),
  );
  const fullDays = reports[0].metrics[0].days.filter(
    ({date}) => date < '2027-01-07',
  );

  expect(screenAverage).toBeGreaterThan(1000);
  expect({
    pdf: readAverage(pdfText),
    xlsx: Math.round(stepsRow[headers.indexOf('Average')]),
    json: Math.round(fullDays.reduce((total, {value}) => total + value, 0) / 6),
  }).toEqual({pdf: screenAverage, xlsx: screenAverage, json: screenAverage});
});

test('a free user is led from the export to the Paywall', async ({page}) => {
  await open(page, '/export');
  await expect(page.getByRole('button', {name: 'Share PDF'})).toHaveCount(0);
  await tap(page, 'See Premium');
  await expect(page).toHaveURL(/\/paywall/);
});

test('a full disk shows the cause and keeps what was typed', async ({page}) => {
  await open(page, '/export', {premium: 1, export: 'diskFull'});
  await tap(page, 'JSON', 'radio');
  await page.getByRole('textbox', {name: 'Note'}).fill('Dizzy since May');
  await tap(page, 'Share JSON');
  await expect(page.getByRole('alert')).toContainText('free space');
  await expect(page.getByRole('textbox', {name: 'Note'})).toHaveValue(
    'Dizzy since May',
  );
  await expectAccessible(page);
});

test('ten years of all reports show progress and can be cancelled', async ({
  page,
}) => {
  await open(page, '/export', {premium: 1, persona: 'decade', period: 'all'});
  await tap(page, 'Select all');
  await tap(page, 'Share PDF');
  await expect(
    page.getByRole('progressbar', {name: 'Preparing your file'}),
  ).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await tap(page, 'Cancel');
  await expect(page.getByRole('button', {name: 'Share PDF'})).toBeVisible();
});

test('diagnoses export alone from their screen', async ({page}) => {
  await open(page, '/diagnoses', {premium: 1});
  await expectAccessible(page);
  await tap(page, 'Export diagnoses');
  await tap(page, 'JSON', 'radio');
  const json = JSON.parse((await downloadFile(page, 'Share JSON')).toString());
  expect(json).toMatchObject({
    format: 'daykeel-diagnoses',
    diagnoses: [{name: 'Asthma', origin: 'clinicalRecord'}],
  });
});

test('a chart image is the same on a small dark phone and a large light one', async ({
  page,
}) => {
  const images = [];
  for (const [width, colorScheme] of [
    [320, 'dark'],
    [430, 'light'],
  ] as const) {
    await page.setViewportSize({width, height: 800});
    await page.emulateMedia({colorScheme});
    await open(page, '/reports/sleep');
    await tap(page, 'Share Time asleep as an image');
    images.push(await downloadFile(page, 'Share image'));
  }
  expect(await sharp(images[0]).metadata()).toMatchObject({
    format: 'png',
    width: 1800,
    height: 1200,
  });
  expect(images[0].equals(images[1])).toBe(true);
});

test('a goal is shared as a square or a wide image', async ({page}) => {
  await open(page, '/goals/steps-day', {since: 20});
  await tap(page, /as an image/);
  await expectAccessible(page);
  const square = await sharp(
    await downloadFile(page, 'Share image'),
  ).metadata();
  await tap(page, 'Wide', 'radio');
  const wide = await sharp(await downloadFile(page, 'Share image')).metadata();
  expect([square, wide]).toMatchObject([
    {width: 1080, height: 1080},
    {width: 1920, height: 1080},
  ]);
});
