import type {SensorName} from '../../../models/workoutRecording';
import {chunk} from '../../collections';
import {createSampler} from '../sensors';
import {buildCsvRows, type CsvRow} from './csvRows';
import type {ExportSource} from './source';
import {
  createTimestampFormatter,
  formatDecimal,
  formatDegrees,
  ROWS_PER_CHUNK,
  type TextChunk,
} from './text';

const LINE_END = '\r\n';

const SENSOR_COLUMNS: readonly [SensorName, string][] = [
  ['heartRate', 'heart_rate_bpm'],
  ['cadence', 'cadence_per_min'],
  ['speed', 'speed_m_per_s'],
  ['power', 'power_w'],
  ['strideLength', 'stride_length_cm'],
  ['groundContact', 'ground_contact_ms'],
  ['verticalOscillation', 'vertical_oscillation_cm'],
];

const HEADER = [
  'time',
  'latitude',
  'longitude',
  'altitude_m',
  'segment',
  'elapsed_s',
  'distance_m',
  ...SENSOR_COLUMNS.map(([, column]) => column),
].join(',');

/** RFC 4180. Every field is a number or a timestamp, so none needs quoting. */
export function* writeCsv(source: ExportSource): Generator<TextChunk> {
  const formatTimestamp = createTimestampFormatter();
  const samplers = SENSOR_COLUMNS.map(([name]) =>
    source.sensors[name].length > 0
      ? createSampler(source.sensors[name])
      : undefined,
  );

  function writeRow(row: CsvRow): string {
    const {t, position} = row;
    const timestamp = t === undefined ? '' : formatTimestamp(t);
    const location = position
      ? `${formatDegrees(position.lat)},${formatDegrees(position.lon)},${formatDecimal(position.altitudeM)}`
      : ',,';
    let line = `${timestamp},${location},${row.segmentNumber},${formatDecimal(row.elapsedS)},${formatDecimal(row.distanceM)}`;
    for (let index = 0; index < samplers.length; index++) {
      const getValue = samplers[index];
      line +=
        getValue && t !== undefined ? `,${formatDecimal(getValue(t))}` : ',';
    }
    return line + LINE_END;
  }

  yield {text: HEADER + LINE_END, progress: 0};
  const chunks = chunk(buildCsvRows(source), ROWS_PER_CHUNK);
  for (const [index, rows] of chunks.entries()) {
    yield {
      text: rows.map(writeRow).join(''),
      progress: (index + 1) / chunks.length,
    };
  }
}
