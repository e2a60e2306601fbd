import {textOf} from '../../../i18n';
import type {SleepDay} from '../../../models/sleep';
import type {DateRange, TimeSpan} from '../../../models/time';
import {averageIn, type Days} from '../../health/series';
import {sleepMinutes} from '../../health/summarise';
import {
  computeMeanClockMinute,
  getClockMinutes,
  MIN_TIMING_NIGHTS,
  subtractClockMinutes,
} from '../../sleep/timing';
import {mean, sum} from '../../stats';
import {
  createMetricFigure,
  createSeries,
  type DailyFigure,
} from '../dailyFigure';
import {createFigureSection} from '../figureSection';
import {createRatioFigure, createStatBlocks} from '../statBlocks';
import {getPreviousRange} from '../periods';
import {
  pluckDays,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../scope';

export type Nights = Days<SleepDay>;

const MIN_EXPLAINED_CHANGE_MIN = 10;

const t = textOf('reports');

function createAsleepFigure({days, unreadable}: Nights): DailyFigure {
  const minutes = {days: sleepMinutes(days, 'asleep'), unreadable};
  return {...createMetricFigure('sleep', minutes), name: t('sleep.asleep')};
}

function createInBedFigure({days, unreadable}: Nights): DailyFigure {
  const minutes = {days: sleepMinutes(days, 'inBed'), unreadable};
  return {...createMetricFigure('timeInBed', minutes), kind: 'sleep'};
}

/** Time asleep or, if the range has none recorded, time in bed. */
export function createSleepFigure(
  nights: Nights,
  range: DateRange,
): DailyFigure {
  const asleep = createAsleepFigure(nights);
  return selectDays(asleep.days, range).size > 0
    ? asleep
    : createInBedFigure(nights);
}

/** Minutes by which the mean bedtime or wake time is later than in the previous period. */
function computeShiftMin(
  {days}: Nights,
  edge: keyof TimeSpan,
  {range, format}: ReportScope,
): number {
  const [current, previous] = [range, getPreviousRange(range)].map(period => {
    const nights = [...selectDays(days, period).values()];
    const minutes = getClockMinutes(nights, edge, format.calendar);
    return minutes.length < MIN_TIMING_NIGHTS
      ? undefined
      : computeMeanClockMinute(minutes);
  });
  return current === undefined || previous === undefined
    ? 0
    : subtractClockMinutes(current, previous);
}

/** Names the end of the night that accounts for over half of the change, if one does. */
function explainShift(
  nights: Nights,
  figure: DailyFigure,
  scope: ReportScope,
): string | undefined {
  const current = averageIn(figure, scope.range);
  const previous = averageIn(figure, getPreviousRange(scope.range));
  const changeMin = current && previous ? current.value - previous.value : 0;
  if (Math.abs(changeMin) < MIN_EXPLAINED_CHANGE_MIN) {
    return undefined;
  }
  const bedtimeShare = -computeShiftMin(nights, 'start', scope) / changeMin;
  const wakeShare = computeShiftMin(nights, 'end', scope) / changeMin;
  const direction = changeMin > 0 ? 'longer' : 'shorter';
  const edge = bedtimeShare >= wakeShare ? 'bedtime' : 'wake';
  return Math.max(bedtimeShare, wakeShare) > 0.5
    ? t(`sleep.shift.${direction}.${edge}`)
    : undefined;
}

export function createDurationSection(
  nights: Nights,
  scope: ReportScope,
): SectionResult | undefined {
  const figure = createSleepFigure(nights, scope.range);
  const inBed = createSeries(createInBedFigure(nights), scope.range);
  const count = [...inBed.days.keys()].filter(
    date => !figure.days.has(date),
  ).length;
  const partialNote = count > 0 ? t('sleep.someInBed', {count}) : undefined;
  const section = createFigureSection(
    figure,
    {
      style: 'bars',
      stats: ['lowestDay', 'highestDay', 'goalMet'],
      changeDetail: explainShift(nights, figure, scope),
      note: figure.id === 'timeInBed' ? t('sleep.onlyInBed') : partialNote,
    },
    scope,
  );
  return (
    section && {
      ...section,
      series: [createSeries(createAsleepFigure(nights), scope.range), inBed],
    }
  );
}

/** For a range that leads with time asleep although most of its nights have only time in bed. */
export function createInBedSection(
  nights: Nights,
  scope: ReportScope,
): SectionResult | undefined {
  const days = [...selectDays(nights.days, scope.range).values()];
  const asleepCount = days.filter(
    ({asleepMin}) => asleepMin !== undefined,
  ).length;
  if (asleepCount === 0 || asleepCount >= days.length / 2) {
    return undefined;
  }
  const section = createFigureSection(
    createInBedFigure(nights),
    {style: 'bars', stats: ['lowestDay', 'highestDay']},
    scope,
  );
  // The duration section already provides this series.
  return section && {...section, series: []};
}

export function createNapSection(
  {days}: Nights,
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const nights = selectDays(days, range);
  const napLengths = [...nights.values()].flatMap(({naps}) =>
    naps.map(({asleepMin}) => asleepMin),
  );
  if (napLengths.length === 0) {
    return undefined;
  }
  const napDays = pluckDays(nights, ({naps}) =>
    naps.length > 0 ? sum(naps.map(({asleepMin}) => asleepMin)) : undefined,
  );
  const title = t('sleep.naps.title');
  return {
    id: 'naps',
    title,
    blocks: [
      ...createStatBlocks([
        {label: title, figure: format.figure('count', napLengths.length)},
        {
          label: t('sleep.naps.length'),
          figure: format.figure('duration', mean(napLengths)),
        },
        {
          label: t('sleep.naps.days'),
          figure: createRatioFigure(napDays.size, nights.size, scope),
        },
      ]),
      {kind: 'note', text: t('sleep.naps.note')},
    ],
    series: [
      {
        id: 'naps',
        name: title,
        measure: 'duration',
        isTotal: false,
        days: napDays,
      },
    ],
  };
}
