import {textOf} from '../../i18n';
import type {ReadState} from '../../models/days';
import type {Diagnosis} from '../../models/diagnosis';
import type {DocumentBlock} from '../../models/document';
import type {ExportList} from '../../models/reportExport';
import type {DateRange, LocalDate} from '../../models/time';
import {
  describeDiagnosis,
  type DiagnosisText,
} from '../diagnoses/describeDiagnosis';
import type {Formatter} from '../format/formatter';
import {describeLimitations} from './provenance';

interface DiagnosisRow extends DiagnosisText {
  name: string;
  recorded: LocalDate;
  code?: string;
  note?: string;
}

const DETAIL_IDS = [
  'status',
  'onset',
  'recorded',
  'origin',
  'code',
  'note',
] as const;
const COLUMN_IDS = ['name', ...DETAIL_IDS] as const;

const t = textOf('documents');

function createRow(diagnosis: Diagnosis, format: Formatter): DiagnosisRow {
  const {name, note, recordedDate} = diagnosis;
  const row = {
    ...describeDiagnosis(diagnosis, format),
    name,
    note,
    recorded: recordedDate,
  };
  if (diagnosis.origin === 'user') {
    // The screen's "Added by you" would address the clinician.
    return {...row, origin: t('diagnoses.selfReported')};
  }
  const {code} = diagnosis;
  return {...row, code: code && `${code.code} (${code.system})`};
}

function buildPanel(row: DiagnosisRow, format: Formatter): DocumentBlock {
  const items = DETAIL_IDS.flatMap(id => {
    const value =
      id === 'recorded' ? format.date(row.recorded, 'withYear') : row[id];
    return value ? {label: t(`diagnoses.column.${id}`), value} : [];
  });
  return {
    kind: 'panel',
    side: [{kind: 'heading', text: row.name}],
    main: [{kind: 'facts', items}],
  };
}

export function buildDiagnosisList(
  diagnoses: readonly Diagnosis[],
  state: ReadState,
  range: DateRange,
  format: Formatter,
): ExportList {
  const title = t('subject.diagnoses');
  const rows = diagnoses.map(diagnosis => createRow(diagnosis, format));
  const limitations = describeLimitations(
    [{kind: 'condition', state, isEmpty: rows.length === 0}],
    range,
    format,
  );
  return {
    title,
    period: t('diagnoses.period', {date: format.date(range.to, 'withYear')}),
    emptyText: t('diagnoses.empty'),
    limitations,
    pdfBlocks: rows.map(row => buildPanel(row, format)),
    table: {
      id: 'diagnoses',
      title,
      columns: COLUMN_IDS.map(id => ({
        id,
        label: t(`diagnoses.column.${id}`),
        type: id === 'recorded' ? 'date' : 'text',
      })),
      rows: rows.map(row => COLUMN_IDS.map(id => row[id])),
    },
    jsonBody: {diagnoses, limitations},
  };
}
