import {expect, expectAccessible, open, tap, test} from './support/app';

const openAs = (page, persona, path, flags = {}) =>
  open(page, path, {persona, focus: 'womensHealth', ...flags});
const findText = (page, text) =>
  page.getByText(text).filter({visible: true}).first();

async function chooseDate(page, label, date) {
  await tap(page, `${label}:`);
  await page.getByLabel(label, {exact: true}).fill(date);
}

async function addPastPeriod(page, start) {
  await tap(page, /^Add a past period/);
  await chooseDate(page, 'First day', start);
  await tap(page, /^Save$/);
}

test('acceptance 12: one logged period shows "Log more cycles"', async ({
  page,
}) => {
  await openAs(page, 'empty', '/cycle');
  await addPastPeriod(page, '2027-01-02');
  await expect(
    page.getByRole('button', {name: 'Saturday 2 January, Period'}),
  ).toBeVisible();
  await expect(findText(page, 'Log more cycles')).toBeVisible();
});

test('a second period gives a prediction window', async ({page}) => {
  await openAs(page, 'empty', '/cycle');
  await addPastPeriod(page, '2026-11-30');
  await addPastPeriod(page, '2026-12-28');
  await expect(findText(page, 'Likely 20 to 30 Jan')).toBeVisible();
});

test('a day entry reads back after a reload on Android', async ({page}) => {
  await openAs(page, 'empty', '/cycle', {platform: 'android'});
  const choices = [
    'Heavy',
    'Headache',
    'Cervical mucus: Creamy',
    'Pregnancy test: Negative',
  ];
  await tap(page, /^Log today/);
  for (const name of choices) {
    await tap(page, name, 'checkbox');
  }
  await tap(page, 'Save');
  await expect(findText(page, 'Saved for 7 Jan')).toBeVisible();
  await openAs(page, 'empty', '/cycle/day/2027-01-07', {platform: 'android'});
  for (const name of choices) {
    await expect(page.getByRole('checkbox', {name})).toBeChecked();
  }
});

test('leaving an edited day asks first', async ({page}) => {
  await openAs(page, 'empty', '/cycle/day/2027-01-07');
  await tap(page, 'Light', 'checkbox');
  await tap(page, 'Back');
  await expect(findText(page, 'Discard your changes?')).toBeVisible();
});

test('a positive test leads to pregnancy mode', async ({page}) => {
  await openAs(page, 'empty', '/cycle');
  await tap(page, /^Log today/);
  await tap(page, 'Pregnancy test: Positive', 'checkbox');
  await tap(page, 'Save');
  await tap(page, 'Set up pregnancy mode');
  await chooseDate(page, 'First day of your last period', '2026-12-01');
  await tap(page, 'Turn on pregnancy mode');
  await expect(findText(page, '5 weeks, 2 days')).toBeVisible();
});

test('turning pregnancy mode on retires a weight-loss goal', async ({page}) => {
  await openAs(page, 'cycle', '/cycle', {focus: 'loseWeight'});
  await tap(page, /^Pregnancy/, 'switch');
  await tap(page, 'Turn on pregnancy mode');
  await expect(
    findText(page, 'Your weight-loss goal is retired'),
  ).toBeVisible();
});

test('ending a pregnancy returns to Cycle with the mode off', async ({
  page,
}) => {
  await openAs(page, 'pregnant', '/pregnancy');
  await tap(page, 'End pregnancy mode');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'End pregnancy mode'})
    .click();
  await expect(
    page.getByRole('switch', {name: 'Pregnancy Off'}),
  ).not.toBeChecked();
});

test('spotting in the menopause stage points to a clinician', async ({
  page,
}) => {
  await openAs(page, 'menopause', '/menopause');
  await tap(page, /^Menopause$/, 'radio');
  await tap(page, 'Log today');
  await tap(page, 'Spotting', 'checkbox');
  await tap(page, 'Save');
  await expect(
    findText(page, 'Have this checked by a clinician'),
  ).toBeVisible();
});

test('a pumping session joins the day’s list', async ({page}) => {
  await openAs(page, 'empty', '/lactation');
  await tap(page, 'Start tracking');
  await tap(page, 'Save');
  await tap(page, 'Log pumping');
  await page.getByLabel('Amount').fill('90');
  await tap(page, 'Save');
  await expect(findText(page, 'Both · 90 mL')).toBeVisible();
});

test('the women’s health screens have no serious accessibility finding', async ({
  page,
}) => {
  for (const [persona, path] of [
    ['cycle', '/cycle'],
    ['cycle', '/cycle/day/2026-12-27'],
    ['pregnant', '/pregnancy'],
    ['menopause', '/menopause'],
  ]) {
    await openAs(page, persona, path);
    await expectAccessible(page);
  }
});
