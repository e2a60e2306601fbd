import {textOf} from '../../../i18n';
import {plainText} from '../../input/readNumber';
import {
  getError,
  getInitialText,
  getInitialTime,
  parseMetricText,
  type FormDefinition,
  type TimedDraft,
} from './form';

const t = textOf('log');
const PRESSURE_PAIR = /^(\d{2,3})(?: ?(?:[/\\-]|over) ?| (?=\d))(.*)$/;

export interface PressureTexts {
  systolic: string;
  diastolic: string;
}

export type PressureDraft = TimedDraft & PressureTexts;

/** Splits `120/80`, `120 over 80` or the unfinished `120/`. Returns `undefined` if `text` has no separator. */
export function splitPressure(text: string): PressureTexts | undefined {
  const match = PRESSURE_PAIR.exec(plainText(text));
  return match ? {systolic: match[1], diastolic: match[2]} : undefined;
}

export const PRESSURE_FORM: FormDefinition<PressureDraft> = {
  createDraft: context => ({
    time: getInitialTime(context),
    systolic: getInitialText('systolic', context),
    diastolic: getInitialText('diastolic', context),
  }),
  parseDraft(draft, context) {
    const systolic = parseMetricText(draft.systolic, 'systolic', context);
    const diastolic = parseMetricText(draft.diastolic, 'diastolic', context);
    if (!systolic.ok || !diastolic.ok) {
      return {
        ok: false,
        errors: {systolic: getError(systolic), diastolic: getError(diastolic)},
      };
    }
    if (systolic.value <= diastolic.value) {
      return {ok: false, errors: {systolic: t('error.pressureOrder')}};
    }
    const span = {start: draft.time, end: draft.time};
    return {
      ok: true,
      readings: [
        {metric: 'systolic', value: systolic.value, ...span},
        {metric: 'diastolic', value: diastolic.value, ...span},
      ],
    };
  },
};
