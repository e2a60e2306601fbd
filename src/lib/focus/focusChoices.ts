import {textOf} from '../../i18n';
import type {ReadState} from '../../models/days';
import type {FocusId} from '../../models/focus';
import type {Formatter} from '../format/formatter';
import {getMoodName} from '../mood/mood';
import {getFocusName} from './focusText';

const t = textOf('focus');

export const RECENT_DAYS = 28;
export const PERIOD_LOOKBACK_DAYS = 60;
const MIN_READING_DAYS = 7;
const MIN_WEEKLY_WORKOUTS = 3;
const SHORT_SLEEP_MIN = 420;
const LOW_STEP_COUNT = 7000;
const STEADY_WEEKLY_RATE_KG = 0.1;

/** The user's recent figures. Counts are of the last `RECENT_DAYS` days. */
export interface RecentFigures {
  weightKg?: number;
  weeklyRateKg?: number;
  sleep: {usual?: number; isReliable: boolean; isTimeInBed: boolean};
  steps: {usual?: number; isReliable: boolean};
  workoutCount: number;
  restingHeartRate?: number;
  pressureDayCount: number;
  glucose?: number;
  glucoseDayCount: number;
  hrv?: number;
  mood?: number;
  pregnancyWeek?: number;
  cycleDay?: number;
  tracksMenopause: boolean;
  hasRecentPeriod: boolean;
}

export interface FocusChoices {
  /** The line on each tile. */
  figures: Record<FocusId, string>;
  suggestion?: {focus: FocusId; reason: string};
  /** Set if the figures are missing because the store was not read. */
  blockedState?: ReadState;
}

/** The first rule that holds decides. Lose weight is never suggested. */
export function suggestFocus(
  recent: RecentFigures,
): FocusChoices['suggestion'] {
  const {sleep, steps} = recent;
  const rules = [
    ['womensHealth', 'pregnancy', recent.pregnancyWeek !== undefined],
    ['glucose', 'glucose', recent.glucoseDayCount >= MIN_READING_DAYS],
    ['heart', 'pressure', recent.pressureDayCount >= MIN_READING_DAYS],
    [
      'sport',
      'workouts',
      recent.workoutCount >= MIN_WEEKLY_WORKOUTS * (RECENT_DAYS / 7),
    ],
    [
      'sleep',
      'sleep',
      sleep.isReliable && (sleep.usual ?? 0) < SHORT_SLEEP_MIN,
    ],
    ['womensHealth', 'period', recent.hasRecentPeriod],
    [
      'fitness',
      'steps',
      steps.isReliable && (steps.usual ?? 0) < LOW_STEP_COUNT,
    ],
  ] as const;
  const [focus, ruleId] = rules.find(([, , holds]) => holds) ?? [];
  return (
    focus &&
    ruleId && {
      focus,
      reason: t(`suggestion.${ruleId}`, {name: getFocusName(focus)}),
    }
  );
}

function describeWeight(
  {weightKg, weeklyRateKg, pregnancyWeek}: RecentFigures,
  format: Formatter,
): string {
  if (pregnancyWeek !== undefined) {
    return t('tile.weightPaused');
  }
  if (weightKg === undefined) {
    return t('tile.noWeight');
  }
  const amount = format.amount('mass', weightKg);
  if (weeklyRateKg === undefined) {
    return amount;
  }
  const direction = weeklyRateKg < 0 ? 'falling' : 'rising';
  return t(
    `tile.${Math.abs(weeklyRateKg) < STEADY_WEEKLY_RATE_KG ? 'steady' : direction}`,
    {amount},
  );
}

function describeWorkouts({workoutCount}: RecentFigures): string {
  const weeklyCount = workoutCount / (RECENT_DAYS / 7);
  return weeklyCount < 1
    ? t('tile.workouts', {count: workoutCount})
    : t('tile.weeklyWorkouts', {count: Math.round(weeklyCount)});
}

function describeStress({hrv, mood}: RecentFigures, format: Formatter): string {
  if (hrv !== undefined) {
    return t('tile.hrv', {amount: format.amount('milliseconds', hrv)});
  }
  return mood === undefined
    ? t('tile.noMood')
    : t('tile.mood', {mood: getMoodName(mood).toLowerCase()});
}

function describeLifeStage({
  pregnancyWeek,
  tracksMenopause,
  cycleDay,
}: RecentFigures): string {
  if (pregnancyWeek !== undefined) {
    return t('tile.pregnancy', {week: pregnancyWeek});
  }
  if (tracksMenopause) {
    return t('tile.menopause');
  }
  return cycleDay === undefined
    ? t('tile.noCycle')
    : t('tile.cycleDay', {day: cycleDay});
}

export function describeTiles(
  recent: RecentFigures,
  format: Formatter,
): FocusChoices['figures'] {
  const {sleep, steps, restingHeartRate, glucose} = recent;
  return {
    loseWeight: describeWeight(recent, format),
    sleep: sleep.usual
      ? t(sleep.isTimeInBed ? 'tile.inBed' : 'tile.sleep', {
          amount: format.amount('duration', sleep.usual),
        })
      : t('tile.noSleep'),
    sport: describeWorkouts(recent),
    heart: restingHeartRate
      ? t('tile.resting', {
          amount: format.amount('heartRate', restingHeartRate),
        })
      : t('tile.pressureDays', {count: recent.pressureDayCount}),
    glucose: glucose
      ? t('tile.glucose', {amount: format.amount('glucose', glucose)})
      : t('tile.noGlucose'),
    stress: describeStress(recent, format),
    womensHealth: describeLifeStage(recent),
    fitness: steps.usual
      ? t('tile.steps', {amount: format.amount('steps', steps.usual)})
      : t('tile.noSteps'),
  };
}
