import {useCore} from '../contexts/CoreContext';
import type {Undo} from '../data/cycle/entryChanges';
import {
  deleteFeed,
  loadFeedLog,
  saveFeed,
  type FeedLog,
} from '../data/lactation/lactation';
import type {Feed} from '../models/feed';
import type {Instant, LocalDate} from '../models/time';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useFeedLog(date: LocalDate): Load<FeedLog> {
  return useCoreQuery(['feedLog', date], core => loadFeedLog(core, date), {
    keepsPrevious: true,
  });
}

export function useSaveFeed(): Action<Feed, Undo> {
  return useCoreAction(saveFeed);
}

export function useDeleteFeed(): Action<string, Undo> {
  return useCoreAction(deleteFeed);
}

export function useClock(): () => Instant {
  const core = useCore();
  return () => core.now();
}
