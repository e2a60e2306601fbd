import {textOf} from '../../../i18n';
import type {DayMap} from '../../../models/days';
import type {Change, ReportStat} from '../../../models/report';
import {
  computeBmi,
  computeWeeklyRate,
  computeWeightTrend,
  MIN_TREND_WEIGH_INS,
} from '../../body/weightTrend';
import {earlierOf} from '../../calendar/dates';
import {daysEnding} from '../../calendar/ranges';
import {figureText} from '../../format/numbers';
import {describeChange} from '../comparison';
import {createSeries, type DailyFigure} from '../dailyFigure';
import {createFigureSection} from '../figureSection';
import {
  createMissingStat,
  formatRangeDate,
  formatSubrange,
} from '../statBlocks';
import {getPreviousRange} from '../periods';
import {selectDays, type ReportScope, type SectionResult} from '../scope';

export interface WeightInput {
  /** Its days include the trend's warm-up. */
  figure: DailyFigure;
  heightCm?: number;
  isPregnant: boolean;
}

/** A shorter range takes its rate from this many days, as a week's is mostly noise. */
const MIN_RATE_WINDOW_DAYS = 28;

const t = textOf('reports');

function createRateStat(trend: DayMap, scope: ReportScope): ReportStat {
  const {range, format} = scope;
  const from = earlierOf(
    range.from,
    daysEnding(range.to, MIN_RATE_WINDOW_DAYS).from,
  );
  const window = {from, to: range.to};
  const rateKg = computeWeeklyRate(trend, window);
  const label = t('weight.rate');
  if (rateKg === undefined) {
    return createMissingStat(label, t('weight.needsWeighIns'));
  }
  const {unit} = format.figure('mass', rateKg);
  const value = format.signed('mass', rateKg, 2).replace(unit, '').trim();
  const dates = [...selectDays(trend, window).keys()];
  const note = formatSubrange(
    {from: dates[0], to: dates[dates.length - 1]},
    scope,
  );
  return {label, figure: {value, unit}, note};
}

function createBmiStat(
  weightKg: number,
  heightCm: number | undefined,
  {format}: ReportScope,
): ReportStat {
  const label = t('weight.bmi');
  return heightCm === undefined
    ? createMissingStat(label, t('weight.needsHeight'))
    : {
        label,
        figure: format.figure('index', computeBmi(weightKg, heightCm)),
        note: t('weight.atHeight', {height: format.amount('height', heightCm)}),
      };
}

/** Against the previous period's last trend value or, without one, the range's first. */
function compareTrend(
  trend: DayMap,
  latestKg: number,
  scope: ReportScope,
): {change: Change; sentence: string} | undefined {
  const inRange = [...selectDays(trend, scope.range)];
  const baseline =
    [...selectDays(trend, getPreviousRange(scope.range))].pop() ??
    inRange.slice(0, -1).shift();
  if (!baseline) {
    return undefined;
  }
  const change = describeChange(
    latestKg - baseline[1].value,
    'mass',
    scope.format,
  );
  const date = formatRangeDate(baseline[0], scope);
  const sentence =
    change.direction === 'flat'
      ? t('weight.level', {date})
      : t('weight.changed', {change: change.text, date});
  return {change, sentence};
}

export function createWeightSection(
  {figure, heightCm, isPregnant}: WeightInput,
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const hasTrend = figure.days.size >= MIN_TREND_WEIGH_INS;
  const trend = computeWeightTrend(figure.days);
  const latest = [...selectDays(hasTrend ? trend : figure.days, range)].pop();
  if (!latest) {
    return undefined;
  }
  const [latestDate, {value: latestKg}] = latest;
  const trendName = t('weight.trend');
  const section = createFigureSection(
    figure,
    {
      style: 'dots',
      trend: hasTrend ? trend : undefined,
      extraLegend: hasTrend ? [{label: trendName, color: figure.tone}] : [],
      extraStats: [
        createRateStat(trend, scope),
        isPregnant ? undefined : createBmiStat(latestKg, heightCm, scope),
      ],
      stats: ['latest'],
      hidesUsualRange: isPregnant,
      statusValue: latestKg,
      note: hasTrend
        ? t('weight.note')
        : t('weight.needsMore', {
            count: MIN_TREND_WEIGH_INS - figure.days.size,
          }),
    },
    scope,
  );
  if (!section || !hasTrend) {
    return section;
  }
  const comparison = compareTrend(trend, latestKg, scope);
  const latestFigure = format.figure('mass', latestKg);
  const trendSeries = {
    ...figure,
    id: 'weightTrend',
    name: trendName,
    days: trend,
  };
  return {
    ...section,
    headline: {
      figure: latestFigure,
      caption: t('weight.trendOn', {date: formatRangeDate(latestDate, scope)}),
      change: comparison?.change,
    },
    summary: t('summary.named', {
      name: trendName,
      amount: figureText(latestFigure),
    }),
    leadSentence: comparison?.sentence,
    series: [...(section.series ?? []), createSeries(trendSeries, range)],
  };
}

/** The ratio of the range's last waist measurement to the height. */
export function createWaistStats(
  waist: DailyFigure,
  heightCm: number | undefined,
  {range, format}: ReportScope,
): ReportStat[] {
  const latest = [...selectDays(waist.days, range).values()].pop();
  return latest && heightCm
    ? [
        {
          label: t('weight.waistToHeight'),
          figure: format.figure('index', latest.value / heightCm, 2),
        },
      ]
    : [];
}
