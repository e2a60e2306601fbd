import type {DayReducer} from '../../lib/health/dayReducer';
import type {DaySeries} from '../../models/days';
import type {Core} from '../core';

/** Every cached day of the reducer's metric up to today. Only for sparse metrics. */
export async function loadFullHistory<T>(
  core: Core,
  reducer: DayReducer<T>,
): Promise<DaySeries<T>> {
  const today = core.today();
  const from = (await core.health.firstDate([reducer.metric])) ?? today;
  return core.health.reduce(reducer, {from, to: today});
}
