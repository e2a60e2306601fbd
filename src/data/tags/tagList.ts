import {z} from 'zod';
import {compareText, groupBy} from '../../lib/collections';
import {isPreset, tagKey} from '../../lib/tags/tags';
import {PRESET_TAGS, tagSchema, type DayTag} from '../../models/dayTag';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import type {Collection} from '../storage/collection';
import {deleting, saving, type RecordChange} from '../storage/records';
import {DAY_TAGS} from './dayTags';

/** Keeps a custom tag in the list while no day carries it. */
export const CUSTOM_TAGS: Collection<{tag: string}> = {
  name: 'customTags',
  version: 1,
  schema: z.object({tag: tagSchema}),
  keyOf: ({tag}) => tagKey(tag),
};

export interface TagUsage {
  tag: string;
  /** The days that carry the tag, in ascending order. */
  dates: LocalDate[];
}

export interface DayTagChange extends DayTag {
  isTagged: boolean;
}

export interface TagRename {
  tag: string;
  newTag: string;
}

/** The presets in their fixed order, then the custom tags alphabetically. */
export async function loadTagList({records}: Core): Promise<TagUsage[]> {
  const [dayTags, customTags] = await Promise.all([
    records.list(DAY_TAGS),
    records.list(CUSTOM_TAGS),
  ]);
  const dayTagsByKey = groupBy(dayTags, ({tag}) => tagKey(tag));
  const spellings = groupBy<string, string>(
    [...PRESET_TAGS, ...[...dayTags, ...customTags].map(({tag}) => tag)],
    tagKey,
  );
  const usages = [...spellings].map(([key, [tag]]) => ({
    tag,
    dates: [...new Set(dayTagsByKey.get(key)?.map(({date}) => date))],
  }));
  const customUsages = usages
    .slice(PRESET_TAGS.length)
    .sort((a, b) => compareText(tagKey(a.tag), tagKey(b.tag)));
  return [...usages.slice(0, PRESET_TAGS.length), ...customUsages];
}

function createSaveChanges({tag, dates}: TagUsage): RecordChange[] {
  const dayChanges = dates.map(date => saving(DAY_TAGS, {date, tag}));
  return isPreset(tag)
    ? dayChanges
    : [saving(CUSTOM_TAGS, {tag}), ...dayChanges];
}

function createDeleteChanges(dayTags: readonly DayTag[]): RecordChange[] {
  return dayTags.map(dayTag => deleting(DAY_TAGS, DAY_TAGS.keyOf(dayTag)));
}

/** Includes the records that another phone saved with a different spelling of `tag`. */
async function findDayTags(core: Core, tag: string): Promise<DayTag[]> {
  const dayTags = await core.records.list(DAY_TAGS);
  return dayTags.filter(dayTag => tagKey(dayTag.tag) === tagKey(tag));
}

/** Adds the tag to the list and to each of `usage.dates`. */
export function saveTag(core: Core, usage: TagUsage): Promise<void> {
  return core.records.apply(createSaveChanges(usage));
}

export async function setDayTag(
  core: Core,
  {date, tag, isTagged}: DayTagChange,
): Promise<void> {
  if (isTagged) {
    return saveTag(core, {tag, dates: [date]});
  }
  const dayTags = await findDayTags(core, tag);
  return core.records.apply(
    createDeleteChanges(dayTags.filter(dayTag => dayTag.date === date)),
  );
}

/** Removes a custom tag from the list and from every day. */
export async function deleteTag(core: Core, tag: string): Promise<void> {
  await core.records.apply([
    deleting(CUSTOM_TAGS, tagKey(tag)),
    ...createDeleteChanges(await findDayTags(core, tag)),
  ]);
}

/** Renames a custom tag in the list and on every day, in one transaction. */
export async function renameTag(
  core: Core,
  {tag, newTag}: TagRename,
): Promise<void> {
  const dayTags = await findDayTags(core, tag);
  await core.records.apply([
    deleting(CUSTOM_TAGS, tagKey(tag)),
    ...createDeleteChanges(dayTags),
    ...createSaveChanges({tag: newTag, dates: dayTags.map(({date}) => date)}),
  ]);
}
