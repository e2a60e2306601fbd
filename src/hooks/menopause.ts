import type {Undo} from '../data/cycle/entryChanges';
import {
  loadMenopause,
  loadMenopauseSymptoms,
  logHotFlash,
  setMenopauseStage,
  type MenopauseOverview,
  type SymptomSummary,
} from '../data/menopause/overview';
import type {MenopauseInterval} from '../models/lifeStage';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useMenopause(): Load<MenopauseOverview> {
  return useCoreQuery(['menopause'], loadMenopause);
}

export function useMenopauseSymptoms(): Load<SymptomSummary> {
  return useCoreQuery(['menopauseSymptoms'], loadMenopauseSymptoms);
}

export function useSetMenopauseStage(): Action<
  MenopauseInterval['kind'] | undefined
> {
  return useCoreAction(setMenopauseStage);
}

export function useLogHotFlash(): Action<number, Undo> {
  return useCoreAction(logHotFlash);
}
