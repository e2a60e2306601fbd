import type {MetricId} from '../../models/catalogue';
import type {DayMap} from '../../models/days';
import type {Sample} from '../../models/sample';
import type {Calendar} from '../calendar/calendar';

/**
 * Turns a metric's samples into one small value a day, which the cache keeps.
 * The value must survive JSON, and depend on nothing but the samples.
 */
export interface DayReducer<T> {
  /** Unique within the metric. A new name makes phones rebuild what they cached. */
  name: string;
  metric: MetricId;
  /** How many days away a sample can still change a day's value. */
  reachDays: number;
  /** The samples are in order of start. */
  reduce(samples: readonly Sample[], calendar: Calendar): DayMap<T>;
}
