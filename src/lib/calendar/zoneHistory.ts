import type {Instant, ZoneChange} from '../../models/time';
import {addDays, earlierOf} from './dates';
import {zoneNamed} from './zone';

/**
 * The history once the device is found in `zone`. The running day keeps its
 * start and ends at the new zone's midnight, so no earlier day moves.
 */
export function withZone(
  history: readonly ZoneChange[],
  zone: string,
  now: Instant,
): readonly ZoneChange[] {
  const current = history[history.length - 1]?.zone;
  if (current === zone) {
    return history;
  }
  const running = earlierOf(
    zoneNamed(current ?? zone).dateOf(now),
    zoneNamed(zone).dateOf(now),
  );
  const from = addDays(running, 1);
  return [
    ...history.filter((change, index) => index === 0 || change.from < from),
    {zone, from},
  ];
}
