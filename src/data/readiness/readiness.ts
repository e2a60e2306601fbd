import {addDays} from '../../lib/calendar/dates';
import {datesIn, oneDay} from '../../lib/calendar/ranges';
import {
  createSourceReducer,
  getDailyMeans,
  getObservation,
  getSleepingLnHrv,
  getSleepMinutes,
} from '../../lib/readiness/observations';
import {
  computeReadiness,
  READINESS_BASELINE_DAYS,
  READINESS_INPUTS,
  type Readiness,
} from '../../lib/readiness/readiness';
import {SLEEP_DAYS} from '../../lib/sleep/sleepDays';
import type {DayMap} from '../../models/days';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';

const HRV_READINGS = createSourceReducer('hrv');
const RESTING_READINGS = createSourceReducer('restingHeartRate');

/** The readiness of each morning in `range`. */
export async function loadReadinessDays(
  {health}: Core,
  range: DateRange,
): Promise<DayMap<Readiness>> {
  const history = {
    from: addDays(range.from, -READINESS_BASELINE_DAYS - 1),
    to: range.to,
  };
  const [nights, hrv, resting] = await Promise.all([
    health.reduce(SLEEP_DAYS, history),
    health.reduce(HRV_READINGS, history),
    health.reduce(RESTING_READINGS, history),
  ]);
  const lnHrv = getSleepingLnHrv(hrv.days, nights.days);
  const restingBpm = getDailyMeans(resting.days);
  const sleepMin = getSleepMinutes(nights.days);
  return new Map(
    datesIn(range).map(date => [
      date,
      computeReadiness({
        hrv: getObservation(lnHrv, date),
        restingHeartRate:
          getObservation(restingBpm, date) ??
          getObservation(restingBpm, addDays(date, -1)),
        sleep: getObservation(sleepMin, date),
      }),
    ]),
  );
}

/** This morning's readiness. */
export async function loadReadiness(core: Core): Promise<Readiness> {
  const days = await loadReadinessDays(core, oneDay(core.today()));
  return [...days.values()][0];
}

/** Whether the store reports read access to any readiness input as denied. */
export async function hasDeniedInput({health}: Core): Promise<boolean> {
  const states = await Promise.all(
    READINESS_INPUTS.map(input => health.stateOf(input)),
  );
  return states.some(({access}) => access === 'denied');
}
