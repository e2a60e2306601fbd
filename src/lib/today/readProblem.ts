import type {ReadState} from '../../models/days';
import {BANDS, type Timeline} from '../../models/timeline';
import {maxBy} from '../collections';
import {isAskedApart} from '../health/accessRequest';

/**
 * The one problem to report for the whole timeline: a store fault with the age
 * of the oldest cached band, else access not yet requested, else hidden history.
 */
export function findSharedReadProblem({
  bands,
}: Timeline): ReadState | undefined {
  const faults = bands
    .map(({state}) => state)
    .filter(({fault}) => fault !== undefined);
  const limited = bands.find(
    ({id, state}) =>
      state.readableFrom !== undefined ||
      (state.access === 'notAsked' && !isAskedApart(BANDS[id].kind)),
  );
  return (
    maxBy(faults, ({cachedAt = Number.MAX_VALUE}) => -cachedAt) ??
    limited?.state
  );
}
