import {tagsByDay} from '../data/tags/dayTags';
import {
  deleteTag,
  loadTagList,
  renameTag,
  saveTag,
  setDayTag,
  type DayTagChange,
  type TagRename,
  type TagUsage,
} from '../data/tags/tagList';
import type {DayMap} from '../models/days';
import type {DateRange} from '../models/time';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useTagsByDay(range: DateRange): Load<DayMap<string[]>> {
  return useCoreQuery(['tagsByDay', range], core => tagsByDay(core, range));
}

export function useTagList(): Load<TagUsage[]> {
  return useCoreQuery(['tagList'], loadTagList);
}

export function useSetDayTag(): Action<DayTagChange> {
  return useCoreAction(setDayTag);
}

export function useSaveTag(): Action<TagUsage> {
  return useCoreAction(saveTag);
}

export function useRenameTag(): Action<TagRename> {
  return useCoreAction(renameTag);
}

export function useDeleteTag(): Action<string> {
  return useCoreAction(deleteTag);
}
