import type {LocalDate} from '../../models/time';
import type {GoalPeriod} from './periods';

export interface Streak {
  current: number;
  best: number;
  /** The first day of the latest met period. */
  lastMetPeriod?: LocalDate;
}

/** `periods` are in date order. Paused, unknown and open ones neither break nor extend the streak. */
export function computeStreak(periods: readonly GoalPeriod[]): Streak {
  const streak: Streak = {current: 0, best: 0};
  for (const {status, range} of periods) {
    if (status === 'met') {
      streak.current++;
      streak.best = Math.max(streak.best, streak.current);
      streak.lastMetPeriod = range.from;
    } else if (status === 'missed' || status === 'inactive') {
      streak.current = 0;
    }
  }
  return streak;
}
