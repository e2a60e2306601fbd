import {expect, test} from 'vitest';
import {isPremium, loadPremiumStatus} from '../../src/data/premium/premium';
import {
  buyCredits,
  loadPrices,
  purchaseSubscription,
  restorePurchases,
} from '../../src/data/premium/purchases';
import {signOut} from '../../src/data/account/session';
import {syncAccount} from '../../src/data/sync/sync';
import {phoneWith} from '../support/phone';
import {connectPhone, signInPhone} from './support/phones';
import {createEmail, setUpServer} from './support/server';

const server = setUpServer();

test('without Billing there are no prices and no premium', async () => {
  const {core} = await phoneWith({services: {billing: undefined}});
  expect([await loadPrices(core), await isPremium(core)]).toEqual([
    undefined,
    false,
  ]);
});

test('a subscription bought before sign-in reaches the account’s other phone', async () => {
  const email = createEmail();
  const phone = await connectPhone(server);
  await purchaseSubscription(phone.core, 'monthly');
  await signInPhone(server, phone, email);
  expect(await isPremium((await connectPhone(server, email)).core)).toBe(true);
});

test('once signed in, the server decides premium', async () => {
  const phone = await connectPhone(server, createEmail(), {premium: true});
  await signOut(phone.core);
  await signInPhone(server, phone, createEmail());
  expect(await isPremium(phone.core)).toBe(false);
  expect(await restorePurchases(phone.core)).toBe('refused');
});

test('premium lasts offline until it ends', async () => {
  const {email} = await server.signIn();
  await server.grant(email, {premiumDays: 2});
  const phone = await connectPhone(server, email);
  phone.services.network.setOnline(false);
  await phone.restart();
  await phone.setClock('2027-01-09T17:59');
  expect(await isPremium(phone.core)).toBe(true);
  await phone.setClock('2027-01-09T18:00');
  expect(await isPremium(phone.core)).toBe(false);
});

test('credits bought while the server is unreachable arrive once', async () => {
  const {core, services} = await connectPhone(server, createEmail());
  services.network.setOnline(false);
  expect(await buyCredits(core, 'small')).toBe('pending');
  services.network.setOnline(true);
  await syncAccount(core);
  await restorePurchases(core);
  expect((await loadPremiumStatus(core)).credits.extraCredits).toBe(5);
});
