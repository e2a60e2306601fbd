import {BREAKS} from '../data/goals/breaks';
import {loadDayOverview, type DayOverview} from '../data/today/day';
import {loadOtherEntries} from '../data/today/otherEntries';
import {
  loadWeeklyComparison,
  type WeeklyComparison,
} from '../data/today/weeklyComparison';
import {includesDate} from '../lib/calendar/ranges';
import {getBreakRange} from '../lib/goals/breaks';
import type {Entry} from '../models/sample';
import type {LocalDate} from '../models/time';
import {useCoreQuery, type Load} from './useCoreQuery';

export function useDayOverview(date: LocalDate): Load<DayOverview> {
  return useCoreQuery(
    ['dayOverview', date],
    core => loadDayOverview(core, date),
    {
      keepsPrevious: true,
    },
  );
}

export function useOtherEntries(date: LocalDate): Load<Entry[]> {
  return useCoreQuery(['otherEntries', date], core =>
    loadOtherEntries(core, date),
  );
}

export function useWeeklyComparison(): Load<WeeklyComparison> {
  return useCoreQuery(['weeklyComparison'], loadWeeklyComparison);
}

export function useHasBreakOn(date: LocalDate): Load<boolean> {
  return useCoreQuery(['hasBreakOn', date], async ({records}) =>
    (await records.list(BREAKS)).some(entry =>
      includesDate(getBreakRange(entry), date),
    ),
  );
}
