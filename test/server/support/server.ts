import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startBackend, type Backend} from '../../../dev/backend/backend';
import {findCode} from '../../../dev/backend/findCode';
import {createTemporaryDatabase} from '../../../dev/backend/postgres';
import {applyGrant} from '../../../server/premium/grants';
import {at, NOW} from '../../support/phone';

export const createEmail = () => `${randomUUID()}@example.org`;

/** `route` is a method and a path, such as `GET /profile`. */
export async function sendRequest(
  baseUrl: string,
  route: string,
  body?: unknown,
  token?: string,
) {
  const [method, path] = route.split(' ');
  const response = await fetch(baseUrl + path, {
    method,
    headers: {
      ...(body !== undefined && {'content-type': 'application/json'}),
      ...(token && {authorization: `Bearer ${token}`}),
    },
    body: typeof body === 'object' ? JSON.stringify(body) : (body as string),
  });
  const {status, headers} = response;
  const isJson = headers.get('content-type')?.includes('json');
  return {
    status,
    headers,
    body: isJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer()),
  };
}

export function createTagRecord(tag: string, changedAt = 1000) {
  const date = '2027-01-05';
  return {key: `${date}/${tag}`, version: 1, changedAt, value: {date, tag}};
}

/** Runs the real API for one test file: on its own database and mailbox, with a settable clock. */
export function setUpServer() {
  let database;
  const server = {
    backend: undefined as Backend,
    databaseUrl: '',
    now: at(NOW),
    send: (route: string, body?: unknown, token?: string) =>
      sendRequest(server.backend.url, route, body, token),
    async requestCode(email: string) {
      await server.send('POST /auth/session', {email});
      return findCode(server.backend.mailbox.messages, email);
    },
    async signIn(email = createEmail()) {
      const code = await server.requestCode(email);
      const response = await server.send('POST /auth/session', {email, code});
      const {token, profile} = response.body;
      return {
        id: profile.id,
        email,
        token,
        send: (route: string, body?: unknown) =>
          server.send(route, body, token),
        getProfile: async () =>
          (await server.send('GET /profile', undefined, token)).body,
      };
    },
    grant: (email: string, grant: {premiumDays?: number; credits?: number}) =>
      applyGrant(
        server.backend.context.database,
        {email, ...grant},
        server.now,
      ),
    runSql: async (text: string, values?: unknown[]) =>
      (await server.backend.context.pool.query(text, values)).rows,
  };
  beforeAll(async () => {
    database = await createTemporaryDatabase();
    server.databaseUrl = database.url;
    server.backend = await startBackend(database.url, {now: () => server.now});
  });
  beforeEach(async () => {
    server.now = at(NOW);
    await server.runSql('delete from rate_limits');
  });
  afterAll(async () => {
    await server.backend?.close();
    await database?.drop();
  });
  return server;
}
