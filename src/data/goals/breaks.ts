import {sortBreaks} from '../../lib/goals/breaks';
import {breakSchema, type Break} from '../../models/break';
import type {Core} from '../core';
import type {Collection} from '../storage/collection';

export const BREAKS: Collection<Break> = {
  name: 'breaks',
  version: 1,
  schema: breakSchema,
  keyOf: ({id}) => id,
  marksDeletions: true,
};

/** Active and scheduled breaks first. */
export async function loadBreaks(core: Core): Promise<Break[]> {
  return sortBreaks(await core.records.list(BREAKS), core.today());
}

/** Stores `item` under `id`, or deletes that record if `item` is absent. */
export function replaceBreak(
  core: Core,
  id: string,
  item?: Omit<Break, 'id'>,
): Promise<void> {
  return item
    ? core.records.put(BREAKS, {...item, id})
    : core.records.remove(BREAKS, id);
}
