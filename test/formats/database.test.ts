import {beforeAll, describe, expect, test} from 'vitest';
import {version as currentVersion} from '../../package.json';
import {migrateDatabase} from '../../server/database/migrate';
import {createHttpTransport} from '../../src/api/httpTransport';
import {buildAccountFile} from '../../src/data/account/accountData';
import {SYNCED_COLLECTIONS} from '../../src/data/sync/collections';
import {connectPhone} from '../server/support/phones';
import {setUpServer} from '../server/support/server';
import {
  FIXTURE_VERSIONS,
  openStoredPhone,
  readFixture,
  readJsonFixture,
} from './fixtures';

const SCHEMA_QUERY = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as item
  from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select conname || ' ' || pg_get_constraintdef(oid)
  from pg_constraint where connamespace = 'public'::regnamespace
  order by item`;

describe.each(FIXTURE_VERSIONS)('the database of version %s', version => {
  const server = setUpServer();
  let expectedSchema;

  beforeAll(async () => {
    expectedSchema = await server.runSql(SCHEMA_QUERY);
    const tableNames = await listTableNames();
    await server.runSql(`drop table ${tableNames.join()}`);
    await server.runSql(readFixture(version, 'database.sql'));
    await migrateDatabase(server.databaseUrl);
  });

  async function listTableNames() {
    const rows = await server.runSql(
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    return rows.map(({tablename}) => tablename);
  }

  test.runIf(version === currentVersion)(
    'has a row in every table',
    async () => {
      // `setUpServer` empties rate_limits before each test.
      const tableNames = (await listTableNames()).filter(
        name => name !== 'rate_limits',
      );
      for (const name of tableNames) {
        expect(await server.runSql(`select from ${name}`), name).not.toEqual(
          [],
        );
      }
    },
  );

  test('migrates to the schema of a new database', async () => {
    expect(await server.runSql(SCHEMA_QUERY)).toEqual(expectedSchema);
  });

  test('gives the stored session all of its account’s data', async () => {
    const {core, services} = await openStoredPhone(version);
    services.api.setTarget(createHttpTransport(server.backend.url));
    const {content} = await buildAccountFile(core);
    expect(JSON.parse(content.data)).toMatchObject(
      readJsonFixture(version, 'database.expected.json'),
    );
  });

  test('gives a new phone every synced record', async () => {
    const expected = readJsonFixture(version, 'storage.expected.json');
    const {core} = await connectPhone(
      server,
      expected.account[0].profile.email,
    );
    for (const collection of SYNCED_COLLECTIONS) {
      expect(await core.records.list(collection)).toMatchObject(
        expected[collection.name] ?? [],
      );
    }
  });
});
