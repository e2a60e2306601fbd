import type {ChartModel, LegendItem} from './chart';
import type {PaperId} from './export';
import type {LocalDate} from './time';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

/** Optional details that the user adds to a document. An empty string means not given. */
export interface PersonDetails {
  name: string;
  birthDate?: LocalDate;
  note: string;
}

export const EMPTY_PERSON_DETAILS: PersonDetails = {name: '', note: ''};

export interface Fact {
  label: string;
  value: string;
}

export interface DocumentFigure extends Fact {
  unit?: string;
}

export interface DocumentTable {
  columns: {label: string; align?: 'start' | 'end'}[];
  rows: string[][];
  /** Drawn above the repeated header on each further page. */
  continuationTitle?: string;
}

/** All strings but `markup` are plain text; the layout escapes and wraps them. */
export type DocumentBlock =
  | {kind: 'title'; text: string; subtitle?: string}
  /** Stays on the same page as the start of the next block. */
  | {kind: 'heading'; text: string; aside?: string}
  | {kind: 'paragraph'; text: string; muted?: boolean}
  | {kind: 'figures'; items: DocumentFigure[]; keepWithNext?: boolean}
  /** Label and value pairs, with the values aligned right. */
  | {kind: 'stats'; items: Fact[]}
  /** Two columns under a divider, kept on one page. */
  | {kind: 'panel'; side: DocumentBlock[]; main: DocumentBlock[]}
  /** Labelled horizontal bars; `share` is a bar's length, from 0 to 1. */
  | {kind: 'bars'; rows: (LegendItem & {share: number; text: string})[]}
  | {
      kind: 'chart';
      chart: ChartModel;
      height?: number;
      legend?: readonly LegendItem[];
    }
  /** Splits between rows and repeats its header on each page. */
  | ({kind: 'table'} & DocumentTable)
  /** Label and value pairs, one per line. */
  | {kind: 'facts'; items: Fact[]}
  /** Facts in small print, which never stand alone on a page. */
  | {kind: 'footnotes'; items: Fact[]}
  /** Trusted SVG markup with its origin at the block's top left corner. */
  | {kind: 'svg'; height: number; markup: string};

export type BlockOf<Kind> = Extract<DocumentBlock, {kind: Kind}>;

/** Starts on a new page. `title` and `period` are repeated in each page's header. */
export interface DocumentSection {
  title: string;
  period: string;
  blocks: DocumentBlock[];
}

export interface DocumentModel {
  title: string;
  paper: PaperId;
  /** Repeated on each page; see `formatPersonLine`. */
  personLine?: string;
  sections: DocumentSection[];
}
