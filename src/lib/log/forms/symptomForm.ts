import {textOf} from '../../../i18n';
import type {SymptomId} from '../../../models/catalogue/symptoms';
import {MINUTE_MS, type Instant} from '../../../models/time';
import {totalMinutes} from '../../calendar/spans';
import type {Formatter} from '../../format/formatter';
import {amountAsTyped, parseAmount, type Parsed} from '../../input/parseAmount';
import {
  createSymptomReading,
  SYMPTOM_DURATION_MIN,
} from '../../symptoms/symptoms';
import {
  getError,
  getInitialTime,
  type FormDefinition,
  type TimedDraft,
} from './form';

const t = textOf('log');

export const MAX_NOTE_LENGTH = 1000;

export interface SymptomDraft extends TimedDraft {
  /** A code of `INTENSITY`; unset until the user chooses one. */
  intensity: number | undefined;
  /** Empty means an instant. */
  duration: string;
  note: string;
  /** Until the user chooses a start, a new symptom is taken to end at this instant. */
  assumedEnd?: Instant;
}

function parseDuration(text: string, format: Formatter): Parsed<number> {
  return parseAmount(
    text.trim() || '0',
    'duration',
    SYMPTOM_DURATION_MIN,
    format,
  );
}

/** Moves the start back from `draft.assumedEnd`, so that a duration does not extend into the future. */
export function changeDuration(
  {assumedEnd}: SymptomDraft,
  duration: string,
  format: Formatter,
): Partial<SymptomDraft> {
  const parsed = parseDuration(duration, format);
  return assumedEnd !== undefined && parsed.ok
    ? {duration, time: assumedEnd - Math.round(parsed.value * MINUTE_MS)}
    : {duration};
}

export function defineSymptomForm(
  symptom: SymptomId,
): FormDefinition<SymptomDraft> {
  return {
    createDraft(context) {
      const reading = context.original?.readings[0];
      const durationMin = reading ? totalMinutes([reading]) : 0;
      return {
        time: getInitialTime(context),
        intensity: reading?.value,
        duration:
          durationMin > 0
            ? amountAsTyped('duration', durationMin, context.format)
            : '',
        note: reading?.detail?.note ?? '',
        assumedEnd: reading ? undefined : getInitialTime(context),
      };
    },
    parseDraft({time, intensity, note, ...draft}, {format}) {
      const duration = parseDuration(draft.duration, format);
      const isNoteTooLong = note.length > MAX_NOTE_LENGTH;
      if (intensity === undefined || !duration.ok || isNoteTooLong) {
        return {
          ok: false,
          errors: {
            intensity:
              intensity === undefined ? t('error.intensity') : undefined,
            duration: getError(duration),
            note: isNoteTooLong
              ? t('error.noteLength', {max: format.number(MAX_NOTE_LENGTH)})
              : undefined,
          },
        };
      }
      return {
        ok: true,
        readings: [
          createSymptomReading({
            symptom,
            intensity,
            start: time,
            durationMin: duration.value,
            note,
          }),
        ],
      };
    },
  };
}
