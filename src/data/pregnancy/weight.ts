import {computeBmi} from '../../lib/body/weightTrend';
import {addDays, daysBetween} from '../../lib/calendar/dates';
import {getGestationStart} from '../../lib/pregnancy/progress';
import type {PregnancyWeight} from '../../lib/pregnancy/weightGain';
import type {ReadState} from '../../models/days';
import type {PregnancyInterval} from '../../models/lifeStage';
import type {Core} from '../core';
import {STAGE_INTERVALS} from '../cycle/lifeStage';
import {loadAboutYou, saveAboutYou} from '../focus/aboutYou';

const START_WEIGHT_LOOKBACK_DAYS = 90;
/** Conception is about two weeks into the count, so an earlier weight precedes the pregnancy. */
const CONCEPTION_WEEK = 2;

export interface PregnancyBaseline {
  interval: PregnancyInterval;
  startWeightKg: number;
  heightCm: number;
}

export async function loadPregnancyWeight(
  core: Core,
  interval: PregnancyInterval,
): Promise<PregnancyWeight & {readState: ReadState}> {
  const start = getGestationStart(interval);
  const range = {
    from: addDays(start, -START_WEIGHT_LOOKBACK_DAYS),
    to: interval.end ?? core.today(),
  };
  const [{days, ...readState}, {heightCm}] = await Promise.all([
    core.health.days('weight', range),
    loadAboutYou(core),
  ]);
  const weighIns = [...days].map(([date, {value}]) => ({
    date,
    week: daysBetween(start, date) / 7,
    weightKg: value,
  }));
  const startWeightKg =
    interval.startWeightKg ??
    weighIns.filter(({week}) => week <= CONCEPTION_WEEK).pop()?.weightKg;
  return {
    weighIns: weighIns.filter(({week}) => week >= 0),
    startWeightKg,
    heightCm,
    startBmi:
      startWeightKg && heightCm
        ? computeBmi(startWeightKg, heightCm)
        : undefined,
    isTwins: interval.isTwins ?? false,
    readState,
  };
}

export async function savePregnancyBaseline(
  core: Core,
  {interval, startWeightKg, heightCm}: PregnancyBaseline,
): Promise<void> {
  await core.records.put(STAGE_INTERVALS, {...interval, startWeightKg});
  await saveAboutYou(core, {heightCm});
}
