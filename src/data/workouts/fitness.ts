import {addDays, daysBetween, laterOf} from '../../lib/calendar/dates';
import {includesDate} from '../../lib/calendar/ranges';
import {
  computeFitness,
  FITNESS_TIME_CONSTANT_DAYS,
} from '../../lib/workouts/fitness';
import type {ReadState} from '../../models/days';
import type {DateRange} from '../../models/time';
import type {FitnessDay} from '../../models/workoutSummary';
import type {Core} from '../core';
import type {TaskOptions} from '../tasks';
import {loadWorkoutSummaries} from './summaries';

/** Older training contributes under 0.7% of fitness, so it is not read. */
const LOOKBACK_DAYS = 5 * FITNESS_TIME_CONSTANT_DAYS;

export interface FitnessRead extends ReadState {
  /** Each day of the range from the first recorded workout on, oldest first. Ends before the first unreadable day. */
  days: FitnessDay[];
  /** True if `range.to` is within 42 days of the first workout. */
  isLearning: boolean;
}

export async function loadFitness(
  core: Core,
  range: DateRange,
  options?: TaskOptions,
): Promise<FitnessRead> {
  const firstDate = await core.health.firstDate(['workouts']);
  if (firstDate === undefined || firstDate > range.to) {
    const state = await core.health.stateOf('workouts');
    return {...state, days: [], isLearning: true};
  }
  const history = {
    from: laterOf(firstDate, addDays(range.from, -LOOKBACK_DAYS)),
    to: range.to,
  };
  const {workouts, access, readableFrom, fault, cachedAt, unreadable} =
    await loadWorkoutSummaries(core, history, options);
  // Each day's fitness depends on the load of all earlier days.
  const firstUnreadableDate = fault ? [...unreadable].sort().at(0) : undefined;
  const knownRange = {
    from: range.from,
    to: firstUnreadableDate ? addDays(firstUnreadableDate, -1) : range.to,
  };
  return {
    access,
    readableFrom,
    fault,
    cachedAt,
    days: computeFitness(workouts, history).filter(({date}) =>
      includesDate(knownRange, date),
    ),
    isLearning: daysBetween(firstDate, range.to) < FITNESS_TIME_CONSTANT_DAYS,
  };
}
