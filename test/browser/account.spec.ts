import {readFile} from 'node:fs/promises';
import {
  createEmail,
  grantToAccount,
  requestCode,
  signIn,
} from './support/account';
import {expect, expectAccessible, open, tap, test} from './support/app';

const FAKE_ACCOUNT = {
  persona: 'empty',
  server: 'fake',
  account: 'ann@example.org',
};

const expectText = (page, text) =>
  expect(page.getByText(text).filter({visible: true}).last()).toBeVisible();
const expectHeading = (page, name) =>
  expect(page.getByRole('heading', {name, exact: true})).toBeVisible();

test('a wrong code is refused, and the mailed one signs in and syncs', async ({
  page,
}) => {
  await open(page, '/account');
  await tap(page, 'Sign in');
  const code = await requestCode(page, ` ${createEmail().toUpperCase()} `);
  const codeField = page.getByLabel('Six-digit code');
  await codeField.fill(code === '000000' ? '000001' : '000000');
  await expectText(page, 'That code is wrong or has expired');
  await expectAccessible(page);

  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expectText(page, 'Everything is synced');
  await expectAccessible(page);
});

async function signOut(page) {
  await tap(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
}

test('after signing out, a new focus leads back to Today', async ({page}) => {
  await open(page, '/account', FAKE_ACCOUNT);
  await signOut(page);
  await tap(page, /Sleep better/, 'radio');
  await expectAccessible(page);
  await tap(page, 'Fit my plan');
  await tap(page, /^Start/);
  await expectHeading(page, 'Today');
});

test('after signing out, signing in brings the plan back', async ({page}) => {
  const account = createEmail();
  await open(page, '/account', {persona: 'empty', focus: 'sleep', account});
  await signOut(page);
  await tap(page, /You are signed out/);
  await signIn(page, account);
  await expectHeading(page, 'Today');
  await tap(page, 'Goals', 'tab');
  await expectText(page, /^Sleep$/);
});

test('"Download my data" gives the account’s records', async ({page}) => {
  const account = createEmail();
  await open(page, '/account', {persona: 'empty', account});
  await tap(page, 'Download my data');
  const download = page.waitForEvent('download');
  await tap(page, /^Download$/);
  const file = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(file.profile).toMatchObject({email: account, focus: 'fitness'});
  expect(file.records.map(({key}) => key)).toContain('steps-day');
});

test('"Delete my account" deletes it on the server', async ({page}) => {
  const email = createEmail();
  await open(page, '/account', {persona: 'empty', account: email});
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expectText(page, 'Your account is deleted.');
  await expect(grantToAccount({email, credits: 1})).rejects.toThrow(
    'No account',
  );
});

test('a kept chart can be shared again and deleted', async ({page}) => {
  await open(page, '/reports/sleep', {account: createEmail()});
  await page
    .getByRole('button', {name: /as an image$/})
    .first()
    .click();
  await tap(page, 'Keep in my account');
  await expectText(page, 'Kept in your account');

  await open(page, '/kept-images');
  await tap(page, /Chart ·/);
  const download = page.waitForEvent('download');
  await tap(page, /^Share$/);
  const png = await readFile(await (await download).path());
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  await expectAccessible(page);
  await tap(page, /^Delete$/);
  await tap(page, 'Delete for good');
  await expectText(page, 'No kept images yet');
});

test('a subscription unlocks premium and closes the Paywall', async ({
  page,
}) => {
  await open(page, '/subscription', {persona: 'empty'});
  await tap(page, 'See Premium');
  await tap(page, /Monthly/, 'radio');
  await expectAccessible(page);
  await tap(page, 'Subscribe for £4.99 a month');
  await expectHeading(page, 'Subscription');
  await expectText(page, 'unlocked until 7 February 2027');
});

test('a failed or cancelled purchase leaves the offer open', async ({page}) => {
  for (const [billing, message] of [
    ['fail', 'The app store could not complete that'],
    ['cancel', 'Purchase cancelled'],
  ]) {
    await open(page, '/paywall', {persona: 'empty', billing});
    await tap(page, /^Subscribe/);
    await expectText(page, message);
    await expectText(page, 'See the whole picture');
  }
});

test('bought credits add to the server’s balance', async ({page}) => {
  const email = createEmail();
  await open(page, '/subscription', {
    persona: 'empty',
    premium: 1,
    account: email,
  });
  await grantToAccount({email, credits: 2});
  await tap(page, 'Buy 25 credits');
  await expectText(page, /^27\s*Extra credits$/);
  await expectAccessible(page);
});

test('a slow server shows a spinner, then Retry after 20 s', async ({page}) => {
  await page.clock.install();
  await open(page, '/account', {...FAKE_ACCOUNT, serverDelay: 600_000});
  await tap(page, 'Sync now');
  await expect(
    page.getByRole('button', {name: 'Sync now'}).getByLabel('Loading'),
  ).toBeVisible();
  await page.clock.fastForward(20_000);
  await expectText(page, 'That took too long');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
});

test('a 401 returns to sign-in with the address filled in', async ({page}) => {
  await open(page, '/goals', {...FAKE_ACCOUNT, serverStatus: 401});
  await expectText(page, 'Please sign in again');
  await expect(page.getByLabel('E-mail address')).toHaveValue(
    'ann@example.org',
  );
});

test('a 402 opens the Paywall', async ({page}) => {
  await open(page, '/account', {...FAKE_ACCOUNT, serverStatus: 402});
  await tap(page, 'Sync now');
  await expectHeading(page, 'Daykeel Premium');
});
