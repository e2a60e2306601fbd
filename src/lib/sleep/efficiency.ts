import type {SleepEpisode} from '../../models/sleep';
import {totalMinutes} from '../calendar/spans';

/**
 * Time asleep as a percentage of time in bed, or else of the episode's span.
 * Returns `undefined` if neither time in bed nor time awake was recorded.
 */
export function computeSleepEfficiency(
  episode: SleepEpisode,
): number | undefined {
  const {asleepMin, inBedMin, stageMin} = episode;
  if (inBedMin === undefined && stageMin.awake === undefined) {
    return undefined;
  }
  return (100 * asleepMin) / (inBedMin ?? totalMinutes([episode]));
}
