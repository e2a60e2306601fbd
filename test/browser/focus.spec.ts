import {expect, expectAccessible, open, tap, test} from './support/app';
import {findText} from './support/forms';

test('changing focus previews its effect and returns to the new plan', async ({
  page,
}) => {
  await open(page, '/focus', {since: 20});
  await expectAccessible(page);
  await tap(page, 'Adjust your plan');
  await tap(page, /^Change focus/);
  await tap(page, /^Stress/, 'radio');
  await tap(page, 'Fit my plan');
  await expect(findText(page, 'Active energy, each day')).toBeVisible();
  await tap(page, 'Use this plan');
  await expect(
    page.getByRole('heading', {name: 'Stress', exact: true}),
  ).toBeVisible();
  await expect(findText(page, /^heart rate variability/)).toBeVisible();
});

test('a held stepper repeats up to the safety limit', async ({page}) => {
  await open(page, '/focus/change', {focus: 'sleep', persona: 'runner'});
  await tap(page, 'Fit my plan');
  await page.getByRole('button', {name: 'Raise Sleep'}).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', {name: 'Raise Sleep'})).toBeDisabled();
  await expect(findText(page, /^9\sh$/)).toBeVisible();
});

test('reports can be reordered by arrows or by dragging, and reset', async ({
  page,
}) => {
  const firstRow = page.getByRole('button', {name: /^Move .* down/}).first();
  await open(page, '/focus/report-order');
  await expectAccessible(page);
  await tap(page, 'Move Workouts up');
  await expect(firstRow).toHaveAccessibleName('Move Workouts down');

  const top = await page.getByTestId('drag-workouts').boundingBox();
  await page.getByTestId('drag-sleep').hover();
  await page.mouse.down();
  await page.mouse.move(top.x, top.y, {steps: 5});
  await page.mouse.up();
  await expect(firstRow).toHaveAccessibleName('Move Sleep down');

  await tap(page, /^Reset/);
  await expect(firstRow).toHaveAccessibleName('Move Activity down');
});

test('About you is prefilled from the store and keeps a change', async ({
  page,
}) => {
  await open(page, '/settings/about-you');
  await expect(page.getByLabel('Height')).toHaveValue('170');
  await page.getByLabel('Max heart rate').fill('191');
  await tap(page, 'Save');
  await expect(findText(page, 'Your details are saved')).toBeVisible();
  await open(page, '/settings/about-you');
  await expect(page.getByLabel('Max heart rate')).toHaveValue('191');
});
