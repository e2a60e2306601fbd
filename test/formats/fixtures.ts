import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {phoneWith} from '../support/phone';

const ROOT_DIRECTORY = join(__dirname, '../fixtures/formats');

/** Each app version whose stored data must still open. */
export const FIXTURE_VERSIONS = readdirSync(ROOT_DIRECTORY).filter(name =>
  /^\d/.test(name),
);

export const readFixture = (version: string, name: string) =>
  readFileSync(join(ROOT_DIRECTORY, version, name), 'utf8');

export const readJsonFixture = (version: string, name: string) =>
  JSON.parse(readFixture(version, name));

/** Starts today's app on the storage that `version` wrote. */
export async function openStoredPhone(version: string) {
  const phone = await phoneWith();
  const stored = readJsonFixture(version, 'storage.json');
  for (const name of ['keychain', 'records'] as const) {
    phone.storage(name).values.clear();
    await phone.storage(name).setMany(stored[name]);
  }
  await phone.restart();
  return phone;
}
