import {touchesSpan} from '../../src/lib/calendar/spans';
import type {Platform} from '../../src/models/metric';
import type {TimeSpan} from '../../src/models/time';
import type {NewRow, SampleRow} from '../../src/services/healthStore';
import {storeError} from './conditions';
import {typesOf} from './knownTypes';
import {keptDetail} from './rows';
import type {Change, SavedState} from './savedState';

type Entries = SavedState['entries'];

const HEALTH_CONNECT_LIMITS: Partial<Record<string, number>> = {
  'BloodPressure.systolic': 200,
  'BloodPressure.diastolic': 180,
};
const HEALTH_CONNECT_INTERVALS =
  /^(Nutrition\.|Hydration|Steps$|Distance|ActiveCalories|Floors|MenstruationPeriod)|Session$/;

function reasonToRefuse(row: NewRow, platform: Platform): string | undefined {
  const type = typesOf(platform).get(row.type);
  if (!type || type.readOnly) {
    return 'cannot be written';
  }
  if (![row.start, row.end, row.value].every(Number.isFinite)) {
    return 'needs numbers';
  }
  if (type.codes && !(row.value in type.codes)) {
    return `has no code ${row.value}`;
  }
  if (row.value > (HEALTH_CONNECT_LIMITS[row.type] ?? Infinity)) {
    return `cannot be ${row.value}`;
  }
  const needsLength =
    platform === 'android' && HEALTH_CONNECT_INTERVALS.test(row.type);
  return row.end < row.start || (needsLength && row.end === row.start)
    ? 'must end after it starts'
    : undefined;
}

/** The row as the platform keeps it. */
export function acceptRow(row: NewRow, platform: Platform): NewRow {
  const reason = reasonToRefuse(row, platform);
  if (reason) {
    throw storeError('refused', `${row.type} ${reason}.`);
  }
  return {...row, detail: keptDetail(row.detail, row.type, platform)};
}

// HealthKit replaces a sample with a new one; Health Connect updates it in place.
function rowId(entryId: string, version: number, type: string): string {
  return type.startsWith('HK')
    ? `${entryId}/${type}/${version}`
    : `${entryId}/${type.split('.')[0]}`;
}

export function deleteRows(
  entries: Entries,
  entryId: string,
  types: string[],
): Change[] {
  if (!(entryId in entries)) {
    return [];
  }
  const {version, rows} = entries[entryId];
  const kept = rows.filter(row => !types.includes(row.type));
  if (kept.length > 0) {
    entries[entryId] = {version, rows: kept};
  } else {
    delete entries[entryId];
  }
  return rows
    .filter(row => !kept.includes(row))
    .map(({type}) => ({type, deletedId: rowId(entryId, version, type)}));
}

export function writeRows(
  entries: Entries,
  entryId: string,
  version: number,
  rows: NewRow[],
): Change[] {
  const before = entryId in entries ? entries[entryId] : undefined;
  if (before && before.version >= version) {
    return [];
  }
  const ids = rows.map(row => rowId(entryId, version, row.type));
  const replaced = deleteRows(
    entries,
    entryId,
    before?.rows.map(row => row.type) ?? [],
  ).filter(change => !ids.includes(change.deletedId ?? ''));
  entries[entryId] = {version, rows};
  return [
    ...replaced,
    ...rows.map(({type, start, end}) => ({type, touched: {start, end}})),
  ];
}

export function ownRows(
  entries: Entries,
  type: string,
  span: TimeSpan,
): SampleRow[] {
  return Object.entries(entries).flatMap(([entryId, {version, rows}]) =>
    rows
      .filter(row => row.type === type && touchesSpan(row, span))
      .map(({start, end, value, detail}) => ({
        id: rowId(entryId, version, type),
        start,
        end,
        value,
        source: 'Daykeel',
        sourceKind: 'user',
        entryId,
        ...(detail && {detail}),
      })),
  );
}
