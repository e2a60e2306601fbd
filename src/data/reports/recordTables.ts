import {textOf} from '../../i18n';
import {byStart} from '../../lib/calendar/spans';
import {metricName, sportName} from '../../lib/health/names';
import {getDoseStatusName, getMedicineName} from '../../lib/log/entries';
import {selectCycles} from '../../lib/reports/sections/cycles';
import {describeSource} from '../../lib/reports/sources';
import {getIntensityName} from '../../lib/symptoms/symptoms';
import {pairPressures} from '../../lib/vitals/bloodPressure';
import {SPOT_GLUCOSE_DAYS} from '../../lib/vitals/spotGlucose';
import type {MetricId} from '../../models/catalogue';
import type {SymptomId} from '../../models/catalogue/symptoms';
import type {RecordColumn, RecordTable} from '../../models/report';
import type {Sample} from '../../models/sample';
import {MINUTE_MS} from '../../models/time';
import {loadCycleAround} from '../cycle/cycle';
import {StoreError} from '../health/faults';
import type {ReportReader} from './reader';

type ColumnId = keyof typeof COLUMN_TYPES;
type Row = Partial<Record<ColumnId, string | number>>;
type TableId =
  | 'bloodPressure'
  | 'glucose'
  | 'doses'
  | 'workouts'
  | 'cycles'
  | 'symptoms'
  | 'heartEvents';

const COLUMN_TYPES = {
  when: 'instant',
  start: 'date',
  systolic: 'pressure',
  diastolic: 'pressure',
  glucose: 'glucose',
  duration: 'duration',
  distance: 'distance',
  energy: 'energy',
  heartRate: 'heartRate',
  cycleDays: 'count',
  periodDays: 'count',
  medicine: 'text',
  dose: 'text',
  status: 'text',
  sport: 'text',
  symptom: 'text',
  intensity: 'text',
  note: 'text',
  type: 'text',
  source: 'text',
} satisfies Record<string, RecordColumn['type']>;

const t = textOf('reports');

/** The columns are the keys of the rows, in their order. */
function createTable(id: TableId, rows: readonly Row[]): RecordTable {
  const columnIds = Object.keys(rows[0] ?? {}) as ColumnId[];
  return {
    id,
    title: t(`records.${id}`),
    columns: columnIds.map(column => ({
      id: column,
      label: t(`column.${column}`),
      type: COLUMN_TYPES[column],
    })),
    rows: rows.map(row => columnIds.map(column => row[column])),
  };
}

/** The samples that start in the reader's range, in time order. Rejects rather than list only some. */
async function readSamples(
  {core, scope}: ReportReader,
  metrics: readonly MetricId[],
): Promise<Sample[]> {
  const span = core.calendar.spanOf(scope.range);
  const reads = await Promise.all(
    metrics.map(metric => core.health.samples(metric, span)),
  );
  if (reads.some(({fault}) => fault === 'failed')) {
    throw new StoreError('failed');
  }
  return reads
    .flatMap(({samples}) => samples)
    .filter(({start}) => start >= span.start)
    .sort(byStart);
}

export async function loadPressureTable(
  reader: ReportReader,
): Promise<RecordTable> {
  const readings = pairPressures(
    await readSamples(reader, ['systolic']),
    await readSamples(reader, ['diastolic']),
  );
  return createTable(
    'bloodPressure',
    readings.map(reading => ({
      when: reading.start,
      systolic: reading.systolic,
      diastolic: reading.diastolic,
      source: describeSource(reading),
    })),
  );
}

export async function loadGlucoseTable({
  core,
  scope,
  runRead,
}: ReportReader): Promise<RecordTable> {
  const {days} = await runRead(task =>
    core.health.reduce(SPOT_GLUCOSE_DAYS, scope.range, task),
  );
  return createTable(
    'glucose',
    [...days.values()].flat().map(reading => ({
      when: reading.start,
      glucose: reading.value,
      source: describeSource(reading),
    })),
  );
}

export async function loadDoseTable(
  reader: ReportReader,
): Promise<RecordTable> {
  const doses = await readSamples(reader, ['medicationDose']);
  return createTable(
    'doses',
    doses.map(dose => ({
      when: dose.start,
      medicine: getMedicineName(dose),
      dose: dose.detail?.dose,
      status: getDoseStatusName(dose.value),
    })),
  );
}

export async function loadSymptomTable(
  reader: ReportReader,
  symptoms: readonly SymptomId[],
): Promise<RecordTable> {
  const samples = await readSamples(reader, symptoms);
  return createTable(
    'symptoms',
    samples.map(({start, end, metric, value, detail}) => ({
      when: start,
      symptom: metricName(metric),
      intensity: getIntensityName(value),
      duration: end > start ? (end - start) / MINUTE_MS : undefined,
      note: detail?.note,
    })),
  );
}

export async function loadHeartEventTable(
  reader: ReportReader,
  metrics: readonly MetricId[],
): Promise<RecordTable> {
  const events = await readSamples(reader, metrics);
  return createTable(
    'heartEvents',
    events.map(event => ({
      when: event.start,
      type: metricName(event.metric),
      source: describeSource(event),
    })),
  );
}

export async function loadWorkoutTable({
  core,
  scope,
  signal,
}: ReportReader): Promise<RecordTable> {
  const {workouts} = await core.health.workouts(scope.range, {signal});
  return createTable(
    'workouts',
    workouts.map(workout => ({
      when: workout.start,
      sport: sportName(workout.sport),
      duration: workout.activeS / 60,
      distance: workout.distanceM,
      energy: workout.energyKcal,
      heartRate: workout.meanHeartRate,
      source: workout.source,
    })),
  );
}

export async function loadCycleTable({
  core,
  scope,
}: ReportReader): Promise<RecordTable> {
  const cycles = selectCycles(
    await loadCycleAround(core, scope.range.from),
    scope.range,
  );
  return createTable(
    'cycles',
    cycles.map(({start, lengthDays, periodDays}) => ({
      start,
      cycleDays: lengthDays,
      periodDays,
    })),
  );
}
