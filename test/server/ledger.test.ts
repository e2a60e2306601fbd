import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {expect, onTestFinished, test} from 'vitest';
import {chargeCredit, requireCredit} from '../../server/premium/ledger';
import {at} from '../support/phone';
import {setUpServer} from './support/server';

const server = setUpServer();

const charge = (user, requestKey = randomUUID(), content = 'question') =>
  chargeCredit(server.backend.context, user.id, {requestKey, content});
const chargeMany = (user, count) =>
  Promise.all(Array.from({length: count}, () => charge(user)));
const createReceipt = product => ({
  receipt: JSON.stringify({id: randomUUID(), startsAt: server.now, ...product}),
});

test('a free user’s fourth question is refused', async () => {
  const user = await server.signIn();
  await chargeMany(user, 3);
  await expect(charge(user)).rejects.toMatchObject({errorCode: 'noCredits'});
});

test('extra credits are spent only after the 20 daily ones', async () => {
  const user = await server.signIn();
  await server.grant(user.email, {premiumDays: 30, credits: 5});
  await chargeMany(user, 20);
  expect(await user.getProfile()).toMatchObject({
    creditsToday: 0,
    extraCredits: 5,
  });
  expect(await charge(user)).toMatchObject({creditsToday: 0, extraCredits: 4});
});

test('daily credits return at the profile’s local midnight', async () => {
  const user = await server.signIn();
  await user.send('PUT /profile', {timeZone: 'Europe/Berlin'});
  await server.grant(user.email, {premiumDays: 30});
  await charge(user);
  server.now = at('2027-01-07T23:59');
  expect((await user.getProfile()).creditsToday).toBe(19);
  server.now = at('2027-01-08T00:00');
  expect((await user.getProfile()).creditsToday).toBe(20);
});

test('a repeated request key spends nothing', async () => {
  const user = await server.signIn();
  await Promise.all(Array.from({length: 10}, () => charge(user, 'same-key')));
  expect((await user.getProfile()).trialCredits).toBe(2);
});

test('a retry of the request that took the last credit succeeds', async () => {
  const user = await server.signIn();
  await chargeMany(user, 2);
  await charge(user, 'last-key');
  expect(await charge(user, 'last-key')).toMatchObject({trialCredits: 0});
});

test('a request key cannot pay for different content', async () => {
  const user = await server.signIn();
  await charge(user, 'same-key', 'first');
  await expect(charge(user, 'same-key', 'second')).rejects.toMatchObject({
    errorCode: 'conflict',
  });
});

test('requireCredit spends nothing', async () => {
  const user = await server.signIn();
  const account = await server.grant(user.email, {premiumDays: 1});
  await requireCredit(server.backend.context, account, {
    requestKey: 'key',
    content: '',
  });
  expect((await user.getProfile()).creditsToday).toBe(20);
});

test('50 simultaneous charges from two processes spend exactly 5 credits', async () => {
  const user = await server.signIn();
  await chargeMany(user, 3);
  await server.grant(user.email, {credits: 5});
  const workers = [0, 1].map(() =>
    fork('test/server/support/chargeWorker.ts', {
      execArgv: ['--import', 'tsx'],
      env: {...process.env, DATABASE_URL: server.databaseUrl},
    }),
  );
  onTestFinished(() => workers.forEach(worker => worker.kill()));
  await Promise.all(workers.map(worker => once(worker, 'message')));

  const outcomes = await Promise.all(
    workers.map(worker => {
      const requestKeys = Array.from({length: 25}, () => randomUUID());
      worker.send({accountId: user.id, requestKeys});
      return once(worker, 'message').then(([message]) => message);
    }),
  );
  expect(outcomes.flat().sort()).toEqual([
    ...Array(5).fill('charged'),
    ...Array(45).fill('noCredits'),
  ]);
  expect((await user.getProfile()).extraCredits).toBe(0);
});

test('a receipt counts once', async () => {
  const user = await server.signIn();
  const receipt = createReceipt({pack: 'medium'});
  await Promise.all([1, 2, 3].map(() => user.send('POST /receipts', receipt)));
  expect((await user.getProfile()).extraCredits).toBe(25);
});

test('a redeemed receipt is refused for a second account', async () => {
  const receipt = createReceipt({plan: 'monthly'});
  await (await server.signIn()).send('POST /receipts', receipt);
  const other = await server.signIn();
  expect((await other.send('POST /receipts', receipt)).status).toBe(409);
  expect((await other.getProfile()).premiumUntil).toBeNull();
});

test('a receipt that the verifier refuses gets a 422', async () => {
  const user = await server.signIn();
  expect((await user.send('POST /receipts', {receipt: 'invalid'})).status).toBe(
    422,
  );
});

test('a shorter subscription does not shorten premium', async () => {
  const user = await server.signIn();
  await user.send('POST /receipts', createReceipt({plan: 'yearly'}));
  await user.send('POST /receipts', createReceipt({plan: 'monthly'}));
  expect((await user.getProfile()).premiumUntil).toBe(
    '2028-01-07T17:00:00.000Z',
  );
});

test('a deleted account’s subscription can be restored, and its credits cannot', async () => {
  const receipts = [
    createReceipt({plan: 'monthly'}),
    createReceipt({pack: 'small'}),
  ];
  const redeemAll = user =>
    Promise.all(receipts.map(receipt => user.send('POST /receipts', receipt)));
  const deleted = await server.signIn();
  await redeemAll(deleted);
  await deleted.send('DELETE /account');
  const recreated = await server.signIn(deleted.email);
  await redeemAll(recreated);
  expect(await recreated.getProfile()).toMatchObject({
    premiumUntil: '2027-02-07T17:00:00.000Z',
    extraCredits: 0,
  });
});

test('recreating an account gives no second trial', async () => {
  const deleted = await server.signIn();
  await chargeMany(deleted, 2);
  await deleted.send('DELETE /account');
  const recreated = await server.signIn(deleted.email);
  expect((await recreated.getProfile()).trialCredits).toBe(1);
});
