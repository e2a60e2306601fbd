import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {expect, onTestFinished, test, vi} from 'vitest';
import {startBackend} from '../../dev/backend/backend';
import {findCode} from '../../dev/backend/findCode';
import {createMailer} from '../../server/mailer';
import {parseSettings, settingsSchema} from '../../server/settings';
import {startDatabaseProxy, startProxy} from './support/proxy';
import {
  createEmail,
  createTagRecord,
  sendRequest,
  setUpServer,
} from './support/server';

const server = setUpServer();
const WAIT_OPTIONS = {timeout: 40_000};

const getEnvironment = () => ({
  ...process.env,
  DATABASE_URL: server.databaseUrl,
  SMTP_URL: server.backend.mailbox.smtpUrl,
  MAIL_FROM: 'sign-in@daykeel.test',
  SECRET: 's'.repeat(32),
  HOST: '127.0.0.1',
  PORT: '0',
});

/** Starts the production entry in a process of its own. */
async function startInstance() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: getEnvironment(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exit = once(child, 'close');
  let log = '';
  child.stdout.on('data', data => (log += data));
  const url = await vi.waitFor(() => log.match(/http:[^"]+/)[0], WAIT_OPTIONS);
  server.now = Date.now();
  return {url, child, exit, getLog: () => log};
}

const putTag = (url, {token}, tag) =>
  sendRequest(
    url,
    'PUT /goals',
    {records: {dayTags: [createTagRecord(tag)]}},
    token,
  );

async function listTags(user) {
  const {body} = await user.send('GET /goals');
  return body.records.dayTags.map(({value}) => value.tag);
}

/** Starts an upload and pauses it between its two writes. Resolves to its response and the function that resumes it. */
async function startBlockedUpload(url, user) {
  const blocker = await server.backend.context.pool.connect();
  await blocker.query('begin; lock table accounts in share mode');
  const response = putTag(url, user, 'travel');
  await vi.waitUntil(async () => {
    const waiting = await server.runSql(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return waiting.length > 0;
  }, WAIT_OPTIONS);
  const resume = () => blocker.query('commit').then(() => blocker.release());
  return {response, resume};
}

test('invalid settings are named in one line, without their values', () => {
  const environment = {
    ...getEnvironment(),
    SMTP_URL: undefined,
    SECRET: 'short',
  };
  expect(() => parseSettings(settingsSchema, environment)).toThrow(
    'Invalid settings: SMTP_URL is required; SECRET must have at least 32 characters.',
  );
});

test('an empty optional setting takes its default', () => {
  const environment = {...getEnvironment(), PORT: '', HOST: '', MODEL_URL: ''};
  expect(parseSettings(settingsSchema, environment)).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
  });
});

test('no acknowledged write is lost when an instance is killed', async () => {
  const instance = await startInstance();
  const user = await server.signIn();
  const acknowledgedTags = [];
  async function writeUntilKilled(writerIndex) {
    for (let index = 0; index < 40; index++) {
      const tag = `tag ${writerIndex}-${index}`;
      const {status} = await putTag(instance.url, user, tag);
      if (status === 204 && acknowledgedTags.push(tag) === 30) {
        instance.child.kill('SIGKILL');
      }
    }
  }
  await Promise.allSettled([0, 1, 2, 3].map(writeUntilKilled));
  expect(await instance.exit).toEqual([null, 'SIGKILL']);
  expect(await listTags(user)).toEqual(
    expect.arrayContaining(acknowledgedTags),
  );
});

test('SIGTERM lets an open request finish, then exits with status 0', async () => {
  const instance = await startInstance();
  const upload = await startBlockedUpload(instance.url, await server.signIn());
  instance.child.kill('SIGTERM');
  await vi.waitUntil(
    () =>
      fetch(`${instance.url}/health`).then(
        ({ok}) => !ok,
        () => true,
      ),
    WAIT_OPTIONS,
  );
  await upload.resume();
  expect((await upload.response).status).toBe(204);
  expect(await instance.exit).toEqual([0, null]);
});

test('the log holds no address, code, token or record', async () => {
  const {url, child, exit, getLog} = await startInstance();
  const email = createEmail();
  await sendRequest(url, 'POST /auth/session', {email});
  const code = findCode(server.backend.mailbox.messages, email);
  const {body} = await sendRequest(url, 'POST /auth/session', {email, code});
  await putTag(url, body, 'migraine');
  await sendRequest(url, `GET /unknown?email=${email}`);
  child.kill('SIGTERM');
  await exit;

  const log = getLog().replace(url, '');
  expect(log).toContain('"route":"/goals","status":204');
  expect(log).not.toMatch(
    new RegExp(`${email}|\\b${code}\\b|${body.token}|migraine|127\\.0\\.0\\.1`),
  );
});

test('the operator’s command grants premium and credits', async () => {
  server.now = Date.now();
  const user = await server.signIn();
  const options = `--email ${user.email.toUpperCase()} --premium-days 30 --credits 7`;
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/grant.ts', ...options.split(' ')],
    {
      env: getEnvironment(),
    },
  );
  expect(await user.getProfile()).toMatchObject({
    creditsToday: 20,
    extraCredits: 7,
  });
});

async function startBehindDatabaseProxy() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const backend = await startBackend(proxy.url, {now: () => server.now});
  onTestFinished(backend.close);
  return {proxy, url: backend.url};
}

test('a PostgreSQL outage gives 503 until it ends', async () => {
  const {proxy, url} = await startBehindDatabaseProxy();
  const statuses = [];
  for (const isAvailable of [true, false, false, true]) {
    proxy.setAvailable(isAvailable);
    statuses.push((await sendRequest(url, 'GET /health')).status);
  }
  expect(statuses).toEqual([200, 503, 503, 200]);
});

test('a PostgreSQL outage in the middle of an upload writes nothing', async () => {
  const {proxy, url} = await startBehindDatabaseProxy();
  const user = await server.signIn();
  const upload = await startBlockedUpload(url, user);
  proxy.setAvailable(false);
  expect((await upload.response).status).toBe(503);
  await upload.resume();
  proxy.setAvailable(true);
  await putTag(url, user, 'fasting');
  expect(await listTags(user)).toEqual(['fasting']);
});

test('an SMTP outage gives 503 and neither replaces the code nor uses up the limit', async () => {
  const {mailbox} = server.backend;
  const proxy = await startProxy({
    host: '127.0.0.1',
    port: Number(new URL(mailbox.smtpUrl).port),
  });
  const mailer = createMailer(
    `smtp://127.0.0.1:${proxy.port}`,
    'a@daykeel.test',
  );
  const backend = await startBackend(server.databaseUrl, {mailer});
  onTestFinished(backend.close);
  const email = createEmail();
  const postSession = async code =>
    (await sendRequest(backend.url, 'POST /auth/session', {email, code}))
      .status;

  await postSession();
  proxy.setAvailable(false);
  for (let attempt = 0; attempt < 6; attempt++) {
    expect(await postSession()).toBe(503);
  }
  expect(await postSession(findCode(mailbox.messages, email))).toBe(200);
  proxy.setAvailable(true);
  expect(await postSession()).toBe(202);
});
