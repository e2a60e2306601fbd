import {textOf} from '../../../i18n';
import type {SymptomId} from '../../../models/catalogue/symptoms';
import {totalMinutes} from '../../calendar/spans';
import {amountAsTyped, parseAmount} from '../../input/parseAmount';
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
      };
    },
    parseDraft({time, intensity, note, ...draft}, {format}) {
      const duration = parseAmount(
        draft.duration.trim() || '0',
        'duration',
        SYMPTOM_DURATION_MIN,
        format,
      );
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
