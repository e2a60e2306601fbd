import {textOf} from '../../i18n';
import {datesIn, oneDay} from '../../lib/calendar/ranges';
import {mapValues} from '../../lib/collections';
import {
  selectDays,
  summariseByLatest,
  summariseByMean,
  summariseByWeeklyTotal,
} from '../../lib/focus/summaries';
import {
  computeRemainingCaffeine,
  DEFAULT_BEDTIME_MIN,
} from '../../lib/nutrition/caffeine';
import {SLEEP_DAYS} from '../../lib/sleep/sleepDays';
import {
  computeBedtimeSpread,
  computeMeanClockMinute,
  getClockMinutes,
  subtractClockMinutes,
} from '../../lib/sleep/timing';
import {summariseGlucose} from '../../lib/vitals/glucose';
import {GLUCOSE_DAYS} from '../../lib/vitals/glucoseDays';
import {INTENSITY} from '../../models/categories';
import type {DateRange} from '../../models/time';
import {loadLifeStage} from '../cycle/lifeStage';
import {loadReadinessDays} from '../readiness/readiness';
import {loadSymptomDays} from '../symptoms/symptoms';
import {loadFitness} from '../workouts/fitness';
import {describeMetric, type IndicatorLoader} from './metricIndicators';

const t = textOf('focus');

export const loadTrainingFitness: IndicatorLoader = async (core, range) => {
  const {days, isLearning} = await loadFitness(core, range);
  // Long after the last workout, fitness decays to a value that reads as 0.
  const trained = days.filter(({fitness}) => Math.round(fitness) > 0);
  return {
    name: t('indicator.fitness'),
    caveat: isLearning ? t('indicator.stillLearning') : undefined,
    color: 'workout',
    measure: 'count',
    ...summariseByLatest(
      new Map(trained.map(({date, fitness}) => [date, {value: fitness}])),
    ),
  };
};

export const loadReadinessScore: IndicatorLoader = async (core, range) => {
  const scores = mapValues(await loadReadinessDays(core, range), day =>
    day.level === 'learning' ? undefined : {value: day.score},
  );
  return {
    color: 'sleep',
    ...summariseByMean(scores),
    name: t('indicator.readiness'),
    measure: 'count',
  };
};

export const loadBedtimeSpread: IndicatorLoader = async (core, range) => {
  const nights = await core.health.reduce(SLEEP_DAYS, range);
  return {
    color: 'sleep',
    name: t('indicator.bedtimeSpread'),
    measure: 'duration',
    summarise: days =>
      computeBedtimeSpread(selectDays(nights.days, days), core.calendar),
    formatFigure(value) {
      const figure = core.format.figure('duration', value);
      return {...figure, value: `±${figure.value}`};
    },
  };
};

export const loadBedtimeCaffeine: IndicatorLoader = async (core, range) => {
  const {health, calendar} = core;
  const [nights, intake, {samples}] = await Promise.all([
    health.reduce(SLEEP_DAYS, range),
    health.days('caffeine', range),
    health.samples('caffeine', calendar.spanOf(range)),
  ]);
  const bedtimes = getClockMinutes(
    [...nights.days.values()],
    'start',
    calendar,
  );
  const bedtimeMin = computeMeanClockMinute(bedtimes) ?? DEFAULT_BEDTIME_MIN;
  // A bedtime after midnight belongs to the evening before it.
  const eveningMin =
    DEFAULT_BEDTIME_MIN + subtractClockMinutes(bedtimeMin, DEFAULT_BEDTIME_MIN);
  const remaining = mapValues(intake.days, (_, date) =>
    date < core.today()
      ? {
          value: computeRemainingCaffeine(
            samples,
            calendar.instantAt(date, eveningMin),
          ),
        }
      : undefined,
  );
  return {
    ...describeMetric('caffeine'),
    ...summariseByMean(remaining),
    name: t('indicator.bedtimeCaffeine'),
    isEstimate: true,
  };
};

export const loadTimeInRange: IndicatorLoader = async (core, range) => {
  const [glucose, {pregnancy}] = await Promise.all([
    core.health.reduce(GLUCOSE_DAYS, range),
    loadLifeStage(core),
  ]);

  function summarise(days: DateRange): number | undefined {
    const {start, end} = core.calendar.spanOf(days);
    const elapsedMs = Math.min(end, core.now()) - start;
    return summariseGlucose(
      selectDays(glucose.days, days),
      elapsedMs,
      pregnancy !== undefined,
    )?.timeInRange;
  }

  const readings = mapValues(glucose.days, (_, date) => {
    const value = summarise(oneDay(date));
    return value === undefined ? undefined : {value};
  });
  return {
    ...describeMetric('glucose'),
    name: t('indicator.timeInRange'),
    measure: 'percent',
    readings,
    summarise,
  };
};

export const loadMorningGlucose: IndicatorLoader = async (core, range) => {
  const {days} = await core.health.reduce(GLUCOSE_DAYS, range);
  const mornings = mapValues(days, ({morning}) =>
    morning === undefined ? undefined : {value: morning},
  );
  return {
    ...describeMetric('glucose'),
    ...summariseByMean(mornings),
    name: t('indicator.morningGlucose'),
  };
};

/** Days a week with, or without, a logged symptom. */
export function createSymptomDayLoader(
  counted: 'symptomDays' | 'symptomFreeDays',
): IndicatorLoader {
  return async (core, range) => {
    const logged = await loadSymptomDays(core, range);
    const dates = logged.size === 0 ? [] : datesIn(range);
    const days = dates.map(date => {
      const hasSymptom = (logged.get(date) ?? []).some(
        ({intensity}) => intensity !== INTENSITY.notPresent,
      );
      return [
        date,
        {value: Number(hasSymptom === (counted === 'symptomDays'))},
      ] as const;
    });
    return {
      color: 'cycle',
      ...summariseByWeeklyTotal(new Map(days)),
      name: t(`indicator.${counted}`),
      measure: 'count',
      formatFigure: value => ({
        value: core.format.number(value),
        unit: t('indicator.daysPerWeek', {count: Math.round(value)}),
      }),
    };
  };
}
