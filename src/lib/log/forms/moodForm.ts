import type {MoodCheckIn} from '../../../models/mood';
import {createMoodReading, decodeMood} from '../../mood/mood';
import {getInitialTime, type FormDefinition, type TimedDraft} from './form';

export type MoodDraft = TimedDraft & MoodCheckIn;

const NEUTRAL_CHECK_IN: MoodCheckIn = {
  kind: 'moment',
  valence: 0,
  labels: [],
  associations: [],
};

export const MOOD_FORM: FormDefinition<MoodDraft> = {
  createDraft: context => ({
    time: getInitialTime(context),
    ...(context.original
      ? decodeMood(context.original.readings[0])
      : NEUTRAL_CHECK_IN),
  }),
  parseDraft: draft => ({
    ok: true,
    readings: [createMoodReading(draft, draft.time)],
  }),
};
