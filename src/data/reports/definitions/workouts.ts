import {sortIntoDays} from '../../../lib/calendar/sortIntoDays';
import {
  createFitnessSection,
  createLoadSection,
  createZonesSection,
} from '../../../lib/reports/sections/training';
import {
  createSportsSection,
  createWorkoutBestsSection,
  createWorkoutTimeSection,
  type WorkoutDays,
} from '../../../lib/reports/sections/workouts';
import {loadFitness, type FitnessRead} from '../../workouts/fitness';
import {
  loadWorkoutSummaries,
  type WorkoutSummaryRead,
} from '../../workouts/summaries';
import {defineSection, type ReportDefinition} from '../definition';
import type {ReportReader} from '../reader';
import {loadWorkoutTable} from '../recordTables';

function readWorkouts({
  core,
  historyRange,
  readDays,
}: ReportReader): Promise<WorkoutDays> {
  return readDays('workouts', async task => {
    const {workouts, ...state} = await core.health.workouts(historyRange, task);
    return {...state, days: sortIntoDays(workouts, core.calendar)};
  });
}

function readTraining({
  core,
  historyRange,
  runRead,
}: ReportReader): Promise<WorkoutSummaryRead> {
  return runRead(task => loadWorkoutSummaries(core, historyRange, task));
}

/** Waits for `readTraining`, whose cache it shares, so that no heart rate is read twice. */
async function readFitness(reader: ReportReader): Promise<FitnessRead> {
  await reader.loadShared(readTraining);
  return reader.runRead(task =>
    loadFitness(reader.core, reader.scope.range, task),
  );
}

export const WORKOUTS_REPORT: ReportDefinition = {
  kinds: ['workouts'],
  sections: [
    defineSection(readWorkouts, createWorkoutTimeSection),
    defineSection(readWorkouts, createSportsSection),
    defineSection(readFitness, createFitnessSection),
    defineSection(readTraining, createLoadSection),
    defineSection(readTraining, createZonesSection),
    defineSection(readWorkouts, createWorkoutBestsSection),
  ],
  recordTables: [loadWorkoutTable],
};
