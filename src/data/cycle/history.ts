import type {DayReducer} from '../../lib/health/dayReducer';
import type {DaySeries} from '../../models/days';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';

/** The cached days from `from` to today. Without `from` it reads all, so the metric must be sparse. */
export async function loadHistory<T>(
  core: Core,
  reducer: DayReducer<T>,
  from?: LocalDate,
): Promise<DaySeries<T>> {
  const today = core.today();
  return core.health.reduce(reducer, {
    from: from ?? (await core.health.firstDate([reducer.metric])) ?? today,
    to: today,
  });
}
