import {
  loadPregnancyWeight,
  savePregnancyBaseline,
  type PregnancyBaseline,
} from '../data/pregnancy/weight';
import type {PregnancyWeight} from '../lib/pregnancy/weightGain';
import type {ReadState} from '../models/days';
import type {PregnancyInterval} from '../models/lifeStage';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function usePregnancyWeight(
  interval: PregnancyInterval,
): Load<PregnancyWeight & {readState: ReadState}> {
  return useCoreQuery(
    ['pregnancyWeight', interval],
    core => loadPregnancyWeight(core, interval),
    {keepsPrevious: true},
  );
}

export function useSavePregnancyBaseline(): Action<PregnancyBaseline> {
  return useCoreAction(savePregnancyBaseline);
}
