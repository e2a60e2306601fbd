import {describe, expect, test} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {adjustSeries} from './adjustment';
import {describeInsight} from './describeInsight';
import {markEarlySigns, runPairTests} from './findings';
import {hasReportPairs, selectInsights} from './pairs';

const NIGHT_SHIFT = {kind: 'tag', tag: 'nightShift'};
const CAFFEINE = {kind: 'metric', metric: 'caffeine'};

describe('runPairTests', () => {
  function runTagTest(isTagged, effectMin) {
    const tag = Array.from({length: 120}, (_, day) => Number(isTagged(day)));
    const sleep = tag.map(
      (value, day) => 420 + effectMin * value + ((day * day) % 13),
    );
    return runPairTests(
      [{driver: NIGHT_SHIFT, series: adjustSeries(tag)}],
      [{outcome: 'sleep', series: adjustSeries(sleep), minEffect: 20}],
    );
  }

  test.each([
    ['5 days in 5 runs', [10, 30, 50, 71, 90], 0],
    ['6 days in 2 runs', [10, 11, 12, 50, 51, 52], 0],
    ['6 days in 3 runs', [10, 11, 50, 51, 90, 91], 1],
  ])('the minimum for a tag: %s', (_, days, expectedCount) => {
    expect(runTagTest(day => days.includes(day), -90).testedPairCount).toBe(
      expectedCount,
    );
  });

  test.each([
    [-15, 0],
    [-25, 1],
  ])(
    'a significant effect of %i minutes yields %i findings',
    (effectMin, expectedCount) => {
      expect(runTagTest(day => day % 10 < 2, effectMin).findings).toHaveLength(
        expectedCount,
      );
    },
  );
});

test.each([
  ['absent from', [], true],
  ['reversed in', [40], true],
  ['also found in', [-40], false],
])('a finding %s the previous run', (_, previousEffects, isEarlySign) => {
  const createFinding = effect => ({
    driver: NIGHT_SHIFT,
    outcome: 'sleep',
    effect,
  });
  expect(
    markEarlySigns([createFinding(-70)], previousEffects.map(createFinding)),
  ).toMatchObject([{isEarlySign}]);
});

describe('selectInsights', () => {
  const insights = [
    {driver: NIGHT_SHIFT, outcome: 'sleep'},
    {driver: CAFFEINE, outcome: 'sleep'},
    {driver: CAFFEINE, outcome: 'sleepEfficiency'},
    {driver: NIGHT_SHIFT, outcome: 'glucose'},
  ];

  test('shows three, with the outcome of the focus first', () => {
    expect(selectInsights(insights, 'glucose')).toEqual([
      insights[3],
      insights[0],
      insights[1],
    ]);
  });

  test('limits a report to its own pairs', () => {
    expect(selectInsights(insights, 'glucose', 'nutrition')).toEqual([
      insights[1],
      insights[2],
    ]);
  });
});

test.each([
  ['vitals', 'glucose', true],
  ['vitals', 'sleep', false],
  ['mobility', 'fitness', false],
])(
  'the %s report under the %s focus has pairs: %s',
  (report, focus, expected) => {
    expect(hasReportPairs(report, focus)).toBe(expected);
  },
);

describe('describeInsight', () => {
  const format = formatterFor('GB');

  test('rounds a tag effect on sleep to 5 minutes', () => {
    const finding = {
      driver: NIGHT_SHIFT,
      outcome: 'sleep',
      effect: -69.8,
      dayCount: 18,
    };
    expect(describeInsight(finding, format)).toEqual({
      title: 'Night shift days',
      sentence:
        'These go with about 1 h 10 min less sleep afterwards (18 days).',
    });
  });

  test('converts a logarithmic HRV effect to a percentage', () => {
    const finding = {
      driver: CAFFEINE,
      outcome: 'hrv',
      effect: Math.log(0.8),
      driverChange: 127,
      dayCount: 300,
    };
    expect(describeInsight(finding, format).sentence).toBe(
      'An extra 130 mg goes with about 20% lower heart rate variability in your sleep (300 days).',
    );
  });
});
