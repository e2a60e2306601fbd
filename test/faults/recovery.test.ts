import {describe, expect, test, vi} from 'vitest';
import {deleteExpiredExports} from '../../src/data/export/exportFiles';
import {runExportJob} from '../../src/data/export/exportJob';
import {startProposedPlan} from '../../src/data/focus/focusPlan';
import {buildJournalFile} from '../../src/data/journal/backup';
import {refreshSurfaces} from '../../src/data/surfaces/refresh';
import {updateTrainingPlan} from '../../src/data/plan/updatePlan';
import {DAY_TAGS} from '../../src/data/tags/dayTags';
import {METRIC_IDS} from '../../src/models/catalogue';
import {loadTabs, startProposedTraining} from '../support/dailyUse';
import {createEntry} from '../support/entries';
import {loadFirstCard, storeGoal} from '../support/goals';
import {NOW, phoneWith} from '../support/phone';
import {loadWeeks} from '../support/trainingPlan';

async function loadEverything({core}) {
  await core.refresh();
  await updateTrainingPlan(core);
  await refreshSurfaces(core);
  const {timeline, comparison, trends, goals} = await loadTabs(core);
  const weeks = await loadWeeks(core);
  // Chart models hold functions, which never compare as equal.
  return JSON.parse(
    JSON.stringify({timeline, comparison, trends, goals, weeks}),
  );
}

function logWater({core}, volumeMl: number) {
  const span = {start: core.now(), end: core.now()};
  return core.health.save(
    createEntry(core.newId(), {water: volumeMl}, NOW, span),
  );
}

async function loadWaterByDate({core}) {
  const {days} = await core.health.days('water', {
    from: '2027-01-01',
    to: core.today(),
  });
  return Object.fromEntries([...days].map(([date, {value}]) => [date, value]));
}

/** A runner, ten days into a focus plan and a training plan. */
async function openUsedPhone(platform) {
  const phone = await phoneWith({
    persona: 'runner',
    now: '2026-12-28T06:00',
    premium: true,
    conditions: {platform},
  });
  await startProposedPlan(phone.core, 'sport');
  await startProposedTraining(phone.core);
  await phone.setClock(NOW);
  await logWater(phone, 250);
  return {phone, expected: await loadEverything(phone)};
}

test('a partly damaged and partly purged cache gives the same figures', async () => {
  const {phone, expected} = await openUsedPhone('ios');
  const {values} = phone.storage('cache');
  for (const [index, [key, value]] of [...values].entries()) {
    if (index % 3 === 0) {
      values.set(key, value.slice(0, value.length / 2));
    } else if (index % 3 === 1) {
      values.delete(key);
    }
  }
  await phone.restart();
  expect(await loadEverything(phone)).toEqual(expected);
});

test.each(['ios', 'android'])(
  'revoking and restoring all access on %s gives the same figures',
  async platform => {
    const {phone, expected} = await openUsedPhone(platform);
    phone.store.set({denied: [...METRIC_IDS, 'workouts'], writesDenied: true});
    await phone.restart();
    await loadEverything(phone);
    phone.store.set({denied: [], writesDenied: false});
    expect(await loadEverything(phone)).toEqual(expected);
  },
);

test.each([
  ['2026-12-30T05:00', 'ios'],
  ['2026-06-01T12:00', 'android'],
])(
  'setting the clock back to %s and forward again gives the same figures',
  async (localTime, platform) => {
    const {phone, expected} = await openUsedPhone(platform);
    await phone.setClock(localTime);
    await loadEverything(phone);
    await phone.setClock(NOW);
    expect(await loadEverything(phone)).toEqual(expected);
  },
);

test('with storage full, the app starts and shows the same figures', async () => {
  const {phone, expected} = await openUsedPhone('android');
  phone.storage('cache').values.clear();
  phone.storage('cache').full = true;
  phone.storage('records').full = true;
  await phone.restart();
  expect(await loadEverything(phone)).toEqual(expected);
});

describe.each(['ios', 'android'])('on %s', platform => {
  const conditions = {platform};

  test('an entry logged without access counts once after access returns', async () => {
    const phone = await phoneWith({conditions});
    await logWater(phone, 250);
    phone.store.set({denied: ['water'], writesDenied: true});
    await phone.restart();
    await logWater(phone, 100);
    await loadWaterByDate(phone);
    phone.store.set({denied: [], writesDenied: false});
    await phone.core.refresh();
    expect(await loadWaterByDate(phone)).toEqual({'2027-01-07': 350});
  });

  /** Sets a goal of 500 mL a day, and logs 500 mL at each `[local time, zone]`. */
  async function logJourney([[now, zone], ...laterStops]) {
    const phone = await phoneWith({now, zone, conditions});
    await storeGoal(phone, 'water', 'day', 500, now.slice(0, 10));
    await logWater(phone, 500);
    for (const stop of laterStops) {
      await loadWaterByDate(phone);
      await phone.setClock(...stop);
      await logWater(phone, 500);
    }
    return phone;
  }

  test('crossing the date line eastward reopens the repeated date and keeps every entry', async () => {
    const phone = await logJourney([
      ['2027-01-06T12:00', 'Pacific/Auckland'],
      ['2027-01-07T12:00', 'Pacific/Auckland'],
      ['2027-01-06T22:00', 'Pacific/Honolulu'],
      ['2027-01-07T12:00', 'Pacific/Honolulu'],
      ['2027-01-08T12:00', 'Pacific/Honolulu'],
    ]);
    expect(await loadWaterByDate(phone)).toEqual({
      '2027-01-06': 1500,
      '2027-01-07': 500,
      '2027-01-08': 500,
    });
  });

  test('the date skipped by crossing the date line westward breaks no streak', async () => {
    const phone = await logJourney([
      ['2027-01-05T12:00', 'America/Los_Angeles'],
      ['2027-01-06T21:00', 'America/Los_Angeles'],
      ['2027-01-08T09:00', 'Pacific/Auckland'],
      ['2027-01-09T09:00', 'Pacific/Auckland'],
    ]);
    expect((await loadFirstCard(phone)).streak.current).toBe(4);
  });
});

test('a damaged record takes no other record with it', async () => {
  const phone = await phoneWith();
  const {values} = phone.storage('records');
  const tags = ['fasting', 'travel'].map(tag => ({date: '2027-01-07', tag}));
  await phone.core.records.put(DAY_TAGS, ...tags);
  values.set([...values.keys()].at(-1), 'damaged');
  expect(await (await phone.restart()).records.list(DAY_TAGS)).toEqual([
    tags[0],
  ]);
});

test('the file of an export that was killed is deleted at a later launch', async () => {
  const sharing = {shareFile: () => new Promise(() => undefined)};
  const phone = await phoneWith({services: {sharing}});
  const {files} = phone.services.documentState;
  void runExportJob(phone.core, {
    build: buildJournalFile,
    input: {kind: 'json'},
    delivery: 'share',
  });
  await vi.waitUntil(() => files.size === 1, 20_000);
  await phone.setClock('2027-01-07T19:00');
  await deleteExpiredExports(await phone.restart());
  expect(files.size).toBe(0);
});
