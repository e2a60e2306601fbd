import {textOf} from '../../i18n';
import {addDays} from '../../lib/calendar/dates';
import {describePrediction} from '../../lib/cycle/cycleText';
import {WINDOW_DAYS} from '../../lib/focus/indicator';
import {
  buildMainMeasure,
  getBaselineRange,
  getMeasureRange,
  type MainMeasure,
} from '../../lib/focus/mainMeasure';
import type {DataKind} from '../../models/catalogue';
import type {ReadState} from '../../models/days';
import type {FocusId} from '../../models/focus';
import type {PregnancyProgress} from '../../models/lifeStage';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadCurrentCycle} from '../cycle/cycle';
import {loadLifeStage} from '../cycle/lifeStage';
import {
  loadGoalCards,
  loadGoalDetail,
  type GoalDetail,
} from '../goals/goalCards';
import {
  createSymptomDayLoader,
  loadTimeInRange,
  loadTrainingFitness,
} from './derivedIndicators';
import {loadFocusPlan} from './focusPlan';
import {
  createMetricLoader,
  loadMood,
  loadWeightTrend,
} from './metricIndicators';

const t = textOf('focus');
const FULL_TERM_WEEKS = 40;

const MEASURE_LOADERS = {
  weight: loadWeightTrend,
  sleep: createMetricLoader('sleep'),
  timeInBed: createMetricLoader('timeInBed'),
  fitness: loadTrainingFitness,
  restingHeartRate: createMetricLoader('restingHeartRate'),
  timeInRange: loadTimeInRange,
  glucose: createMetricLoader('glucose'),
  hrv: createMetricLoader('hrv'),
  mood: loadMood,
  symptomFreeDays: createSymptomDayLoader('symptomFreeDays'),
  steps: createMetricLoader('steps'),
};
type MeasureId = keyof typeof MEASURE_LOADERS;

/** In order of preference: the first one with data is shown. */
const FOCUS_MEASURES: Record<FocusId, readonly MeasureId[]> = {
  loseWeight: ['weight'],
  sleep: ['sleep', 'timeInBed'],
  sport: ['fitness'],
  heart: ['restingHeartRate'],
  glucose: ['timeInRange', 'glucose'],
  stress: ['hrv', 'mood'],
  womensHealth: ['symptomFreeDays'],
  fitness: ['steps'],
};

/** The data whose access decides whether the focus can have a main measure. */
const SOURCE_KINDS: Record<FocusId, DataKind> = {
  loseWeight: 'weight',
  sleep: 'sleep',
  sport: 'workouts',
  heart: 'restingHeartRate',
  glucose: 'glucose',
  stress: 'hrv',
  womensHealth: 'menstrualFlow',
  fitness: 'steps',
};

/** The main measure or, without one, the lead goal and how to get the measure. */
export type FocusHeadline =
  | {measure: MainMeasure}
  | {
      measure?: undefined;
      leadGoal?: GoalDetail;
      hint: string;
      source?: {kind: DataKind; state: ReadState};
    };

async function loadFirstMeasure(
  core: Core,
  focus: FocusId,
  startedOn: LocalDate,
): Promise<MainMeasure | undefined> {
  const today = core.today();
  const from = addDays(getMeasureRange(startedOn, today).from, -WINDOW_DAYS);
  for (const id of FOCUS_MEASURES[focus]) {
    const [indicator, baseline] = await Promise.all([
      MEASURE_LOADERS[id](core, {from, to: today}),
      MEASURE_LOADERS[id](core, getBaselineRange(startedOn, today)),
    ]);
    const formatCaption = (window: string): string =>
      t(`measure.caption.${id}`, {window});
    const measure = buildMainMeasure(
      {indicator, baseline, formatCaption, startedOn, today},
      core.format,
    );
    if (measure) {
      return measure;
    }
  }
  return undefined;
}

function buildPregnancyMeasure(
  {format}: Core,
  {week, day, dueDate}: PregnancyProgress,
): MainMeasure {
  return {
    figure: {value: t('measure.week', {week}), unit: ''},
    caption: t('measure.caption.pregnancy'),
    color: 'cycle',
    text: t('measure.due', {date: format.date(dueDate, 'long')}),
    screen: 'Pregnancy',
    progress: (week + day / 7) / FULL_TERM_WEEKS,
  };
}

async function loadCycleMeasure(core: Core): Promise<MainMeasure | undefined> {
  const {cycleDay, prediction} = await loadCurrentCycle(core);
  if (cycleDay === undefined) {
    return undefined;
  }
  const {title, body} = describePrediction(prediction, core.format);
  return {
    figure: {value: t('measure.day', {day: cycleDay}), unit: ''},
    caption: t('measure.caption.cycle'),
    color: 'cycle',
    text: `${title}. ${body}`,
    screen: 'Cycle',
    progress:
      prediction.status === 'estimated'
        ? cycleDay / prediction.cycleLengthDays
        : undefined,
  };
}

export async function loadFocusHeadline(core: Core): Promise<FocusHeadline> {
  const {focus, startedOn} = await loadFocusPlan(core);
  const {pregnancy, tracksMenopause} = await loadLifeStage(core);
  const hidesWeight = focus === 'loseWeight' && pregnancy !== undefined;
  let measure: MainMeasure | undefined;
  if (focus === 'womensHealth' && pregnancy) {
    measure = buildPregnancyMeasure(core, pregnancy);
  } else if (focus === 'womensHealth' && !tracksMenopause) {
    measure = await loadCycleMeasure(core);
  }
  if (!hidesWeight) {
    measure ??= await loadFirstMeasure(core, focus, startedOn);
  }
  if (measure) {
    return {measure};
  }
  const kind = SOURCE_KINDS[focus];
  const lead = (await loadGoalCards(core)).at(0);
  return {
    source: hidesWeight
      ? undefined
      : {kind, state: await core.health.stateOf(kind)},
    leadGoal: lead && (await loadGoalDetail(core, lead.goal.id)),
    hint: t(`measure.hint.${hidesWeight ? 'pregnancy' : focus}`),
  };
}
