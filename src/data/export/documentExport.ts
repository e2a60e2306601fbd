import {textOf} from '../../i18n';
import {earlierOf} from '../../lib/calendar/dates';
import {PAGE_SIZES} from '../../lib/documents/paper';
import {buildReportsJson, serialiseExport} from '../../lib/export/json';
import {buildDiagnosisList} from '../../lib/export/diagnosisList';
import {buildListPdf} from '../../lib/export/pdf/listPdf';
import {
  buildReportsPdf,
  getReportsTitle,
} from '../../lib/export/pdf/reportsPdf';
import {getReportSummary} from '../../lib/export/provenance';
import {buildReportSheets} from '../../lib/export/reportSheets';
import {buildListSheets} from '../../lib/export/sheets';
import {buildTagList} from '../../lib/export/tagList';
import {getFreeRange} from '../../lib/premium/freeRange';
import {getPeriodRange} from '../../lib/reports/periods';
import type {Sheet} from '../../lib/xlsx/sheet';
import {writeWorkbook} from '../../lib/xlsx/workbook';
import type {Size} from '../../models/chart';
import {EMPTY_PERSON_DETAILS} from '../../models/document';
import type {ExportFile, FileContent} from '../../models/export';
import type {ReportId} from '../../models/report';
import type {
  DocumentExportOptions,
  DocumentFormat,
  ExportedReport,
  ExportList,
  ExportMetadata,
} from '../../models/reportExport';
import type {DateRange, LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadDiagnoses} from '../diagnoses/diagnoses';
import {loadReportOrder} from '../focus/reportOrder';
import {isPremium} from '../premium/premium';
import {loadDetailedReport, loadFirstDate} from '../reports/loadReport';
import {DAY_TAGS, tagsByDay} from '../tags/dayTags';
import {breathe, splitTask, type TaskOptions} from '../tasks';
import {ExportError} from './exportJob';
import {loadSources} from './sources';

/** Loaded data, ready to be written in any format. */
interface LoadedDocument {
  title: string;
  period: string;
  buildPdf(): FileContent;
  buildSheets(): Sheet[];
  buildJson(): string;
}

/** The fraction of the progress assigned to loading; writing takes the rest. */
const LOAD_PROGRESS_WEIGHT = 0.85;

const t = textOf('documents');

async function resolveRange(
  core: Core,
  {period}: DocumentExportOptions,
  findFirstDate: () => Promise<LocalDate | undefined>,
): Promise<DateRange> {
  if (typeof period !== 'string') {
    return period;
  }
  return getPeriodRange(
    period,
    core.today(),
    period === 'all' ? await findFirstDate() : undefined,
  );
}

function createMetadata(
  core: Core,
  {person}: DocumentExportOptions,
  range: DateRange,
): ExportMetadata {
  return {
    createdAt: core.now(),
    range,
    person: {...person, name: person.name.trim(), note: person.note.trim()},
  };
}

/** Loads one report at a time, which bounds peak memory. */
async function loadExportedReports(
  core: Core,
  ids: readonly ReportId[],
  range: DateRange,
  task: TaskOptions,
): Promise<ExportedReport[]> {
  const subtasks = splitTask(task, ids.length);
  const reports: ExportedReport[] = [];
  for (const [index, id] of ids.entries()) {
    await breathe(task.signal);
    const report = await loadDetailedReport(core, id, range, subtasks[index]);
    const sourceList = await loadSources(core, report, task);
    reports.push({
      ...report,
      ...sourceList,
      summary: getReportSummary(report, core.format),
    });
    subtasks[index].onProgress?.(1);
  }
  return reports;
}

async function loadReportsDocument(
  core: Core,
  options: DocumentExportOptions,
  task: TaskOptions,
): Promise<LoadedDocument> {
  const {format} = core;
  const ids = (await loadReportOrder(core)).filter(id =>
    options.reportIds.includes(id),
  );
  const range = await resolveRange(core, options, () =>
    loadFirstDate(core, ids),
  );
  const metadata = createMetadata(core, options, range);
  const reports = await loadExportedReports(core, ids, range, task);
  return {
    title: getReportsTitle(reports),
    period: format.range(range, 'withYear'),
    buildPdf: () => buildReportsPdf(reports, metadata, format),
    buildSheets: () => buildReportSheets(reports, metadata, format),
    buildJson: () => buildReportsJson(reports, metadata, format),
  };
}

/** The first PDF page of the report `id` over the free range, for display only. */
export async function buildPreviewPage(
  core: Core,
  id: ReportId,
): Promise<Size & {svg: string}> {
  const range = getFreeRange(core.today());
  const {pages, paper} = buildReportsPdf(
    await loadExportedReports(core, [id], range, {}),
    {createdAt: core.now(), range, person: EMPTY_PERSON_DETAILS},
    core.format,
  );
  return {svg: pages[0], ...PAGE_SIZES[paper]};
}

function createListDocument(
  core: Core,
  options: DocumentExportOptions,
  range: DateRange,
  list: ExportList,
): LoadedDocument {
  const {format} = core;
  const metadata = createMetadata(core, options, range);
  return {
    title: list.title,
    period: list.period,
    buildPdf: () => buildListPdf(list, metadata, format),
    buildSheets: () => buildListSheets(list, metadata, format),
    buildJson: () =>
      serialiseExport(options.subject, metadata, list.jsonBody, format),
  };
}

async function loadTagsDocument(
  core: Core,
  options: DocumentExportOptions,
): Promise<LoadedDocument> {
  const range = await resolveRange(
    core,
    options,
    async () =>
      (await core.records.list(DAY_TAGS)).map(({date}) => date).sort()[0],
  );
  return createListDocument(
    core,
    options,
    range,
    buildTagList(await tagsByDay(core, range), range, core.format),
  );
}

async function loadDiagnosesDocument(
  core: Core,
  options: DocumentExportOptions,
): Promise<LoadedDocument> {
  const {diagnoses, readState} = await loadDiagnoses(core);
  const today = core.today();
  const range = {
    from: earlierOf(diagnoses.at(-1)?.recordedDate ?? today, today),
    to: today,
  };
  return createListDocument(
    core,
    options,
    range,
    buildDiagnosisList(diagnoses, readState, range, core.format),
  );
}

const DOCUMENT_LOADERS = {
  reports: loadReportsDocument,
  tags: loadTagsDocument,
  diagnoses: loadDiagnosesDocument,
};

async function writeContent(
  document: LoadedDocument,
  format: DocumentFormat,
  {signal, onProgress}: TaskOptions,
): Promise<FileContent> {
  await breathe(signal);
  switch (format) {
    case 'pdf':
      return document.buildPdf();
    case 'json':
      return {format, data: document.buildJson()};
    case 'xlsx': {
      const data = await writeWorkbook(document.buildSheets(), progress => {
        onProgress?.(progress);
        return breathe(signal);
      });
      return {format, data};
    }
  }
}

/** Builds the file of reports, day tags or diagnoses that `options` describes. Requires premium. */
export async function buildDocumentFile(
  core: Core,
  options: DocumentExportOptions,
  {signal, onProgress}: TaskOptions = {},
): Promise<ExportFile> {
  if (!(await isPremium(core))) {
    throw new ExportError(t('job.failure.premium'));
  }
  const document = await DOCUMENT_LOADERS[options.subject](core, options, {
    signal,
    onProgress: progress => onProgress?.(progress * LOAD_PROGRESS_WEIGHT),
  });
  const content = await writeContent(document, options.format, {
    signal,
    onProgress: progress =>
      onProgress?.(
        LOAD_PROGRESS_WEIGHT + progress * (1 - LOAD_PROGRESS_WEIGHT),
      ),
  });
  return {
    name: t('fileName', {title: document.title, period: document.period}),
    content,
  };
}
