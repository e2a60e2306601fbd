import {includesDate, widen} from '../../lib/calendar/ranges';
import {sortIntoDays} from '../../lib/calendar/sortIntoDays';
import {withoutDuplicates} from '../../lib/health/duplicateWorkouts';
import type {DaySeries} from '../../models/days';
import type {DateRange} from '../../models/time';
import type {Workout} from '../../models/workout';
import type {TaskOptions} from '../tasks';
import type {DayView} from './dayCache';
import type {HealthParts} from './parts';
import {storedDays} from './storedDays';

export interface WorkoutRead extends Omit<DaySeries, 'days'> {
  workouts: Workout[];
}

export async function readWorkouts(
  parts: HealthParts,
  range: DateRange,
  options?: TaskOptions,
): Promise<WorkoutRead> {
  const view: DayView<Workout[]> = {
    kind: 'workouts',
    name: 'recordings',
    reachDays: 0,
    getBatchMonthCount: () => 2,
    load: async (days, calendar) =>
      sortIntoDays(
        await parts.reader.workouts(calendar.spanOf(days)),
        calendar,
      ),
  };
  // Two recordings of one workout can start on either side of midnight.
  const {days, unreadable, ...state} = await storedDays(
    parts,
    view,
    widen(range, 1),
    options,
  );
  const {start, end} = parts.calendar().spanOf(range);
  return {
    ...state,
    unreadable: new Set(
      [...unreadable].filter(date => includesDate(range, date)),
    ),
    workouts: withoutDuplicates([...days.values()].flat()).filter(
      workout => workout.start >= start && workout.start < end,
    ),
  };
}
