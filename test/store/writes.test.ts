import {describe, expect, it} from 'vitest';
import {hour, newRow, sample, STEPS, storeWith, WATER} from './fixtures';

describe('writes', () => {
  it('makes no double of a retry, and replaces by version', async () => {
    const {bridge, totals} = await storeWith([], {nextWriteTimesOut: true});
    await expect(
      bridge.writeEntry('e', 1, [newRow(WATER, 250)]),
    ).rejects.toMatchObject({code: 'failed'});
    expect(await totals(WATER)).toEqual([250]);
    await bridge.writeEntry('e', 1, [newRow(WATER, 250)]);
    expect(await totals(WATER)).toEqual([250]);
    await bridge.writeEntry('e', 2, [newRow(WATER, 300)]);
    expect(await totals(WATER)).toEqual([300]);
    await bridge.deleteEntry('e', [WATER]);
    expect(await totals(WATER)).toEqual([]);
  });

  it('shows iOS its own samples when reading is denied', async () => {
    const {bridge, rows} = await storeWith([sample('water', 1, 1, 9)], {
      denied: ['water'],
    });
    await bridge.writeEntry('e', 1, [newRow(WATER, 250)]);
    expect(await rows(WATER)).toMatchObject([{value: 250, entryId: 'e'}]);
  });

  it.each([
    ['BloodPressure.systolic', 201],
    ['BloodPressure.diastolic', 181],
    ['Hydration', 250],
  ])(
    'Health Connect refuses %s of %d at an instant, and saves no part',
    async (type, value) => {
      const {bridge, rows} = await storeWith([], {platform: 'android'});
      await expect(
        bridge.writeEntry('e', 1, [newRow('Weight', 70), newRow(type, value)]),
      ).rejects.toMatchObject({code: 'refused'});
      expect(await rows('Weight')).toEqual([]);
    },
  );

  it('Health Connect keeps only a food’s name', async () => {
    const {bridge, rows} = await storeWith([], {platform: 'android'});
    const more = {end: hour(10), detail: {name: 'Oats', note: 'Warm'}};
    await bridge.writeEntry('e', 1, [
      newRow('Nutrition.energy', 300, more),
      newRow('Hydration', 200, more),
    ]);
    expect((await rows('Nutrition.energy'))[0].detail).toEqual({name: 'Oats'});
    expect((await rows('Hydration'))[0].detail).toBeUndefined();
  });

  it('keeps entries and requests across a restart', async () => {
    const items = new Map();
    const saved = {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
    };
    const before = await storeWith([], {asked: false}, saved);
    await before.bridge.requestAccess([WATER], [WATER]);
    await before.bridge.writeEntry('e', 1, [newRow(WATER, 250)]);
    const after = await storeWith([], {asked: false}, saved);
    expect(await after.totals(WATER)).toEqual([250]);
    expect(await after.bridge.getAccess([STEPS])).toMatchObject([
      {read: 'notAsked', write: false},
    ]);
  });
});

describe('changes', () => {
  async function watched(samples) {
    const store = await storeWith(samples);
    let token = '';
    async function changes() {
      const [reply] = await store.bridge.readChanges([{type: STEPS, token}]);
      token = reply.token;
      return reply;
    }
    await changes();
    return {...store, changes};
  }

  it('reports what the clock brings and takes back', async () => {
    const {clock, changes} = await watched([
      sample('steps', 70, 72, 9),
      sample('steps', 75, 76, 9),
    ]);
    const touched = [{start: hour(75), end: hour(76)}];
    clock.now = hour(76);
    expect(await changes()).toMatchObject({touched});
    expect(await changes()).toMatchObject({touched: []});
    clock.now = hour(72);
    expect(await changes()).toMatchObject({touched});
    clock.now = hour(72 + 31 * 24);
    expect(await changes()).toMatchObject({expired: true});
  });

  it('reports a late sync and a deletion, and tells an observer', async () => {
    const store = await watched([]);
    const heard = [];
    store.bridge.onChange(change => heard.push(change));
    await store.bridge.observe([STEPS]);
    const late = sample('steps', 1, 2, 9);
    store.add({samples: [late, sample('water', 1, 1, 9)]});
    expect(await store.changes()).toMatchObject({
      touched: [{start: hour(1), end: hour(2)}],
    });
    expect(heard).toEqual([{types: [STEPS]}]);
    store.remove([late.id]);
    expect(await store.changes()).toMatchObject({deletedIds: [late.id]});
    expect(await store.totals(STEPS)).toEqual([]);
  });
});
