import {loadInsights, type InsightResult} from '../data/insights/insights';
import {useCoreQuery, type Load} from './useCoreQuery';

export function useInsights(): Load<InsightResult> {
  return useCoreQuery(['insights'], loadInsights);
}
