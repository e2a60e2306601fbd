import type {RouteState, Workout} from '../../src/models/workout';
import type {WorkoutRow} from '../../src/services/healthStore';
import {workoutTypeName} from './knownTypes';
import {createPager} from './pages';
import {PAGE_SIZES, type Answers, type StoreParts} from './parts';
import {sampleRows, workoutRow} from './rows';

export function workoutReads({
  conditions,
  access,
  contents,
  state,
}: StoreParts): Answers<'readWorkouts' | 'readWorkoutSeries' | 'readRoute'> {
  const pager = createPager<WorkoutRow>();

  function routeState({id, route}: Workout): RouteState {
    if (route === 'absent') {
      return route;
    }
    const guarded =
      conditions.platform === 'android' &&
      (route === 'needsConsent' || conditions.routeConsent !== 'notNeeded');
    return guarded && !state.consentedRoutes.includes(id)
      ? 'needsConsent'
      : 'present';
  }

  return {
    readWorkouts(start, end, page) {
      const {platform} = conditions;
      access.open(workoutTypeName(platform));
      return pager(page, PAGE_SIZES[platform], () =>
        contents
          .workouts({start, end})
          .map(workout => workoutRow(workout, routeState(workout), platform)),
      );
    },
    readWorkoutSeries(workoutId, name, _unit, from, to) {
      const type = access.open(name);
      const source = contents.workout(workoutId)?.source;
      const all = contents.samples(type, {start: from, end: to});
      const own = all.filter(sample => sample.source === source);
      return sampleRows(
        own.length > 0 ? own : all,
        type,
        conditions.platform,
      ).map(({start, end, value}) => ({start, end, value}));
    },
    readRoute(workoutId, askConsent) {
      access.open(workoutTypeName(conditions.platform));
      const workout = contents.workout(workoutId);
      if (!workout) {
        return [];
      }
      if (routeState(workout) === 'needsConsent') {
        if (!askConsent || conditions.routeConsent === 'refused') {
          return [];
        }
        state.consentedRoutes.push(workoutId);
      }
      return contents.route(workoutId).map(point => ({...point}));
    },
  };
}
