import {getFreeRange} from '../../lib/premium/freeRange';
import {DATA_KINDS} from '../../models/catalogue';
import type {ReadState} from '../../models/days';
import type {LocalDate} from '../../models/time';
import {BANDS, type BandId, type Timeline} from '../../models/timeline';
import type {Core} from '../core';
import {isPremium} from '../premium/premium';
import {loadTimeline} from './timeline';

/** The bands that a phone or watch fills without the user logging anything. */
const SENSOR_BANDS: readonly BandId[] = ['sleep', 'activity', 'heart'];

export type DayOverview =
  | {status: 'locked'}
  /** Neither the health store nor the journal has any readable record. */
  | {status: 'noHistory'; state: ReadState}
  | {
      status: 'ready';
      timeline: Timeline;
      /** Sensor bands with no record at all on iOS, where that may be a refused permission. */
      possiblyDenied: BandId[];
    };

async function findPossiblyDenied(
  core: Core,
  {bands}: Timeline,
): Promise<BandId[]> {
  const candidates = bands
    .filter(
      ({id, state}) =>
        SENSOR_BANDS.includes(id) && state.access === 'unknown' && !state.fault,
    )
    .map(({id}) => id);
  const firstDates = await Promise.all(
    candidates.map(id => core.health.firstDate([BANDS[id].kind])),
  );
  return candidates.filter((_, index) => firstDates[index] === undefined);
}

/** A store that failed to answer may hold data. One that is not installed holds none. */
async function isHistoryEmpty(core: Core, {bands}: Timeline): Promise<boolean> {
  const isDayEmpty = bands.every(
    ({items, state: {fault}}) =>
      items.length === 0 && (fault === undefined || fault === 'unavailable'),
  );
  return isDayEmpty && (await core.health.firstDate(DATA_KINDS)) === undefined;
}

export async function loadDayOverview(
  core: Core,
  date: LocalDate,
): Promise<DayOverview> {
  if (date < getFreeRange(core.today()).from && !(await isPremium(core))) {
    return {status: 'locked'};
  }
  const timeline = await loadTimeline(core, date);
  if (await isHistoryEmpty(core, timeline)) {
    return {status: 'noHistory', state: await core.health.stateOf('steps')};
  }
  return {
    status: 'ready',
    timeline,
    possiblyDenied: await findPossiblyDenied(core, timeline),
  };
}
