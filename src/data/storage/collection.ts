import type {ZodType} from 'zod';
import type {Instant} from '../../models/time';

/** A kind of record that the user owns. Each area declares its own. */
export interface Collection<Value> {
  name: string;
  /** Raise it when `schema` stops taking what was stored, and give `upgrade`. */
  version: number;
  schema: ZodType<Value>;
  /** The natural key, so that saving the same thing twice makes one record. */
  keyOf(value: Value): string;
  /** Keeps a mark for each deleted record, so that the deletion can reach other phones. */
  marksDeletions?: boolean;
  upgrade?(stored: unknown, fromVersion: number): Value;
}

/** A deleted record keeps its key and time and has no value. */
export interface StoredRecord<Value> {
  key: string;
  version: number;
  changedAt: Instant;
  value?: Value;
  /** The server holds exactly this state. A local edit clears it. */
  isSynced?: boolean;
}

export const ONLY_KEY = 'only';

/** A collection of one record, such as a set of settings. */
export function singleRecord<Value>(
  name: string,
  version: number,
  schema: ZodType<Value>,
): Collection<Value> {
  return {name, version, schema, keyOf: () => ONLY_KEY};
}
