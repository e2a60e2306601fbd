import {useQuery} from '@tanstack/react-query';
import {useCore} from '../contexts/CoreContext';
import {
  loadSummaries,
  rewordSummary,
  type Summary,
} from '../data/summaries/summaries';
import type {SummaryPeriod} from '../lib/summaries/summaryText';
import {useCoreQuery, type Load} from './useCoreQuery';

export function useSummaries(): Load<Record<SummaryPeriod, Summary>> {
  return useCoreQuery(['summaries'], loadSummaries);
}

/** The system model's wording of `text`, once it is ready. The model runs once for each distinct `text`. */
export function useRewordedSummary(text: string): string | undefined {
  const core = useCore();
  const {data} = useQuery({
    queryKey: ['rewordedSummary', text],
    queryFn: () => rewordSummary(core, text),
    staleTime: Infinity,
    networkMode: 'always',
  });
  return data ?? undefined;
}
