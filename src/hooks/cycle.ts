import {useState} from 'react';
import {useCore} from '../contexts/CoreContext';
import {loadCycle, type CycleOverview} from '../data/cycle/cycle';
import {
  loadCycleDay,
  saveCycleDay,
  savePastPeriod,
  type CycleDay,
  type CycleDayForm,
  type SavedCycleDay,
} from '../data/cycle/cycleDay';
import type {Undo} from '../data/cycle/entryChanges';
import {
  removeInterval,
  saveInterval,
  type SavedInterval,
} from '../data/cycle/intervals';
import {loadLifeStage, type LifeStageOverview} from '../data/cycle/lifeStage';
import {loadMonthEntries} from '../data/cycle/month';
import {loadStageSummary, type StageSummary} from '../data/cycle/stageSummary';
import type {MonthEntries} from '../lib/cycle/calendarMarks';
import type {StageInterval} from '../models/lifeStage';
import type {DateRange, LocalDate} from '../models/time';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useCycle(): Load<CycleOverview> {
  return useCoreQuery(['cycle'], loadCycle);
}

export function useLifeStage(): Load<LifeStageOverview> {
  return useCoreQuery(['lifeStage'], core => loadLifeStage(core));
}

export function useStageSummary(): Load<StageSummary | undefined> {
  return useCoreQuery(['stageSummary'], loadStageSummary);
}

export function useMonthEntries(month: LocalDate): Load<MonthEntries> {
  return useCoreQuery(['cycleMonth', month], core =>
    loadMonthEntries(core, month),
  );
}

export function useCycleDay(date: LocalDate): Load<CycleDay> {
  return useCoreQuery(['cycleDay', date], core => loadCycleDay(core, date));
}

export function useSaveCycleDay(): Action<CycleDayForm, SavedCycleDay> {
  return useCoreAction(saveCycleDay);
}

export function useSavePastPeriod(): Action<DateRange, Undo> {
  return useCoreAction(savePastPeriod);
}

export function useSaveInterval(): Action<StageInterval, SavedInterval> {
  return useCoreAction(saveInterval);
}

export function useRemoveInterval(): Action<StageInterval, Undo> {
  return useCoreAction(removeInterval);
}

/** An id that is stable while a form is mounted, so that saving twice makes one record. */
export function useDraftId(): string {
  const core = useCore();
  const [id] = useState(() => core.newId());
  return id;
}
