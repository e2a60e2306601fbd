import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {expect, test} from 'vitest';
import {groupBy} from '../../src/lib/collections';
import {analyseWindow} from '../../src/lib/insights/monthlyRuns';
import {realPath} from './data';

const STUDY_RANGE = {from: '2021-04-01', to: '2022-01-31'};

function readColumn(rows, column, transform = value => value) {
  return new Map(
    rows
      .filter(row => row[column] !== '')
      .map(row => [row.date, transform(Number(row[column]))])
      .filter(([, value]) => Number.isFinite(value)),
  );
}

function createInputs(rows) {
  return {
    drivers: [
      {
        driver: {kind: 'metric', metric: 'steps'},
        values: readColumn(rows, 'steps'),
      },
      {
        driver: {kind: 'metric', metric: 'exercise'},
        values: readColumn(rows, 'very_active_minutes'),
      },
    ],
    outcomes: [
      {outcome: 'sleep', values: readColumn(rows, 'minutesAsleep')},
      {
        outcome: 'sleepEfficiency',
        values: readColumn(rows, 'sleep_efficiency'),
      },
      {outcome: 'restingHeartRate', values: readColumn(rows, 'resting_hr')},
      {outcome: 'hrv', values: readColumn(rows, 'rmssd', Math.log)},
    ],
  };
}

// One person's activity cannot affect another's sleep, so every finding here is false.
test('at most 5% of mismatched LifeSnaps participants get an insight', () => {
  const rows = parse(readFileSync(realPath('daily/lifesnaps-daily.csv')), {
    columns: true,
  });
  const participants = [...groupBy(rows, ({id}) => id).values()].map(
    createInputs,
  );
  const runs = participants
    .flatMap(first =>
      participants
        .filter(second => second !== first)
        .map(({outcomes}) =>
          analyseWindow({drivers: first.drivers, outcomes}, STUDY_RANGE),
        ),
    )
    .filter(({testedPairCount}) => testedPairCount > 0);
  const falseCount = runs.filter(({findings}) => findings.length > 0).length;
  console.log(
    `${falseCount} of ${runs.length} mismatched pairs got an insight`,
  );
  expect(runs.length).toBeGreaterThan(100);
  expect(falseCount / runs.length).toBeLessThanOrEqual(0.05);
});
