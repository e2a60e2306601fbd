import type {Entry} from '../../../models/sample';
import {getEntryTime} from '../entries';
import type {FormDefinition, TimedDraft} from './form';

/** Moves all readings of `entry` to another time and keeps their values. */
export function defineTimeForm(entry: Entry): FormDefinition<TimedDraft> {
  return {
    createDraft: () => ({time: getEntryTime(entry)}),
    parseDraft({time}) {
      const offsetMs = time - getEntryTime(entry);
      return {
        ok: true,
        readings: entry.readings.map(reading => ({
          ...reading,
          start: reading.start + offsetMs,
          end: reading.end + offsetMs,
        })),
      };
    },
  };
}
