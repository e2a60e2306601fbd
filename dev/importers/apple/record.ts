import {METRICS, type MetricId} from '../../../src/models/catalogue';
import type {SampleDetail, SourceKind} from '../../../src/models/sample';
import type {TimeSpan} from '../../../src/models/time';
import type {KnownType} from '../../store/knownTypes';
import {parseInstant, readInstant} from '../fields';
import {RowFault} from '../imported';
import type {XmlElement} from '../xml';
import {readCategoryCode} from './categoryValues';
import {readAmount} from './units';

const RANGES: MetricId[] = ['pregnancy', 'lactation', 'mindfulMinutes'];

export function metadata(element: XmlElement, key: string): string | undefined {
  return element.children.find(child => child.attributes.key === key)
    ?.attributes.value;
}

/** With `mayBeOngoing`, the end can be HealthKit's distant future, in the year 4001. */
export function readSpan(
  {attributes}: XmlElement,
  mayBeOngoing = false,
): TimeSpan {
  const readEnd = mayBeOngoing ? parseInstant : readInstant;
  const start = readInstant(attributes.startDate);
  const end =
    attributes.endDate === attributes.startDate
      ? start
      : readEnd(attributes.endDate);
  if (end < start) {
    throw new RowFault('an end before the start');
  }
  return {start, end};
}

function readCategory(text: string | undefined, type: KnownType): number {
  const [metric] = type.metrics;
  const needsNone =
    METRICS[metric].summary === 'count' || RANGES.includes(metric);
  const code = needsNone ? 0 : readCategoryCode(text ?? '');
  return type.codes ? (type.codes[code] ?? NaN) : code;
}

/** In the catalogue's unit or code. */
export function readValue({attributes}: XmlElement, type: KnownType): number {
  const amount = type.unit
    ? readAmount(attributes.value, attributes.unit, type.unit)
    : readCategory(attributes.value, type);
  const isPercent = type.unit === '%';
  if (!(amount >= 0 && amount <= (isPercent ? 100 : Number.MAX_SAFE_INTEGER))) {
    throw new RowFault('an impossible value');
  }
  // HealthKit wants a fraction, but some apps write 97 for 97%.
  return isPercent && amount > 1 ? amount : amount * (type.scale ?? 1);
}

export function sourceKindOf(record: XmlElement): SourceKind {
  const {device = '', sourceName = ''} = record.attributes;
  if (metadata(record, 'HKWasUserEntered') === '1') {
    return 'user';
  }
  if (device.includes('model:Watch') || /\bwatch\b/i.test(sourceName)) {
    return 'watch';
  }
  return device.includes('model:iPhone') || /iphone/i.test(sourceName)
    ? 'phone'
    : 'app';
}

export function detailOf(record: XmlElement): SampleDetail | undefined {
  const name = metadata(record, 'HKFoodType');
  const cycleStart = metadata(record, 'HKMenstrualCycleStart');
  if (cycleStart) {
    return {cycleStart: cycleStart === '1'};
  }
  return name ? {name} : undefined;
}
