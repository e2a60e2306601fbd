import {oneDay, widen} from '../../lib/calendar/ranges';
import {sleepEpisodes} from '../../lib/sleep/episodes';
import type {DetailedEpisode, SleepEpisode} from '../../models/sleep';
import type {Core} from '../core';

const CACHE_NAMESPACE = 'reports/lastNight1';
const CACHE_KEY = 'latest';

/** Current while `signature` equals that of the day cache's episode. */
interface CachedEpisode {
  signature: string;
  episode: DetailedEpisode;
}

/** `night` with its segments, which the day cache does not hold. Only the latest night is cached. */
export async function loadDetailedNight(
  {cache, health, calendar}: Core,
  night: SleepEpisode,
): Promise<DetailedEpisode | undefined> {
  const signature = JSON.stringify(night);
  const [cached] = await cache.read<CachedEpisode>(CACHE_NAMESPACE, [
    CACHE_KEY,
  ]);
  if (cached?.signature === signature) {
    return cached.episode;
  }
  const {samples, fault} = await health.samples(
    'sleep',
    calendar.spanOf(widen(oneDay(calendar.dateOf(night.end)), 1)),
  );
  const episode = fault
    ? undefined
    : sleepEpisodes(samples).find(({end}) => end === night.end);
  if (episode && episode.end >= (cached?.episode.start ?? -Infinity)) {
    await cache.write([
      {folder: CACHE_NAMESPACE, name: CACHE_KEY, value: {signature, episode}},
    ]);
  }
  return episode;
}
