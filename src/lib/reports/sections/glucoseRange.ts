import {textOf} from '../../../i18n';
import {MG_DL_PER_MMOL_L} from '../../../models/catalogue/body';
import type {LegendItem} from '../../../models/chart';
import type {ValueRange} from '../../../models/measure';
import type {Headline, ReportStat} from '../../../models/report';
import type {DateRange} from '../../../models/time';
import {formatValueRange} from '../../charts/dailyChart';
import {isDefined} from '../../collections';
import type {Formatter} from '../../format/formatter';
import {mean} from '../../stats';
import {
  getBandLimits,
  GLUCOSE_BANDS,
  MIN_GMI_DAYS,
  summariseGlucose,
  type GlucoseBand,
  type GlucoseSummary,
} from '../../vitals/glucose';
import type {GlucoseDay} from '../../vitals/glucoseDays';
import {
  createMissingStat,
  createRatioFigure,
  createStatBlocks,
  formatCount,
} from '../statBlocks';
import type {ReportScope, SectionResult} from '../scope';

export interface GlucoseInput {
  /** The part of the report's range that `days` come from. */
  window: DateRange;
  /** Whether the range has recorded days before `window`. */
  isTruncated: boolean;
  days: GlucoseDay[];
  isPregnant: boolean;
}

const BAND_PAINTS: Record<GlucoseBand, Omit<LegendItem, 'label'>> = {
  veryLow: {color: 'medication'},
  low: {color: 'medication', opacity: 0.55},
  inRange: {color: 'water'},
  high: {color: 'body', opacity: 0.55},
  veryHigh: {color: 'body'},
};

const t = textOf('reports');

export function convertToMmolL({min, max}: ValueRange): ValueRange {
  return {min: min / MG_DL_PER_MMOL_L, max: max / MG_DL_PER_MMOL_L};
}

/** Names `window` when it is only part of the report's range. */
export function describeWindow(
  window: DateRange,
  {range, format}: ReportScope,
): string | undefined {
  return window.from === range.from && window.to === range.to
    ? undefined
    : format.range(window, 'withYear');
}

function getBandLabel(
  band: GlucoseBand,
  isPregnant: boolean,
  format: Formatter,
): string {
  const limits = getBandLimits(isPregnant);
  const formatMgDl = (mgDl: number): string =>
    format.amount('glucose', mgDl / MG_DL_PER_MMOL_L);
  if (band === 'veryLow') {
    return t('glucose.under', {amount: formatMgDl(limits.low.min)});
  }
  if (band === 'high') {
    return t('glucose.between', {
      from: format.figure('glucose', limits.inRange.max / MG_DL_PER_MMOL_L)
        .value,
      to: formatMgDl(limits.high.max),
    });
  }
  if (band === 'veryHigh') {
    return t('glucose.over', {amount: formatMgDl(limits.high.max)});
  }
  const range = formatValueRange(
    convertToMmolL(limits[band]),
    'glucose',
    format,
  );
  return band === 'inRange' ? t('glucose.inRange', {range}) : range;
}

function createHeadline(summary: GlucoseSummary, scope: ReportScope): Headline {
  const {timeInRange, readingsInRange, readingCount, coverage} = summary;
  return timeInRange === undefined
    ? {
        figure: createRatioFigure(readingsInRange, readingCount, scope),
        caption: t('glucose.readingsInRange'),
      }
    : {
        figure: scope.format.figure('percent', timeInRange),
        caption: t('glucose.coverage', {
          share: scope.format.amount('percent', 100 * coverage),
        }),
      };
}

function createSensorStats(
  {timeInRange, gmi, variation}: GlucoseSummary,
  format: Formatter,
): ReportStat[] {
  if (timeInRange === undefined) {
    return [];
  }
  const stats = [
    {
      label: t('glucose.gmi'),
      figure: format.figure('finePercent', gmi),
      note: t('glucose.gmiNote'),
    },
    {
      label: t('glucose.variation'),
      figure: format.figure('finePercent', variation),
    },
  ];
  const reason = t('glucose.needsDays', {count: MIN_GMI_DAYS});
  return gmi === undefined
    ? stats.map(({label}) => createMissingStat(label, reason))
    : stats;
}

export function createGlucoseRangeSection(
  {window, isTruncated, days, isPregnant}: GlucoseInput,
  scope: ReportScope,
): SectionResult | undefined {
  const {now, format} = scope;
  const {start, end} = format.calendar.spanOf(window);
  const summary = summariseGlucose(
    days,
    Math.min(end, now) - start,
    isPregnant,
  );
  if (!summary) {
    return undefined;
  }
  const isContinuous = summary.timeInRange !== undefined;
  const rows = GLUCOSE_BANDS.map(band => ({
    ...BAND_PAINTS[band],
    label: getBandLabel(band, isPregnant, format),
    share: summary.bands[band] / 100,
    text: isContinuous
      ? format.amount('finePercent', summary.bands[band])
      : formatCount(
          'reading',
          Math.round((summary.bands[band] * summary.readingCount) / 100),
          format,
        ),
  }));
  const mornings = days.map(({morning}) => morning).filter(isDefined);
  const morningStat = {
    label: t('glucose.morning'),
    figure: format.figure('glucose', mean(mornings)),
    note: textOf('common')('count.day', {count: mornings.length}),
  };
  return {
    id: 'glucoseRange',
    title: t(isContinuous ? 'glucose.timeInRange' : 'glucose.readings'),
    aside: describeWindow(window, scope),
    headline: createHeadline(summary, scope),
    blocks: [
      {
        kind: 'breakdown',
        rows: rows.filter(({share}) => isContinuous || share > 0).reverse(),
      },
      ...createStatBlocks([
        mornings.length > 0 ? morningStat : undefined,
        ...createSensorStats(summary, format),
      ]),
      {
        kind: 'note',
        text: [
          ...(isTruncated
            ? [t('glucose.truncated', {count: days.length})]
            : []),
          t(isPregnant ? 'glucose.pregnancyNote' : 'glucose.note'),
        ].join(' '),
      },
    ],
  };
}
