import {expect, test} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {SLEEP_STATE} from '../../models/categories';
import {loadWeeklyComparison} from './weeklyComparison';

const COMPARED_DATES = [
  '2026-12-28',
  '2026-12-29',
  '2026-12-30',
  '2027-01-04',
  '2027-01-05',
  '2027-01-06',
];

async function loadMetricComparison(metric, samples) {
  const {metrics} = await loadWeeklyComparison(
    (await phoneWith({samples})).core,
  );
  return metrics.find(comparison => comparison.metric === metric);
}

test('a day with steps and no exercise counts as 0 minutes', async () => {
  const comparison = await loadMetricComparison('exercise', [
    ...COMPARED_DATES.map(date => sample('steps', 5000, `${date}T12:00`)),
    ...['2026-12-28', '2027-01-04', '2027-01-06'].map(date =>
      sample('exercise', 30, `${date}T12:00`),
    ),
  ]);
  expect(comparison.changePercent).toBe(100);
});

test('time in bed replaces sleep where no sleep is recorded', async () => {
  const comparison = await loadMetricComparison('timeInBed', [
    sample('sleep', SLEEP_STATE.inBed, '2026-12-28T23:00', '2026-12-29T07:00'),
    sample('sleep', SLEEP_STATE.inBed, '2027-01-05T01:00', '2027-01-05T07:00'),
  ]);
  expect(comparison.changePercent).toBe(-25);
});
