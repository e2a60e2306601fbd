import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {command} from '../../dev/cli/commands/meal';
import {drawLabel} from '../support/meals';

const runMeal = (flags, words = []) => command.run({flags, words});

test('a line of text gives only its items', async () => {
  expect(await runMeal({text: '200 g apple'})).toEqual({
    items: [expect.objectContaining({name: 'Apple', grams: 200, kcal: 104})],
  });
});

test.each([
  [{}, [], 'Give --text'],
  [{text: 'xyzzy'}, [], '"xyzzy" was not recognised'],
  [{text: 'a'.repeat(1001)}, [], 'at most 1000 characters'],
  [{photo: ['missing.jpg']}, [], 'missing.jpg is not a file'],
  [{photo: [__filename]}, [], 'not an intact JPEG'],
  [{photo: [__filename]}, Array(5).fill(__filename), 'at most 5 photos'],
])('invalid input %# fails with its cause', async (flags, words, message) => {
  await expect(runMeal(flags, words)).rejects.toThrow(message);
});

test('an upside-down label is read', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'daykeel-meal-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const path = join(directory, 'label.jpg');
  await (await drawLabel()).rotate(180).toFile(path);
  expect(await runMeal({photo: [path]})).toMatchObject({
    items: [{grams: 35, kcal: 168}],
  });
});
