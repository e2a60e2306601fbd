import {textOf} from '../../../i18n';
import {DOSE} from '../../../models/categories';
import {getInitialTime, type FormDefinition, type TimedDraft} from './form';

const t = textOf('log');

export const MAX_MEDICINE_TEXT_LENGTH = 80;

export interface DoseDraft extends TimedDraft {
  name: string;
  dose: string;
  /** A code of `DOSE`. */
  status: number;
}

export const DOSE_FORM: FormDefinition<DoseDraft> = {
  createDraft(context) {
    const reading = context.original?.readings[0];
    return {
      time: getInitialTime(context),
      name: reading?.detail?.name ?? '',
      dose: reading?.detail?.dose ?? '',
      status: reading?.value ?? DOSE.taken,
    };
  },
  parseDraft({time, status, ...texts}) {
    const name = texts.name.trim().replace(/\s+/g, ' ');
    const dose = texts.dose.trim();
    if (name === '') {
      return {ok: false, errors: {name: t('error.medicineName')}};
    }
    const detail = dose === '' ? {name} : {name, dose};
    return {
      ok: true,
      readings: [
        {
          metric: 'medicationDose',
          start: time,
          end: time,
          value: status,
          detail,
        },
      ],
    };
  },
};
