import {expect, test} from 'vitest';
import {FOCUS_IDS} from '../../models/focus';
import {getFocusReportOrder} from '../focus/reportOrder';
import {orderTiles, TILE_IDS} from './tiles';

const getDefaultOrder = focus =>
  orderTiles(focus, getFocusReportOrder(focus, false));

test.each(FOCUS_IDS)('the %s focus shows each tile once', focus => {
  expect(getDefaultOrder(focus).sort()).toEqual([...TILE_IDS].sort());
});

test.each([
  ['loseWeight', ['weight', 'water', 'caffeine', 'alcohol', 'exercise']],
  ['glucose', ['glucose', 'pressure', 'temperature', 'symptom', 'mood']],
  ['womensHealth', ['period', 'symptom', 'mood', 'sleep', 'weight']],
])('the %s focus starts with %j', (focus, expected) => {
  expect(getDefaultOrder(focus).slice(0, 5)).toEqual(expected);
});

test('a custom report order moves the tiles', () => {
  expect(orderTiles('fitness', ['medication', 'body'])).toEqual([
    'exercise',
    'dose',
    'weight',
  ]);
});

test.each(['pregnancy', 'menopause'] as const)(
  'the period tile is last in %s',
  stage => {
    expect(orderTiles('womensHealth', ['cycle', 'body'], stage)).toEqual([
      'symptom',
      'mood',
      'weight',
      'period',
    ]);
  },
);
