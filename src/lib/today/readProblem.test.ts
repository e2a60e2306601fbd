import {expect, test} from 'vitest';
import {findSharedReadProblem} from './readProblem';

const findProblem = states =>
  findSharedReadProblem({
    bands: Object.entries(states).map(([id, state]) => ({id, state})),
  });

test('a store fault is reported with the age of the oldest cached band', () => {
  expect(
    findProblem({
      sleep: {fault: 'locked', cachedAt: 2000},
      heart: {fault: 'locked', cachedAt: 1000},
      water: {fault: 'locked'},
    }).cachedAt,
  ).toBe(1000);
});

test('one denied band is not a problem of the whole timeline', () => {
  expect(
    findProblem({sleep: {access: 'denied'}, heart: {access: 'granted'}}),
  ).toBeUndefined();
});
