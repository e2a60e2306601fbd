import {expect, test} from 'vitest';
import {deleteExpiredRows} from '../../server/database/cleanup';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/models/time';
import {createEmail, setUpServer} from './support/server';

const server = setUpServer();
const postSession = body => server.send('POST /auth/session', body);
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function postMany(count, createBody) {
  const responses = await Promise.all(
    Array.from({length: count}, () => postSession(createBody())),
  );
  return responses.map(({status}) => status).sort();
}

test('a mailed code gives a token that opens the profile', async () => {
  const user = await server.signIn();
  expect(await user.getProfile()).toMatchObject({
    email: user.email,
    premiumUntil: null,
    creditsToday: 0,
    extraCredits: 0,
    trialCredits: 3,
  });
});

test('a padded, capitalised address and a spaced code are accepted', async () => {
  await postSession({email: ' Ann@Example.org '});
  const [{to, text}] = server.backend.mailbox.messages;
  const code = text.match(/\d{6}/)[0].replace(/^\d{3}/, '$& ');
  const {body} = await postSession({email: 'ANN@example.org', code});
  expect([to, body.profile.email]).toEqual([
    'ann@example.org',
    'ann@example.org',
  ]);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
])('a code that is %i ms old gets status %i', async (ageMs, expected) => {
  const email = createEmail();
  const code = await server.requestCode(email);
  server.now += ageMs;
  expect((await postSession({email, code})).status).toBe(expected);
});

test('a code works once, also for simultaneous requests', async () => {
  const email = createEmail();
  const code = await server.requestCode(email);
  expect(await postMany(3, () => ({email, code}))).toEqual([200, 401, 401]);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong guesses the right code gets %i', async (count, expected) => {
  const email = createEmail();
  const code = await server.requestCode(email);
  await postMany(count, () => ({email, code: getWrongCode(code)}));
  expect((await postSession({email, code})).status).toBe(expected);
});

test('a code is refused for another address', async () => {
  const code = await server.requestCode(createEmail());
  expect((await postSession({email: createEmail(), code})).status).toBe(401);
});

test('responses are the same with and without an account', async () => {
  async function probeAddress(email) {
    const guess = await postSession({email, code: '123456'});
    const request = await postSession({email});
    return [guess.status, guess.body, request.status, request.body];
  }
  const {email} = await server.signIn();
  expect(await probeAddress(email)).toEqual(await probeAddress(createEmail()));
});

test('codes and tokens are stored only as hashes', async () => {
  const {email, token} = await server.signIn();
  const code = await server.requestCode(email);
  const rows = await server.runSql(
    'select code_hash as hash from sign_in_codes union select token_hash from sessions',
  );
  const stored = Buffer.concat(rows.map(({hash}) => hash));
  const secrets = [code, token, Buffer.from(token, 'base64url')];
  expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
});

test('an address gets five codes an hour', async () => {
  const email = createEmail();
  await postMany(5, () => ({email}));
  const refusal = await postSession({email});
  expect([refusal.status, refusal.headers.get('retry-after')]).toEqual([
    429,
    '3600',
  ]);
  server.now += HOUR_MS;
  expect((await postSession({email})).status).toBe(202);
});

test('a client gets 60 codes an hour across addresses', async () => {
  const statuses = await postMany(61, () => ({email: createEmail()}));
  expect(statuses).toEqual([...Array(60).fill(202), 429]);
});

test('signing out revokes only that token', async () => {
  const first = await server.signIn();
  const second = await server.signIn(first.email);
  await first.send('DELETE /auth/session');
  expect((await first.send('GET /profile')).status).toBe(401);
  expect((await second.send('GET /profile')).status).toBe(200);
});

test('a token expires after 365 days', async () => {
  const user = await server.signIn();
  server.now += 365 * DAY_MS;
  expect((await user.send('GET /profile')).status).toBe(401);
});

test('the cleanup deletes expired codes and keeps live sessions', async () => {
  const user = await server.signIn();
  await server.requestCode(user.email);
  server.now += DAY_MS;
  await deleteExpiredRows(server.backend.context);
  expect(await server.runSql('select * from sign_in_codes')).toEqual([]);
  expect((await user.send('GET /profile')).status).toBe(200);
});
