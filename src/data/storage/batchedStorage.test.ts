import {expect, test, vi} from 'vitest';
import {memoryStorage} from '../../../dev/standIns/storage';
import {createBatchedStorage} from './batchedStorage';

const ENTRIES = {a: '1', b: '2', c: '3'};
const KEYS = ['a', 'b', 'c'];

async function createStorage(spiedMethod) {
  const storage = memoryStorage();
  await storage.setMany(ENTRIES);
  const {calls} = vi.spyOn(storage, spiedMethod).mock;
  return {batched: createBatchedStorage(storage, 2), calls};
}

test('a read above the key limit returns the values of every batch', async () => {
  const {batched} = await createStorage('getMany');
  expect(await batched.getMany(KEYS)).toEqual(ENTRIES);
});

test.each([
  ['getMany', KEYS, [['a', 'b'], ['c']]],
  ['setMany', ENTRIES, [{a: '1', b: '2'}, {c: '3'}]],
  ['removeMany', KEYS, [['a', 'b'], ['c']]],
])('%s is split at the key limit', async (method, input, expected) => {
  const {batched, calls} = await createStorage(method);
  await batched[method](input);
  expect(calls.map(([batch]) => batch)).toEqual(expected);
});
