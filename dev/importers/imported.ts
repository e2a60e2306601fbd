import {sum} from '../../src/lib/stats';
import type {Instant} from '../../src/models/time';
import type {HealthSource} from '../store/source';

export type Tally = Map<string, number>;

export interface Imported {
  source: HealthSource;
  lastSampleAt: Instant;
  loaded: {samples: number; workouts: number; routes: number};
  /** Rows that the file holds more than once, which were loaded once. */
  repeats: number;
  /** Rows that could not be read, by cause. */
  skipped: Tally;
  /** Rows that the app has no use for, by type. */
  unused: Tally;
}

/** Why a file cannot be read, in words that follow its name. */
export class FileFault extends Error {}

/** Why a row cannot be read, in words that follow "3 with". */
export class RowFault extends Error {}

export function addTo(tally: Tally, key: string): void {
  const count = tally.get(key);
  // A parser's strings are slices, each of which keeps a part of the file in memory.
  tally.set(count ? key : structuredClone(key), (count ?? 0) + 1);
}

export function totalOf(tally: Tally): number {
  return sum([...tally.values()]);
}

/** What `read` gives or, with its fault counted, nothing. */
export function unlessFaulty<Value>(
  skipped: Tally,
  read: () => Value,
): Value | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof RowFault)) {
      throw error;
    }
    addTo(skipped, error.message);
    return undefined;
  }
}

/** One line, or nothing if every row was read. */
export function describeSkipped({
  skipped,
}: Pick<Imported, 'skipped'>): string | undefined {
  const total = totalOf(skipped);
  const causes = [...skipped].map(([cause, count]) => `${count} with ${cause}`);
  return total === 0
    ? undefined
    : `Skipped ${total} ${total === 1 ? 'row' : 'rows'} that could not be read: ${causes.join(', ')}.`;
}
