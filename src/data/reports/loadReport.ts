import {isDefined, unique} from '../../lib/collections';
import {assembleReport} from '../../lib/reports/assembleReport';
import {getPeriodRange} from '../../lib/reports/periods';
import type {SectionResult} from '../../lib/reports/scope';
import type {
  DetailedReport,
  KindState,
  PeriodId,
  Report,
  ReportId,
} from '../../models/report';
import type {DateRange, LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadFocus} from '../focus/focusPlan';
import {breathe, type TaskOptions} from '../tasks';
import type {SectionDefinition} from './definition';
import {REPORT_DEFINITIONS} from './definitions';
import {createReportReader, type ReportReader} from './reader';

/** The report's sections in the order of the user's focus. None if the report does not apply. */
export async function listSections(
  reader: ReportReader,
  id: ReportId,
): Promise<SectionDefinition[]> {
  const {sections, leadsByFocus, isApplicable} = REPORT_DEFINITIONS[id];
  if (isApplicable && !(await isApplicable(reader))) {
    return [];
  }
  const leads = leadsByFocus?.[await loadFocus(reader.core)] ?? [];
  return unique([...leads, ...sections]);
}

/** The first of `sections` that has a summary. Later ones are not read. */
export async function loadLeadSection(
  reader: ReportReader,
  sections: readonly SectionDefinition[],
): Promise<SectionResult | undefined> {
  for (const readSection of sections) {
    const buildSection = await readSection(reader);
    await breathe(reader.signal);
    const section = buildSection();
    if (section?.summary) {
      return section;
    }
  }
  return undefined;
}

/** The outcome of each of the report's kinds that `reader` has read. */
export function listStates(reader: ReportReader, id: ReportId): KindState[] {
  return REPORT_DEFINITIONS[id].kinds.map(reader.getState).filter(isDefined);
}

async function readReport(
  reader: ReportReader,
  id: ReportId,
  leadSectionId?: string,
): Promise<Report> {
  const definitions = await listSections(reader, id);
  const builders = await Promise.all(
    definitions.map(readSection => readSection(reader)),
  );
  const sections: (SectionResult | undefined)[] = [];
  for (const buildSection of builders) {
    await breathe(reader.signal);
    sections.push(buildSection());
  }
  const requestedLead = sections.find(
    section => section && section.id === leadSectionId,
  );
  return assembleReport(
    id,
    unique([requestedLead, ...sections]).filter(isDefined),
    listStates(reader, id),
    reader.scope,
  );
}

/** For any `range`. The caller checks premium. */
export async function loadReport(
  core: Core,
  id: ReportId,
  range: DateRange,
  task: TaskOptions = {},
): Promise<Report> {
  const report = await readReport(
    await createReportReader(core, range, task),
    id,
  );
  task.onProgress?.(1);
  return report;
}

/** The report with its single readings, for a file. The caller checks premium. */
export async function loadDetailedReport(
  core: Core,
  id: ReportId,
  range: DateRange,
  task: TaskOptions = {},
): Promise<DetailedReport> {
  const reader = await createReportReader(core, range, task);
  const {recordTables = []} = REPORT_DEFINITIONS[id];
  const [report, tables] = await Promise.all([
    readReport(reader, id),
    Promise.all(recordTables.map(loadTable => loadTable(reader))),
  ]);
  task.onProgress?.(1);
  const records =
    report.sections.length === 0
      ? []
      : tables.filter(({rows}) => rows.length > 0);
  return {...report, records};
}

/** The first day with a record that any of the reports shows. */
export async function loadFirstDate(
  core: Core,
  ids: readonly ReportId[],
): Promise<LocalDate | undefined> {
  const dates = await Promise.all(
    ids.map(async id => {
      const {kinds, loadRecordDates} = REPORT_DEFINITIONS[id];
      return [
        await core.health.firstDate(kinds),
        ...((await loadRecordDates?.(core)) ?? []),
      ];
    }),
  );
  return dates.flat().filter(isDefined).sort().at(0);
}

export interface ReportPage {
  report: Report;
  /** The report's first recorded day, in any period. */
  firstDate?: LocalDate;
}

export interface ReportRequest {
  id: ReportId;
  period: PeriodId;
  /** The number of periods before the one that ends today. */
  offset?: number;
  /** Leads the report, whatever the focus. */
  leadSectionId?: string;
}

/** The caller checks premium. */
export async function loadReportPage(
  core: Core,
  {id, period, offset, leadSectionId}: ReportRequest,
  task?: TaskOptions,
): Promise<ReportPage> {
  const firstDate = await loadFirstDate(core, [id]);
  const range = getPeriodRange(period, core.today(), firstDate, offset);
  const reader = await createReportReader(core, range, task);
  return {report: await readReport(reader, id, leadSectionId), firstDate};
}
