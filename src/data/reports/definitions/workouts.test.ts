import {expect, test, vi} from 'vitest';
import {phoneWith, sample, workout} from '../../../../test/support/phone';
import {readSections} from '../../../../test/support/reports';
import {datesIn} from '../../../lib/calendar/ranges';
import {loadReport} from '../loadReport';

const THREE_YEARS = {from: '2024-01-08', to: '2027-01-07'};
const WEEK = {from: '2027-01-01', to: '2027-01-07'};

function openPhoneWithRuns(range, hours = ['08']) {
  const times = datesIn(range).flatMap(date =>
    hours.map(hour => `${date}T${hour}:00`),
  );
  return phoneWith({
    workouts: times.map(time => workout('run', time, 30)),
    samples: [sample('heartRate', 150, times.at(-1))],
  });
}

async function countLoadDays({core}, range) {
  const {series} = await loadReport(core, 'workouts', range);
  return series.find(({id}) => id === 'trainingLoad').days.size;
}

test('load covers the last 400 workouts of a longer history', async () => {
  const phone = await openPhoneWithRuns(THREE_YEARS);
  expect(await countLoadDays(phone, THREE_YEARS)).toBe(400);
});

test('load covers a whole year, however many workouts it has', async () => {
  const year = {from: '2026-01-08', to: '2027-01-07'};
  const phone = await openPhoneWithRuns(year, ['08', '16']);
  expect(await countLoadDays(phone, year)).toBe(365);
});

test('a section that covers part of the period names its dates', async () => {
  const {core} = await openPhoneWithRuns(THREE_YEARS);
  const {sections} = await loadReport(core, 'workouts', THREE_YEARS);
  expect(sections.find(({id}) => id === 'trainingLoad').aside).toBe(
    '4 Dec 2025 to 7 Jan 2027',
  );
});

test('a failed heart rate read is reported, and gives no load or fitness', async () => {
  const {core, store} = await openPhoneWithRuns(WEEK);
  vi.spyOn(store.bridge, 'readWorkoutSeries').mockRejectedValue(new Error());
  const {series, states} = await loadReport(core, 'workouts', WEEK);
  expect(states[0].state.fault).toBe('failed');
  expect(series.filter(({id}) => id.startsWith('training'))).toEqual([]);
});

test('a run at vehicle speed is not the fastest run', async () => {
  const {bests} = await readSections('workouts', {
    workouts: [
      workout('run', '2027-01-04T08:00', 30, {distanceM: 5000}),
      workout('run', '2027-01-05T08:00', 5, {distanceM: 5000}),
    ],
  });
  expect(bests.rows).toContainEqual(['Fastest run', '6:00/km', 'Mon 4 Jan']);
});

test('load shows from the cache while the store fails', async () => {
  const phone = await openPhoneWithRuns({from: '2027-01-02', to: '2027-01-04'});
  await loadReport(phone.core, 'workouts', WEEK);
  phone.store.conditions.failing = true;
  await phone.restart();
  expect(await countLoadDays(phone, WEEK)).toBe(3);
});
