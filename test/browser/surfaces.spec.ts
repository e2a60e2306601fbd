import {expect, expectAccessible, open, tap, test} from './support/app';

const getApp = page => page.locator('#root');
const getGroup = (page, name) => page.getByRole('group', {name});
const expectScreen = (page, name) =>
  expect(
    getApp(page).getByRole('heading', {name, exact: true}).first(),
  ).toBeVisible();

test('an unknown or malformed link opens Today and nothing else', async ({
  page,
}) => {
  for (const path of [
    '/nowhere',
    '/reports/other',
    '/workouts/2027-13-01/a/export',
  ]) {
    await open(page, path, {persona: 'empty'});
    await expectScreen(page, 'Today');
    await expect(page).toHaveURL(/\/today\?/);
  }
});

test('a notification setting is kept after a restart', async ({page}) => {
  await open(page, '/settings');
  await tap(page, /^Notifications/);
  await tap(page, /^Keep them discreet/, 'switch');
  await expect(page.getByText('Your period may start today')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(
    page.getByRole('switch', {name: /^Keep them discreet/}),
  ).not.toBeChecked();
});

test('notification settings ask for the missing permission', async ({page}) => {
  await open(page, '/settings/notifications', {notifications: 'askable'});
  await tap(page, 'Allow notifications');
  await expect(page.getByText('Notifications are off')).toBeHidden();
});

test('a listed phrase can be tried, and leads on to the workout', async ({
  page,
}) => {
  await open(page, '/settings/widgets', {persona: 'runner'});
  await expectAccessible(page);
  await tap(page, /Read my last workout in Daykeel/);
  await expect(page.getByText(/run yesterday: \d+ minutes/)).toBeVisible();
  await tap(page, 'See details');
  await expect(page.getByRole('heading', {name: 'Splits'})).toBeVisible();
});

test.describe('in the panel', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test('a delivered notification opens its screen', async ({page}) => {
    await open(page, '/log', {now: '2027-01-11T09:30', since: 14});
    await expect(page.getByLabel('Scheduled notifications')).toContainText(
      '11 Jan, 10:00',
    );
    await tap(page, '+1 hour');
    await getGroup(page, 'Lock screen')
      .getByText('Your weekly check-in')
      .click();
    await expect(page).toHaveURL(/\/focus\?/);
  });

  test('the live activity appears at its hour and survives a restart', async ({
    page,
  }) => {
    await open(page, '/log', {now: '2027-01-07T16:00'});
    const activity = getGroup(page, 'Lock screen').getByText(/^Synced/);
    await expect(page.getByLabel('Scheduled notifications')).toContainText(
      'Live activity 7 Jan, 17:00',
    );
    await expect(activity).toBeHidden();
    await tap(page, '+1 hour');
    await expect(activity).toHaveText('Synced 7 Jan, 17:00');
    await page.reload();
    await expect(activity).toBeVisible();
  });

  test('a widget shows the app’s own figure, and opens its tab from any screen', async ({
    page,
  }) => {
    await open(page, '/settings');
    const home = getGroup(page, 'Home screen');
    const progress = await home.getByText(/ of [\d,]+ today/).textContent();
    await expectAccessible(page);
    await home.getByRole('button').first().click();
    await expectScreen(page, 'Goals');
    await expect(getApp(page).getByText(progress)).toBeVisible();
  });

  test('a stale, missing or newer snapshot says "Open Daykeel"', async ({
    page,
  }) => {
    await open(page, '/log', {premium: 1});
    await expect(getGroup(page, 'Watch app')).toContainText('Premium');
    for (const condition of ['stale', 'missing', 'newer']) {
      await page.getByLabel('Snapshot').selectOption(condition);
      await expect(
        getGroup(page, 'Home screen').getByText('Open Daykeel'),
      ).toHaveCount(3);
      await expect(getGroup(page, 'Watch app')).not.toContainText('Steps');
    }
  });

  test('the export shortcut is locked for a free user', async ({page}) => {
    await open(page, '/log');
    await tap(page, 'Export report');
    await expect(page).toHaveURL(/\/export\?reportIds=sleep/);
    await expect(
      getApp(page).getByRole('button', {name: 'See Premium'}),
    ).toBeVisible();
  });

  test('a running app follows a good link, and returns to Today for a bad one', async ({
    page,
  }) => {
    await open(page, '/log', {persona: 'empty'});
    const sendLink = async link => {
      await page.getByLabel('Open a link').fill(link);
      await page.keyboard.press('Enter');
    };
    for (const link of [
      'daykeel://goals/%E0%A4%A',
      'daykeel://?screen=Log',
      'daykeel://trends?period=2w',
      'daykeel://log/other',
      'other://goals',
    ]) {
      await sendLink('daykeel://answer/weight');
      await expectScreen(page, 'Weight');
      await sendLink(link);
      await expectScreen(page, 'Today');
    }
  });
});
