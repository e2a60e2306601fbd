import {MINUTE_MS, SECOND_MS, type Instant} from '../../../models/time';

export const ROWS_PER_CHUNK = 2000;

/** Part of a file. Writers yield chunks, so that the caller can report progress and cancel. */
export interface TextChunk {
  text: string;
  /** The fraction of the file written so far. */
  progress: number;
}

/** Formats ISO 8601 UTC times. `toISOString` is slow, so it runs once per minute of input. */
export function createTimestampFormatter(): (time: Instant) => string {
  let minuteStart = NaN;
  let prefix = '';
  return time => {
    const rounded = Math.round(time);
    if (!(rounded >= minuteStart && rounded < minuteStart + MINUTE_MS)) {
      minuteStart = Math.floor(rounded / MINUTE_MS) * MINUTE_MS;
      prefix = new Date(minuteStart).toISOString().slice(0, -'00.000Z'.length);
    }
    const seconds = (rounded - minuteStart) / SECOND_MS;
    const digits = seconds % 1 === 0 ? seconds : seconds.toFixed(3);
    return `${prefix}${seconds < 10 ? '0' : ''}${digits}Z`;
  };
}

/** Seven decimals resolve a centimetre. GPX excludes longitude 180, so it is written as -180. */
export function formatDegrees(degrees: number): string {
  const text = degrees.toFixed(7);
  return text === '180.0000000' ? `-${text}` : text;
}

/** At most two decimals, with a decimal point in every locale. A missing value is empty. */
export function formatDecimal(value: number | undefined): string {
  return value === undefined ? '' : `${Math.round(value * 100) / 100}`;
}
