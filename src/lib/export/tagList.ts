import {textOf} from '../../i18n';
import type {DayMap} from '../../models/days';
import type {DocumentBlock} from '../../models/document';
import type {RecordTable} from '../../models/report';
import type {ExportList} from '../../models/reportExport';
import type {DateRange} from '../../models/time';
import {groupBy} from '../collections';
import type {Formatter} from '../format/formatter';
import {tagLabel} from '../tags/tags';
import {buildRecordBlocks} from './pdf/recordBlocks';

const t = textOf('documents');
const tCommon = textOf('common');

function buildCountBlocks(labels: readonly string[]): DocumentBlock[] {
  const groups = [...groupBy(labels, label => label).values()].sort(
    (a, b) => b.length - a.length,
  );
  const rows = groups.map(group => ({
    label: group[0],
    color: 'accent' as const,
    share: group.length / groups[0].length,
    text: tCommon('count.day', {count: group.length}),
  }));
  return rows.length === 0
    ? []
    : [
        {kind: 'heading', text: t('tags.counts')},
        {kind: 'bars', rows},
      ];
}

export function buildTagList(
  tagsByDate: DayMap<string[]>,
  range: DateRange,
  format: Formatter,
): ExportList {
  const days = Array.from(tagsByDate, ([date, tags]) => ({
    date,
    tags: tags.map(tagLabel),
  }));
  const table: RecordTable = {
    id: 'tags',
    title: t('tags.table'),
    columns: [
      {id: 'date', label: t('column.date'), type: 'date'},
      {id: 'tag', label: t('column.tag'), type: 'text'},
    ],
    rows: days.flatMap(({date, tags}) => tags.map(tag => [date, tag])),
  };
  return {
    title: t('subject.tags'),
    period: format.range(range, 'withYear'),
    emptyText: t('tags.empty'),
    limitations: [],
    pdfBlocks: [
      ...buildCountBlocks(days.flatMap(({tags}) => tags)),
      ...buildRecordBlocks(table, 'withYear', format),
    ],
    table,
    jsonBody: {days},
  };
}
