import {existsSync} from 'node:fs';
import type {Core} from '../../src/data/core';
import {zoneNamed} from '../../src/lib/calendar/zone';
import {SECOND_MS, type Instant} from '../../src/models/time';
import {describeSkipped} from '../importers/imported';
import {importPath} from '../importers/importPath';
import {localInstant, openPhone, type PhoneOptions} from '../node/phone';
import {createPersona, isPersonaId, PERSONA_IDS} from '../personas';
import {localTimeSchema} from '../preview/settings';

function readNow(text: string, zone: string): Instant {
  const {data} = localTimeSchema.safeParse(text);
  if (!data) {
    throw new Error(
      `--now must be a local date and time, such as 2027-01-07T18:00, not "${text}".`,
    );
  }
  return localInstant(data, zone);
}

async function openSource(
  store: string,
  zone: string,
  given?: Instant,
): Promise<Pick<PhoneOptions, 'source' | 'now'>> {
  const persona = store.trim().toLowerCase();
  if (isPersonaId(persona)) {
    const now = given ?? Date.now();
    const anchor = zoneNamed(zone).dateOf(now);
    return {source: createPersona(persona, {zone, anchor}), now};
  }
  if (!existsSync(store)) {
    throw new Error(
      `--store "${store}" is neither a file nor a persona (${PERSONA_IDS.join(', ')}).`,
    );
  }
  const imported = await importPath(store, {zone});
  const skipped = describeSkipped(imported);
  if (skipped) {
    console.error(skipped);
  }
  return {
    source: imported.source,
    now: given ?? imported.lastSampleAt + SECOND_MS,
  };
}

export async function openApp({
  store = 'everyday',
  now,
}: {
  store?: string;
  now?: string;
}): Promise<Core> {
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (!zone || zone === 'Etc/Unknown') {
    throw new Error('TZ must name a time zone, such as Europe/Berlin.');
  }
  const given = now === undefined ? undefined : readNow(now, zone);
  const phone = await openPhone({
    ...(await openSource(store, zone, given)),
    zone,
    premium: true,
  });
  return phone.core;
}
