import {oneDay, widen} from '../../lib/calendar/ranges';
import {byStart, overlapMs} from '../../lib/calendar/spans';
import {getFreeRange} from '../../lib/premium/freeRange';
import type {ReadingRow} from '../../lib/reports/readingRows';
import {
  createMetricDaySection,
  createPressureDaySections,
} from '../../lib/reports/sections/day';
import {createEpisodeSections} from '../../lib/reports/sections/sleepEpisodes';
import {sleepEpisodes, staysInBed} from '../../lib/sleep/episodes';
import {isSymptom} from '../../lib/symptoms/symptoms';
import {pairPressures} from '../../lib/vitals/bloodPressure';
import {METRICS, type DataKind, type MetricId} from '../../models/catalogue';
import {SYMPTOM_IDS} from '../../models/catalogue/symptoms';
import type {ReadState} from '../../models/days';
import type {ReportSection} from '../../models/report';
import type {LocalDate, TimeSpan} from '../../models/time';
import type {Core} from '../core';
import {isPremium} from '../premium/premium';
import {listHourBoundaries} from './hourlySteps';

export interface DayReadings {
  sections: ReportSection[];
  /** In time order. */
  rows: ReadingRow[];
  state: ReadState;
}

const BLEEDING_METRICS: readonly MetricId[] = [
  'menstrualFlow',
  'menstrualPeriod',
  'spotting',
  'pregnancyBleeding',
];

async function loadSleepDay(
  {health, calendar, format}: Core,
  date: LocalDate,
): Promise<DayReadings> {
  const {samples, ...state} = await health.samples(
    'sleep',
    calendar.spanOf(widen(oneDay(date), 1)),
  );
  const endsOnDate = ({end}: TimeSpan): boolean =>
    calendar.dateOf(end) === date;
  const episodes = sleepEpisodes(samples).filter(endsOnDate);
  const spans = [...episodes, ...staysInBed(samples).filter(endsOnDate)];
  return {
    state,
    sections: createEpisodeSections(episodes, format),
    rows: samples.filter(sample =>
      spans.some(span => overlapMs(sample, span) > 0),
    ),
  };
}

async function loadPressureDay(
  {health, calendar, format}: Core,
  date: LocalDate,
): Promise<DayReadings> {
  const span = calendar.spanOf(oneDay(date));
  const [{samples, ...state}, diastolic] = await Promise.all([
    health.samples('systolic', span),
    health.samples('diastolic', span),
  ]);
  const rows = pairPressures(samples, diastolic.samples);
  return {state, sections: createPressureDaySections(rows, date, format), rows};
}

async function loadWorkoutDay(
  {health}: Core,
  date: LocalDate,
): Promise<DayReadings> {
  const {workouts, ...state} = await health.workouts(oneDay(date));
  return {state, sections: [], rows: workouts};
}

/** For kinds whose values are categories, so that a day has no figure. */
async function loadEntryDay(
  {health}: Core,
  metrics: readonly MetricId[],
  span: TimeSpan,
): Promise<DayReadings> {
  const reads = await Promise.all(
    metrics.map(metric => health.samples(metric, span)),
  );
  return {
    state: reads[0],
    sections: [],
    rows: reads.flatMap(({samples}) => samples).sort(byStart),
  };
}

async function loadMetricDay(
  core: Core,
  metric: MetricId,
  date: LocalDate,
): Promise<DayReadings> {
  const {health, calendar, format} = core;
  const span = calendar.spanOf(oneDay(date));
  const [{days, ...state}, {samples, fault}, hourly] = await Promise.all([
    health.days(metric, oneDay(date)),
    health.samples(metric, span),
    METRICS[metric].summary === 'total'
      ? health.buckets(metric, listHourBoundaries(span))
      : undefined,
  ]);
  const summary = days.get(date);
  const hours = hourly?.buckets ?? [];
  // Without exercise samples in the store, the day's exercise is its workout time.
  const countsWorkouts =
    metric === 'exercise' &&
    samples.every(({entryId}) => entryId !== undefined);
  const workouts =
    countsWorkouts && summary ? (await loadWorkoutDay(core, date)).rows : [];
  return {
    state: {...state, fault: state.fault ?? fault},
    sections: summary
      ? [
          createMetricDaySection(
            {
              metric,
              date,
              summary,
              samples,
              hours: countsWorkouts ? [] : hours,
            },
            format,
          ),
        ]
      : [],
    rows: [...samples, ...workouts].sort(byStart),
  };
}

/** Resolves to undefined for a date that needs premium, which the user lacks. */
export async function loadDayReadings(
  core: Core,
  kind: DataKind,
  date: LocalDate,
): Promise<DayReadings | undefined> {
  if (date < getFreeRange(core.today()).from && !(await isPremium(core))) {
    return undefined;
  }
  const span = core.calendar.spanOf(oneDay(date));
  switch (kind) {
    case 'workouts':
      return loadWorkoutDay(core, date);
    case 'sleep':
    case 'timeInBed':
      return loadSleepDay(core, date);
    case 'systolic':
    case 'diastolic':
      return loadPressureDay(core, date);
    case 'mood':
    case 'medicationDose':
      return loadEntryDay(core, [kind], span);
  }
  if (isSymptom(kind) || BLEEDING_METRICS.includes(kind)) {
    return loadEntryDay(
      core,
      isSymptom(kind) ? SYMPTOM_IDS : BLEEDING_METRICS,
      span,
    );
  }
  return METRICS[kind].measure === 'code'
    ? loadEntryDay(core, [kind], span)
    : loadMetricDay(core, kind, date);
}
