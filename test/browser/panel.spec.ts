import {healthData, record, run, zip} from '../importers/files';
import {
  expect,
  expectAccessible,
  open,
  settled,
  tap,
  test,
} from './support/app';

test.use({viewport: {width: 1280, height: 900}});

const EXPORT = Buffer.from(
  zip({
    'apple_health_export/export.xml': healthData(
      record('StepCount', 4000, 'count'),
      record('BodyMass', 'heavy', 'kg'),
      run({}),
    ),
  }),
);

const choose = (page, name, buffer) =>
  page
    .getByLabel('Drop in a file')
    .setInputFiles({name, buffer, mimeType: 'application/zip'});

test('the panel’s state survives navigation and a reload', async ({page}) => {
  await open(page, '/trends');
  await expectAccessible(page);
  await tap(page, '+1 day');
  await page.getByLabel('Phone is locked').check();
  await page.getByLabel('Deny reading').selectOption('sleep');
  await tap(page, 'Goals', 'tab');
  await expect(page).toHaveURL(/\/goals\?.*now=2027-01-08T18:00/);
  await page.reload();
  await expect(page.getByLabel('Phone is locked')).toBeChecked();
  await expect(page.getByRole('button', {name: 'Grant sleep'})).toBeVisible();

  await page.setViewportSize({width: 390, height: 844});
  await expect(page.getByLabel('Control panel')).toHaveCount(0);
});

test('a dropped file is reported and kept, and a cut one refused', async ({
  page,
}) => {
  await open(page, '/today');
  await choose(page, 'export.zip', EXPORT);
  await expect(page).toHaveURL(/file=export\.zip/);
  await settled(page);
  await page.reload();
  const panel = page.getByLabel('Control panel');
  await expect(panel).toContainText(/Samples loaded\s*1\s*Workouts loaded\s*1/);
  await expect(panel).toContainText('Skipped 1 row');
  await expect(page.getByLabel('Local time')).toHaveValue('2026-06-01T10:00');

  await choose(page, 'cut.zip', EXPORT.subarray(0, 200));
  await expect(page.getByText(/^cut\.zip is .* cut short/)).toBeVisible();
});
