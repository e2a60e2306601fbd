import {roundTo} from '../../src/lib/stats';
import type {MetricId} from '../../src/models/catalogue';
import type {SampleDetail, SourceKind} from '../../src/models/sample';
import type {Instant, TimeSpan} from '../../src/models/time';
import type {Daily} from './life';

export const SOURCES = {
  Watch: 'watch',
  Phone: 'phone',
  Health: 'user',
  Scale: 'app',
  'Blood pressure cuff': 'app',
  'Glucose sensor': 'app',
  'Food diary': 'app',
  Clinic: 'app',
} satisfies Record<string, SourceKind>;
export type Source = keyof typeof SOURCES;

/** A sample before it has its id and metric. */
export interface Draft extends TimeSpan {
  source: Source;
  value: number;
  detail?: SampleDetail;
}

export type Generators = Partial<Record<MetricId, Daily<Draft[]>>>;

export function over(
  source: Source,
  {start, end}: TimeSpan,
  value: number,
  step = 1,
): Draft {
  return {source, start, end, value: roundTo(value, step)};
}

export function moment(
  source: Source,
  instant: Instant,
  value: number,
  step = 1,
): Draft {
  return {source, start: instant, end: instant, value: roundTo(value, step)};
}
