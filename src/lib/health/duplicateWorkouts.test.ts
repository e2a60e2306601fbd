import {expect, test} from 'vitest';
import {workout} from '../../../test/support/phone';
import {withoutDuplicates} from './duplicateWorkouts';

const watchRun = workout('run', '2026-06-02T07:00', 40);

test('of two recordings of one run, the one with a route is kept', () => {
  const appRun = workout('run', '2026-06-02T07:01', 38, {
    source: 'Running app',
    route: 'present',
  });
  expect(withoutDuplicates([watchRun, appRun])).toEqual([appRun]);
});

test('runs that overlap by less than half are both kept', () => {
  const laterRun = workout('run', '2026-06-02T07:30', 40, {
    source: 'Running app',
  });
  expect(withoutDuplicates([laterRun, watchRun])).toEqual([watchRun, laterRun]);
});

test('overlapping workouts of different sports are both kept', () => {
  const ride = workout('ride', '2026-06-02T07:05', 40, {source: 'Bike'});
  expect(withoutDuplicates([watchRun, ride])).toEqual([watchRun, ride]);
});
