import type {Size} from './chart';

export const MIME_TYPES = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  json: 'application/json',
  gpx: 'application/gpx+xml',
  csv: 'text/csv',
} as const;

/** Also the file extension. */
export type FileFormat = keyof typeof MIME_TYPES;

export type PaperId = 'a4' | 'letter';

export interface PdfContent {
  format: 'pdf';
  title: string;
  paper: PaperId;
  /** One SVG document per page. */
  pages: string[];
}

/** `width` and `height` are the output size in pixels. */
export interface ImageContent extends Size {
  format: 'png' | 'jpg';
  svg: string;
}

/** Content that needs no rendering. */
export interface DataContent {
  format: FileFormat;
  /** A string is written as UTF-8. */
  data: string | Uint8Array;
}

export type FileContent = PdfContent | ImageContent | DataContent;

export interface ExportFile {
  /** Without extension. Characters that are unsafe in a file name are replaced on writing. */
  name: string;
  content: FileContent;
}

export type ExportKind =
  | 'pdf'
  | 'doctorSummary'
  | 'memory'
  | 'gpx'
  | 'csv'
  | 'xlsx'
  | 'json'
  | 'tags'
  | 'diagnoses'
  | 'image'
  | 'journal';

/** `print` requires PDF content. */
export type ExportDelivery = 'share' | 'print';

/** The fields that every job's input has. */
export interface ExportInput {
  kind: ExportKind;
  /** The route privacy trim; workout exports only. */
  trimM?: number;
}

export type ExportJob = {id: string; kind: ExportKind; trimM: number} & (
  | {status: 'pending'; /** From 0 to 1. */ progress: number}
  | {status: 'done'; fileUri: string}
  | {status: 'failed'; /** User-facing text. */ message: string}
);
