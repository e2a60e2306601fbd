import type {Cycle, FlowDay, PauseReason} from '../../models/cycle';
import type {DayMap} from '../../models/days';
import type {IntervalOf, StageInterval} from '../../models/lifeStage';
import type {DateRange, LocalDate} from '../../models/time';
import {addDays, daysBetween} from '../calendar/dates';
import {
  filterByKind,
  isHormonalContraception,
  overlapsRange,
} from './lifeStage';

export const MIN_CYCLE_DAYS = 15;
export const MAX_CYCLE_DAYS = 90;
/** Flow at most this many days after earlier flow belongs to the same period. */
const MAX_FLOW_GAP_DAYS = 3;

/** Of two starts closer than `MIN_CYCLE_DAYS`, the one with the higher priority stays. */
const PRIORITY = {none: 0, inferred: 1, storeMark: 2, userMark: 3};

export interface CycleInput {
  /** Only days with flow; spotting is not flow. */
  flowDays: DayMap<FlowDay>;
  /** The user's answers to "first day of a period". */
  startMarks: ReadonlyMap<LocalDate, boolean>;
  intervals: readonly StageInterval[];
}

/** The intervals that stop predictions, and that no cycle length may span. */
export function listPauses(
  intervals: readonly StageInterval[],
): IntervalOf<PauseReason>[] {
  return [
    ...filterByKind(intervals, 'pregnancy'),
    ...filterByKind(intervals, 'menopause'),
    ...filterByKind(intervals, 'contraception').filter(isHormonalContraception),
  ];
}

/** Bleeding in a pregnancy or just after it. The period that dates the pregnancy is excluded. */
function isPregnancyBleeding(
  date: LocalDate,
  intervals: readonly StageInterval[],
): boolean {
  return filterByKind(intervals, 'pregnancy').some(
    ({start, end}) =>
      daysBetween(start, date) >= MIN_CYCLE_DAYS &&
      (end === undefined || daysBetween(end, date) < MIN_CYCLE_DAYS),
  );
}

function getStartPriority(
  {flowDays, startMarks, intervals}: CycleInput,
  date: LocalDate,
  previousFlowDate: LocalDate | undefined,
): number {
  if (startMarks.has(date)) {
    return startMarks.get(date) ? PRIORITY.userMark : PRIORITY.none;
  }
  if (flowDays.get(date)?.hasStartMark) {
    return PRIORITY.storeMark;
  }
  const continuesFlow =
    previousFlowDate !== undefined &&
    daysBetween(previousFlowDate, date) <= MAX_FLOW_GAP_DAYS;
  return continuesFlow || isPregnancyBleeding(date, intervals)
    ? PRIORITY.none
    : PRIORITY.inferred;
}

export function findPeriodStarts(input: CycleInput): LocalDate[] {
  const starts: {date: LocalDate; priority: number}[] = [];
  let previousFlowDate: LocalDate | undefined;
  for (const date of input.flowDays.keys()) {
    const priority = getStartPriority(input, date, previousFlowDate);
    previousFlowDate = date;
    if (priority === PRIORITY.none) {
      continue;
    }
    const last = starts.at(-1);
    if (!last || daysBetween(last.date, date) >= MIN_CYCLE_DAYS) {
      starts.push({date, priority});
    } else if (priority > last.priority) {
      starts[starts.length - 1] = {date, priority};
    } else if (priority === PRIORITY.userMark) {
      starts.push({date, priority});
    }
  }
  return starts.map(({date}) => date);
}

function countPeriodDays(
  flowDays: DayMap<FlowDay>,
  start: LocalDate,
  maxDays: number,
): number {
  let lastOffset = 0;
  for (
    let offset = 1;
    offset < maxDays && offset - lastOffset <= MAX_FLOW_GAP_DAYS;
    offset++
  ) {
    if (flowDays.has(addDays(start, offset))) {
      lastOffset = offset;
    }
  }
  return lastOffset + 1;
}

/** Oldest first. */
export function computeCycles(input: CycleInput): Cycle[] {
  const starts = findPeriodStarts(input);
  const pauses = listPauses(input.intervals);
  return starts.map((start, index) => {
    const nextStart = starts.at(index + 1);
    if (nextStart === undefined) {
      return {
        start,
        periodDays: countPeriodDays(input.flowDays, start, Infinity),
      };
    }
    const lengthDays = daysBetween(start, nextStart);
    const range = {from: start, to: addDays(nextStart, -1)};
    return {
      start,
      periodDays: countPeriodDays(input.flowDays, start, lengthDays),
      lengthDays: pauses.some(pause => overlapsRange(pause, range))
        ? undefined
        : lengthDays,
    };
  });
}

export function getPeriodRange({start, periodDays}: Cycle): DateRange {
  return {from: start, to: addDays(start, periodDays - 1)};
}

/** Whether the cycle has a length that statistics and predictions may use. */
export function hasUsableLength(cycle: Cycle): cycle is Required<Cycle> {
  const {lengthDays = 0} = cycle;
  return lengthDays >= MIN_CYCLE_DAYS && lengthDays <= MAX_CYCLE_DAYS;
}

/**
 * 1 on a period's first day. `undefined` before the first period, after day
 * `MAX_CYCLE_DAYS`, and once a pregnancy or menopause has interrupted the cycle.
 */
export function getCycleDay(
  cycles: readonly Cycle[],
  intervals: readonly StageInterval[],
  date: LocalDate,
): number | undefined {
  const cycle = cycles.filter(({start}) => start <= date).pop();
  if (!cycle) {
    return undefined;
  }
  const cycleDay = daysBetween(cycle.start, date) + 1;
  const isInterrupted = listPauses(intervals).some(
    pause =>
      pause.kind !== 'contraception' &&
      overlapsRange(pause, {from: cycle.start, to: date}),
  );
  return isInterrupted || cycleDay > MAX_CYCLE_DAYS ? undefined : cycleDay;
}
