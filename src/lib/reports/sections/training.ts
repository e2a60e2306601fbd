import {textOf} from '../../../i18n';
import type {ReportSeries} from '../../../models/report';
import type {
  FitnessDay,
  MaxHeartRate,
  WorkoutSummary,
} from '../../../models/workoutSummary';
import {columnUnit} from '../../charts/columns';
import {createMultiSeriesChart} from '../../charts/multiSeriesChart';
import {groupBy, isDefined} from '../../collections';
import {sum} from '../../stats';
import {getZoneStarts} from '../../workouts/zones';
import {joinSentences} from '../comparison';
import type {DailyFigure} from '../dailyFigure';
import {createFigureSection, createNoteBlocks} from '../figureSection';
import {createStatBlocks, formatRangeDate} from '../statBlocks';
import {
  getChartOptions,
  pluckDays,
  type ReportScope,
  type SectionResult,
} from '../scope';

export interface TrainingInput extends Pick<
  DailyFigure,
  'unreadable' | 'firstStoredDate'
> {
  /** Of the report's range and the period before it. */
  workouts: WorkoutSummary[];
  maxHeartRate?: MaxHeartRate;
}

const ZONE_OPACITIES = [0.25, 0.42, 0.6, 0.8, 1];
/** `fatigue` is already the id of a symptom. */
const FITNESS_SERIES_IDS = {
  fitness: 'trainingFitness',
  fatigue: 'trainingFatigue',
};

const t = textOf('reports');

export function createZonesSection(
  {workouts, maxHeartRate}: TrainingInput,
  {range, format}: ReportScope,
): SectionResult | undefined {
  const zoneTimes = workouts
    .filter(({date}) => date >= range.from)
    .map(({zones}) => zones)
    .filter(isDefined);
  if (!maxHeartRate || zoneTimes.length === 0) {
    return undefined;
  }
  const totalsS = ZONE_OPACITIES.map((_, index) =>
    sum(zoneTimes.map(({zoneS}) => zoneS[index])),
  );
  const starts = getZoneStarts(maxHeartRate.bpm).slice(-4);
  const rows = totalsS.map((seconds, index) => ({
    label:
      index === 0
        ? t('workouts.firstZone', {bpm: starts[0]})
        : t('workouts.zone', {zone: index + 1, bpm: starts[index - 1]}),
    color: 'heart' as const,
    opacity: ZONE_OPACITIES[index],
    share: seconds / sum(totalsS),
    text: t('breakdown.withShare', {
      amount: format.amount('duration', seconds / 60),
      share: format.amount('percent', (100 * seconds) / sum(totalsS)),
    }),
  }));
  const noteKey = maxHeartRate.isEstimated ? 'estimatedMax' : 'enteredMax';
  return {
    id: 'zones',
    title: t('workouts.zones'),
    aside: t('workouts.withHeartRate', {count: zoneTimes.length}),
    blocks: [
      {kind: 'breakdown', rows: rows.reverse()},
      {
        kind: 'note',
        text: t(`workouts.${noteKey}`, {
          max: format.amount('heartRate', maxHeartRate.bpm),
        }),
      },
    ],
  };
}

export function createLoadSection(
  {workouts, unreadable, firstStoredDate}: TrainingInput,
  scope: ReportScope,
): SectionResult | undefined {
  const figure: DailyFigure = {
    id: 'trainingLoad',
    kind: 'workouts',
    name: t('workouts.load'),
    measure: 'score',
    tone: 'workout',
    isTotal: true,
    days: pluckDays(
      groupBy(workouts, ({date}) => date),
      day => sum(day.map(({load}) => load.value)),
    ),
    unreadable,
    firstStoredDate,
  };
  const count = workouts.filter(
    ({date, load}) => date >= scope.range.from && load.isEstimated,
  ).length;
  const note = joinSentences(
    t('workouts.loadNote'),
    count > 0 ? t('workouts.estimatedLoad', {count}) : undefined,
  );
  return createFigureSection(
    figure,
    {
      style: 'bars',
      aggregation: 'total',
      stats: ['highestDay', 'weeklyRate'],
      note,
    },
    scope,
  );
}

export function createFitnessSection(
  {days, isLearning}: {days: FitnessDay[]; isLearning: boolean},
  scope: ReportScope,
): SectionResult | undefined {
  const {format} = scope;
  const last = days.at(-1);
  if (!last || days.every(({load}) => load === 0)) {
    return undefined;
  }
  const [fitness, fatigue] = (['fitness', 'fatigue'] as const).map(
    (id): ReportSeries => ({
      id: FITNESS_SERIES_IDS[id],
      name: t(`workouts.${id}`),
      measure: 'score',
      isTotal: false,
      days: new Map(days.map(day => [day.date, {value: day[id]}])),
    }),
  );
  const legend = [
    {label: fitness.name, color: 'workout' as const},
    {label: fatigue.name, color: 'activity' as const},
  ];
  const title = t('workouts.fitnessAndFatigue');
  const chart = createMultiSeriesChart(
    {
      ...getChartOptions(title, scope),
      series: [
        {...legend[1], days: fatigue.days},
        {...legend[0], days: fitness.days},
      ],
      measure: 'score',
      style: 'lines',
    },
    format,
  );
  const unit = columnUnit(scope.range);
  const columnLabel = unit === 'day' ? undefined : t(`legend.mean.${unit}`);
  const date = formatRangeDate(last.date, scope);
  return {
    id: 'fitness',
    title,
    aside: isLearning ? t('workouts.learning') : columnLabel,
    blocks: [
      {kind: 'chart', chart, legend},
      ...createStatBlocks([
        {
          label: fitness.name,
          figure: format.figure('score', last.fitness),
          note: date,
        },
        {
          label: fatigue.name,
          figure: format.figure('score', last.fatigue),
          note: date,
        },
        {
          label: t('workouts.form'),
          figure: {value: format.signed('score', last.form), unit: ''},
          note: date,
        },
      ]),
      ...createNoteBlocks(t('workouts.fitnessNote')),
    ],
    series: [fitness, fatigue],
  };
}
