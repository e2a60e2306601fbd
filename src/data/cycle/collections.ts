import {CONDITIONS} from '../diagnoses/diagnoses';
import {FEEDS} from '../lactation/lactation';
import type {Collection} from '../storage/collection';
import {PERIOD_START_MARKS} from './cycle';
import {STAGE_INTERVALS} from './lifeStage';

/** Records that never sync, so the journal file is their only backup. */
export const WOMENS_HEALTH_COLLECTIONS: readonly Collection<unknown>[] = [
  STAGE_INTERVALS,
  PERIOD_START_MARKS,
  FEEDS,
  CONDITIONS,
];
