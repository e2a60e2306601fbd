import {z} from 'zod';
import {addDays} from '../../lib/calendar/dates';
import {
  computeCycles,
  getCycleDay,
  hasUsableLength,
  MAX_CYCLE_DAYS,
  type CycleInput,
} from '../../lib/cycle/cycles';
import {
  FLOW_DAYS,
  mergeFlowDays,
  PERIOD_RECORD_DAYS,
} from '../../lib/cycle/flowDays';
import {predictPeriod, RECENT_CYCLE_COUNT} from '../../lib/cycle/prediction';
import type {Cycle, Prediction} from '../../models/cycle';
import type {ReadState} from '../../models/days';
import {localDateSchema, type LocalDate} from '../../models/time';
import type {Core} from '../core';
import type {Collection} from '../storage/collection';
import {loadHistory} from './history';
import {loadStageIntervals} from './lifeStage';

/** The start of a truncated history can misplace this many cycles. */
const TRUNCATED_CYCLE_COUNT = 2;
const RECENT_HISTORY_DAYS = (RECENT_CYCLE_COUNT + TRUNCATED_CYCLE_COUNT) * 35;

const startMarkSchema = z.object({date: localDateSchema, isStart: z.boolean()});

/** The dates on which the user overruled the inferred first day of a period. */
export const PERIOD_START_MARKS: Collection<z.infer<typeof startMarkSchema>> = {
  name: 'periodStartMarks',
  version: 1,
  schema: startMarkSchema,
  keyOf: ({date}) => date,
};

export interface CycleOverview extends CycleInput {
  /** Oldest first. */
  cycles: Cycle[];
  /** Today's, counted from 1. */
  cycleDay?: number;
  prediction: Prediction;
  /** Of `menstrualFlow`. */
  readState: ReadState;
}

/** Reads flow from `from` to today, or the whole history if `from` is `undefined`. */
export async function loadCycleSince(
  core: Core,
  from: LocalDate | undefined,
): Promise<CycleOverview> {
  const [flow, periodRecords, marks, intervals, readState] = await Promise.all([
    loadHistory(core, FLOW_DAYS, from),
    loadHistory(core, PERIOD_RECORD_DAYS, from),
    core.records.list(PERIOD_START_MARKS),
    loadStageIntervals(core),
    core.health.stateOf('menstrualFlow'),
  ]);
  const input: CycleInput = {
    flowDays: mergeFlowDays(flow.days, periodRecords.days),
    startMarks: new Map(marks.map(({date, isStart}) => [date, isStart])),
    intervals,
  };
  const cycles = computeCycles(input);
  const today = core.today();
  return {
    ...input,
    cycles,
    cycleDay: getCycleDay(cycles, intervals, today),
    prediction: predictPeriod(cycles, intervals, today),
    readState: {...readState, fault: flow.fault},
  };
}

export function loadCycle(core: Core): Promise<CycleOverview> {
  return loadCycleSince(core, undefined);
}

/** The same `prediction` and `cycleDay` as `loadCycle`. Older history is read only if recent cycles are too few. */
export async function loadCurrentCycle(core: Core): Promise<CycleOverview> {
  const from = addDays(core.today(), -RECENT_HISTORY_DAYS);
  const recent = await loadCycleSince(core, from);
  const usable = recent.cycles
    .slice(TRUNCATED_CYCLE_COUNT)
    .filter(hasUsableLength);
  return usable.length >= RECENT_CYCLE_COUNT ? recent : loadCycle(core);
}

/** Enough history to classify `date`, so that the cost of an edit does not grow with the store. */
export function loadCycleAround(
  core: Core,
  date: LocalDate,
): Promise<CycleOverview> {
  return loadCycleSince(core, addDays(date, -2 * MAX_CYCLE_DAYS));
}
