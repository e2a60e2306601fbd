import {textOf} from '../../i18n';
import type {DayMap, ReadState} from '../../models/days';
import type {Diagnosis} from '../../models/diagnosis';
import type {DocumentBlock} from '../../models/document';
import type {RecordTable} from '../../models/report';
import type {DateRange} from '../../models/time';
import {groupBy} from '../collections';
import {describeDiagnosis} from '../diagnoses/describeDiagnosis';
import type {Formatter} from '../format/formatter';
import {tagLabel} from '../tags/tags';
import {describeLimitations} from './provenance';

/** An export of one table: the day tags or the diagnoses. */
export interface ExportList {
  title: string;
  /** Shown in each PDF page's header. */
  period: string;
  emptyText: string;
  limitations: string[];
  /** PDF only; precedes the table. */
  overviewBlocks: DocumentBlock[];
  table: RecordTable;
  /** The subject's own fields of the JSON export. */
  jsonBody: object;
}

const t = textOf('documents');
const tCommon = textOf('common');

function buildTagCountBlocks(labels: readonly string[]): DocumentBlock[] {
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
  return {
    title: t('subject.tags'),
    period: format.range(range, 'withYear'),
    emptyText: t('tags.empty'),
    limitations: [],
    overviewBlocks: buildTagCountBlocks(days.flatMap(({tags}) => tags)),
    table: {
      id: 'tags',
      title: t('tags.table'),
      columns: [
        {id: 'date', label: t('column.date'), type: 'date'},
        {id: 'tag', label: t('column.tag'), type: 'text'},
      ],
      rows: days.flatMap(({date, tags}) => tags.map(tag => [date, tag])),
    },
    jsonBody: {days},
  };
}

export function buildDiagnosisList(
  diagnoses: readonly Diagnosis[],
  state: ReadState,
  range: DateRange,
  format: Formatter,
): ExportList {
  const columnIds = [
    'name',
    'code',
    'status',
    'onset',
    'recorded',
    'origin',
    'note',
  ] as const;
  const rows = diagnoses.map(diagnosis => {
    const {status, onset, origin} = describeDiagnosis(diagnosis, format);
    const isClinical = diagnosis.origin === 'clinicalRecord';
    return [
      diagnosis.name,
      isClinical ? diagnosis.code?.code : undefined,
      status,
      onset,
      diagnosis.recordedDate,
      // The screen's "Added by you" would address the clinician.
      isClinical ? origin : t('diagnoses.selfReported'),
      diagnosis.note,
    ];
  });
  const limitations = describeLimitations(
    [{kind: 'condition', state, isEmpty: rows.length === 0}],
    range,
    format,
  );
  return {
    title: t('subject.diagnoses'),
    period: t('diagnoses.period', {date: format.date(range.to, 'withYear')}),
    emptyText: t('diagnoses.empty'),
    limitations,
    overviewBlocks: [],
    table: {
      id: 'diagnoses',
      title: t('diagnoses.table'),
      columns: columnIds.map(id => ({
        id,
        label: t(`diagnoses.column.${id}`),
        type: id === 'recorded' ? 'date' : 'text',
      })),
      rows,
    },
    jsonBody: {diagnoses, limitations},
  };
}
