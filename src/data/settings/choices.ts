import {z} from 'zod';
import {choicesSchema} from '../../models/preferences';
import {zoneChangeSchema} from '../../models/time';
import {singleRecord} from '../storage/collection';

export const CHOICES = singleRecord('choices', 1, choicesSchema);

export const ZONE_HISTORY = singleRecord(
  'zoneHistory',
  1,
  z.array(zoneChangeSchema).readonly(),
);
