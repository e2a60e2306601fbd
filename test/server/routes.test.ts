import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createTagRecord, setUpServer} from './support/server';

const server = setUpServer();
const PNG = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const UPLOAD = {
  kind: 'chart',
  title: 'Sleep',
  pngBase64: PNG.toString('base64'),
};

const putTags = (user, ...dayTags) =>
  user.send('PUT /goals', {records: {dayTags}});
const getTags = async user =>
  (await user.send('GET /goals')).body.records.dayTags;

test('only the health check and sign-in answer without a token', async () => {
  const {paths} = (await server.send('GET /openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  const responses = await Promise.all(routes.map(route => server.send(route)));
  expect(routes).toContain('PUT /plan');
  expect(routes.filter((_, index) => responses[index].status !== 401)).toEqual([
    'GET /health',
    'POST /auth/session',
  ]);
});

test('the OpenAPI document describes bodies from the shared schemas', async () => {
  const {paths} = (await server.send('GET /openapi.json')).body;
  const {schema} =
    paths['/exports'].post.requestBody.content['application/json'];
  expect(schema.properties.kind.enum).toEqual(['chart', 'goal']);
});

test('another account reaches none of an account’s rows', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  await putTags(owner, createTagRecord('travel'));
  const {id} = (await owner.send('POST /exports', UPLOAD)).body;
  await putTags(other, createTagRecord('fasting'));

  expect(await getTags(other)).toEqual([createTagRecord('fasting')]);
  expect((await other.send('GET /exports')).body.exports).toEqual([]);
  expect((await other.send(`GET /exports/${id}`)).status).toBe(404);
  expect((await other.send('GET /account')).body).toMatchObject({
    records: [{key: '2027-01-05/fasting'}],
    exports: [],
  });
});

test('another account changes none of an account’s rows', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  await putTags(owner, createTagRecord('travel'));
  const {id} = (await owner.send('POST /exports', UPLOAD)).body;
  const before = (await owner.send('GET /account')).body;

  await putTags(other, {...createTagRecord('travel', 9999), value: null});
  await other.send('PUT /profile', {id: owner.id, focus: 'sport'});
  await other.send(`DELETE /exports/${id}`);
  await other.send('DELETE /account');
  expect((await owner.send('GET /account')).body).toEqual(before);
});

test('PUT /profile sets the focus and never premium or credits', async () => {
  const user = await server.signIn();
  const {body} = await user.send('PUT /profile', {
    focus: 'sleep',
    premiumUntil: '2099-01-01T00:00:00Z',
    extraCredits: 99,
  });
  expect(body).toMatchObject({
    focus: 'sleep',
    premiumUntil: null,
    extraCredits: 0,
  });
});

test('the latest change to a record wins in any order of arrival', async () => {
  const user = await server.signIn();
  const changes = fc.uniqueArray(
    fc.tuple(fc.integer({min: 1, max: 99}), fc.boolean()),
    {minLength: 1, maxLength: 4, selector: ([changedAt]) => changedAt},
  );
  let runCount = 0;
  await fc.assert(
    fc.asyncProperty(changes, async edits => {
      const tag = `tag ${runCount++}`;
      const records = edits.map(([changedAt, isDeletion]) => ({
        ...createTagRecord(tag, changedAt),
        ...(isDeletion && {value: null}),
      }));
      await Promise.all(records.map(record => putTags(user, record)));
      const expected = records.toSorted((a, b) => b.changedAt - a.changedAt)[0];
      expect(await getTags(user)).toContainEqual(expected);
    }),
    {numRuns: 15},
  );
});

test('a key repeated in one upload keeps its latest record', async () => {
  const user = await server.signIn();
  await putTags(
    user,
    createTagRecord('travel', 9),
    createTagRecord('travel', 5),
  );
  expect(await getTags(user)).toEqual([createTagRecord('travel', 9)]);
});

test('user text is returned unchanged', async () => {
  const user = await server.signIn();
  const records = [`O'Neil"; --`, '夜勤 🌙', '<b>\\u0000'].map(tag =>
    createTagRecord(tag),
  );
  await putTags(user, ...records);
  expect(await getTags(user)).toEqual(records);
});

test.each([
  ['POST /auth/session', {email: 'ann'}, 'email'],
  ['POST /auth/session', {email: 'a@example.org', code: '12'}, 'code'],
  ['PUT /profile', {timeZone: 'Mars/Olympus'}, 'timeZone'],
  ['PUT /profile', '{"focus":', 'body'],
  ['PUT /goals', {records: {samples: []}}, 'records'],
  [
    'PUT /goals',
    {records: {dayTags: [createTagRecord('x'.repeat(31))]}},
    'records.dayTags.0.value.tag',
  ],
  [
    'PUT /goals',
    {records: {dayTags: [createTagRecord('a\0')]}},
    'records.dayTags.0.key',
  ],
  ['GET /plan?after=soon', undefined, 'after'],
  ['POST /exports', {...UPLOAD, kind: 'gpx'}, 'kind'],
  ['POST /exports', {...UPLOAD, pngBase64: 'PGh0bWw+'}, 'pngBase64'],
  ['GET /exports/1', undefined, 'id'],
])(
  'malformed request %# to %s gets a 400 that names the field',
  async (route, body, field) => {
    const response = await (await server.signIn()).send(route, body);
    expect([response.status, response.body.field]).toEqual([400, field]);
  },
);

test('a body past the limit gets a 413 that states it', async () => {
  const user = await server.signIn();
  const {status, body} = await user.send('PUT /profile', {
    focus: 'x'.repeat(20_000_000),
  });
  expect([status, body.message]).toEqual([413, 'The body exceeds 65536 bytes']);
});

test('a kept image is downloaded unchanged until it is deleted', async () => {
  const user = await server.signIn();
  const {id} = (await user.send('POST /exports', UPLOAD)).body;
  expect((await user.send(`GET /exports/${id}`)).body).toEqual(PNG);
  await user.send(`DELETE /exports/${id}`);
  expect((await user.send(`GET /exports/${id}`)).status).toBe(404);
});

test('a repeated upload keeps one image', async () => {
  const user = await server.signIn();
  await user.send('POST /exports', UPLOAD);
  await user.send('POST /exports', UPLOAD);
  expect((await user.send('GET /exports')).body.exports).toHaveLength(1);
});

test('the 101st image is refused and not stored', async () => {
  const user = await server.signIn();
  await server.runSql(
    `insert into kept_images (account_id, kind, title, png, png_hash, created_at)
     select $1, 'goal', 'Steps', '', int4send(n), 0 from generate_series(1, 100) n`,
    [user.id],
  );
  expect((await user.send('POST /exports', UPLOAD)).body.error).toBe(
    'quotaExceeded',
  );
  expect((await user.send('GET /exports')).body.exports).toHaveLength(100);
});

test('deleting an account leaves no row that refers to it', async () => {
  const user = await server.signIn();
  await putTags(user, createTagRecord('travel'));
  await user.send('POST /exports', UPLOAD);
  await server.grant(user.email, {credits: 5});
  await user.send('DELETE /account');

  const tables = await server.runSql(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const rows = await Promise.all(
    tables.map(({tablename}) => server.runSql(`select * from ${tablename}`)),
  );
  expect(JSON.stringify(rows)).not.toMatch(
    new RegExp(`${user.id}|${user.email}`),
  );
});
