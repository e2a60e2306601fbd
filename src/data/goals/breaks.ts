import {breakSchema, type Break} from '../../models/break';
import type {Collection} from '../storage/collection';

export const BREAKS: Collection<Break> = {
  name: 'breaks',
  version: 1,
  schema: breakSchema,
  keyOf: ({id}) => id,
  marksDeletions: true,
};
