import {FLOW} from '../../models/categories';
import type {FlowDay} from '../../models/cycle';
import type {DayMap} from '../../models/days';
import type {Sample} from '../../models/sample';
import type {LocalDate} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays, earlierOf} from '../calendar/dates';
import {datesIn} from '../calendar/ranges';
import {sortedByKey} from '../collections';
import type {DayReducer} from '../health/dayReducer';

/** Health Connect's limit for one period record. It also bounds a HealthKit sample. */
const MAX_SAMPLE_DAYS = 31;

/** HealthKit allows one flow sample for a whole period. */
function listSampleDates(
  {start, end}: Sample,
  calendar: Calendar,
): LocalDate[] {
  const from = calendar.dateOf(start);
  const to = calendar.dateOf(Math.max(start, end - 1));
  return datesIn({from, to: earlierOf(to, addDays(from, MAX_SAMPLE_DAYS - 1))});
}

/**
 * Of other apps' samples the heaviest counts, and Daykeel's own entry overrides
 * them. The start mark on an own sample is derived data, so it is not read back.
 */
function reduceFlow(
  samples: readonly Sample[],
  calendar: Calendar,
): DayMap<FlowDay> {
  const days = new Map<LocalDate, FlowDay>();
  for (const sample of samples.filter(({entryId}) => !entryId)) {
    listSampleDates(sample, calendar).forEach((date, index) => {
      const {flow = FLOW.none, hasStartMark = false} = days.get(date) ?? {};
      days.set(date, {
        flow: Math.max(flow, sample.value),
        hasStartMark:
          hasStartMark || (index === 0 && sample.detail?.cycleStart === true),
      });
    });
  }
  for (const {start, value} of samples.filter(({entryId}) => entryId)) {
    const date = calendar.dateOf(start);
    days.set(date, {...days.get(date), flow: value});
  }
  return sortedByKey(days);
}

export const FLOW_DAYS: DayReducer<FlowDay> = {
  name: 'flowDays',
  metric: 'menstrualFlow',
  reachDays: 0,
  reduce: reduceFlow,
};

/** Health Connect's period records, as unspecified flow with a marked first day. */
export const PERIOD_RECORD_DAYS: DayReducer<FlowDay> = {
  name: 'flowDays',
  metric: 'menstrualPeriod',
  reachDays: 0,
  reduce: (samples, calendar) =>
    reduceFlow(
      samples.map(sample => ({
        ...sample,
        value: FLOW.unspecified,
        detail: {cycleStart: true},
      })),
      calendar,
    ),
};

/** The days with flow. A flow sample, including "none", overrides a period record. */
export function mergeFlowDays(
  sampleDays: DayMap<FlowDay>,
  periodRecordDays: DayMap<FlowDay>,
): DayMap<FlowDay> {
  const days = new Map(periodRecordDays);
  sampleDays.forEach(({flow, hasStartMark = false}, date) =>
    days.set(date, {
      flow,
      hasStartMark: hasStartMark || days.get(date)?.hasStartMark,
    }),
  );
  return sortedByKey([...days].filter(([, {flow}]) => flow > FLOW.none));
}
