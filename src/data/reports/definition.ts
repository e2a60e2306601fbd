import {textOf} from '../../i18n';
import {getStandardDrinkGrams} from '../../lib/log/drinks';
import {
  createFigureSection,
  type FigureOptions,
} from '../../lib/reports/figureSection';
import type {ReportScope, SectionResult} from '../../lib/reports/scope';
import type {DataKind, MetricId} from '../../models/catalogue';
import type {FocusId} from '../../models/focus';
import type {RecordTable, ReportStat} from '../../models/report';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import type {ReportReader} from './reader';

/**
 * Reads a section's input and resolves to the function that builds it. The two
 * are apart so that reads run concurrently and builds one at a time.
 */
export type SectionDefinition = (
  reader: ReportReader,
) => Promise<() => SectionResult | undefined>;

export interface ReportDefinition {
  /** What the report is about, most important first. Their first record starts "all time". */
  kinds: readonly DataKind[];
  /** The first dates of what the report shows from the app's own records. */
  loadRecordDates?(core: Core): Promise<LocalDate[]>;
  /** In display order. The first one with data leads. */
  sections: readonly SectionDefinition[];
  /** The sections that a focus moves to the top. */
  leadsByFocus?: Partial<Record<FocusId, readonly SectionDefinition[]>>;
  /** If it resolves to false, the report is empty whatever its sections would find. */
  isApplicable?(reader: ReportReader): Promise<boolean>;
  recordTables?: readonly ((reader: ReportReader) => Promise<RecordTable>)[];
}

/** Figures from a dense metric's single readings cover at most this many days. */
export const MAX_INTRADAY_DAYS = 92;

export const TOTAL_OPTIONS: FigureOptions = {
  style: 'bars',
  stats: ['total', 'highestDay', 'goalMet'],
};
export const INTAKE_OPTIONS: FigureOptions = {
  style: 'bars',
  stats: ['lowestDay', 'highestDay', 'goalMet'],
};
export const LEVEL_OPTIONS: FigureOptions = {
  style: 'line',
  stats: ['lowestDay', 'highestDay', 'latest'],
};
export const SPREAD_OPTIONS: FigureOptions = {
  style: 'ranges',
  stats: ['lowestReading', 'highestReading'],
};
/** For what happens only on some days, where a mean of the recorded days would mislead. */
export const EVENT_OPTIONS: FigureOptions = {
  style: 'bars',
  aggregation: 'total',
  stats: ['daysWithAny', 'highestDay', 'weeklyRate'],
};

export function defineSection<Input>(
  read: (reader: ReportReader) => Promise<Input>,
  build: (input: Input, scope: ReportScope) => SectionResult | undefined,
): SectionDefinition {
  return async reader => {
    const input = await reader.loadShared(read);
    return () => build(input, reader.scope);
  };
}

function getMetricNote(
  metric: MetricId,
  {format}: ReportScope,
): string | undefined {
  const drinkGrams = getStandardDrinkGrams(format.locale.region);
  return (
    textOf('reports')(`about.${metric}`, {drinkGrams, defaultValue: ''}) ||
    undefined
  );
}

export function defineMetricSection(
  metric: MetricId,
  options: FigureOptions,
  readExtraStats?: (
    reader: ReportReader,
  ) => Promise<(ReportStat | undefined)[]>,
): SectionDefinition {
  return defineSection(
    reader =>
      Promise.all([reader.readFigure(metric), readExtraStats?.(reader)]),
    ([figure, extraStats], scope) =>
      createFigureSection(
        figure,
        {...options, extraStats, note: getMetricNote(metric, scope)},
        scope,
      ),
  );
}
