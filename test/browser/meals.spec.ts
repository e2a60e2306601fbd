import {drawBlankImage, drawLabel} from '../support/meals';
import {createEmail, signIn} from './support/account';
import {expect, expectAccessible, open, tap, test} from './support/app';
import {findText} from './support/forms';

const EMPTY_LIST = /What you log appears here/;
const DESCRIPTION = 'What did you eat or drink?';

const createFlags = (overrides = {}) => ({
  persona: 'empty',
  account: createEmail(),
  ...overrides,
});
const getField = (page, name) => page.getByRole('textbox', {name});

async function analysePhoto(page, image) {
  await tap(page, 'Photos');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Library');
  await (
    await chooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await image.jpeg().toBuffer(),
  });
  await expect(findText(page, '1 of 5')).toBeVisible();
  await tap(page, 'Analyse');
}

async function analyseText(page, text) {
  await tap(page, 'Describe');
  await getField(page, DESCRIPTION).fill(text);
  await tap(page, 'Analyse');
}

async function confirmMeal(page) {
  await tap(page, 'Confirm');
  await expect(findText(page, 'You review it before')).toBeVisible();
}

test('acceptance 6: a label photo gives items, and nothing is saved until Confirm', async ({
  page,
}) => {
  const flags = createFlags();
  await open(page, '/log', flags);
  await analysePhoto(page, await drawLabel());
  await expect(findText(page, '35 g · 168 kcal')).toBeVisible({
    timeout: 20_000,
  });
  await expectAccessible(page);

  await open(page, '/log', flags);
  await expect(findText(page, EMPTY_LIST)).toBeVisible();
  await tap(page, 'Finish your meal');
  await tap(page, 'Packaged food');
  await getField(page, 'Amount').fill('70');
  await tap(page, 'Done');
  await expect(findText(page, '70 g · 336 kcal')).toBeVisible();
  await confirmMeal(page);
  await expect(findText(page, '18:00 · 336 kcal')).toBeVisible();
});

test('a photo without a label asks for a line of text', async ({page}) => {
  await open(page, '/log', createFlags());
  await analysePhoto(page, drawBlankImage());
  await expect(page.getByRole('alert')).toContainText('No credit was spent');
  await expectAccessible(page);
  await tap(page, 'Describe the meal');
  await expect(getField(page, DESCRIPTION)).toBeVisible();
});

test('a typed line outlasts signing in', async ({page}) => {
  await open(page, '/log', {persona: 'empty'});
  await analyseText(page, '100 g banana');
  await signIn(page);
  await tap(page, /^Analyse/);
  await expect(findText(page, '100 g · 89 kcal')).toBeVisible();
});

test('Review adds, removes and completes items', async ({page}) => {
  await open(page, '/log', createFlags());
  await analyseText(page, '100 g banana, toast and a zorble');
  await tap(page, 'zorble');
  await getField(page, 'Energy').fill('11');
  await tap(page, 'Done');
  await tap(page, /^Toast/);
  await tap(page, 'Remove');
  await analyseText(page, '200 ml milk');
  await expect(findText(page, /^200 kcal$/)).toBeVisible();
});

test('a saved meal is edited, logged again and deleted', async ({page}) => {
  const entries = findText(page, '18:00 · 178 kcal');
  await open(page, '/log', createFlags());
  await analyseText(page, '100 g banana');
  await confirmMeal(page);
  await tap(page, /^Banana/);
  await tap(page, /^Banana 100 g/);
  await tap(page, '× 2', 'radio');
  await tap(page, 'Done');
  await tap(page, /^Save$/);
  await entries.click();
  await tap(page, 'Log again');
  await confirmMeal(page);
  await expect(entries).toHaveCount(2);
  await entries.first().click();
  await tap(page, 'Delete this meal');
  await expect(entries).toHaveCount(1);
});

test('offline, a meal is entered by hand and opens from Today', async ({
  page,
}) => {
  await open(page, '/log', {persona: 'empty', offline: 1});
  await tap(page, 'Photos');
  await expect(page.getByRole('alert')).toContainText('Needs connection');
  await tap(page, 'Enter by hand');
  await getField(page, 'Name').fill('Stew');
  await getField(page, 'Energy').fill('450');
  await tap(page, 'Done');
  await confirmMeal(page);
  await tap(page, 'Today', 'tab');
  await tap(page, 'Nutrition, 450 kcal');
  await tap(page, /^Edit/);
  await expect(page.getByRole('button', {name: 'Stew 450 kcal'})).toBeVisible();
});

test('a food goal shows in Goals, the Nutrition report and the Lose weight focus', async ({
  page,
}) => {
  const flags = createFlags({focus: 'loseWeight'});
  await open(page, '/log', flags);
  await analyseText(page, '160 g broccoli');
  await confirmMeal(page);
  await open(page, '/goals', flags);
  await tap(page, 'Add a food goal');
  await tap(page, 'Save');
  await expect(findText(page, '2 of 3 servings today')).toBeVisible();
  await expectAccessible(page);
  await open(page, '/focus', flags);
  await expect(findText(page, '2 of 3 servings today')).toBeVisible();
  await open(page, '/reports/nutrition', flags);
  await expect(findText(page, 'More vegetables')).toBeVisible();
});
