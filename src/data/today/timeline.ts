import {daysEnding, oneDay} from '../../lib/calendar/ranges';
import {byStart, touchesSpan} from '../../lib/calendar/spans';
import {sum} from '../../lib/stats';
import {
  createSampleReducer,
  SLEEP_ITEMS,
  type BucketMetric,
  type ItemReducer,
} from '../../lib/today/timelineItems';
import type {MetricId} from '../../models/catalogue';
import type {ReadState} from '../../models/days';
import type {DateRange, LocalDate} from '../../models/time';
import {
  BAND_IDS,
  BANDS,
  type BandId,
  type Timeline,
  type TimelineBand,
  type TimelineItem,
} from '../../models/timeline';
import type {Core} from '../core';
import {loadOwnSamples} from '../log/ownEntries';
import {loadBucketItems} from './buckets';

type BandContent = Omit<TimelineBand, 'id'>;

/** Combines the states of a band's two reads. A fault in either applies to the band. */
function mergeStates(
  {access, readableFrom, fault, cachedAt}: ReadState,
  itemState: Partial<ReadState> = {},
): ReadState {
  return {
    access,
    readableFrom,
    fault: itemState.fault ?? fault,
    cachedAt: itemState.cachedAt ?? cachedAt,
  };
}

async function loadOwnItems(
  core: Core,
  metric: MetricId,
  range: DateRange,
): Promise<Extract<TimelineItem, {type: 'sample'}>[]> {
  const {samples} = await loadOwnSamples(core, metric, range);
  return samples.map(sample => ({type: 'sample', ...sample}));
}

async function loadReducedBand(
  {health}: Core,
  reducer: ItemReducer,
  date: LocalDate,
): Promise<BandContent> {
  const [summaries, items] = await Promise.all([
    health.days(reducer.metric, oneDay(date)),
    health.reduce(reducer, oneDay(date)),
  ]);
  return {
    items: items.days.get(date) ?? [],
    summary: summaries.days.get(date),
    state: mergeStates(summaries, items),
  };
}

async function loadSleepBand(
  core: Core,
  date: LocalDate,
): Promise<BandContent> {
  const band = await loadReducedBand(core, SLEEP_ITEMS, date);
  if (band.summary) {
    return band;
  }
  const {days} = await core.health.days('timeInBed', oneDay(date));
  return {...band, inBedMin: days.get(date)?.value};
}

async function loadBucketBand(
  core: Core,
  metric: BucketMetric,
  date: LocalDate,
): Promise<BandContent> {
  const series = await core.health.days(metric, oneDay(date));
  const {items, ...itemState} = await loadBucketItems(
    core,
    metric,
    date,
    series,
  );
  return {
    items,
    summary: series.days.get(date),
    state: mergeStates(series, itemState),
  };
}

/** During a store fault the cached items lack later journal changes, so own entries are read separately. */
async function loadSampleBand(
  core: Core,
  metric: MetricId,
  date: LocalDate,
): Promise<BandContent> {
  const band = await loadReducedBand(core, createSampleReducer(metric), date);
  if (!band.state.fault) {
    return band;
  }
  const otherItems = band.items.filter(
    item => item.type === 'sample' && item.entryId === undefined,
  );
  const ownItems = await loadOwnItems(core, metric, oneDay(date));
  return {...band, items: [...otherItems, ...ownItems].sort(byStart)};
}

/** Workouts and manually logged exercise. One that crosses midnight is drawn on both days, and counted on the first. */
async function loadWorkoutBand(
  core: Core,
  date: LocalDate,
): Promise<BandContent> {
  const span = core.calendar.spanOf(oneDay(date));
  const range = daysEnding(date, 2);
  const [read, loggedItems] = await Promise.all([
    core.health.workouts(range),
    loadOwnItems(core, 'exercise', range),
  ]);
  const workoutItems = read.workouts.map(workout => ({
    type: 'workout' as const,
    ...workout,
  }));
  const items = [...workoutItems, ...loggedItems]
    .filter(item => touchesSpan(item, span))
    .sort(byStart);
  const durationsMin = items
    .filter(({start}) => start >= span.start)
    .map(item => (item.type === 'workout' ? item.activeS / 60 : item.value));
  return {
    items,
    summary: durationsMin.length > 0 ? {value: sum(durationsMin)} : undefined,
    state: mergeStates(read),
  };
}

function loadBand(
  core: Core,
  id: BandId,
  date: LocalDate,
): Promise<BandContent> {
  switch (id) {
    case 'sleep':
      return loadSleepBand(core, date);
    case 'activity':
    case 'heart':
      return loadBucketBand(core, BANDS[id].kind, date);
    case 'workouts':
      return loadWorkoutBand(core, date);
    default:
      return loadSampleBand(core, BANDS[id].kind, date);
  }
}

export async function loadTimeline(
  core: Core,
  date: LocalDate,
): Promise<Timeline> {
  const bands = await Promise.all(
    BAND_IDS.map(async id => ({id, ...(await loadBand(core, id, date))})),
  );
  return {date, ...core.calendar.spanOf(oneDay(date)), now: core.now(), bands};
}
