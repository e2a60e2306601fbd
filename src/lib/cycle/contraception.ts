import type {
  ContraceptionInterval,
  StageInterval,
} from '../../models/lifeStage';
import {filterByKind} from './lifeStage';

/** The running contraceptive that `interval` replaces, if `interval` is a running one that starts later. */
export function findReplacedContraception(
  interval: StageInterval,
  intervals: readonly StageInterval[],
): ContraceptionInterval | undefined {
  if (interval.kind !== 'contraception' || interval.end !== undefined) {
    return undefined;
  }
  return filterByKind(intervals, 'contraception').find(
    ({id, start, end}) =>
      id !== interval.id && end === undefined && start < interval.start,
  );
}
