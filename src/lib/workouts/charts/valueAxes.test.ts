import {expect, it} from 'vitest';
import {createPaceAxis} from './valueAxes';

it.each([
  [[320, 325], '5:10 5:30 5:50'],
  [[280, 1000], '4:00 12:00 20:00'],
  [[640, 2000], '10:00 25:00 40:00'],
])('labels paces of %j s with round ticks', (paces, expected) => {
  expect(
    createPaceAxis(paces)
      .ticks.map(({label}) => label)
      .join(' '),
  ).toBe(expected);
});
