import {isDeepStrictEqual} from 'node:util';
import {describe, expect, test} from 'vitest';
import {openCore} from '../../src/data/core';
import {FOCUS_PLAN, startProposedPlan} from '../../src/data/focus/focusPlan';
import {GOALS} from '../../src/data/goals/goals';
import {loadOwnEntries} from '../../src/data/log/ownEntries';
import {listMealRecords} from '../../src/data/meals/mealRecords';
import {deleteMeal, saveMeal} from '../../src/data/meals/meals';
import {loadTagList, renameTag, saveTag} from '../../src/data/tags/tagList';
import {createEntry} from '../support/entries';
import {createMealItem} from '../support/meals';
import {at, phoneWith} from '../support/phone';

const RANGE = {from: '2027-01-06', to: '2027-01-07'};
const WATER = createEntry('water', {water: 250});
const MEAL = {
  id: 'meal',
  eatenAt: at('2027-01-07T12:30'),
  items: [createMealItem()],
};

const SAVES = Object.entries({
  'logging a blood pressure': core =>
    core.health.save(createEntry('pressure', {systolic: 120, diastolic: 80})),
  'moving an entry to another day': core =>
    core.health.save(
      createEntry('water', {water: 400}, '2027-01-06T09:00'),
      WATER,
    ),
  'deleting an entry': core => core.health.remove(WATER),
  'logging a meal': core => saveMeal(core, {...MEAL, id: 'second'}),
  'editing a meal': core =>
    saveMeal(core, {...MEAL, items: [createMealItem({kcal: 300})]}, MEAL),
  'deleting a meal': core => deleteMeal(core, MEAL),
  'renaming a tag': core => renameTag(core, {tag: 'Sauna', newTag: 'Spa'}),
  'starting a focus plan': core => startProposedPlan(core, 'sleep'),
});

/** Every call that changes durable state, by service. */
const WRITE_METHODS = {
  recordStorage: ['setMany', 'removeMany'],
  cacheStorage: ['setMany', 'removeMany'],
  healthStore: ['writeEntry', 'deleteEntry'],
};

async function loadUserData(core) {
  const loadDays = async metric =>
    [...(await core.health.days(metric, RANGE)).days].map(([date, {value}]) => [
      date,
      value,
    ]);
  return {
    entries: (
      await loadOwnEntries(core, RANGE, [
        'water',
        'systolic',
        'diastolic',
        'dietaryEnergy',
      ])
    ).entries
      .map(({id}) => id)
      .sort(),
    days: await Promise.all(
      ['water', 'systolic', 'dietaryEnergy'].map(loadDays),
    ),
    meals: await listMealRecords(core),
    tags: await loadTagList(core),
    focus: await core.records.get(FOCUS_PLAN),
    goals: await core.records.list(GOALS),
  };
}

/** A phone with some data, and a cache that holds it. */
async function openUsedPhone(platform) {
  const phone = await phoneWith({conditions: {platform}});
  await phone.core.health.save(WATER);
  await saveMeal(phone.core, MEAL);
  await saveTag(phone.core, {tag: 'Sauna', dates: [RANGE.from, RANGE.to]});
  await loadUserData(phone.core);
  return phone;
}

/** Runs `save` in an app whose writes have no effect after the first `writeLimit`. Resolves to the number attempted. */
async function runUntilKilled({services}, save, writeLimit: number) {
  let writeCount = 0;
  const limitedServices = {...services};
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    limitedServices[serviceName] = {...services[serviceName]};
    for (const methodName of methodNames) {
      limitedServices[serviceName][methodName] = async (...args) => {
        if (writeCount++ >= writeLimit) {
          throw new Error('The process was killed');
        }
        return services[serviceName][methodName](...args);
      };
    }
  }
  await save(await openCore(limitedServices)).catch(() => undefined);
  return writeCount;
}

async function loadAfterRestart(phone) {
  const core = await phone.restart();
  await core.refresh();
  return loadUserData(core);
}

async function measureSave(platform, save) {
  const phone = await openUsedPhone(platform);
  const before = await loadUserData(phone.core);
  const writeCount = await runUntilKilled(phone, save, Infinity);
  const after = await loadAfterRestart(phone);
  expect(after).not.toEqual(before);
  return {before, after, writeCount};
}

describe.each(['ios', 'android'])('on %s', platform => {
  test.each(SAVES)(
    'a kill at any write while %s leaves all of the change or none',
    async (_name, save) => {
      const {before, after, writeCount} = await measureSave(platform, save);
      for (let writeLimit = 0; writeLimit < writeCount; writeLimit++) {
        const phone = await openUsedPhone(platform);
        await runUntilKilled(phone, save, writeLimit);
        const actual = await loadAfterRestart(phone);
        expect(actual, `after ${writeLimit} writes`).toEqual(
          isDeepStrictEqual(actual, before) ? before : after,
        );
      }
    },
  );

  test.each(SAVES)(
    'with storage full, %s fails openly and changes nothing',
    async (_name, save) => {
      const phone = await openUsedPhone(platform);
      const expected = await loadUserData(phone.core);
      phone.storage('records').full = true;
      phone.storage('cache').full = true;
      await expect(save(phone.core)).rejects.toThrow('full');
      expect(await loadAfterRestart(phone)).toEqual(expected);
    },
  );

  test.each(SAVES)(
    'a cache that cannot be written while %s shows nothing stale later',
    async (_name, save) => {
      const {after} = await measureSave(platform, save);
      const phone = await openUsedPhone(platform);
      phone.storage('cache').full = true;
      await save(phone.core);
      await loadUserData(phone.core);
      phone.storage('cache').full = false;
      await phone.core.refresh();
      await loadUserData(phone.core);
      expect(await loadAfterRestart(phone)).toEqual(after);
    },
  );
});
