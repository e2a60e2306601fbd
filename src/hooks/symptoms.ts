import {loadRecentSymptoms} from '../data/symptoms/recentSymptoms';
import type {DaySymptom} from '../data/symptoms/symptoms';
import {useCoreQuery, type Load} from './useCoreQuery';

export function useRecentSymptoms(): Load<DaySymptom[]> {
  return useCoreQuery(['recentSymptoms'], loadRecentSymptoms);
}
