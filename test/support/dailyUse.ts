import type {Phone} from '../../dev/node/phone';
import {askQuestion} from '../../src/data/assistant/askQuestion';
import type {Core} from '../../src/data/core';
import {runExportJob} from '../../src/data/export/exportJob';
import {loadGoalCards} from '../../src/data/goals/goalCards';
import {startTrainingPlan} from '../../src/data/plan/editPlan';
import {loadTrainingProfile} from '../../src/data/plan/trainingProfile';
import {updateTrainingPlan} from '../../src/data/plan/updatePlan';
import {refreshSurfaces} from '../../src/data/surfaces/refresh';
import {syncAccount} from '../../src/data/sync/sync';
import {loadTimeline} from '../../src/data/today/timeline';
import {loadWeeklyComparison} from '../../src/data/today/weeklyComparison';
import {loadTrends} from '../../src/data/trends/loadTrends';
import {buildWorkoutExport} from '../../src/data/workouts/export';
import {proposePlan} from '../../src/lib/plan/planProposal';
import type {Workout} from '../../src/models/workout';
import type {WorkoutFormat} from '../../src/models/workoutExport';
import {createExportRequest} from './workouts';

/** The models of the Today, Trends and Goals tabs. */
export async function loadTabs(core: Core) {
  return {
    timeline: await loadTimeline(core, core.today()),
    comparison: await loadWeeklyComparison(core),
    trends: await loadTrends(core, '7d'),
    goals: await loadGoalCards(core),
  };
}

/** What a signed-in app does by itself when it comes to the foreground. */
export async function runForegroundTasks({core}: Phone) {
  await syncAccount(core);
  await updateTrainingPlan(core);
  await refreshSurfaces(core);
  await syncAccount(core);
}

export async function startProposedTraining(core: Core) {
  await startTrainingPlan(
    core,
    proposePlan(await loadTrainingProfile(core)).plan,
  );
}

export const sendQuestion = (core: Core, question: string) =>
  askQuestion(core, {question, requestKey: core.newId()});

export async function shareWorkout(
  core: Core,
  workout: Workout,
  format: Exclude<WorkoutFormat, 'doctor'>,
) {
  const request = await createExportRequest(core, workout, {format});
  return runExportJob(core, {
    build: buildWorkoutExport,
    input: {...request, kind: format},
    delivery: 'share',
  });
}
