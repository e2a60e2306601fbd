import {daysEnding, oneDay} from '../../lib/calendar/ranges';
import {getFreeRange} from '../../lib/premium/freeRange';
import {
  buildFigureAnswer,
  buildWorkoutAnswer,
  isDatedFigure,
  type AnswerContext,
} from '../../lib/surfaces/answers';
import type {ReadState} from '../../models/days';
import type {AnswerId, SnapshotAnswer} from '../../models/snapshot';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {isPremium} from '../premium/premium';
import {getDeviceFormats} from './refreshContext';

const PREMIUM_LOOKBACK_DAYS = 365;

async function loadAnswerIn(
  core: Core,
  id: AnswerId,
  range: DateRange,
  hasLockedHistory = false,
): Promise<SnapshotAnswer> {
  const createContext = ({cachedAt}: ReadState): AnswerContext => ({
    range,
    hasLockedHistory,
    timeText: getDeviceFormats(core).time(cachedAt ?? core.now()),
    format: core.format,
  });
  if (id === 'lastWorkout') {
    const read = await core.health.workouts(range);
    return buildWorkoutAnswer(read, createContext(read));
  }
  const series = await core.health.days(id, range);
  return buildFigureAnswer(id, series, createContext(series));
}

/** Today's total, or the latest reading or workout in the history that the user may see. */
export async function loadAnswer(
  core: Core,
  id: AnswerId,
): Promise<SnapshotAnswer> {
  const today = core.today();
  if (id !== 'lastWorkout' && !isDatedFigure(id)) {
    return loadAnswerIn(core, id, oneDay(today));
  }
  const freeRange = getFreeRange(today);
  const firstDate = await core.health.firstDate([
    id === 'lastWorkout' ? 'workouts' : id,
  ]);
  const hasEarlierData = firstDate !== undefined && firstDate < freeRange.from;
  const recent = await loadAnswerIn(core, id, freeRange, hasEarlierData);
  return recent.text === undefined && hasEarlierData && (await isPremium(core))
    ? loadAnswerIn(core, id, daysEnding(today, PREMIUM_LOOKBACK_DAYS))
    : recent;
}
