import {expect, test} from 'vitest';
import {searchSymptoms} from './searchSymptoms';

test('an empty query lists all 39 symptoms', () => {
  expect(new Set(searchSymptoms(' ')).size).toBe(39);
});

test.each([
  [' HEADACHE ', ['headache']],
  ['tired', ['fatigue']],
  ['hot flushes', ['hotFlashes']],
  ['diarrhea', ['diarrhea']],
  ['pain chest', ['chestTightnessOrPain']],
  ['(.*', []],
])('%j finds %j', (query, expected) => {
  expect(searchSymptoms(query)).toEqual(expected);
});

test('a name match ranks above a synonym match', () => {
  expect(searchSymptoms('head')).toEqual(['headache', 'dizziness']);
});
