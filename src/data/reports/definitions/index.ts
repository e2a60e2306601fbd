import type {ReportId} from '../../../models/report';
import type {ReportDefinition} from '../definition';
import {ACTIVITY_REPORT} from './activity';
import {BODY_REPORT} from './body';
import {CYCLE_REPORT} from './cycle';
import {HEART_REPORT} from './heart';
import {MEDICATION_REPORT} from './medication';
import {MENOPAUSE_REPORT} from './menopause';
import {MOBILITY_REPORT} from './mobility';
import {NUTRITION_REPORT} from './nutrition';
import {RESPIRATION_REPORT} from './respiration';
import {SLEEP_REPORT} from './sleep';
import {VITALS_REPORT} from './vitals';
import {WORKOUTS_REPORT} from './workouts';

export const REPORT_DEFINITIONS: Record<ReportId, ReportDefinition> = {
  sleep: SLEEP_REPORT,
  activity: ACTIVITY_REPORT,
  heart: HEART_REPORT,
  vitals: VITALS_REPORT,
  nutrition: NUTRITION_REPORT,
  workouts: WORKOUTS_REPORT,
  body: BODY_REPORT,
  mobility: MOBILITY_REPORT,
  respiration: RESPIRATION_REPORT,
  medication: MEDICATION_REPORT,
  cycle: CYCLE_REPORT,
  menopause: MENOPAUSE_REPORT,
};
