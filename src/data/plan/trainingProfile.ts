import {daysBefore} from '../../lib/calendar/ranges';
import {filterByKind} from '../../lib/cycle/lifeStage';
import {
  filterCounted,
  fitTraining,
  INPUT_WEEKS,
  listInputWeeks,
} from '../../lib/plan/fitTraining';
import type {TrainingProfile} from '../../lib/plan/planProposal';
import {getMaxHeartRate} from '../../lib/workouts/zones';
import type {Core} from '../core';
import {loadStageIntervals} from '../cycle/lifeStage';
import {loadAboutYou} from '../focus/aboutYou';
import {BREAKS} from '../goals/breaks';
import type {TaskOptions} from '../tasks';
import {loadReferencePace} from './referencePace';

/** The personal details that limit a plan's sessions. */
export async function loadTrainingLimits(
  core: Core,
): Promise<Pick<TrainingProfile, 'maxHeartRate' | 'pregnancies'>> {
  const [{maxHeartRate, ageYears}, intervals] = await Promise.all([
    loadAboutYou(core),
    loadStageIntervals(core),
  ]);
  return {
    maxHeartRate: getMaxHeartRate(maxHeartRate, ageYears),
    pregnancies: filterByKind(intervals, 'pregnancy'),
  };
}

/** Reads the last six full weeks of workouts. */
export async function loadTrainingProfile(
  core: Core,
  options: TaskOptions = {},
): Promise<TrainingProfile> {
  const {calendar, health} = core;
  const today = core.today();
  const weekStart = calendar.periodOf(today, 'week').from;
  const range = daysBefore(weekStart, 7 * INPUT_WEEKS);
  const [read, firstWorkoutDate, breaks, limits] = await Promise.all([
    health.workouts(range, {signal: options.signal}),
    health.firstDate(['workouts']),
    core.records.list(BREAKS),
    loadTrainingLimits(core),
  ]);
  const {workouts, unreadable, ...readState} = read;
  const weeks = listInputWeeks(range, {breaks, firstWorkoutDate, unreadable});
  const dated = workouts.map(workout => ({
    ...workout,
    date: calendar.dateOf(workout.start),
  }));
  return {
    ...limits,
    today,
    firstWeekday: calendar.weekStart,
    fits: fitTraining(dated, weeks),
    referencePaceS: await loadReferencePace(
      core,
      filterCounted(dated, weeks),
      options,
    ),
    readState,
  };
}
