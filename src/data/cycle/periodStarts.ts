import {oneDay, widen} from '../../lib/calendar/ranges';
import {wouldStartPeriod} from '../../lib/cycle/cycleDay';
import {MIN_CYCLE_DAYS} from '../../lib/cycle/cycles';
import {groupIntoEntries} from '../../lib/log/entries';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadCycleAround, PERIOD_START_MARKS} from './cycle';
import {
  applyEntryChanges,
  replaceRecord,
  type EntryChange,
  type Undo,
} from './entryChanges';

/** Stores a mark only where `isStart` differs from what the rules infer for `date`. */
async function saveStartMark(
  core: Core,
  date: LocalDate,
  isStart: boolean,
): Promise<Undo> {
  const cycle = await loadCycleAround(core, date);
  const startMarks = new Map(cycle.startMarks);
  startMarks.delete(date);
  const needsMark =
    cycle.flowDays.has(date) &&
    wouldStartPeriod({...cycle, startMarks}, date) !== isStart;
  return replaceRecord(
    core,
    PERIOD_START_MARKS,
    date,
    needsMark ? {date, isStart} : undefined,
  );
}

/**
 * HealthKit requires a cycle-start flag on each flow sample, and other apps count
 * cycles from it. An edit can move a start, so own samples near `date` are updated.
 */
async function syncCycleStartFlags(core: Core, date: LocalDate): Promise<void> {
  if (core.health.platform !== 'ios') {
    return;
  }
  const span = core.calendar.spanOf(widen(oneDay(date), 2 * MIN_CYCLE_DAYS));
  const [{cycles}, {samples}] = await Promise.all([
    loadCycleAround(core, date),
    core.health.samples('menstrualFlow', span),
  ]);
  const starts = new Set(cycles.map(({start}) => start));
  for (const entry of groupIntoEntries(samples)) {
    const [reading] = entry.readings;
    const cycleStart = starts.has(core.calendar.dateOf(reading.start));
    if (cycleStart !== (reading.detail?.cycleStart ?? false)) {
      await core.health.save(
        {...entry, readings: [{...reading, detail: {cycleStart}}]},
        entry,
      );
    }
  }
}

/** Applies `changes`, then records whether `date` is the first day of a period. */
export async function applyFlowChanges(
  core: Core,
  changes: readonly EntryChange[],
  {date, isStart}: {date: LocalDate; isStart: boolean},
): Promise<Undo> {
  const undoEntries = await applyEntryChanges(core, changes);
  const undoMark = await saveStartMark(core, date, isStart);
  await syncCycleStartFlags(core, date);
  return async () => {
    await undoEntries();
    await undoMark();
    await syncCycleStartFlags(core, date);
  };
}
