import {planWeekSchema, type PlanWeek} from '../../models/plan';
import type {Collection} from '../storage/collection';

export const PLAN_WEEKS: Collection<PlanWeek> = {
  name: 'planWeeks',
  version: 1,
  schema: planWeekSchema,
  keyOf: ({weekStart}) => weekStart,
  marksDeletions: true,
};
