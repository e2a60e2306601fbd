import {expect, it} from 'vitest';
import {
  createDailySamples,
  createNights,
  repeatValue,
} from '../../../test/support/goals';
import {phoneWith, workout} from '../../../test/support/phone';
import {FLOW} from '../../models/categories';
import {loadFocusChoices} from './focusChoices';

const now = '2026-06-29T18:00';
const FROM = '2026-06-10';
const createWeek = (metric, value, dayCount = 7) =>
  createDailySamples(metric, FROM, repeatValue(value, dayCount));

/** Each rule's data, from the highest priority to the lowest. */
const RULES = [
  ['glucose', {samples: createWeek('glucose', 6)}],
  ['heart', {samples: createWeek('systolic', 120)}],
  [
    'sport',
    {
      workouts: Array.from({length: 12}, (_, index) =>
        workout('run', `2026-06-${10 + index}T08:00`, 30),
      ),
    },
  ],
  ['sleep', {samples: createNights(FROM, repeatValue(419, 7))}],
  ['womensHealth', {samples: createWeek('menstrualFlow', FLOW.medium, 4)}],
  ['fitness', {samples: createWeek('steps', 6999)}],
] as const;

async function loadChoices(options) {
  return loadFocusChoices((await phoneWith({now, ...options})).core);
}

it.each(RULES.map(([focus], index) => [focus, index]))(
  'suggests %s ahead of every later rule',
  async (expected, index) => {
    const data = RULES.slice(index).map(([, rule]) => ({
      samples: [],
      workouts: [],
      ...rule,
    }));
    const {suggestion} = await loadChoices({
      samples: data.flatMap(({samples}) => samples),
      workouts: data.flatMap(({workouts}) => workouts),
    });
    expect(suggestion.focus).toBe(expected);
  },
);

it('suggests Women’s health in pregnancy', async () => {
  expect(
    (await loadChoices({persona: 'pregnant'})).suggestion.reason,
  ).toContain('tracking a pregnancy');
});

it('suggests nothing from under 7 days of data', async () => {
  const samples = [
    ...createWeek('steps', 3000, 6),
    ...createWeek('glucose', 6, 6),
  ];
  expect((await loadChoices({samples})).suggestion).toBeUndefined();
});

it('puts the user’s own figure on a tile, and no 0 where there is none', async () => {
  const {figures} = await loadChoices({
    samples: createNights(FROM, repeatValue(391, 7)),
  });
  expect(figures).toMatchObject({
    sleep: 'Usually 6 h 31 min',
    fitness: 'No steps yet',
    sport: 'No workouts lately',
  });
});
