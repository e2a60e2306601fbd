import type {DateRange, LocalDate} from '../../models/time';
import {daysBetween} from '../calendar/dates';
import {compareText, unique} from '../collections';

export interface BleedingEpisode extends DateRange {
  /** False if the episode is spotting alone. */
  hasFlow: boolean;
}

/** Joins consecutive dates of flow or spotting. Oldest first. */
export function groupBleedingEpisodes(
  flowDates: readonly LocalDate[],
  spottingDates: readonly LocalDate[],
): BleedingEpisode[] {
  const flowDateSet = new Set(flowDates);
  const episodes: BleedingEpisode[] = [];
  for (const date of unique([...flowDates, ...spottingDates]).sort(
    compareText,
  )) {
    const last = episodes.at(-1);
    if (last && daysBetween(last.to, date) === 1) {
      last.to = date;
      last.hasFlow ||= flowDateSet.has(date);
    } else {
      episodes.push({from: date, to: date, hasFlow: flowDateSet.has(date)});
    }
  }
  return episodes;
}
