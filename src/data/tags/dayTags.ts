import {dayTagSchema, type DayTag} from '../../models/dayTag';
import type {Collection} from '../storage/collection';

export const DAY_TAGS: Collection<DayTag> = {
  name: 'dayTags',
  version: 1,
  schema: dayTagSchema,
  keyOf: ({date, tag}) => `${date}/${tag}`,
  marksDeletions: true,
};
