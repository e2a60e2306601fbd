import {
  planWeekSchema,
  trainingPlanSchema,
  weekEditsSchema,
  type PlanWeek,
  type TrainingPlan,
  type WeekEdits,
} from '../../models/plan';
import {singleRecord, type Collection} from '../storage/collection';

export const TRAINING_PLAN: Collection<TrainingPlan> = {
  ...singleRecord('trainingPlan', 1, trainingPlanSchema),
  marksDeletions: true,
};

export const PLAN_WEEKS: Collection<PlanWeek> = {
  name: 'planWeeks',
  version: 1,
  schema: planWeekSchema,
  keyOf: ({weekStart}) => weekStart,
  marksDeletions: true,
};

export const PLAN_EDITS: Collection<WeekEdits> = {
  name: 'planEdits',
  version: 1,
  schema: weekEditsSchema,
  keyOf: ({weekStart}) => weekStart,
  marksDeletions: true,
};
