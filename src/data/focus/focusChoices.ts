import {computeWeeklyRate} from '../../lib/body/weightTrend';
import {daysEnding, includesDate} from '../../lib/calendar/ranges';
import {
  describeTiles,
  PERIOD_LOOKBACK_DAYS,
  RECENT_DAYS,
  suggestFocus,
  type FocusChoices,
  type RecentFigures,
} from '../../lib/focus/focusChoices';
import {getUsualValue} from '../../lib/goals/evidence';
import {canFit} from '../../lib/goals/fitTarget';
import {averageIn, type Average} from '../../lib/health/series';
import type {MetricId} from '../../models/catalogue';
import {FLOW} from '../../models/categories';
import type {Core} from '../core';
import {loadCycleAround} from '../cycle/cycle';
import {loadLifeStage} from '../cycle/lifeStage';
import {loadAmountFit, loadFitContext, loadWeightFit} from '../goals/goalFit';

const AVERAGED_METRICS: MetricId[] = [
  'restingHeartRate',
  'systolic',
  'glucose',
  'hrv',
  'mood',
];

async function loadRecentFigures(core: Core): Promise<RecentFigures> {
  const range = daysEnding(core.today(), RECENT_DAYS);
  const periodRange = daysEnding(core.today(), PERIOD_LOOKBACK_DAYS);
  const loadAverage = async (metric: MetricId): Promise<Average | undefined> =>
    averageIn(await core.health.days(metric, range), range);
  const context = await loadFitContext(core);
  const [
    weight,
    sleep,
    steps,
    {workouts},
    lifeStage,
    cycle,
    [resting, pressure, glucose, hrv, mood],
  ] = await Promise.all([
    loadWeightFit(core, 'month', context),
    loadAmountFit(core, {metric: 'sleep', period: 'day'}, context),
    loadAmountFit(core, {metric: 'steps', period: 'day'}, context),
    core.health.workouts(range),
    loadLifeStage(core),
    loadCycleAround(core, core.today()),
    Promise.all(AVERAGED_METRICS.map(loadAverage)),
  ]);
  return {
    weightKg: weight.body.trendKg,
    weeklyRateKg: computeWeeklyRate(weight.trend, range),
    sleep: {
      usual: getUsualValue(sleep),
      isReliable: canFit(sleep),
      isTimeInBed: sleep.measuresTimeInBed,
    },
    steps: {usual: getUsualValue(steps), isReliable: canFit(steps)},
    workoutCount: workouts.length,
    restingHeartRate: resting?.value,
    pressureDayCount: pressure?.dayCount ?? 0,
    glucose: glucose?.value,
    glucoseDayCount: glucose?.dayCount ?? 0,
    hrv: hrv?.value,
    mood: mood?.value,
    pregnancyWeek: lifeStage.pregnancy?.week,
    cycleDay: cycle.cycleDay,
    tracksMenopause: lifeStage.tracksMenopause,
    hasRecentPeriod: [...cycle.flowDays].some(
      ([date, {flow}]) => flow !== FLOW.none && includesDate(periodRange, date),
    ),
  };
}

export async function loadFocusChoices(core: Core): Promise<FocusChoices> {
  const recent = await loadRecentFigures(core);
  const state = await core.health.stateOf('steps');
  return {
    blockedState:
      state.fault || state.access === 'notAsked' ? state : undefined,
    figures: describeTiles(recent, core.format),
    suggestion: suggestFocus(recent),
  };
}
