import {expect, expectAccessible, open, tap, test} from './support/app';

test('the chosen units and week start apply to Today', async ({page}) => {
  await open(page, '/settings/units');
  await tap(page, 'fl oz', 'radio');
  await tap(page, 'Sunday', 'radio');
  await tap(page, 'Back');
  await expect(
    page.getByRole('button', {name: /^Water, \d+ fl oz/}),
  ).toBeVisible();
  await expect(page.getByText('Sun to Wed')).toBeVisible();
});

test('the chosen appearance survives a restart', async ({page}) => {
  await open(page, '/settings');
  await expectAccessible(page);
  await tap(page, 'Appearance');
  await tap(page, 'Dark', 'radio');
  await tap(page, 'Ember', 'radio');
  await expect(page.getByRole('radio', {name: 'Ember'})).toBeChecked();
  await open(page, '/settings/appearance');
  await expect(page.getByText('Ember')).toHaveCSS(
    'color',
    'rgb(255, 147, 155)',
  );
});

test('deleting a renamed tag can be undone', async ({page}) => {
  await open(page, '/settings/tags');
  await tap(page, 'New tag');
  await page.getByRole('textbox', {name: 'Name'}).fill('Choir');
  await tap(page, 'Save');
  await tap(page, 'Rename Choir');
  await page.getByRole('textbox', {name: 'Name'}).fill('Rehearsal');
  await tap(page, 'Save');
  await tap(page, 'Delete Rehearsal');
  await tap(page, /^Delete$/);
  await expect(page.getByText('Rehearsal', {exact: true})).toHaveCount(0);
  await tap(page, 'Undo');
  await expect(page.getByText('Rehearsal', {exact: true})).toBeVisible();
});
