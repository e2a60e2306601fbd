import {expect, it} from 'vitest';
import {
  createDailySamples,
  createNights,
  repeatValue,
} from '../../../test/support/goals';
import {phoneWith, sample} from '../../../test/support/phone';
import {addDays} from '../../lib/calendar/dates';
import {computeReadiness} from '../../lib/readiness/readiness';
import {SLEEP_STATE} from '../../models/categories';
import {loadReadiness} from './readiness';

const FROM = '2026-06-01';
const NIGHTS = createNights(FROM, repeatValue(450, 15));

/** 15 values with exactly this mean and sample standard deviation. */
const createBaseline = (mean, sd) => [
  ...repeatValue(mean - sd, 7),
  mean,
  ...repeatValue(mean + sd, 7),
];

const createNightlyHrv = values =>
  values.map((value, index) =>
    sample('hrv', value, `${addDays(FROM, index)}T03:00`),
  );

async function loadOnDay15(samples) {
  return loadReadiness(
    (await phoneWith({now: '2026-06-15T18:00', samples})).core,
  );
}

it('scores the worked example', () => {
  const readiness = computeReadiness({
    hrv: {value: Math.log(42), baseline: createBaseline(Math.log(50), 0.15)},
    restingHeartRate: {value: 58, baseline: createBaseline(55, 2.5)},
    sleep: {value: 390, baseline: createBaseline(450, 45)},
  });
  expect(readiness.factors.map(({z}) => z.toFixed(2))).toEqual([
    '-1.16',
    '-1.20',
    '-1.33',
  ]);
  expect(readiness).toMatchObject({
    score: 25,
    level: 'below',
    mainFactor: {input: 'sleep'},
  });
});

it('never scores under 0', () => {
  const readiness = computeReadiness({
    restingHeartRate: {value: 90, baseline: createBaseline(55, 2)},
    sleep: {value: 180, baseline: createBaseline(450, 30)},
  });
  expect(readiness).toMatchObject({score: 0});
});

it('is learning with one input', async () => {
  expect((await loadOnDay15(NIGHTS)).level).toBe('learning');
});

it('uses yesterday’s resting heart rate until today’s arrives', async () => {
  const resting = createDailySamples('restingHeartRate', '2026-05-31', [
    ...repeatValue(55, 14),
    58,
  ]);
  // z is −3 / 1.5 for the heart rate and 0 for sleep.
  expect(await loadOnDay15([...NIGHTS, ...resting])).toMatchObject({score: 30});
});

it('ignores HRV outside the main sleep', async () => {
  const hrv = [
    ...createNightlyHrv(repeatValue(50, 15)),
    sample('hrv', 10, '2026-06-15T09:00'),
  ];
  expect(await loadOnDay15([...NIGHTS, ...hrv])).toMatchObject({score: 50});
});

it('ignores an afternoon nap', async () => {
  const nap = sample(
    'sleep',
    SLEEP_STATE.unspecified,
    '2026-06-15T14:00',
    '2026-06-15T15:00',
  );
  const hrv = createNightlyHrv(repeatValue(50, 15));
  expect(await loadOnDay15([...NIGHTS, ...hrv, nap])).toMatchObject({
    score: 50,
  });
});

it('does not compare a new source with the old one’s baseline', async () => {
  const fromRing = {...sample('hrv', 90, '2026-06-15T03:00'), source: 'Ring'};
  const readiness = await loadOnDay15([
    ...NIGHTS,
    ...createNightlyHrv(repeatValue(50, 14)),
    fromRing,
  ]);
  expect(readiness.level).toBe('learning');
});
