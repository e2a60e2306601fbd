import {
  DAY_MS,
  MINUTE_MS,
  type Instant,
  type LocalDate,
} from '../../models/time';
import {memoize} from '../memoize';
import {dateOfDayNumber} from './dates';

/** No zone changes its clock twice within this time. */
const BLOCK_MS = 14 * DAY_MS;

export interface Zone {
  offsetMs(instant: Instant): number;
  dateOf(instant: Instant): LocalDate;
  /**
   * When the zone's clocks show `wallMs`, read as UTC. A time that happens twice
   * is the first; one that is skipped moves forward with the clocks.
   */
  instantOf(wallMs: number): Instant;
}

// dayjs's timezone plugin and `formatToParts` both misread Hermes's output; digits are safe.
function offsetReader(timeZone: string): (instant: Instant) => number {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return instant => {
    const [month, day, year, hour, minute] = clock
      .format(instant)
      .split(/\D+/)
      .map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  };
}

/** An IANA zone. Intl is slow, so it is asked only where the clocks change. */
export const zoneNamed = memoize((name: string): Zone => {
  const readOffset = offsetReader(name);
  const offsetAtBlock = memoize((block: number) =>
    readOffset(block * BLOCK_MS),
  );
  const changeInBlock = memoize((block: number): Instant => {
    let before = block * BLOCK_MS;
    let after = before + BLOCK_MS;
    while (after - before > MINUTE_MS) {
      const middle =
        before + Math.floor((after - before) / 2 / MINUTE_MS) * MINUTE_MS;
      if (readOffset(middle) === offsetAtBlock(block)) {
        before = middle;
      } else {
        after = middle;
      }
    }
    return after;
  });

  function offsetMs(instant: Instant): number {
    const block = Math.floor(instant / BLOCK_MS);
    const first = offsetAtBlock(block);
    const last = offsetAtBlock(block + 1);
    return first === last || instant < changeInBlock(block) ? first : last;
  }

  return {
    offsetMs,
    dateOf: instant =>
      dateOfDayNumber(Math.floor((instant + offsetMs(instant)) / DAY_MS)),
    instantOf(wallMs) {
      const before = offsetMs(wallMs - DAY_MS);
      const after = offsetMs(wallMs + DAY_MS);
      const onlyAfter =
        offsetMs(wallMs - before) !== before &&
        offsetMs(wallMs - after) === after;
      return wallMs - (onlyAfter ? after : before);
    },
  };
});
