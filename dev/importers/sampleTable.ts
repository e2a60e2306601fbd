import {touchesSpan} from '../../src/lib/calendar/spans';
import {firstIndexFrom} from '../../src/lib/collections';
import type {MetricId} from '../../src/models/catalogue';
import type {Sample} from '../../src/models/sample';
import type {Instant, TimeSpan} from '../../src/models/time';
import {appearsAt} from '../store/contents';

/** What many samples share. */
export type Label = Pick<Sample, 'source' | 'sourceKind' | 'detail'>;

export interface TableRow extends TimeSpan {
  value: number;
  /** Stands for the source's name. */
  source: number;
  /** Tells apart separate entries that are otherwise alike. Negative on a possible copy. */
  entry: number;
  label: Label;
}

export type Columns = {[Field in keyof TableRow]: TableRow[Field][]};

export interface SampleTable {
  size: number;
  firstStart: Instant;
  lastAt: Instant;
  touching(span: TimeSpan): Sample[];
}

export function emptyColumns(): Columns {
  return {start: [], end: [], value: [], source: [], entry: [], label: []};
}

export function addRow(columns: Columns, row: TableRow): void {
  columns.start.push(row.start);
  columns.end.push(row.end);
  columns.value.push(row.value);
  columns.source.push(row.source);
  columns.entry.push(row.entry);
  columns.label.push(row.label);
}

/** Row numbers in order of start, without repeats and copies. */
function distinctRows({start, end, value, source, entry}: Columns): number[] {
  const compare = (a: number, b: number): number =>
    start[a] - start[b] ||
    end[a] - end[b] ||
    value[a] - value[b] ||
    source[a] - source[b];
  const order = start
    .map((_, row) => row)
    .sort((a, b) => compare(a, b) || entry[b] - entry[a]);
  let firstAlike = order[0];
  return order.filter((row, at) => {
    if (at === 0 || compare(firstAlike, row) !== 0) {
      firstAlike = row;
      return true;
    }
    const isCopy = entry[row] < 0 && entry[firstAlike] >= 0;
    return !isCopy && entry[row] !== entry[order[at - 1]];
  });
}

/** Samples stay in columns, and become objects only for the span that is read. */
export function sampleTable(metric: MetricId, columns: Columns): SampleTable {
  const {start, end, value, label} = columns;
  const rows = distinctRows(columns);
  const indexFrom = (instant: Instant): number =>
    firstIndexFrom(rows, instant, row => start[row]);
  const greatest = (of: (row: number) => number): number =>
    rows.reduce((most, row) => Math.max(most, of(row)), -Infinity);
  const longestMs = greatest(row => end[row] - start[row]);
  return {
    size: rows.length,
    firstStart: start[rows[0]],
    lastAt: greatest(row =>
      appearsAt({metric, start: start[row], end: end[row]}),
    ),
    touching: span =>
      rows
        .slice(indexFrom(span.start - longestMs), indexFrom(span.end))
        .filter(row => touchesSpan({start: start[row], end: end[row]}, span))
        .map(row => ({
          id: `${metric}-${row}`,
          metric,
          start: start[row],
          end: end[row],
          value: value[row],
          ...label[row],
        })),
  };
}
