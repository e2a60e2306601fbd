import {sortIntoDays} from '../../../lib/calendar/sortIntoDays';
import type {ReportScope, SectionResult} from '../../../lib/reports/scope';
import {
  createFitnessSection,
  createLoadSection,
  createZonesSection,
} from '../../../lib/reports/sections/training';
import {
  createSportsSection,
  createWorkoutBestsSection,
  createWorkoutTimeSection,
} from '../../../lib/reports/sections/workouts';
import {getTrainingRange} from '../../../lib/workouts/trainingRange';
import type {DaySeries} from '../../../models/days';
import type {DateRange} from '../../../models/time';
import type {Workout} from '../../../models/workout';
import {loadFitness, type FitnessRead} from '../../workouts/fitness';
import {
  loadWorkoutSummaries,
  type WorkoutSummaryRead,
} from '../../workouts/summaries';
import {
  defineSection,
  type ReportDefinition,
  type SectionDefinition,
} from '../definition';
import type {ReportReader} from '../reader';
import {loadWorkoutTable} from '../recordTables';

interface Training {
  range: DateRange;
  summaries: WorkoutSummaryRead;
  fitness: FitnessRead;
}

function readWorkouts({
  core,
  historyRange,
  readDays,
}: ReportReader): Promise<DaySeries<Workout[]>> {
  return readDays('workouts', async task => {
    const {workouts, ...state} = await core.health.workouts(historyRange, task);
    return {...state, days: sortIntoDays(workouts, core.calendar)};
  });
}

/** `undefined` if a store fault hides a workout's heart rate, as its load would be an estimate. */
async function readTraining(
  reader: ReportReader,
): Promise<Training | undefined> {
  const {core, scope, historyRange, runRead} = reader;
  const workoutDays = await reader.loadShared(readWorkouts);
  const range = getTrainingRange(
    scope.range,
    [...workoutDays.days].flatMap(([date, day]) => day.map(() => date)),
  );
  const readRange = range.from === scope.range.from ? historyRange : range;
  // Sequential, so that fitness finds each workout's heart rate in the cache.
  const summaries = await runRead(task =>
    loadWorkoutSummaries(core, readRange, task),
  );
  const fitness = await runRead(task => loadFitness(core, range, task));
  const fault = summaries.fault ?? fitness.fault;
  if (fault) {
    await reader.readDays('workouts', () =>
      Promise.resolve({...workoutDays, fault}),
    );
  }
  const hasUnreadableWorkout = summaries.workouts.some(
    ({date}) => date >= range.from && summaries.unreadable.has(date),
  );
  return fault && hasUnreadableWorkout
    ? undefined
    : {range, summaries, fitness};
}

function defineTrainingSection(
  build: (training: Training, scope: ReportScope) => SectionResult | undefined,
): SectionDefinition {
  return defineSection(readTraining, (training, scope) => {
    if (!training) {
      return undefined;
    }
    const {range} = training;
    const section = build(training, {...scope, range});
    return section && range.from > scope.range.from
      ? {...section, aside: scope.format.range(range, 'withYear')}
      : section;
  });
}

export const WORKOUTS_REPORT: ReportDefinition = {
  kinds: ['workouts'],
  sections: [
    defineSection(readWorkouts, createWorkoutTimeSection),
    defineSection(readWorkouts, createSportsSection),
    defineTrainingSection(({fitness}, scope) =>
      createFitnessSection(fitness, scope),
    ),
    defineTrainingSection(({summaries}, scope) =>
      createLoadSection(summaries, scope),
    ),
    defineTrainingSection(({summaries}, scope) =>
      createZonesSection(summaries, scope),
    ),
    defineSection(readWorkouts, createWorkoutBestsSection),
  ],
  recordTables: [loadWorkoutTable],
};
