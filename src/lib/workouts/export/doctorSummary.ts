import {textOf} from '../../../i18n';
import type {SymptomId} from '../../../models/catalogue/symptoms';
import type {DocumentBlock, PersonDetails} from '../../../models/document';
import type {PdfContent} from '../../../models/export';
import type {LocalDate} from '../../../models/time';
import type {WorkoutSummary} from '../../../models/workoutSummary';
import {addDays} from '../../calendar/dates';
import {datesIn, daysEnding, includesDate} from '../../calendar/ranges';
import {isDefined} from '../../collections';
import {assemblePdf, formatPersonLine} from '../../documents/layout';
import {getPaper} from '../../documents/paper';
import type {Formatter} from '../../format/formatter';
import {NO_VALUE} from '../../format/numbers';
import {metricName, sportName} from '../../health/names';
import {sum} from '../../stats';
import {getIntensityName} from '../../symptoms/symptoms';
import {createTimeDomain} from '../charts/domain';
import {buildWorkoutCharts} from '../charts/workoutCharts';
import {
  listLoadFigures,
  listMainFigures,
  listTechniqueFigures,
  type WorkoutFigure,
} from '../figures';
import {
  describeWorkoutTime,
  getDeviceName,
  getWorkoutDate,
  getWorkoutTitle,
} from '../names';
import {
  createFiguresBlock,
  createFigureSection,
  createStrokeSection,
  createZoneSection,
} from './sharedBlocks';
import {fitToSinglePage} from './singlePage';
import type {ExportSource} from './source';

export const RECENT_WEEK_COUNT = 4;
const HEADLINE_FIGURE_COUNT = 4;

const t = textOf('workouts');

export interface DoctorContext {
  person: PersonDetails;
  /** The four weeks that end on the workout's day. */
  recent: {
    workouts: readonly WorkoutSummary[];
    unreadable: ReadonlySet<LocalDate>;
  };
  symptoms: readonly {symptom: SymptomId; intensity: number}[];
}

function isHeartRateFigure({id}: WorkoutFigure): boolean {
  return (
    id === 'meanHeartRate' ||
    id === 'peakHeartRate' ||
    id === 'heartRateRecovery'
  );
}

function createRecentTrainingTable(
  {workouts, unreadable}: DoctorContext['recent'],
  {date: lastDate, sport}: WorkoutSummary,
  format: Formatter,
): DocumentBlock {
  const labels = [
    t('doctor.workouts'),
    t('figure.time'),
    t('doctor.sportDistance', {sport: sportName(sport)}),
    t('figure.load'),
  ];
  const rows = Array.from({length: RECENT_WEEK_COUNT}, (_, index) => {
    const week = daysEnding(
      addDays(lastDate, 7 * (index + 1 - RECENT_WEEK_COUNT)),
      7,
    );
    if (datesIn(week).some(date => unreadable.has(date))) {
      return [format.range(week), ...labels.map(() => NO_VALUE)];
    }
    const weekWorkouts = workouts.filter(({date}) => includesDate(week, date));
    const distances = weekWorkouts
      .filter(workout => workout.sport === sport)
      .map(({distanceM}) => distanceM)
      .filter(isDefined);
    return [
      format.range(week),
      format.number(weekWorkouts.length),
      format.amount(
        'duration',
        sum(weekWorkouts.map(({activeS}) => activeS / 60)),
      ),
      distances.length > 0
        ? format.amount('distance', sum(distances))
        : NO_VALUE,
      format.number(sum(weekWorkouts.map(({load}) => load.value))),
    ];
  });
  return {
    kind: 'table',
    columns: [
      {label: t('doctor.week')},
      ...labels.map(label => ({label, align: 'end' as const})),
    ],
    rows,
  };
}

function createFacts(
  workout: WorkoutSummary,
  {person, symptoms}: DoctorContext,
): DocumentBlock {
  const symptomTexts = symptoms.map(({symptom, intensity}) =>
    t('doctor.symptom', {
      name: metricName(symptom),
      intensity: getIntensityName(intensity).toLowerCase(),
    }),
  );
  const items = [
    {
      label: t('doctor.symptoms'),
      value: symptomTexts.join(', ') || t('doctor.noSymptoms'),
    },
    {label: t('doctor.device'), value: getDeviceName(workout)},
    {label: t('doctor.note'), value: person.note.replace(/\s+/g, ' ').trim()},
  ];
  return {kind: 'facts', items: items.filter(({value}) => value !== '')};
}

/** Always one page. It has no map, so every figure is exact. */
export function layoutDoctorSummary(
  {analysis, sensors}: Pick<ExportSource, 'analysis' | 'sensors'>,
  context: DoctorContext,
  format: Formatter,
): PdfContent {
  const {workout} = analysis;
  const figures = [
    ...listMainFigures(analysis, format),
    ...listLoadFigures(analysis, format),
  ];
  const heartRateFigures = figures.filter(isHeartRateFigure);
  const headlineFigures = figures
    .filter(figure => !isHeartRateFigure(figure))
    .slice(0, HEADLINE_FIGURE_COUNT);
  const charts = buildWorkoutCharts(
    analysis,
    sensors.heartRate,
    createTimeDomain(workout, [], format),
    format,
  );

  const createBlocks = (width: number): DocumentBlock[] => [
    {
      kind: 'title',
      text: getWorkoutTitle(workout, format.calendar),
      subtitle: describeWorkoutTime(workout, format),
    },
    createFiguresBlock(headlineFigures),
    {kind: 'heading', text: t('chart.heartRate')},
    heartRateFigures.length > 0
      ? createFiguresBlock(heartRateFigures)
      : {kind: 'paragraph', text: t('doctor.noHeartRate'), muted: true},
    ...charts.map(({chart}): DocumentBlock => ({
      kind: 'chart',
      chart,
      height: 130,
    })),
    ...createZoneSection(analysis, width, format),
    ...createFigureSection(
      t('detail.technique'),
      listTechniqueFigures(analysis, format),
    ),
    ...createStrokeSection(analysis, format),
    {kind: 'heading', text: t('doctor.recentTraining')},
    createRecentTrainingTable(context.recent, workout, format),
    {kind: 'heading', text: t('doctor.context')},
    createFacts(workout, context),
  ];

  const setup = {
    paper: getPaper(format.locale.region),
    personLine: formatPersonLine(context.person, format),
  };
  const title = t('doctor.title');
  const period = format.date(
    getWorkoutDate(workout, format.calendar),
    'withYear',
  );
  return assemblePdf(
    title,
    [{title, period, markup: fitToSinglePage(createBlocks, setup)}],
    setup,
  );
}
