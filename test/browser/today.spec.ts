import {expect, expectAccessible, open, tap, test} from './support/app';

const getBand = (page, name) =>
  page.getByRole('group', {name: 'Timeline'}).getByRole('button', {name});

/** Presses the track of a band at a time of day. */
async function pressTrack(page, bandId, hour) {
  const track = page.getByTestId(`track-${bandId}`);
  const {width, height} = await track.boundingBox();
  await track.click({position: {x: (width * hour) / 24, y: height / 2}});
}

test('pressing a band opens the item at that time, and steps to the next', async ({
  page,
}) => {
  await open(page, '/today');
  await expectAccessible(page);
  await pressTrack(page, 'activity', 12.25);
  await expect(page.getByText('12:00 to 12:30')).toBeVisible();
  await tap(page, 'Later');
  await expect(page.getByText('12:30 to 13:00')).toBeVisible();
  await expectAccessible(page);
});

test('a free user can go back six days, and the seventh opens the Paywall', async ({
  page,
}) => {
  await open(page, '/today');
  await tap(page, 'Previous week');
  await tap(page, 'Friday 1 January', 'radio');
  await expect(page.getByText('Fri 1 Jan')).toBeVisible();
  await tap(page, 'Thursday 31 December', 'radio');
  await expect(
    page.getByRole('heading', {name: 'Daykeel Premium'}),
  ).toBeVisible();
});

test('an entry logged from a band can be opened for editing', async ({
  page,
}) => {
  await open(page, '/today');
  await getBand(page, 'Water').click();
  await tap(page, 'Log water');
  await page.getByRole('textbox', {name: 'Amount'}).fill('330');
  await tap(page, 'Save');
  await getBand(page, 'Water').click();
  await tap(page, 'Edit this entry');
  await expect(page.getByRole('textbox', {name: 'Amount'})).toHaveValue('330');
});

test('tagging sick leave offers a break', async ({page}) => {
  await open(page, '/today');
  await tap(page, 'Add tag');
  await tap(page, 'Sick leave', 'checkbox');
  await tap(page, 'Done');
  await tap(page, /Add a break/, 'link');
  await expect(page.getByRole('radio', {name: 'Ill'})).toBeChecked();
});

test('a denied band links to Settings while the others work', async ({
  page,
}) => {
  await open(page, '/today', {platform: 'android', deny: 'sleep'});
  await expect(
    page.getByRole('link', {name: 'Allow access in Settings'}).first(),
  ).toBeVisible();
  await expect(getBand(page, 'Sleep')).toContainText('—');
  await expect(getBand(page, 'Activity')).toContainText(/\d steps/);
});
