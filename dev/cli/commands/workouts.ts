import {loadWorkoutHistory} from '../../../src/data/workouts/history';
import {roundTo} from '../../../src/lib/stats';
import type {Command} from '../command';

export const command: Command = {
  usage: 'workouts',
  options: {},
  async run({openApp}) {
    const {workouts} = await loadWorkoutHistory(await openApp());
    return workouts
      .reverse()
      .map(({id, sport, start, end, distanceM, route}) => ({
        id,
        sport,
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
        distanceM: distanceM === undefined ? null : roundTo(distanceM, 0.1),
        hasRoute: route !== 'absent',
      }));
  },
};
