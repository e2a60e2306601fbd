import {memoize} from '../../src/lib/memoize';
import {MINUTE_MS, SECOND_MS, type Instant} from '../../src/models/time';
import {RowFault} from './imported';

const NUMBER = /^\s*[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?\s*$/i;
const DATE_TIME =
  /^\s*(\d{4}-\d\d-\d\d)[T ]([01]\d|2[0-3]):([0-5]\d):([0-5]\d(?:\.\d+)?) ?(Z|[-+][01]\d(?::?[0-5]\d)?)?\s*$/;

/** A date outside these years is a placeholder, and would set the clock of an import. */
const MIN_INSTANT = Date.UTC(1900, 0);
const MAX_INSTANT = Date.UTC(2100, 0);

/** NaN for a day that no calendar has, which `Date` would roll over. */
export const utcMidnight = memoize((date: string): Instant => {
  const midnight = new Date(`${date}T00:00:00Z`);
  return midnight.getUTCDate() === Number(date.slice(8))
    ? midnight.getTime()
    : NaN;
});

const offsetMs = memoize((offset: string): number => {
  const digits = offset.slice(1).replace(':', '');
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return (offset[0] === '-' ? -minutes : minutes) * MINUTE_MS;
});

export function readNumber(text = ''): number {
  const value = Number(text);
  if (!NUMBER.test(text) || !Number.isFinite(value)) {
    throw new RowFault('a value that is not a number');
  }
  return value;
}

/** `2020-02-24 09:44:00 -0800`, or the same in ISO 8601. */
export function parseInstant(text = '', assumedOffset?: string): Instant {
  const [, date, hours, minutes, seconds, offset = assumedOffset] =
    DATE_TIME.exec(text) ?? [];
  if (!date || !offset || Number.isNaN(utcMidnight(date))) {
    throw new RowFault('an unreadable date');
  }
  return (
    utcMidnight(date) +
    (Number(hours) * 60 + Number(minutes)) * MINUTE_MS +
    Math.round(Number(seconds) * SECOND_MS) -
    offsetMs(offset)
  );
}

/** `parseInstant`, limited to the years in which a sample can have been recorded. */
export function readInstant(text?: string, assumedOffset?: string): Instant {
  const instant = parseInstant(text, assumedOffset);
  if (instant < MIN_INSTANT || instant >= MAX_INSTANT) {
    throw new RowFault('an impossible date');
  }
  return instant;
}
