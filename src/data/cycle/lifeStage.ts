import {daysEnding} from '../../lib/calendar/ranges';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import {
  INTERVAL_REDUCERS,
  mergeIntervals,
} from '../../lib/cycle/storeIntervals';
import {INTENSITY} from '../../models/categories';
import {
  stageIntervalSchema,
  type LifeStage,
  type StageInterval,
} from '../../models/lifeStage';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import type {Collection} from '../storage/collection';
import {loadHistory} from './history';

const HOT_FLASH_WINDOW_DAYS = 28;
const MIN_HOT_FLASH_DAYS = 7;

export const STAGE_INTERVALS: Collection<StageInterval> = {
  name: 'stageIntervals',
  version: 1,
  schema: stageIntervalSchema,
  keyOf: ({id}) => id,
};

export interface LifeStageOverview extends LifeStage {
  /** Past and current, sorted by start. `getLifeStageOn` gives the stage on any date. */
  intervals: StageInterval[];
  /** A menopause stage is set, or hot flashes are logged often. It never changes `stage`. */
  tracksMenopause: boolean;
}

/** The user's own intervals merged with those in the health store. */
export async function loadStageIntervals(core: Core): Promise<StageInterval[]> {
  const [records, series] = await Promise.all([
    core.records.list(STAGE_INTERVALS),
    Promise.all(INTERVAL_REDUCERS.map(reducer => loadHistory(core, reducer))),
  ]);
  const stored = series.flatMap(({days}) => [...days.values()].flat());
  return mergeIntervals(records, stored, core.today());
}

export async function loadLifeStage(
  core: Core,
  date: LocalDate = core.today(),
): Promise<LifeStageOverview> {
  const [intervals, hotFlashes] = await Promise.all([
    loadStageIntervals(core),
    core.health.days('hotFlashes', daysEnding(date, HOT_FLASH_WINDOW_DAYS)),
  ]);
  const lifeStage = getLifeStageOn(intervals, date);
  const hotFlashDayCount = [...hotFlashes.days.values()].filter(
    ({value}) => value > INTENSITY.notPresent,
  ).length;
  return {
    ...lifeStage,
    intervals,
    tracksMenopause:
      lifeStage.menopause !== undefined ||
      (lifeStage.stage === 'cycling' &&
        !lifeStage.isAfterPregnancy &&
        hotFlashDayCount >= MIN_HOT_FLASH_DAYS),
  };
}
