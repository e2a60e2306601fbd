import {textOf} from '../../../i18n';
import {SLEEP_STATE} from '../../../models/categories';
import type {ValueRange} from '../../../models/measure';
import type {TimeSpan} from '../../../models/time';
import type {Calendar} from '../../calendar/calendar';
import {addDays} from '../../calendar/dates';
import {totalMinutes} from '../../calendar/spans';
import type {FormDefinition, TimedDraft} from './form';

const t = textOf('log');
const DEFAULT_ASLEEP_MINUTE = 23 * 60;
const DEFAULT_WAKE_MINUTE = 7 * 60;
const DURATION_RANGE_MIN: ValueRange = {min: 5, max: 18 * 60};

/** `time` is the moment of waking. */
export interface SleepDraft extends TimedDraft {
  /** The clock time of falling asleep, in minutes after midnight. */
  asleepMinute: number;
}

/** Sleep starts at the last occurrence of `asleepMinute` before waking. */
export function getSleepSpan(
  {asleepMinute, time}: SleepDraft,
  calendar: Calendar,
): TimeSpan {
  const wakeDate = calendar.dateOf(time);
  const sameDayStart = calendar.instantAt(wakeDate, asleepMinute);
  return {
    start:
      sameDayStart <= time
        ? sameDayStart
        : calendar.instantAt(addDays(wakeDate, -1), asleepMinute),
    end: time,
  };
}

/** Gives `draft` the clock times of `night`, and keeps its date of waking. */
export function copyClockTimes(
  night: TimeSpan,
  draft: SleepDraft,
  calendar: Calendar,
): SleepDraft {
  return {
    asleepMinute: calendar.clockMinuteOf(night.start),
    time: calendar.instantAt(
      calendar.dateOf(draft.time),
      calendar.clockMinuteOf(night.end),
    ),
  };
}

export const SLEEP_FORM: FormDefinition<SleepDraft> = {
  createDraft({original, date, now, format: {calendar}}) {
    const reading = original?.readings[0];
    if (reading) {
      return {
        asleepMinute: calendar.clockMinuteOf(reading.start),
        time: reading.end,
      };
    }
    const defaultWakeTime = calendar.instantAt(
      date ?? calendar.dateOf(now),
      DEFAULT_WAKE_MINUTE,
    );
    return {
      asleepMinute: DEFAULT_ASLEEP_MINUTE,
      time: Math.min(now, defaultWakeTime),
    };
  },
  parseDraft(draft, {format}) {
    const span = getSleepSpan(draft, format.calendar);
    const durationMin = totalMinutes([span]);
    const {min, max} = DURATION_RANGE_MIN;
    if (durationMin < min || durationMin > max) {
      const error = t('error.sleepLength', {
        min: format.amount('duration', min),
        max: format.amount('duration', max),
      });
      return {ok: false, errors: {asleepMinute: error}};
    }
    return {
      ok: true,
      readings: [{metric: 'sleep', value: SLEEP_STATE.unspecified, ...span}],
    };
  },
};
