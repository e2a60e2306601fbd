import {bodyMetrics} from '../../models/catalogue/body';
import type {FormResult} from '../cycle/formResult';
import type {Formatter} from '../format/formatter';
import {amountAsTyped, parseAmount} from '../input/parseAmount';
import {getError} from '../log/forms/form';
import type {PregnancyWeight} from './weightGain';

interface BaselineForm {
  weightText: string;
  heightText: string;
}

export function createBaselineForm(
  {startWeightKg, heightCm}: PregnancyWeight,
  format: Formatter,
): BaselineForm {
  return {
    weightText:
      startWeightKg === undefined
        ? ''
        : amountAsTyped('mass', startWeightKg, format),
    heightText:
      heightCm === undefined ? '' : amountAsTyped('height', heightCm, format),
  };
}

export function validateBaseline(
  {weightText, heightText}: BaselineForm,
  format: Formatter,
): FormResult<{startWeightKg: number; heightCm: number}, 'weight' | 'height'> {
  const weight = parseAmount(
    weightText,
    'mass',
    bodyMetrics.weight.range,
    format,
  );
  const height = parseAmount(
    heightText,
    'height',
    bodyMetrics.height.range,
    format,
  );
  return weight.ok && height.ok
    ? {value: {startWeightKg: weight.value, heightCm: height.value}}
    : {
        errors: {
          weight: getError(weight),
          height: getError(height),
        },
      };
}
