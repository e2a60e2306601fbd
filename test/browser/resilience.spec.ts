import {createEmail} from './support/account';
import {expect, open, settled, tap, test} from './support/app';
import {findText} from './support/forms';

test('a signed-in user’s map, photos, export and question call only the app’s own host', async ({
  page,
  baseURL,
}) => {
  const urls: URL[] = [];
  page.context().on('request', request => urls.push(new URL(request.url())));
  const flags = {account: createEmail(), premium: 1};
  await open(page, '/workouts', flags);
  await page
    .getByRole('button', {name: /Morning walk/})
    .first()
    .click();
  await settled(page);
  await tap(page, 'Export');
  await tap(page, /Memory/, 'radio');
  const download = page.waitForEvent('download');
  await tap(page, /^Share$/);
  await download;
  await open(page, '/assistant', flags);
  await page.getByRole('textbox').fill('What was my last run?');
  await tap(page, 'Send');
  const answer = page.waitForResponse('**/assistant/ask');
  await tap(page, 'Agree and ask');
  await answer;

  const hosts = urls.map(({host}) => host).filter(Boolean);
  expect([...new Set(hosts)]).toEqual([new URL(baseURL).host]);
});

test('with the server stopped, sync offers Retry and recovers', async ({
  page,
}) => {
  await open(page, '/account', {persona: 'empty', account: createEmail()});
  await page.route('**/api/**', route => route.abort('connectionrefused'));
  await tap(page, 'Sync now');
  await expect(findText(page, 'Needs connection')).toBeVisible();
  await page.unroute('**/api/**');
  await tap(page, 'Retry');
  await expect(findText(page, 'Sync finished')).toBeVisible();
});
