import {describe, expect, test} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {buildWeeks, createPlan} from '../../../test/support/trainingPlan';
import {computeReadiness} from '../readiness/readiness';
import {explainVolume} from './planText';
import {explainReadiness} from './readinessText';
import {describeMatchRule, describeTarget, getSessionName} from './sessionText';

const format = formatterFor();

test('a lowered week says how many sessions were done', () => {
  const today = '2027-01-11';
  const week = buildWeeks({today, workouts: [['2027-01-04', 33]]})[1];
  expect(explainVolume(createPlan(), week, today, format)).toBe(
    'Down 10% to stay within reach, as you completed 1 of 4 last week.',
  );
});

test('a pace target is shown in the user’s unit', () => {
  const plan = createPlan({targetType: 'pace', targetBasis: 300});
  const [session] = buildWeeks({plan})[0].sessions;
  expect(describeTarget(session, formatterFor('US'))).toBe('Pace 10:28 /mi');
});

test('a workout just out of tolerance is shown to the second', () => {
  const plan = createPlan({volumeMin: 180});
  const [week] = buildWeeks({plan, workouts: [['2027-01-04', 52.25]]});
  expect(describeMatchRule(week.sessions[0], format)).toBe(
    'Your run on this day took 52 min 15 s. One of 28 to 52 min completes the session.',
  );
});

test('a sport without a countable name is called a session', () => {
  expect(getSessionName({kind: 'long', sport: 'yoga'})).toBe(
    'Long yoga session',
  );
});

describe('the readiness sentence', () => {
  const explain = (sleepMin: number, restingBpm: number) =>
    explainReadiness(
      computeReadiness({
        sleep: {value: sleepMin, baseline: Array(14).fill(450)},
        restingHeartRate: {value: restingBpm, baseline: Array(14).fill(55)},
      }),
      format,
    );

  test('names the input furthest from usual', () => {
    expect(explain(390, 56)).toBe(
      'You slept 6 h 30 min, less than your usual 7 h 30 min.',
    );
  });

  test('calls a raised resting heart rate above usual', () => {
    expect(explain(450, 59)).toBe(
      'Resting heart rate is 59 bpm, above your usual 55 bpm.',
    );
  });

  test('names no input if all are close to usual', () => {
    expect(explain(455, 55)).toBe(
      'Last night’s readings are close to your usual.',
    );
  });
});
