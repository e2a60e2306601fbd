import {textOf} from '../../../i18n';
import type {LegendItem} from '../../../models/chart';
import type {DayMap} from '../../../models/days';
import type {Change, ReportBlock, ReportStat} from '../../../models/report';
import {DAY_MS, type DateRange} from '../../../models/time';
import {valueAxis} from '../../charts/axes';
import {formatValueRange} from '../../charts/dailyChart';
import {createSpanChart} from '../../charts/spanChart';
import {mapValues, maxBy} from '../../collections';
import type {Formatter} from '../../format/formatter';
import {figureText, type Figure} from '../../format/numbers';
import {metricName} from '../../health/names';
import {usualRange} from '../../health/series';
import {findHelpTopic, type HelpContext} from '../../help/helpRules';
import {extent, sum} from '../../stats';
import {
  summarisePressures,
  type Pressure,
  type PressureAverage,
  type PressureReading,
} from '../../vitals/bloodPressure';
import {createAdviceBlock} from '../advice';
import {describeChange, explainChange, isComparable} from '../comparison';
import {createUsualLegendItem} from '../legend';
import {
  createMissingStat,
  createStatBlocks,
  formatCount,
  formatRangeDate,
} from '../statBlocks';
import {getPreviousRange} from '../periods';
import {
  getChartOptions,
  getLastDate,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../scope';

type PressureDays = DayMap<PressureReading[]>;

export interface PressureInput {
  /** Includes the previous period, and holds no day without a reading. */
  days: PressureDays;
  helpContext: HelpContext;
}

const COMPONENTS = ['systolic', 'diastolic'] as const;
const COLORS = {systolic: 'heart', diastolic: 'water'} as const;

const t = textOf('reports');

/** `118/76 mmHg`. */
export function createPressureFigure(
  {systolic, diastolic}: Pressure,
  format: Formatter,
): Figure {
  const {value, unit} = format.figure('pressure', diastolic);
  return {value: `${format.number(systolic)}/${value}`, unit};
}

function summariseComponent(
  days: PressureDays,
  component: keyof Pressure,
): DayMap {
  return mapValues(days, readings => {
    const values = readings.map(reading => reading[component]);
    const count = values.length;
    return {value: sum(values) / count, ...extent(values), count};
  });
}

/** `days` include those before the range, from which the usual ranges come. */
function createChartBlock(days: PressureDays, scope: ReportScope): ReportBlock {
  const {range, format} = scope;
  const [highs, lows] = COMPONENTS.map(id => summariseComponent(days, id));
  const bands = [highs, lows].flatMap((means, index) => {
    const usual = usualRange({days: means, unreadable: new Set()}, range.from);
    return usual ? [{...usual, color: COLORS[COMPONENTS[index]]}] : [];
  });
  const chart = createSpanChart(
    {
      ...getChartOptions(t('pressure.title'), scope),
      lows,
      highs,
      bands,
      color: 'heart',
      endColors: {low: COLORS.diastolic, high: COLORS.systolic},
      createAxis: values => valueAxis(values, 'pressure', format),
      formatValue: value => format.amount('pressure', value),
      formatSpan: (diastolic, systolic) =>
        figureText(createPressureFigure({systolic, diastolic}, format)),
    },
    format,
  );
  const legend = COMPONENTS.map((id): LegendItem => ({
    label: metricName(id),
    color: COLORS[id],
  }));
  const bandLegend = bands.map(band =>
    createUsualLegendItem(
      t('legend.usual', {range: formatValueRange(band, 'pressure', format)}),
      band.color,
    ),
  );
  return {kind: 'chart', chart, legend: [...legend, ...bandLegend]};
}

function createAverageStat(
  label: string,
  average: PressureAverage | undefined,
  format: Formatter,
): ReportStat {
  return average
    ? {
        label,
        figure: {...createPressureFigure(average, format), unit: ''},
        note: formatCount('reading', average.readingCount, format),
      }
    : createMissingStat(label, t('pressure.noReadings'));
}

/** By the systolic figure. */
function comparePressures(
  current: PressureAverage,
  previous: PressureAverage | undefined,
  format: Formatter,
): Change | undefined {
  return previous && isComparable(current.readingCount, previous.readingCount)
    ? describeChange(current.systolic - previous.systolic, 'pressure', format)
    : undefined;
}

/** The get-help message, if the latest reading is from the last 24 hours and calls for one. */
function createHelpBlocks(
  latest: PressureReading,
  helpContext: HelpContext,
  {now}: ReportScope,
): ReportBlock[] {
  const values = COMPONENTS.map(metric => ({metric, value: latest[metric]}));
  const topic =
    now - latest.start < DAY_MS
      ? findHelpTopic(values, helpContext)
      : undefined;
  return topic ? [createAdviceBlock(topic)] : [];
}

export function createPressureSection(
  {days: allDays, helpContext}: PressureInput,
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const listReadings = (period: DateRange): PressureReading[] =>
    [...selectDays(allDays, period).values()].flat();
  const days = selectDays(allDays, range);
  const readings = listReadings(range);
  const {overall, home, morning, evening} = summarisePressures(
    readings,
    format.calendar,
  );
  const lastDate = getLastDate(days);
  const highest = maxBy(readings, ({systolic}) => systolic);
  if (!overall || !lastDate || !highest) {
    return undefined;
  }
  const average = home ?? overall;
  const previous = summarisePressures(
    listReadings(getPreviousRange(range)),
    format.calendar,
  );
  const change = comparePressures(
    average,
    previous.home ?? previous.overall,
    format,
  );
  const figure = createPressureFigure(average, format);
  const series = COMPONENTS.map(id => ({
    id,
    name: metricName(id),
    measure: 'pressure' as const,
    isTotal: false,
    days: summariseComponent(days, id),
  }));
  const stats = [
    createAverageStat(t('pressure.morning'), morning, format),
    createAverageStat(t('pressure.evening'), evening, format),
    {
      label: t('stat.max'),
      figure: {...createPressureFigure(highest, format), unit: ''},
      note: formatRangeDate(format.calendar.dateOf(highest.start), scope),
    },
  ];
  const title = t('pressure.title');
  const count = average.readingCount;
  return {
    id: 'bloodPressure',
    title,
    headline: {
      figure,
      caption: t(home ? 'pressure.homeAverage' : 'pressure.average', {
        count,
        number: format.number(count),
      }),
      change,
    },
    summary: t('summary.named', {name: title, amount: figureText(figure)}),
    leadSentence: explainChange(change, range, t('pressure.subject')),
    blocks: [
      createChartBlock(allDays, scope),
      ...createStatBlocks(readings.length > 1 ? stats : []),
      ...createHelpBlocks(readings[readings.length - 1], helpContext, scope),
    ],
    readings: {kind: 'systolic', date: lastDate},
    series,
  };
}
