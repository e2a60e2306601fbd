import {
  expect,
  expectAccessible,
  open,
  settled,
  tap,
  test,
} from './support/app';

const EMPTY_LIST = /What you log appears here/;

const openLog = (page, flags = {}) =>
  open(page, '/log', {persona: 'empty', ...flags});
const getField = (page, name) => page.getByRole('textbox', {name});
const getButton = (page, name) => page.getByRole('button', {name});
const tapTile = (page, name) =>
  getButton(page, new RegExp(`^${name}`))
    .first()
    .click();
const tapSave = page => tap(page, /^Save$/);

test('acceptance 7: blood pressure 300/80 shows an error and saves nothing', async ({
  page,
}) => {
  await openLog(page);
  await tapTile(page, 'Pressure');
  await getField(page, 'Systolic').click();
  await page.keyboard.type('300/80');
  await tapSave(page);
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a value from 60 mmHg to 260 mmHg.',
  );
  await expect(getField(page, 'Systolic')).toHaveValue('300');
  await expect(getField(page, 'Diastolic')).toHaveValue('80');
  await page.reload();
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
});

test('a glass of water takes two taps, and Undo removes it', async ({page}) => {
  await openLog(page);
  await tapTile(page, 'Water');
  await tap(page, /^250 mL/);
  await expect(getButton(page, 'Water 250 mL today')).toBeVisible();
  await tap(page, 'Undo');
  await expect(getButton(page, 'Water None today')).toBeVisible();
  await expectAccessible(page);
});

test('a double tap on Save makes one entry', async ({page}) => {
  await openLog(page, {region: 'DE'});
  await tapTile(page, 'Weight');
  await getField(page, 'Weight').fill('72,4');
  await getButton(page, /^Save$/).evaluate(button => {
    button.click();
    button.click();
  });
  await expect(page.getByText('Saved: Weight 72,4 kg')).toBeVisible();
  await expect(getButton(page, /Weight 72,4 kg 18:0/)).toHaveCount(1);
});

test('an entry can be edited onto an earlier day, and deleted there', async ({
  page,
}) => {
  await openLog(page, {platform: 'android'});
  await tapTile(page, 'Caffeine');
  await tap(page, /^Coffee/);
  // A key press, because the toast slides over this row and can intercept a click.
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', {name: '95 mg caffeine'}).press('Enter');
  await getField(page, 'Amount').fill('120');
  await tap(page, 'Date: Today');
  await page.getByLabel('Date', {exact: true}).fill('2027-01-05');
  await tapSave(page);
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
  await tap(page, 'Your entries');
  await expect(page.getByRole('heading', {name: 'Tue 5 Jan'})).toBeVisible();
  await tap(page, '120 mg caffeine');
  await tap(page, 'Delete');
  await expect(page.getByText('Nothing logged this month')).toBeVisible();
});

test('closing a sheet with typed text asks first', async ({page}) => {
  await openLog(page);
  await tapTile(page, 'Medication');
  await getField(page, 'Medicine').fill('Ibuprofen');
  await tap(page, 'Close');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await tap(page, 'Cancel');
  await expect(getField(page, 'Medicine')).toHaveValue('Ibuprofen');
});

test('severe chest pain is saved and points to help', async ({page}) => {
  await openLog(page);
  await tapTile(page, 'Symptom');
  await getField(page, 'Search').fill('chest');
  await tap(page, 'Chest tightness or pain');
  await tap(page, 'Severe', 'radio');
  await getField(page, 'Duration').fill('20 min');
  await getField(page, 'Note').fill('On the stairs');
  await expectAccessible(page);
  await tapSave(page);
  await expect(page.getByRole('alert')).toContainText(
    'call emergency services',
  );
  await openLog(page);
  await expect(
    getButton(page, 'Severe · 20 min · On the stairs'),
  ).toBeVisible();
});

test('a mood check-in on Android is in the history after a restart', async ({
  page,
}) => {
  await open(page, '/mood', {persona: 'empty', platform: 'android'});
  await tap(page, 'Check in');
  await tap(page, 'The whole day', 'radio');
  await tap(page, 'Raise mood');
  await tap(page, 'Grateful', 'checkbox');
  await tap(page, 'Family', 'checkbox');
  await expectAccessible(page);
  await tapSave(page);
  await expect(page.getByText('Saved: Slightly pleasant day')).toBeVisible();
  await page.reload();
  await expect(
    getButton(page, /Slightly pleasant day .* Grateful · Family/),
  ).toBeVisible();
});

test('a PHQ-9 result shows its score and answers, and no way to edit', async ({
  page,
}) => {
  await open(page, '/mood');
  await tap(page, 'PHQ-9');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('of 27').first()).toBeVisible();
  await expect(
    sheet.getByText(
      /^(Not at all|Several days|More than half the days|Nearly every day)$/,
    ),
  ).toHaveCount(9);
  await expect(sheet.getByRole('button')).toHaveAccessibleName('Close');
});

test('Hearing shows the share of the week’s allowance and both sound levels', async ({
  page,
}) => {
  await open(page, '/hearing');
  await expect(
    page.getByRole('img', {name: /^\d+\.\d% of the week’s allowance used/}),
  ).toBeVisible();
  await expect(
    page.getByRole('img', {
      name: /^(Headphone|Surrounding) sound, 1 to 7 Jan: from/,
    }),
  ).toHaveCount(2);
  await expectAccessible(page);
});

test('a saved journal restores on another phone', async ({page}) => {
  await open(page, '/log/dose', {persona: 'empty'});
  await getField(page, 'Medicine').fill('Ibuprofen');
  await tapSave(page);
  await expect(page.getByText('Saved: Ibuprofen')).toBeVisible();
  await open(page, '/journal', {persona: 'empty'});
  const download = page.waitForEvent('download');
  await tap(page, 'Save to a file');
  const path = await (await download).path();

  await open(page, '/journal', {persona: 'sparse', platform: 'android'});
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Restore from a file');
  await (await chooser).setFiles(path);
  await expect(page.getByText('1 entry restored')).toBeVisible();
  await openLog(page, {persona: 'sparse', platform: 'android'});
  await settled(page);
  await expect(getButton(page, /Ibuprofen .* Taken/)).toBeVisible();
});
