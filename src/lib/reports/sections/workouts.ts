import {textOf} from '../../../i18n';
import type {Measure} from '../../../models/measure';
import type {ReportSeries} from '../../../models/report';
import type {Workout} from '../../../models/workout';
import {groupBy, isDefined, maxBy} from '../../collections';
import {NO_VALUE} from '../../format/numbers';
import {metricName, sportName} from '../../health/names';
import type {Days} from '../../health/series';
import {sum} from '../../stats';
import {sumActiveMinutes} from '../../workouts/activeTime';
import {isRankableRun} from '../../workouts/rankableRun';
import type {DailyFigure} from '../dailyFigure';
import {createFigureSection} from '../figureSection';
import {formatRangeDate} from '../statBlocks';
import {
  pluckDays,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../scope';
import {createBestsSection} from './activity';

export type WorkoutDays = Days<Workout[]>;

const t = textOf('reports');

/** Undefined if no workout recorded a total above zero. */
function sumRecorded(
  workouts: readonly Workout[],
  field: 'distanceM' | 'energyKcal',
): number | undefined {
  return (
    sum(workouts.map(workout => workout[field]).filter(isDefined)) || undefined
  );
}

function listWorkouts({days}: WorkoutDays, {range}: ReportScope): Workout[] {
  return [...selectDays(days, range).values()].flat();
}

export function createWorkoutTimeSection(
  history: WorkoutDays,
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const workouts = listWorkouts(history, scope);
  const distanceM = sumRecorded(workouts, 'distanceM');
  const figure: DailyFigure = {
    id: 'workoutTime',
    kind: 'workouts',
    name: t('workouts.time'),
    measure: 'duration',
    tone: 'workout',
    isTotal: true,
    days: pluckDays(history.days, sumActiveMinutes),
    unreadable: history.unreadable,
    firstStoredDate: history.firstStoredDate,
  };
  const section = createFigureSection(
    figure,
    {
      style: 'bars',
      aggregation: 'total',
      extraStats: [
        {
          label: metricName('workouts'),
          figure: format.figure('count', workouts.length),
        },
        distanceM
          ? {
              label: metricName('distance'),
              figure: format.figure('distance', distanceM),
            }
          : undefined,
      ],
      stats: ['weeklyRate'],
    },
    scope,
  );
  const days = selectDays(history.days, range);
  const createTotalSeries = (
    id: string,
    name: string,
    measure: Measure,
    getTotal: (day: Workout[]) => number | undefined,
  ): ReportSeries => ({
    id,
    name,
    measure,
    isTotal: true,
    isSummed: true,
    days: pluckDays(days, getTotal),
  });
  return (
    section && {
      ...section,
      summary: t('workouts.summary', {
        count: workouts.length,
        number: format.number(workouts.length),
        time: format.amount('duration', sumActiveMinutes(workouts)),
      }),
      series: [
        ...(section.series ?? []),
        createTotalSeries(
          'workoutCount',
          metricName('workouts'),
          'count',
          day => day.length,
        ),
        createTotalSeries(
          'workoutDistance',
          metricName('distance'),
          'distance',
          day => sumRecorded(day, 'distanceM'),
        ),
        createTotalSeries('workoutEnergy', t('column.energy'), 'energy', day =>
          sumRecorded(day, 'energyKcal'),
        ),
      ],
    }
  );
}

export function createSportsSection(
  history: WorkoutDays,
  scope: ReportScope,
): SectionResult | undefined {
  const {format} = scope;
  const rows = [...groupBy(listWorkouts(history, scope), ({sport}) => sport)]
    .sort(([, a], [, b]) => sumActiveMinutes(b) - sumActiveMinutes(a))
    .map(([sport, workouts]) => [
      sportName(sport),
      format.number(workouts.length),
      format.amount('duration', sumActiveMinutes(workouts)),
      format.amount('distance', sumRecorded(workouts, 'distanceM')),
    ]);
  if (rows.length === 0) {
    return undefined;
  }
  const columns = [
    t('column.sport'),
    t('column.count'),
    t('column.time'),
    metricName('distance'),
  ];
  const columnCount = rows.some(row => row[3] !== NO_VALUE) ? 4 : 3;
  return {
    id: 'sports',
    title: t('workouts.bySport'),
    blocks: [
      {
        kind: 'table',
        columns: columns.slice(0, columnCount),
        rows: rows.map(row => row.slice(0, columnCount)),
      },
    ],
  };
}

export function createWorkoutBestsSection(
  history: WorkoutDays,
  scope: ReportScope,
): SectionResult | undefined {
  const {format} = scope;
  const workouts = listWorkouts(history, scope);
  const createRows = (
    key: 'longest' | 'farthest' | 'climb' | 'fastest',
    getScore: (workout: Workout) => number,
    formatScore: (score: number) => string,
  ): string[][] => {
    const best = workouts.length > 1 ? maxBy(workouts, getScore) : undefined;
    if (!best || getScore(best) <= 0) {
      return [];
    }
    const name = t(`workouts.best.${key}`, {sport: sportName(best.sport)});
    const date = formatRangeDate(format.calendar.dateOf(best.start), scope);
    return [[name, formatScore(getScore(best)), date]];
  };
  const getRunSpeed = ({sport, distanceM = 0, activeS}: Workout): number =>
    sport === 'run' && isRankableRun(distanceM, distanceM / activeS)
      ? distanceM / activeS
      : 0;
  const formatPace = (metresPerS: number): string => {
    const {value, unit} = format.pace(1000 / metresPerS);
    return value + unit;
  };
  return createBestsSection([
    ...createRows(
      'longest',
      ({activeS}) => activeS / 60,
      minutes => format.amount('duration', minutes),
    ),
    ...createRows(
      'farthest',
      ({distanceM = 0}) => distanceM,
      metres => format.amount('distance', metres),
    ),
    ...createRows('fastest', getRunSpeed, formatPace),
    ...createRows(
      'climb',
      ({elevationGainM = 0}) => elevationGainM,
      metres => format.amount('elevation', metres),
    ),
  ]);
}
