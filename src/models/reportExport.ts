import type {DataKind} from './catalogue';
import type {DocumentBlock, PersonDetails} from './document';
import type {DetailedReport, PeriodId, RecordTable, ReportId} from './report';
import type {DateRange, Instant} from './time';

export const DOCUMENT_FORMATS = ['pdf', 'xlsx', 'json'] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

export const EXPORT_SUBJECTS = ['reports', 'tags', 'diagnoses'] as const;
export type ExportSubject = (typeof EXPORT_SUBJECTS)[number];

export interface DocumentExportOptions {
  subject: ExportSubject;
  format: DocumentFormat;
  /** Used by `reports` only. The file orders them by focus. */
  reportIds: readonly ReportId[];
  /** Not used by `diagnoses`. */
  period: PeriodId | DateRange;
  person: PersonDetails;
}

export interface ExportMetadata {
  createdAt: Instant;
  range: DateRange;
  person: PersonDetails;
}

export interface DataSource {
  /** The app or device, as the health store names it. */
  name: string;
  /** `app`: written by another app, which did not say how it got the values. */
  origin: 'typed' | 'measured' | 'app';
  kinds: DataKind[];
}

export interface SourceList {
  sources: DataSource[];
  /** Some dense metric was checked on a few days only, so `sources` may be incomplete. */
  areSourcesSampled: boolean;
}

export type ExportedReport = DetailedReport & SourceList;

/** An export of one list: the day tags or the diagnoses. */
export interface ExportList {
  title: string;
  /** Shown in each PDF page's header. */
  period: string;
  emptyText: string;
  limitations: string[];
  pdfBlocks: DocumentBlock[];
  table: RecordTable;
  /** The subject's own fields of the JSON export. */
  jsonBody: object;
}
