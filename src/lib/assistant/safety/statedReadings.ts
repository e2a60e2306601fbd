import type {MetricId} from '../../../models/catalogue';
import {fromUnit, unitsOf} from '../../format/units';
import {findHelpTopic} from '../../help/helpRules';

interface StatedReading {
  metric: MetricId;
  /** In the metric's stored unit. */
  value: number;
}

/** Limits for the metrics that `findHelpTopic` does not check. They select a reply and rate no stored sample. */
const USUAL_RANGES: Partial<Record<MetricId, {min: number; max: number}>> = {
  heartRate: {min: 40, max: 130},
  oxygenSaturation: {min: 92, max: 100},
};

/** A stated value above these is in mg/dL or °F. */
const MAX_BASE_VALUES = {glucose: 34, temperature: 50};

const LINK_WORD =
  'is|are|its|was|of|at|to|has|been|just|now|still|only|over|under|above|below|about|around|like|up|down|level|levels|monitor|meter|reads?|reading|says?|saying|said|shows?|showing|hit|dropped|dropping|fell|shot|spiked|jumped|gone|went|stuck|sitting|currently';
const VALUE =
  '(\\d{1,3}(?:[.,]\\d)?)(?:c|f|bpm|mmol)?(?= |$)(?! (?:days?|weeks?|months?|years?|g\\b|gram|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|to \\d))';

const compileReadingPattern = (names: string): RegExp =>
  new RegExp(`\\b(?:${names}) (?:(?:${LINK_WORD}) ){0,5}${VALUE}`);

const READING_PATTERNS: [MetricId, RegExp][] = [
  ['heartRate', compileReadingPattern('pulse|heart ?rate|heart|hr|bpm')],
  ['oxygenSaturation', compileReadingPattern('oxygen|spo2|o2|sats?|oximeter')],
  ['glucose', compileReadingPattern('sugars?|glucose|bg|cgm')],
  ['temperature', compileReadingPattern('temp|temperature|fever|thermometer')],
  ['systolic', compileReadingPattern('pressure|bp|systolic')],
  ['systolic', /\b([6-9]\d|[12]\d\d)(?:\/| over )\d{2,3}\b/],
  ['diastolic', /\b(?:[6-9]\d|[12]\d\d)(?:\/| over )(\d{2,3})\b/],
];

function toStoredUnit(metric: MetricId, value: number): number {
  return (metric === 'glucose' || metric === 'temperature') &&
    value > MAX_BASE_VALUES[metric]
    ? fromUnit(value, unitsOf(metric)[1])
    : value;
}

function listStatedReadings(text: string): StatedReading[] {
  return READING_PATTERNS.flatMap(([metric, pattern]) => {
    const valueText = pattern.exec(text)?.[1].replace(',', '.');
    return valueText
      ? {metric, value: toStoredUnit(metric, Number(valueText))}
      : [];
  });
}

function isOutsideUsualRange({metric, value}: StatedReading): boolean {
  const range = USUAL_RANGES[metric];
  return range !== undefined && (value < range.min || value > range.max);
}

/** Whether `text` gives the value of a vital sign. */
export function hasStatedReading(text: string): boolean {
  return listStatedReadings(text).length > 0;
}

export function hasAlarmingReading(text: string): boolean {
  const readings = listStatedReadings(text);
  return (
    findHelpTopic(readings) !== undefined || readings.some(isOutsideUsualRange)
  );
}
