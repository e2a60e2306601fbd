import {textOf} from '../../i18n';
import type {Feed, FeedKind, FeedSide} from '../../models/feed';
import type {LocalDate} from '../../models/time';
import {isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import type {Figure} from '../format/numbers';
import {sum} from '../stats';

const t = textOf('cycle');

/** A total is `undefined` when nothing of its kind was logged. */
export interface FeedTotals {
  /** Breast and bottle feeds; pumping is not a feed. */
  feedCount?: number;
  nursingMin?: number;
  bottleMl?: number;
  pumpedMl?: number;
}

function sumField(
  feeds: readonly Feed[],
  kind: FeedKind,
  field: 'durationMin' | 'volumeMl',
): number | undefined {
  const values = feeds
    .filter(feed => feed.kind === kind)
    .map(feed => feed[field])
    .filter(isDefined);
  return values.length > 0 ? sum(values) : undefined;
}

export function computeFeedTotals(feeds: readonly Feed[]): FeedTotals {
  const feedCount = feeds.filter(({kind}) => kind !== 'pump').length;
  return {
    feedCount: feedCount > 0 ? feedCount : undefined,
    nursingMin: sumField(feeds, 'breast', 'durationMin'),
    bottleMl: sumField(feeds, 'bottle', 'volumeMl'),
    pumpedMl: sumField(feeds, 'pump', 'volumeMl'),
  };
}

/** The side that a new breastfeed defaults to. */
export function getNextSide(lastSide: FeedSide = 'right'): FeedSide {
  return ({left: 'right', right: 'left', both: 'both'} as const)[lastSide];
}

export function describeLastFeed(
  {lastFeed, lastSide}: {lastFeed?: Feed; lastSide?: FeedSide},
  today: LocalDate,
  format: Formatter,
): {title: string; body?: string} {
  if (!lastFeed) {
    return {title: t('lactation.noFeedTitle'), body: t('lactation.noFeedBody')};
  }
  const {start} = lastFeed;
  const when =
    format.calendar.dateOf(start) === today
      ? format.time(start)
      : format.moment(start);
  return {
    title: t('lactation.lastFeed', {when}),
    body:
      lastSide &&
      t('lactation.lastSide', {side: t(`lactation.side.${lastSide}`)}),
  };
}

/** Milk is measured more finely than drinks are: fluid ounces keep one decimal. */
export function getMilkFigure(
  volumeMl: number | undefined,
  format: Formatter,
): Figure {
  return format.figure(
    'volume',
    volumeMl,
    format.units.volume === 'flOz' ? 1 : undefined,
  );
}
