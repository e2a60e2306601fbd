import {
  loadSoundLevels,
  loadWeeklyDose,
  type SoundLevels,
  type WeeklyDose,
} from '../data/hearing/hearing';
import type {PeriodId} from '../models/report';
import {useCoreQuery, type Load} from './useCoreQuery';

export function useWeeklyDose(): Load<WeeklyDose> {
  return useCoreQuery(['weeklySoundDose'], loadWeeklyDose);
}

export function useSoundLevels(period: PeriodId): Load<SoundLevels[]> {
  return useCoreQuery(['soundLevels', period], (core, task) =>
    loadSoundLevels(core, period, task),
  );
}
