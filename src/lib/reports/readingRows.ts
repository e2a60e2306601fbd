import {textOf} from '../../i18n';
import {METRICS, type DataKind} from '../../models/catalogue';
import {cycleMetrics} from '../../models/catalogue/cycle';
import {nameOfCode, SLEEP_STATE} from '../../models/categories';
import type {Sample} from '../../models/sample';
import type {Workout} from '../../models/workout';
import {totalMinutes} from '../calendar/spans';
import type {Formatter} from '../format/formatter';
import {figureText} from '../format/numbers';
import {metricName} from '../health/names';
import {
  describeEntry,
  joinDetails,
  type EntryDescription,
} from '../log/describeEntry';
import {describeStage, formatTimeSpan} from '../sleep/hypnogram';
import {isSymptom} from '../symptoms/symptoms';
import {getWorkoutTitle} from '../workouts/names';
import {createPressureFigure} from './sections/bloodPressure';
import {describeSource} from './sources';

/** A blood pressure reading is its systolic sample with the matching `diastolic` value. */
export type ReadingSample = Sample & {diastolic?: number};
export type ReadingRow = ReadingSample | Workout;

const t = textOf('reports');

/** The name of a kind together with the kinds that are shown with it. */
export function getKindGroupName(kind: DataKind): string {
  if (kind === 'systolic' || kind === 'diastolic') {
    return t('pressure.title');
  }
  return metricName(kind);
}

/** Small samples get decimals, so that 0.4 kcal or 30 m does not show as zero. */
function formatSampleValue({metric, value}: Sample, format: Formatter): string {
  const {measure} = METRICS[metric];
  const amount = format.amount(measure, value);
  const needsDecimals =
    measure === 'distance' || (value > 0 && !/[1-9]/.test(amount));
  return needsDecimals ? format.amount(measure, value, 2) : amount;
}

function describeSample(
  sample: ReadingSample,
  format: Formatter,
): EntryDescription {
  const {id, metric, value, diastolic, detail} = sample;
  if (diastolic !== undefined) {
    return {
      title: figureText(
        createPressureFigure({systolic: value, diastolic}, format),
      ),
      details: [],
    };
  }
  if (metric === 'sleep') {
    const state = nameOfCode(SLEEP_STATE, value) ?? 'unspecified';
    const name =
      state === 'inBed' ? metricName('timeInBed') : describeStage(state).label;
    return {
      title: `${name}, ${format.amount('duration', totalMinutes([sample]))}`,
      details: [],
    };
  }
  const isWorded =
    metric === 'mood' ||
    metric === 'medicationDose' ||
    metric in cycleMetrics ||
    isSymptom(metric);
  return isWorded
    ? describeEntry({id, readings: [sample]}, format)
    : {title: formatSampleValue(sample, format), details: [detail?.name]};
}

export function describeReadingRow(
  row: ReadingRow,
  format: Formatter,
): {title: string; subtitle: string; time: string} {
  const time = formatTimeSpan(row, format);
  if ('sport' in row) {
    const duration = format.amount('duration', row.activeS / 60);
    return {
      time,
      title: getWorkoutTitle(row, format.calendar),
      subtitle: joinDetails([duration, row.source]),
    };
  }
  const {title, details} = describeSample(row, format);
  return {
    time,
    title,
    subtitle: joinDetails([...details, describeSource(row)]),
  };
}
