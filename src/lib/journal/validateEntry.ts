import {METRICS, type MetricId} from '../../models/catalogue';
import {
  DOSE,
  FLOW,
  INTENSITY,
  MUCUS,
  OVULATION_RESULT,
  PREGNANCY_RESULT,
  SLEEP_STATE,
} from '../../models/categories';
import type {ValueRange} from '../../models/measure';
import type {Entry, Reading} from '../../models/sample';
import {totalMinutes} from '../calendar/spans';
import {unique} from '../collections';
import {isInRange} from '../input/parseAmount';
import {LIFE_STAGE_METRICS} from '../log/entryKinds';
import {isSymptom, SYMPTOM_DURATION_MIN} from '../symptoms/symptoms';

const MAX_ID_LENGTH = 128;
const START_RANGE = {min: Date.UTC(1900, 0), max: Date.UTC(2200, 0)};
const DEFAULT_VALUE_RANGE = {min: 0, max: 1_000_000};

const CODE_TABLES: Partial<Record<MetricId, Record<string, number>>> = {
  sleep: SLEEP_STATE,
  medicationDose: DOSE,
  menstrualFlow: FLOW,
  pregnancyBleeding: FLOW,
  cervicalMucus: MUCUS,
  ovulationTest: OVULATION_RESULT,
  pregnancyTest: PREGNANCY_RESULT,
};

/** An amount that adds up, such as the caffeine in a meal, can lie outside the range of its own form. */
function getValueRange(metric: MetricId): ValueRange {
  const {summary, range = DEFAULT_VALUE_RANGE} = METRICS[metric];
  return summary === 'total' ? DEFAULT_VALUE_RANGE : range;
}

function hasValidValue({metric, value}: Reading): boolean {
  const codes = isSymptom(metric) ? INTENSITY : CODE_TABLES[metric];
  return codes
    ? Object.values<number>(codes).includes(value)
    : isInRange(value, getValueRange(metric));
}

/** Only a life stage can last longer than the longest symptom. */
function hasValidSpan(reading: Reading): boolean {
  const max = LIFE_STAGE_METRICS.includes(reading.metric)
    ? Infinity
    : SYMPTOM_DURATION_MIN.max;
  return (
    isInRange(reading.start, START_RANGE) &&
    isInRange(totalMinutes([reading]), {min: 0, max})
  );
}

/** Whether the app's own forms could have produced `entry`. */
export function isValidEntry({id, readings}: Entry): boolean {
  return (
    isInRange(id.length, {min: 1, max: MAX_ID_LENGTH}) &&
    unique(readings.map(({metric}) => metric)).length === readings.length &&
    readings.every(
      reading =>
        METRICS[reading.metric].logged &&
        hasValidValue(reading) &&
        hasValidSpan(reading),
    )
  );
}
