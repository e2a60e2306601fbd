import {STAGE_INTERVALS} from '../../src/data/cycle/lifeStage';
import {loadReportPage} from '../../src/data/reports/loadReport';
import {addDays} from '../../src/lib/calendar/dates';
import {chartScene} from '../../src/lib/charts/scene';
import {figureText} from '../../src/lib/format/numbers';
import type {MetricId} from '../../src/models/catalogue';
import type {PeriodId, Report, ReportId} from '../../src/models/report';
import {phoneWith, sample} from './phone';

/** One sample a day, the last on `lastDate`. An undefined value is a day without a record. */
export function createDailySamples(
  metric: MetricId,
  values: (number | undefined)[],
  lastDate = '2027-01-07',
  time = '09:00',
) {
  return values.flatMap((value, index) =>
    value === undefined
      ? []
      : [
          sample(
            metric,
            value,
            `${addDays(lastDate, index + 1 - values.length)}T${time}`,
          ),
        ],
  );
}

/** A report with its sections by id, and each section's blocks as plain text. */
export async function readReport(
  core,
  id: ReportId,
  period: PeriodId = '7d',
  offset = 0,
) {
  const {report} = await loadReportPage(core, {id, period, offset});
  return {
    ...report,
    byId: Object.fromEntries(
      report.sections.map(section => [section.id, flattenSection(section)]),
    ),
  };
}

export function flattenSection(section) {
  const listBlocks = kind =>
    section.blocks.filter(block => block.kind === kind);
  const stats = listBlocks('stats').flatMap(block => block.stats);
  return {
    ...section,
    figure: section.headline && figureText(section.headline.figure),
    caption: section.headline?.caption,
    change: section.headline?.change?.text,
    chart: listBlocks('chart')[0]?.chart,
    legend: listBlocks('chart')[0]?.legend?.map(({label}) => label),
    stats: Object.fromEntries(
      stats.map(({label, figure}) => [label, figureText(figure)]),
    ),
    statNotes: Object.fromEntries(stats.map(({label, note}) => [label, note])),
    breakdown: Object.fromEntries(
      listBlocks('breakdown').flatMap(({rows}) =>
        rows.map(({label, text}) => [label, text]),
      ),
    ),
    rows: listBlocks('table')[0]?.rows,
    text: [...listBlocks('sentence'), ...listBlocks('note')]
      .map(({text}) => text)
      .join(' '),
  };
}

const BROKEN_TEXT =
  /NaN|undefined|Infinity|\{\{|\[object|\d{4}-\d\d-\d\d|\b[a-z]+\.[a-z]+[A-Z.]/;

function listChartTexts(chart) {
  const {min, max} = chart.x;
  const readouts = [0, 0.3, 0.7, 1].map(share =>
    chart.readoutAt?.(min + share * (max - min)),
  );
  return [
    chart.summary,
    ...readouts.flatMap(readout => [readout?.title, readout?.text]),
    ...chartScene(chart, {width: 334, height: 150}).shapes.map(shape =>
      shape.kind === 'text' ? shape.text : shape.d.match(/NaN|Infinity/)?.[0],
    ),
  ];
}

/** Texts of `report` that hold a failed calculation, a missing translation or an ISO date. */
export function findBrokenTexts(report: Pick<Report, 'summary' | 'sections'>) {
  const texts = report.sections
    .map(flattenSection)
    .flatMap(section => [
      ...[
        'title',
        'aside',
        'summary',
        'status',
        'figure',
        'caption',
        'change',
        'text',
      ].map(field => section[field]),
      ...['stats', 'statNotes', 'breakdown'].flatMap(field =>
        Object.entries(section[field]).flat(),
      ),
      ...(section.rows?.flat() ?? []),
      ...(section.legend ?? []),
      ...(section.chart ? listChartTexts(section.chart) : []),
    ]);
  return [report.summary, ...texts].filter(
    text => text !== undefined && BROKEN_TEXT.test(text),
  );
}

/** The sections of a report on a new phone with metric units and, if given, a life stage `interval`. */
export async function readSections(
  id,
  {period = '7d', interval = undefined, ...options},
) {
  const {core} = await phoneWith(options);
  await core.choose({units: {distance: 'km', mass: 'kg'}});
  await core.records.put(STAGE_INTERVALS, ...(interval ? [interval] : []));
  return (await readReport(core, id, period)).byId;
}
