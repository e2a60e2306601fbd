import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {findCode} from '../../../dev/backend/findCode';
import {connectDatabase} from '../../../server/database/connection';
import {applyGrant, type Grant} from '../../../server/premium/grants';
import {expect, tap} from './app';

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

/** On the sign-in screen, asks for a code and reads it from the mailbox. */
export async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await tap(page, 'Send code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  const messages = await (await page.request.get('/dev/mailbox')).json();
  return findCode(messages, email.trim().toLowerCase());
}

/** Completes the open sign-in screen. To start signed in, pass the flag `account` to `open`. */
export async function signIn(page: Page, email = createEmail()) {
  await page.getByLabel('Six-digit code').fill(await requestCode(page, email));
  await expect(page.getByText(`Signed in as ${email}`).last()).toBeVisible();
  return email;
}

/** Does what the operator's grant command does. The app sees it at its next sync. */
export async function grantToAccount(grant: Grant) {
  const {database} = connectDatabase(process.env.PREVIEW_DATABASE_URL);
  await applyGrant(database, grant, Date.now());
  await database.destroy();
}
