import type {Sample} from '../../models/sample';
import type {DetailedEpisode, SleepDay, SleepEpisode} from '../../models/sleep';
import type {LocalDate, TimeSpan} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {joinSpans, totalMinutes, type Cluster} from '../calendar/spans';
import {groupBy, maxBy, sortedByKey, unique} from '../collections';
import type {DayReducer} from '../health/dayReducer';
import {sleepEpisodes, staysInBed} from './episodes';

export const SHORTEST_MAIN_SLEEP_MIN = 180;

function withoutSegments({
  start,
  end,
  asleepMin,
  stageMin,
  inBedMin,
}: DetailedEpisode): SleepEpisode {
  return {start, end, asleepMin, stageMin, inBedMin};
}

function sleepDay(
  detailed: readonly DetailedEpisode[],
  stays: readonly Cluster<TimeSpan>[],
): SleepDay {
  const episodes = detailed.map(withoutSegments);
  const main = maxBy(
    episodes.filter(({asleepMin}) => asleepMin >= SHORTEST_MAIN_SLEEP_MIN),
    ({asleepMin}) => asleepMin,
  );
  const asleep = joinSpans(
    detailed.flatMap(({segments}) =>
      segments.filter(({stage}) => stage !== 'awake'),
    ),
  );
  const bed = maxBy(stays, ({items}) => totalMinutes(items));
  return {
    asleepMin: asleep.length > 0 ? totalMinutes(asleep) : undefined,
    inBedMin: bed && totalMinutes(stays.flatMap(({items}) => items)),
    main,
    naps: episodes.filter(episode => episode !== main),
    bed: bed && {start: bed.start, end: bed.end},
    asleep,
  };
}

function reduce(
  samples: readonly Sample[],
  calendar: Calendar,
): Map<LocalDate, SleepDay> {
  const wakingDay = ({end}: TimeSpan): LocalDate => calendar.dateOf(end);
  const episodes = groupBy(sleepEpisodes(samples), wakingDay);
  const stays = groupBy(staysInBed(samples), wakingDay);
  return sortedByKey(
    unique([...episodes.keys(), ...stays.keys()]).map(
      date =>
        [
          date,
          sleepDay(episodes.get(date) ?? [], stays.get(date) ?? []),
        ] as const,
    ),
  );
}

/** Sleep belongs to the day of waking. */
export const SLEEP_DAYS: DayReducer<SleepDay> = {
  name: 'nights',
  metric: 'sleep',
  reachDays: 1,
  reduce,
};
