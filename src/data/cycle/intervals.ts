import {findReplacedContraception} from '../../lib/cycle/contraception';
import {createIntervalEntry} from '../../lib/cycle/storeIntervals';
import type {StageInterval} from '../../models/lifeStage';
import type {Core} from '../core';
import {retireWeightLossGoal} from '../goals/goals';
import {applyEntryChanges, replaceRecord, type Undo} from './entryChanges';
import {loadStageIntervals, STAGE_INTERVALS} from './lifeStage';

export interface SavedInterval {
  undo: Undo;
  hasRetiredGoal: boolean;
}

/** Writes the record, and mirrors it to the health store where the store has a type for it. */
async function writeInterval(
  core: Core,
  interval: StageInterval,
): Promise<Undo> {
  const previous = (await loadStageIntervals(core)).find(
    ({id}) => id === interval.id,
  );
  const undoRecord = await replaceRecord(
    core,
    STAGE_INTERVALS,
    interval.id,
    interval,
  );
  const undoEntry = await applyEntryChanges(core, [
    {
      before: previous && createIntervalEntry(previous, core.calendar),
      after: interval.isHidden
        ? undefined
        : createIntervalEntry(interval, core.calendar),
    },
  ]);
  return async () => {
    await undoEntry();
    await undoRecord();
  };
}

/**
 * A new contraceptive ends the one that it replaces. A running pregnancy or
 * lactation retires a weight-loss goal.
 */
export async function saveInterval(
  core: Core,
  interval: StageInterval,
): Promise<SavedInterval> {
  const replaced = findReplacedContraception(
    interval,
    await loadStageIntervals(core),
  );
  const undoSave = await writeInterval(core, interval);
  const undoReplacement =
    replaced && (await writeInterval(core, {...replaced, end: interval.start}));
  const excludesWeightLoss =
    interval.end === undefined &&
    (interval.kind === 'pregnancy' || interval.kind === 'lactation');
  return {
    async undo() {
      await undoReplacement?.();
      await undoSave();
    },
    hasRetiredGoal: excludesWeightLoss && (await retireWeightLossGoal(core)),
  };
}

/** The record stays as hidden, so that another app's copy of the interval does not reappear. */
export function removeInterval(
  core: Core,
  interval: StageInterval,
): Promise<Undo> {
  return writeInterval(core, {...interval, isHidden: true});
}
