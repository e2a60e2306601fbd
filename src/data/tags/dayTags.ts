import {includesDate} from '../../lib/calendar/ranges';
import {groupBy, mapValues, unique} from '../../lib/collections';
import {tagKey} from '../../lib/tags/tags';
import {dayTagSchema, PRESET_TAGS, type DayTag} from '../../models/dayTag';
import type {DayMap} from '../../models/days';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import type {Collection} from '../storage/collection';

export const DAY_TAGS: Collection<DayTag> = {
  name: 'dayTags',
  version: 1,
  schema: dayTagSchema,
  keyOf: ({date, tag}) => `${date}/${tag}`,
  marksDeletions: true,
};

/** Each tagged day's tags. A tag that two phones spelt differently comes in one spelling. */
export async function tagsByDay(
  core: Core,
  range: DateRange,
): Promise<DayMap<string[]>> {
  const all = await core.records.list(DAY_TAGS);
  const spellings = groupBy<string, string>(
    [...PRESET_TAGS, ...all.map(({tag}) => tag)],
    tagKey,
  );
  const inRange = all.filter(({date}) => includesDate(range, date));
  return mapValues(
    groupBy(inRange, ({date}) => date),
    day => unique(day.map(({tag}) => spellings.get(tagKey(tag))?.[0] ?? tag)),
  );
}
