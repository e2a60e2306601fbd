import {expect, test} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {dayNumber} from '../../lib/calendar/dates';
import {createLevelChart} from '../../lib/hearing/levelChart';
import {computeDosePercent} from '../../lib/hearing/soundDose';
import {loadSoundLevels, loadWeeklyDose} from './hearing';

const createListening = (levelDb, start, end) =>
  sample('headphoneSound', levelDb, start, end);

async function loadExposure(samples) {
  const {core} = await phoneWith({samples});
  return (await loadWeeklyDose(core)).exposure;
}

const TWO_DAYS = [
  createListening(86, '2027-01-05T10:00', '2027-01-05T12:00'),
  createListening(70, '2027-01-06T10:00', '2027-01-06T16:00'),
];

test('2 h at 86 dB and 6 h at 70 dB average 80.3 dB and use 21.4%', async () => {
  const exposure = await loadExposure(TWO_DAYS);
  expect([
    exposure.levelDb.toFixed(1),
    computeDosePercent(exposure).toFixed(1),
  ]).toEqual(['80.3', '21.4']);
});

test('an overlap counts once, at the louder level', async () => {
  const exposure = await loadExposure([
    createListening(80, '2027-01-05T10:00', '2027-01-05T12:00'),
    createListening(90, '2027-01-05T11:00', '2027-01-05T12:00'),
  ]);
  expect(computeDosePercent(exposure)).toBeCloseTo(2.5 + 25);
});

test('only the part of a sample inside the seven days counts', async () => {
  const exposure = await loadExposure([
    createListening(90, '2026-12-31T22:00', '2027-01-01T01:00'),
  ]);
  expect(computeDosePercent(exposure)).toBeCloseTo(25);
});

test('the dose can exceed 100%', async () => {
  const exposure = await loadExposure([
    createListening(100, '2027-01-07T10:00', '2027-01-07T11:00'),
  ]);
  expect(computeDosePercent(exposure)).toBeCloseTo(250);
});

test('surrounding sound gives no dose', async () => {
  expect(
    await loadExposure([
      sample('surroundingSound', 95, '2027-01-07T10:00', '2027-01-07T12:00'),
    ]),
  ).toBeUndefined();
});

test('a weekly chart column is averaged by energy', async () => {
  const {core} = await phoneWith({samples: TWO_DAYS});
  const [{series, range}] = await loadSoundLevels(core, '6m');
  const chart = createLevelChart(
    {name: 'Headphones', days: series.days, range, color: 'sleep'},
    core.format,
  );
  expect(chart.readoutAt(dayNumber('2027-01-05')).y.toFixed(1)).toBe('80.3');
});
