import {expect, it} from 'vitest';
import {createNumberedRoute} from '../../../test/support/workouts';
import {removeGpsJumps} from './gpsJumps';
import {trimRoute} from './trimRoute';

function listDrawnNumbers(numbers: number[], sport = 'run') {
  const route = trimRoute(createNumberedRoute(numbers), [], {
    trimM: 0,
    zoneCenters: [],
  });
  return removeGpsJumps(route, sport).segments.map(segment =>
    segment.map(({lat}) => Math.round(lat * 1000)),
  );
}

it('drops a spike and breaks the line there', () => {
  expect(listDrawnNumbers([0, 1, 50, 3, 4])).toEqual([
    [0, 1],
    [3, 4],
  ]);
});

it('drops a stale first fix', () => {
  expect(listDrawnNumbers([300, 300, 0, 1, 2])).toEqual([[0, 1, 2]]);
});

it('keeps a fast descent on a ride', () => {
  expect(listDrawnNumbers([0, 1, 6, 11], 'ride')).toEqual([[0, 1, 6, 11]]);
});
