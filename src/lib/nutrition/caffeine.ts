import {DAY_MS, HOUR_MS, type Instant} from '../../models/time';
import {sum} from '../stats';

export const DEFAULT_BEDTIME_MIN = 23 * 60;
const HALF_LIFE_MS = 5 * HOUR_MS;

/** The milligrams that remain at `bedtime` of the doses of the 24 hours before it. */
export function computeRemainingCaffeine(
  doses: readonly {start: Instant; value: number}[],
  bedtime: Instant,
): number {
  return sum(
    doses
      .filter(({start}) => start <= bedtime && start > bedtime - DAY_MS)
      .map(
        ({start, value}) => value * 0.5 ** ((bedtime - start) / HALF_LIFE_MS),
      ),
  );
}
