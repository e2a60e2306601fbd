import {textOf} from '../../../i18n';
import type {DayMap} from '../../../models/days';
import type {Feed} from '../../../models/feed';
import type {PregnancyProgress, StageInterval} from '../../../models/lifeStage';
import type {ReportBlock, ReportStat} from '../../../models/report';
import {
  formatIntervalDates,
  getIntervalName,
  getStageName,
} from '../../cycle/cycleText';
import {overlapsRange} from '../../cycle/lifeStage';
import type {Formatter} from '../../format/formatter';
import {NO_VALUE} from '../../format/numbers';
import {metricName} from '../../health/names';
import {computeFeedTotals, getMilkFigure} from '../../lactation/feeds';
import {
  describeGainGuide,
  formatGestationalAge,
} from '../../pregnancy/pregnancyText';
import {
  createPregnancyWeightChart,
  GUIDE_PAINT,
} from '../../pregnancy/weightChart';
import {
  computeGainBandKg,
  type PregnancyWeight,
} from '../../pregnancy/weightGain';
import type {DailyFigure} from '../dailyFigure';
import {createFigureSection} from '../figureSection';
import {createStatBlocks} from '../statBlocks';
import {
  pluckDays,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../scope';

export interface PregnancyInput {
  /** On the last day of the report's range. */
  progress: PregnancyProgress;
  weight: PregnancyWeight;
}

const t = textOf('reports');

function createWeightBlocks(
  weight: PregnancyWeight,
  week: number,
  format: Formatter,
): ReportBlock[] {
  if (weight.weighIns.length === 0) {
    return [];
  }
  const chart = createPregnancyWeightChart(weight, format);
  const weightItem = {label: metricName('weight'), color: 'body' as const};
  return computeGainBandKg(weight, week)
    ? [
        {
          kind: 'chart',
          chart,
          legend: [weightItem, {label: t('pregnancy.guide'), ...GUIDE_PAINT}],
        },
        {kind: 'sentence', text: describeGainGuide(weight, week, format)},
      ]
    : [{kind: 'chart', chart, legend: [weightItem]}];
}

export function createPregnancySection(
  input: PregnancyInput | undefined,
  {range, format}: ReportScope,
): SectionResult | undefined {
  if (!input) {
    return undefined;
  }
  const {progress, weight} = input;
  const weighIns = weight.weighIns.filter(({date}) => date <= range.to);
  const latestKg = weighIns.at(-1)?.weightKg;
  const title = getStageName('pregnancy');
  const age = formatGestationalAge(progress);
  const createTextStat = (label: string, value: string): ReportStat => ({
    label,
    figure: {value, unit: ''},
  });
  return {
    id: 'pregnancy',
    title,
    headline: {
      figure: {value: age, unit: ''},
      caption: t('caption.on', {date: format.date(range.to, 'withYear')}),
    },
    summary: t('summary.named', {name: title, amount: age}),
    blocks: [
      ...createWeightBlocks({...weight, weighIns}, progress.week, format),
      ...createStatBlocks([
        createTextStat(t('pregnancy.trimester'), String(progress.trimester)),
        createTextStat(
          t('pregnancy.due'),
          format.date(progress.dueDate, 'withYear'),
        ),
        latestKg && weight.startWeightKg
          ? createTextStat(
              t('pregnancy.weightChange'),
              format.signed('mass', latestKg - weight.startWeightKg),
            )
          : undefined,
      ]),
    ],
  };
}

/** `feedDays` includes the period before the report's. */
export function createFeedsSection(
  feedDays: DayMap<Feed[]>,
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const totals = computeFeedTotals(
    [...selectDays(feedDays, range).values()].flat(),
  );
  const figure: DailyFigure = {
    id: 'feeds',
    kind: 'lactation',
    name: t('lactation.feeds'),
    measure: 'count',
    tone: 'cycle',
    isTotal: true,
    days: pluckDays(feedDays, feeds => computeFeedTotals(feeds).feedCount),
    unreadable: new Set(),
  };
  const extraStats = [
    {
      label: t('lactation.nursing'),
      figure: format.figure('duration', totals.nursingMin),
    },
    {
      label: t('lactation.bottle'),
      figure: getMilkFigure(totals.bottleMl, format),
    },
    {
      label: t('lactation.pumped'),
      figure: getMilkFigure(totals.pumpedMl, format),
    },
  ].filter(stat => stat.figure.value !== NO_VALUE);
  const section = createFigureSection(
    figure,
    {style: 'bars', extraStats},
    scope,
  );
  if (section) {
    return {...section, readings: undefined};
  }
  return extraStats.length > 0
    ? {
        id: figure.id,
        title: getStageName('lactation'),
        blocks: createStatBlocks(extraStats),
      }
    : undefined;
}

/** The pregnancies, lactation, menopause stages and contraception that touch the range. */
export function createIntervalsSection(
  intervals: readonly StageInterval[],
  {range, format}: ReportScope,
): SectionResult | undefined {
  const rows = intervals
    .filter(interval => overlapsRange(interval, range))
    .map(interval => [
      getIntervalName(interval),
      formatIntervalDates(interval, format),
    ]);
  return rows.length === 0
    ? undefined
    : {
        id: 'intervals',
        title: t('cycle.intervals'),
        summary: format.list(rows.map(([name]) => name)),
        blocks: [
          {kind: 'table', columns: [t('column.type'), t('column.when')], rows},
        ],
      };
}
