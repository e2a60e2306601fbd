import {daysEnding, oneDay} from '../../lib/calendar/ranges';
import {
  BASELINE_BLOCKS,
  BASELINE_DAYS,
  buildBaseline,
  EXTENDED_BASELINE_DAYS,
  recordsOnlyTimeInBed,
  type BaselineContext,
} from '../../lib/goals/baseline';
import {getBreakDates} from '../../lib/goals/breaks';
import {canFit, type AmountFit} from '../../lib/goals/fitTarget';
import type {GoalFit} from '../../lib/goals/goalFit';
import {
  getGoalLimits,
  type AmountKey,
  type LimitContext,
} from '../../lib/goals/goalLimits';
import {fillRestDays, getMeasuredDays} from '../../lib/goals/goalSeries';
import {
  findTrendOn,
  type MaternityStage,
  type WeightFit,
} from '../../lib/goals/weightTarget';
import type {FocusId} from '../../models/focus';
import type {GoalKey} from '../../models/goal';
import type {CalendarUnit, LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadLifeStage} from '../cycle/lifeStage';
import {loadAboutYou} from '../focus/aboutYou';
import {tagsByDay} from '../tags/dayTags';
import {BREAKS} from './breaks';
import {loadGoalSeries} from './goalSeries';

/** What every goal's fit depends on, besides its own metric. */
export interface FitContext extends BaselineContext, LimitContext {
  heightCm?: number;
  maternityStage?: MaternityStage;
  maternityStart?: LocalDate;
}

export async function loadFitContext(
  core: Core,
  focus?: FocusId,
): Promise<FitContext> {
  const today = core.today();
  const range = daysEnding(today, EXTENDED_BASELINE_DAYS + 1);
  const [breaks, tags, {ageYears, heightCm}, {pregnancy, lactation}] =
    await Promise.all([
      core.records.list(BREAKS),
      tagsByDay(core, range),
      loadAboutYou(core),
      loadLifeStage(core),
    ]);
  const sickDays = [...tags].filter(([, day]) => day.includes('sickLeave'));
  const maternity = pregnancy?.interval ?? lactation;
  return {
    today,
    focus,
    ageYears,
    heightCm,
    units: core.preferences.units,
    breakDates: getBreakDates(breaks, range),
    sickDates: new Set(sickDays.map(([date]) => date)),
    maternityStage: maternity?.kind,
    maternityStart: maternity?.start,
  };
}

async function readAmountFit(
  core: Core,
  key: AmountKey,
  context: FitContext,
  dayCount: number,
): Promise<AmountFit> {
  const {metric, period} = key;
  const range = daysEnding(context.today, dayCount + 1);
  const series = await loadGoalSeries(core, metric, range);
  const measuresTimeInBed =
    metric === 'sleep' && recordsOnlyTimeInBed(series, context.today);
  const days = getMeasuredDays(series, {measuresTimeInBed});
  const values =
    metric === 'exercise'
      ? fillRestDays(series, await core.health.days('steps', range), range)
      : {...series, days};
  const {access, fault, cachedAt} = series;
  return {
    metric,
    period,
    limits: getGoalLimits(key, context),
    baseline: buildBaseline(key, values, context),
    measuresTimeInBed,
    mayRise: period !== 'month' && context.maternityStage !== 'pregnancy',
    hasSource: days.size > 0,
    state: {access, fault, cachedAt},
  };
}

/** Reads the extended baseline only if the usual one is too thin. */
export async function loadAmountFit(
  core: Core,
  key: AmountKey,
  context: FitContext,
): Promise<AmountFit> {
  const dayCount = key.period === 'day' ? BASELINE_DAYS : 7 * BASELINE_BLOCKS;
  const fit = await readAmountFit(core, key, context, dayCount);
  return canFit(fit)
    ? fit
    : readAmountFit(core, key, context, EXTENDED_BASELINE_DAYS);
}

export async function loadWeightFit(
  core: Core,
  period: CalendarUnit,
  {today, heightCm, ageYears, maternityStage}: FitContext,
): Promise<WeightFit> {
  const {days: trend, weighIns = trend} = await loadGoalSeries(
    core,
    'weight',
    oneDay(today),
  );
  const trendKg = findTrendOn(trend, today);
  const body = {trendKg, heightCm, ageYears, maternityStage};
  return {metric: 'weight', period, body, weighIns, trend};
}

export function loadGoalFit(
  core: Core,
  {metric, period}: GoalKey,
  context: FitContext,
): Promise<GoalFit> {
  return metric === 'weight'
    ? loadWeightFit(core, period, context)
    : loadAmountFit(core, {metric, period}, context);
}
