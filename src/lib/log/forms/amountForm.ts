import {textOf} from '../../../i18n';
import {intakeMetrics} from '../../../models/catalogue/intake';
import type {AmountKind} from '../../../models/entryKind';
import type {ValueRange} from '../../../models/measure';
import {MINUTE_MS} from '../../../models/time';
import {parseAmount} from '../../input/parseAmount';
import {countStandardDrinks, type DrinkPreset} from '../drinks';
import {
  getError,
  getInitialText,
  getInitialTime,
  parseMetricText,
  type FieldErrors,
  type FormContext,
  type FormDefinition,
  type TimedDraft,
} from './form';

const t = textOf('log');
const SERVING_RANGE_ML: ValueRange = {min: 10, max: 5000};
const ABV_RANGE_PERCENT: ValueRange = {min: 0.5, max: 96};

export interface AmountDraft extends TimedDraft {
  /** `serving` computes standard drinks from `volume` and `strength`; alcohol only. */
  mode: 'amount' | 'serving';
  amount: string;
  volume: string;
  strength: string;
  /** Takes precedence over the text fields. */
  preset?: DrinkPreset;
}

type AmountResult =
  | {ok: true; value: number; name?: string}
  | {ok: false; errors: FieldErrors<AmountDraft>};

function parseServing(draft: AmountDraft, {format}: FormContext): AmountResult {
  const volume = parseAmount(draft.volume, 'volume', SERVING_RANGE_ML, format);
  const strength = parseAmount(
    draft.strength,
    'finePercent',
    ABV_RANGE_PERCENT,
    format,
  );
  if (!volume.ok || !strength.ok) {
    return {
      ok: false,
      errors: {volume: getError(volume), strength: getError(strength)},
    };
  }
  const value = countStandardDrinks(
    volume.value,
    strength.value,
    format.locale.region,
  );
  const {min, max} = intakeMetrics.alcohol.range;
  if (value < min || value > max) {
    const error = t('error.drinkCount', {
      drinks: format.trimmed(value, 2),
      min: format.number(min, 1),
      max: format.number(max),
    });
    return {ok: false, errors: {volume: error}};
  }
  return {ok: true, value};
}

function resolveAmount(
  kind: AmountKind,
  draft: AmountDraft,
  context: FormContext,
): AmountResult {
  if (draft.preset) {
    return {ok: true, ...draft.preset};
  }
  if (draft.mode === 'serving') {
    return parseServing(draft, context);
  }
  const amount = parseMetricText(draft.amount, kind, context);
  return amount.ok
    ? {...amount, name: context.original?.readings[0].detail?.name}
    : {ok: false, errors: {amount: amount.error}};
}

export function defineAmountForm(
  kind: AmountKind,
): FormDefinition<AmountDraft> {
  return {
    createDraft: context => ({
      time: getInitialTime(context),
      mode: 'amount',
      amount: getInitialText(kind, context),
      volume: '',
      strength: '',
    }),
    parseDraft(draft, context) {
      const amount = resolveAmount(kind, draft, context);
      if (!amount.ok) {
        return amount;
      }
      const {value, name} = amount;
      // Exercise spans the minutes before `time`; every other amount is an instant.
      const durationMs =
        kind === 'exercise' ? Math.round(value * MINUTE_MS) : 0;
      const reading = {
        metric: kind,
        start: draft.time - durationMs,
        end: draft.time,
        value,
      };
      return {
        ok: true,
        readings: [name === undefined ? reading : {...reading, detail: {name}}],
      };
    },
  };
}
