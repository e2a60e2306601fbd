import {
  getNapMinutes,
  getNightValue,
  getWorkoutValue,
} from '../../lib/assistant/evaluation/derivedValues';
import type {Observation} from '../../lib/assistant/evaluation/observation';
import {getTraits, isMetricId} from '../../lib/assistant/subjects';
import {
  computeBmi,
  computeWeightTrend,
  TREND_WARM_UP_DAYS,
} from '../../lib/body/weightTrend';
import {addDays} from '../../lib/calendar/dates';
import {compareText} from '../../lib/collections';
import {getCycleValueName} from '../../lib/cycle/cycleText';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import {metricName, sportName} from '../../lib/health/names';
import {computeDosePercent, toExposure} from '../../lib/hearing/soundDose';
import {
  createEpisodeReducer,
  createReadingsReducer,
} from '../../lib/reports/readingReducers';
import {SLEEP_DAYS} from '../../lib/sleep/sleepDays';
import {isSymptom} from '../../lib/symptoms/symptoms';
import {tagKey, tagLabel} from '../../lib/tags/tags';
import {pairPressures} from '../../lib/vitals/bloodPressure';
import {summariseGlucose} from '../../lib/vitals/glucose';
import {GLUCOSE_DAYS, SLOT_MS} from '../../lib/vitals/glucoseDays';
import {METRICS, type MetricId} from '../../models/catalogue';
import {SYMPTOM_IDS, type SymptomId} from '../../models/catalogue/symptoms';
import type {DayMap} from '../../models/days';
import type {Subject, SubjectId} from '../../models/query';
import type {DateRange, LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadStageIntervals} from '../cycle/lifeStage';
import {loadAboutYou} from '../focus/aboutYou';
import {loadReadinessDays} from '../readiness/readiness';
import {tagsByDay} from '../tags/dayTags';
import {loadWorkoutSummaries} from '../workouts/summaries';

export interface ObservationRead {
  /** In date order, without those of `unreadable` days. */
  observations: Observation[];
  unreadable: ReadonlySet<LocalDate>;
}

type Loader = (
  core: Core,
  subject: Subject,
  range: DateRange,
) => Promise<ObservationRead>;

/** `convertDay` lists a day's observations. One with no `value` is dropped. */
function toObservations<Day>(
  {
    days,
    unreadable = new Set(),
  }: {days: DayMap<Day>; unreadable?: ReadonlySet<LocalDate>},
  convertDay: (day: Day, date: LocalDate) => Partial<Observation>[],
): ObservationRead {
  const observations = [...days]
    .filter(([date]) => !unreadable.has(date))
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([date, day]) =>
      convertDay(day, date).flatMap(({value, ...fields}) =>
        value === undefined ? [] : {...fields, date, value},
      ),
    );
  return {observations, unreadable};
}

const loadNights: Loader = async ({health, calendar}, {id}, range) =>
  toObservations(await health.reduce(SLEEP_DAYS, range), night =>
    id === 'naps'
      ? night.naps.map(({asleepMin}) => ({value: 1, durationMin: asleepMin}))
      : [
          {
            value: getNightValue(id, night, calendar),
            napMin: id === 'sleep' ? getNapMinutes(night) : undefined,
          },
        ],
  );

const loadWorkouts: Loader = async (core, {id, sport}, range) => {
  const needsHeartRate =
    id === 'workoutLoad' ||
    id === 'workoutHeartRate' ||
    id === 'workoutPeakHeartRate';
  const {workouts, unreadable} = await (needsHeartRate
    ? loadWorkoutSummaries(core, range)
    : core.health.workouts(range));
  const isWeighted = id === 'workoutSpeed' || id === 'workoutHeartRate';
  const observations = workouts
    .filter(workout => !sport || workout.sport === sport)
    .map(workout => ({
      date: core.calendar.dateOf(workout.start),
      value: getWorkoutValue(id, workout) ?? 0,
      weight: isWeighted ? Math.max(1, workout.activeS) : undefined,
      label: sport ? undefined : sportName(workout.sport),
      durationMin: workout.activeS / 60,
      distanceM: workout.distanceM || undefined,
    }))
    .filter(({value, date}) => value > 0 && !unreadable.has(date));
  return {observations, unreadable};
};

const loadPressures: Loader = async ({health}, {id}, range) => {
  const [systolic, diastolic] = await Promise.all(
    (['systolic', 'diastolic'] as const).map(metric =>
      health.reduce(createReadingsReducer(metric), range),
    ),
  );
  return toObservations(systolic, (samples, date) =>
    pairPressures(samples, diastolic.days.get(date) ?? []).map(pressure => ({
      pressure,
      value: id === 'diastolic' ? pressure.diastolic : pressure.systolic,
    })),
  );
};

async function loadSymptoms(
  {health}: Core,
  symptoms: readonly SymptomId[],
  range: DateRange,
): Promise<ObservationRead> {
  const reads = await Promise.all(
    symptoms.map(async symptom =>
      toObservations(
        await health.reduce(createEpisodeReducer(symptom), range),
        ({value}) =>
          value > 0
            ? [
                {
                  value,
                  label: symptoms.length > 1 ? metricName(symptom) : undefined,
                },
              ]
            : [],
      ),
    ),
  );
  return {
    observations: reads
      .flatMap(read => read.observations)
      .sort((a, b) => compareText(a.date, b.date)),
    unreadable: new Set(reads.flatMap(read => [...read.unreadable])),
  };
}

async function isPregnantOn(core: Core, date: LocalDate): Promise<boolean> {
  return (
    getLifeStageOn(await loadStageIntervals(core), date).stage === 'pregnancy'
  );
}

/** From the trend weight, and hidden in pregnancy, as in the Body report. */
const loadBmi: Loader = async (core, _subject, {from, to}) => {
  const [weights, {heightCm}, isPregnant] = await Promise.all([
    core.health.days('weight', {from: addDays(from, -TREND_WARM_UP_DAYS), to}),
    loadAboutYou(core),
    isPregnantOn(core, to),
  ]);
  return toObservations(
    {...weights, days: computeWeightTrend(weights.days)},
    ({value}) =>
      heightCm && !isPregnant ? [{value: computeBmi(value, heightCm)}] : [],
  );
};

/** Only where the readings cover enough of the recorded days to give a share of time. */
const loadTimeInRange: Loader = async (core, _subject, range) => {
  const [series, isPregnant] = await Promise.all([
    core.health.reduce(GLUCOSE_DAYS, range),
    isPregnantOn(core, range.to),
  ]);
  const [from = range.from] = series.days.keys();
  const {start, end} = core.calendar.spanOf({from, to: range.to});
  const isCovered =
    summariseGlucose(
      [...series.days.values()],
      Math.min(end, core.now()) - start,
    )?.timeInRange !== undefined;
  return toObservations(series, day =>
    isCovered
      ? [
          {
            value: summariseGlucose(
              [day],
              day.slots.count * SLOT_MS,
              isPregnant,
            )?.timeInRange,
            weight: day.slots.count,
          },
        ]
      : [],
  );
};

async function loadMetric(
  {health}: Core,
  metric: MetricId,
  range: DateRange,
): Promise<ObservationRead> {
  const {measure, summary} = METRICS[metric];
  const isOccasional = getTraits({id: metric}).aggregation === 'occasional';
  return toObservations(
    await health.days(metric, range),
    ({value, min, max, count}) => {
      if (measure === 'code') {
        return [{value: 1, label: getCycleValueName({metric, value})}];
      }
      return isOccasional && value === 0
        ? []
        : [{value, min, max, weight: summary === 'level' ? count : undefined}];
    },
  );
}

const LOADERS_BY_SUBJECT: Partial<Record<SubjectId, Loader>> = {
  naps: loadNights,
  bmi: loadBmi,
  timeInRange: loadTimeInRange,
  symptoms: (core, _subject, range) => loadSymptoms(core, SYMPTOM_IDS, range),
  readiness: async (core, _subject, range) =>
    toObservations({days: await loadReadinessDays(core, range)}, day =>
      day.level === 'learning' ? [] : [{value: day.score}],
    ),
  soundDose: async ({health}, _subject, range) =>
    toObservations(await health.days('headphoneSound', range), day => [
      {value: computeDosePercent(toExposure(day))},
    ]),
  tags: async (core, {tag}, range) =>
    toObservations({days: await tagsByDay(core, range)}, dayTags =>
      dayTags
        .filter(each => !tag || tagKey(each) === tagKey(tag))
        .map(each => ({value: 1, label: tag ? undefined : tagLabel(each)})),
    ),
};

/** Reads through the same day caches as the reports. */
export async function loadObservations(
  core: Core,
  subject: Subject,
  range: DateRange,
): Promise<ObservationRead> {
  const {id} = subject;
  const load =
    LOADERS_BY_SUBJECT[id] ??
    {
      day: undefined,
      night: loadNights,
      workout: loadWorkouts,
      reading: loadPressures,
    }[getTraits(subject).recordUnit];
  if (load) {
    return load(core, subject, range);
  }
  if (!isMetricId(id)) {
    throw new Error(`Subject "${id}" has no observations`);
  }
  return isSymptom(id)
    ? loadSymptoms(core, [id], range)
    : loadMetric(core, id, range);
}
