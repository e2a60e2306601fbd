import type {Page} from '@playwright/test';
import {createEmail, grantToAccount, signIn} from './support/account';
import {
  expect,
  expectAccessible,
  open,
  settled,
  tap,
  test,
} from './support/app';

const QUESTION = 'How many steps yesterday?';
const ANSWER = /You recorded [\d,]+\ssteps yesterday/;

const getComposer = (page: Page) =>
  page.getByRole('textbox', {name: 'Ask about your data'});
const expectBalance = (page: Page, balance: string) =>
  expect(
    page.getByRole('button', {name: `Credits: ${balance}`, exact: true}),
  ).toBeVisible();

async function sendQuestion(page: Page, question = QUESTION) {
  await getComposer(page).fill(question);
  await tap(page, 'Send');
}

async function openAnsweredChat(page: Page, flags = {}) {
  const account = createEmail();
  await open(page, '/assistant', {account, ...flags});
  await sendQuestion(page);
  await tap(page, 'Agree and ask');
  await expect(page.getByText(ANSWER)).toBeVisible();
  return account;
}

function collectAskRequests(page: Page) {
  const requests = [];
  page.on('request', request => {
    if (request.url().endsWith('/assistant/ask')) {
      requests.push(request);
    }
  });
  return requests;
}

test('acceptance 8: with 0 daily credits and 5 extra, a question leaves 4 extra', async ({
  page,
}) => {
  const requests = collectAskRequests(page);
  const email = await openAnsweredChat(page, {premium: 1});
  for (let index = 1; index < 20; index++) {
    await page.request.post(requests[0].url(), {
      headers: {authorization: requests[0].headers().authorization},
      data: {...requests[0].postDataJSON(), requestKey: `request-${index}`},
    });
  }
  await grantToAccount({email, credits: 5});
  await page.reload();
  await expectBalance(page, '0 today · 5 extra');
  await sendQuestion(page, 'How did I sleep last night?');
  await expectBalance(page, '0 today · 4 extra');
});

test('acceptance 9: offline, a question shows "Needs connection" and spends nothing', async ({
  page,
}) => {
  const account = await openAnsweredChat(page);
  const requests = collectAskRequests(page);
  await open(page, '/assistant', {offline: 1});
  await sendQuestion(page, 'How did I sleep last night?');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expectBalance(page, '2 free');
  await open(page, '/assistant', {account});
  await expectBalance(page, '2 free');
  expect(requests).toEqual([]);
});

test('the emergency message appears offline and signed out', async ({page}) => {
  await open(page, '/assistant', {offline: 1});
  await sendQuestion(page, 'I have chest pain');
  await expect(page.getByText(/Call emergency services now/)).toBeVisible();
});

test('a question survives sign-in and declined consent, and is not sent', async ({
  page,
}) => {
  const requests = collectAskRequests(page);
  await open(page, '/today');
  await tap(page, 'Assistant');
  await sendQuestion(page);
  await signIn(page);
  await tap(page, 'Send');
  await tap(page, 'Not now');
  await expect(getComposer(page)).toHaveValue(QUESTION);
  expect(requests).toEqual([]);
});

test('an answer is accessible, shows what was sent and opens its report', async ({
  page,
}) => {
  await openAnsweredChat(page);
  await settled(page);
  await expectAccessible(page);
  await tap(page, 'What was sent');
  await tap(page, 'Show the exact data');
  await expect(page.getByText(/"from": "2027-01-06"/)).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Open Activity');
  await expect(page).toHaveURL(/reports\/activity/);
});

test('an answer can be reported', async ({page}) => {
  await openAnsweredChat(page);
  await tap(page, 'Report this answer');
  await tap(page, 'Send report');
  await expect(page.getByText('Reported', {exact: true})).toBeVisible();
});

test('after the last trial question, Buy credits opens the Paywall', async ({
  page,
}) => {
  await openAnsweredChat(page);
  await tap(page, 'And last month?');
  await tap(page, 'And last year?');
  await tap(page, 'Buy credits');
  await expect(page).toHaveURL(/paywall/);
});

test('the chat survives a restart, and another account does not see it', async ({
  page,
}) => {
  await openAnsweredChat(page);
  await open(page, '/assistant');
  await expect(page.getByText(ANSWER)).toBeVisible();
  await open(page, '/account');
  await tap(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await open(page, '/assistant', {account: createEmail()});
  await expectBalance(page, '3 free');
  await expect(page.getByText(ANSWER)).toHaveCount(0);
});

test('Today sums up the day and the week offline', async ({page}) => {
  await open(page, '/today', {offline: 1});
  await expect(page.getByText(/You slept .* last night/)).toBeVisible();
  await page.getByText('Weekly', {exact: true}).click();
  await expect(page.getByText(/was your most active day/)).toBeVisible();
});
