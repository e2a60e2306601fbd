import {daysEnding} from '../../lib/calendar/ranges';
import {sortIntoDays} from '../../lib/calendar/sortIntoDays';
import {mapValues} from '../../lib/collections';
import {computeFeedTotals} from '../../lib/lactation/feeds';
import type {DayMap} from '../../models/days';
import {feedSchema, type Feed, type FeedSide} from '../../models/feed';
import type {StageInterval} from '../../models/lifeStage';
import type {DateRange, LocalDate} from '../../models/time';
import type {Core} from '../core';
import {replaceRecord, type Undo} from '../cycle/entryChanges';
import {loadStageIntervals} from '../cycle/lifeStage';
import type {Collection} from '../storage/collection';

export const FEEDS: Collection<Feed> = {
  name: 'feeds',
  version: 1,
  schema: feedSchema,
  keyOf: ({id}) => id,
};

export interface FeedLog {
  date: LocalDate;
  /** Of `date`, newest first. */
  feeds: Feed[];
  /** The seven days that end on `date`. */
  week: DateRange;
  feedCounts: DayMap;
  /** The latest breast or bottle feed on any date. */
  lastFeed?: Feed;
  /** The side of the latest breastfeed. */
  lastSide?: FeedSide;
  /** Whether anything was ever logged, so that it stays reachable after lactation ends. */
  hasRecords: boolean;
  intervals: StageInterval[];
}

export async function loadFeedLog(
  core: Core,
  date: LocalDate,
): Promise<FeedLog> {
  const allFeeds = (await core.records.list(FEEDS)).sort(
    (a, b) => a.start - b.start,
  );
  const week = daysEnding(date, 7);
  const span = core.calendar.spanOf(week);
  const days = sortIntoDays(
    allFeeds.filter(({start}) => start >= span.start && start < span.end),
    core.calendar,
  );
  return {
    date,
    feeds: [...(days.get(date) ?? [])].reverse(),
    week,
    feedCounts: mapValues(days, feeds => {
      const {feedCount} = computeFeedTotals(feeds);
      return feedCount === undefined ? undefined : {value: feedCount};
    }),
    lastFeed: allFeeds.filter(({kind}) => kind !== 'pump').pop(),
    lastSide: allFeeds.filter(({kind}) => kind === 'breast').pop()?.side,
    hasRecords: allFeeds.length > 0,
    intervals: await loadStageIntervals(core),
  };
}

export function saveFeed(core: Core, feed: Feed): Promise<Undo> {
  return replaceRecord(core, FEEDS, feed.id, feed);
}

export function deleteFeed(core: Core, id: string): Promise<Undo> {
  return replaceRecord(core, FEEDS, id, undefined);
}
