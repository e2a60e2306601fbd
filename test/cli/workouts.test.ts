import {expect, it} from 'vitest';
import {command as workoutCommand} from '../../dev/cli/commands/workout';
import {command as workoutsCommand} from '../../dev/cli/commands/workouts';
import {phoneWith, workout} from '../support/phone';
import {parseGpxPoints} from '../support/routes';
import {
  createNumberedRoute,
  createRun,
  createSequence,
} from '../support/workouts';

async function openApp() {
  const {core} = await phoneWith({
    premium: true,
    workouts: [
      workout('yoga', '2025-03-01T09:00', 30, {id: 'yoga'}),
      createRun(600, {id: 'run', distanceM: 2224}),
    ],
    routes: {run: createNumberedRoute(createSequence(21))},
  });
  return core;
}

const runExport = flags =>
  workoutCommand.run({
    flags: {format: 'gpx', trim: '0', layout: 'square', ...flags},
    words: [],
    openApp,
  });

it('lists workouts newest first', async () => {
  expect(await workoutsCommand.run({flags: {}, words: [], openApp})).toEqual([
    {
      id: 'run',
      sport: 'run',
      start: '2027-01-06T07:00:00.000Z',
      end: '2027-01-06T07:10:00.000Z',
      distanceM: 2224,
      hasRoute: true,
    },
    {
      id: 'yoga',
      sport: 'yoga',
      start: '2025-03-01T08:00:00.000Z',
      end: '2025-03-01T08:30:00.000Z',
      distanceM: null,
      hasRoute: false,
    },
  ]);
});

it('exports the newest workout by default', async () => {
  expect(parseGpxPoints(await runExport({}))).toHaveLength(21);
});

it('exports the workout that --id names', async () => {
  expect(await runExport({id: 'yoga', format: 'CSV'})).toContain(
    '2025-03-01T08:00:00Z',
  );
});

it('rejects an unknown id', async () => {
  await expect(runExport({id: 'ride'})).rejects.toThrow(
    'No workout has the id "ride"',
  );
});

it.each(['-1', '1001', '', 'far', '1.000'])(
  'rejects --trim "%s"',
  async trim => {
    await expect(runExport({trim})).rejects.toThrow('--trim must be');
  },
);
