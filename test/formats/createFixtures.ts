import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {startBackend} from '../../dev/backend/backend';
import {createTemporaryDatabase} from '../../dev/backend/postgres';
import type {Phone} from '../../dev/node/phone';
import {version} from '../../package.json';
import {buildAccountFile} from '../../src/data/account/accountData';
import {buildJournalFile} from '../../src/data/journal/backup';
import {listAllValues} from './collections';
import {fillPhone, openEmptyPhone} from './fillPhone';

const OUTPUT_DIRECTORY = join(__dirname, '../fixtures/formats', version);

const formatJson = (value: unknown) => `${JSON.stringify(value, null, 1)}\n`;

/** Plain SQL without comments, psql commands or settings that depend on the PostgreSQL version. */
function dumpDatabase(databaseUrl: string) {
  const options = ['--column-inserts', '--no-owner', '--no-privileges'];
  return execFileSync('pg_dump', [...options, databaseUrl], {
    encoding: 'utf8',
  }).replace(/^((--|\\|SET |SELECT pg_catalog\.set_config).*)?\n/gm, '');
}

async function buildFiles({core, storage}: Phone, databaseUrl: string) {
  return {
    'storage.json': formatJson({
      keychain: Object.fromEntries(storage('keychain').values),
      records: Object.fromEntries(storage('records').values),
    }),
    'storage.expected.json': formatJson(await listAllValues(core.records)),
    'journal.json': (await buildJournalFile(core)).content.data,
    'database.sql': dumpDatabase(databaseUrl),
    'database.expected.json': (await buildAccountFile(core)).content.data,
  };
}

/** Writes the fixtures of package.json's version. Those of a released version must never be rewritten. */
async function createFixtures() {
  const phone = await openEmptyPhone();
  const database = await createTemporaryDatabase();
  const backend = await startBackend(database.url, {now: phone.core.now});
  try {
    await fillPhone(phone, backend);
    const files = await buildFiles(phone, database.url);
    mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    for (const [name, text] of Object.entries(files)) {
      writeFileSync(join(OUTPUT_DIRECTORY, name), text);
    }
    process.stdout.write(`Wrote ${OUTPUT_DIRECTORY}\n`);
  } finally {
    await backend.close();
    await database.drop();
  }
}

void createFixtures();
