import {nameOfCode, SLEEP_STATE} from '../../models/categories';
import type {Sample} from '../../models/sample';
import type {
  DetailedEpisode,
  SleepSegment,
  SleepStage,
} from '../../models/sleep';
import {MINUTE_MS, type TimeSpan} from '../../models/time';
import {
  clusterSpans,
  joinSpans,
  layerSpans,
  overlapMs,
  totalMinutes,
  type Cluster,
} from '../calendar/spans';
import {compareText, groupBy, isDefined} from '../collections';

const LONGEST_GAP_MS = 90 * MINUTE_MS;
const {inBed, awake, unspecified} = SLEEP_STATE;

const isAsleep = ({value}: Sample): boolean =>
  value !== inBed && value !== awake;

/** Sources with stages first, then by the most sleep, then by name. */
function rankSources(asleep: readonly Sample[]): string[] {
  return [...groupBy(asleep, sample => sample.source)]
    .map(([source, samples]) => ({
      source,
      staged: Number(samples.some(({value}) => value !== unspecified)),
      minutes: totalMinutes(joinSpans(samples)),
    }))
    .sort(
      (a, b) =>
        b.staged - a.staged ||
        b.minutes - a.minutes ||
        compareText(a.source, b.source),
    )
    .map(({source}) => source);
}

function toSegment({start, end, value}: Sample): SleepSegment {
  return {
    start,
    end,
    stage: (nameOfCode(SLEEP_STATE, value) ?? 'unspecified') as SleepStage,
  };
}

function mergeEpisode(
  cluster: Cluster<Sample>,
  wakings: readonly Sample[],
  stays: readonly TimeSpan[],
): DetailedEpisode | undefined {
  const sources = rankSources(cluster.items);
  const rankOf = ({source}: Sample): number =>
    sources.includes(source) ? sources.indexOf(source) : sources.length;
  // Some sources lay one plain "asleep" sample under their own stages.
  const ranked = [
    ...cluster.items,
    ...wakings.filter(waking => overlapMs(waking, cluster) > 0),
  ].sort(
    (a, b) =>
      rankOf(a) - rankOf(b) ||
      Number(a.value === unspecified) - Number(b.value === unspecified) ||
      a.start - b.start,
  );
  const layered = layerSpans(ranked.map(toSegment));
  const asleep = layered.filter(({stage}) => stage !== 'awake');
  if (asleep.length === 0) {
    return undefined;
  }
  const span = {start: asleep[0].start, end: asleep[asleep.length - 1].end};
  const segments = layered.filter(segment => overlapMs(segment, span) > 0);
  const ownStays = stays.filter(stay => overlapMs(stay, span) > 0);
  return {
    ...span,
    asleepMin: totalMinutes(asleep),
    stageMin: Object.fromEntries(
      [...groupBy(segments, ({stage}) => stage)].map(([stage, parts]) => [
        stage,
        totalMinutes(parts),
      ]),
    ),
    inBedMin:
      ownStays.length > 0
        ? totalMinutes(joinSpans([span, ...ownStays]))
        : undefined,
    segments,
    sources,
  };
}

function timeInBed(samples: readonly Sample[]): TimeSpan[] {
  return joinSpans(
    samples.filter(({value, start, end}) => value === inBed && end > start),
  );
}

/** Merges every source's sleep samples, so that each moment counts once. */
export function sleepEpisodes(samples: readonly Sample[]): DetailedEpisode[] {
  const wakings = samples.filter(({value}) => value === awake);
  const stays = timeInBed(samples);
  return clusterSpans(samples.filter(isAsleep), LONGEST_GAP_MS)
    .map(cluster => mergeEpisode(cluster, wakings, stays))
    .filter(isDefined);
}

/** Each night's time in bed, with the stretches that make it up. */
export function staysInBed(samples: readonly Sample[]): Cluster<TimeSpan>[] {
  return clusterSpans(timeInBed(samples), LONGEST_GAP_MS);
}
