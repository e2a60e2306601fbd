import {
  loadAssessments,
  loadMoodHistory,
  type Assessments,
  type MoodHistory,
} from '../data/mood/moodHistory';
import type {PeriodId} from '../models/report';
import {useCoreQuery, type Load} from './useCoreQuery';

export function useMoodHistory(period: PeriodId): Load<MoodHistory> {
  return useCoreQuery(
    ['moodHistory', period],
    core => loadMoodHistory(core, period),
    {keepsPrevious: true},
  );
}

export function useAssessments(): Load<Assessments> {
  return useCoreQuery(['assessments'], loadAssessments);
}
