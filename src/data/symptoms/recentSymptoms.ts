import {daysEnding} from '../../lib/calendar/ranges';
import {groupBy} from '../../lib/collections';
import type {Core} from '../core';
import {loadSymptomDays, type DaySymptom} from './symptoms';

const RECENT_DAY_COUNT = 30;
const MAX_RECENT_COUNT = 6;

/** The latest day of each recently logged symptom, newest first. */
export async function loadRecentSymptoms(core: Core): Promise<DaySymptom[]> {
  const days = await loadSymptomDays(
    core,
    daysEnding(core.today(), RECENT_DAY_COUNT),
  );
  const newestFirst = [...days.values()].reverse().flat();
  return [...groupBy(newestFirst, ({symptom}) => symptom).values()]
    .map(([latest]) => latest)
    .slice(0, MAX_RECENT_COUNT);
}
