import type {Undo} from '../data/cycle/entryChanges';
import {
  deleteCondition,
  loadDiagnoses,
  saveCondition,
  type DiagnosisList,
} from '../data/diagnoses/diagnoses';
import type {Condition} from '../models/diagnosis';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useDiagnoses(): Load<DiagnosisList> {
  return useCoreQuery(['diagnoses'], loadDiagnoses);
}

export function useSaveCondition(): Action<Condition, Undo> {
  return useCoreAction(saveCondition);
}

export function useDeleteCondition(): Action<string, Undo> {
  return useCoreAction(deleteCondition);
}
