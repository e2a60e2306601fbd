import {textOf} from '../../i18n';
import {
  ITEM_GRAMS,
  ITEM_KCAL,
  MAX_FOOD_NAME_LENGTH,
  type FoodGroup,
  type MealItem,
} from '../../models/meal';
import type {Measure, ValueRange} from '../../models/measure';
import type {Formatter} from '../format/formatter';
import {amountAsTyped, parseAmount} from '../input/parseAmount';
import {roundTo} from '../stats';
import {mapAmounts, roundAmounts, type Amounts} from './amounts';
import {computeServings} from './servings';

const AMOUNT_FIELDS = ['grams', 'kcal', 'servings'] as const;
type AmountField = (typeof AMOUNT_FIELDS)[number];

const FIELD_RULES: Record<AmountField, [Measure, ValueRange]> = {
  grams: ['grams', ITEM_GRAMS],
  kcal: ['energy', ITEM_KCAL],
  servings: ['index', {min: 0, max: 250}],
};

/** Amounts are as typed. Blank `servings` are computed from the other fields. */
export interface ItemForm extends Record<AmountField, string> {
  name: string;
  foodGroup: FoodGroup;
  original?: MealItem;
  /** The amounts that a new weight scales, so that rounding never accumulates. */
  basis: Amounts<AmountField>;
}

export type ItemErrors = Partial<Record<AmountField | 'name', string>>;

function formatField(
  field: AmountField,
  amounts: Amounts<AmountField>,
  format: Formatter,
): string {
  const value = amounts[field];
  return value === undefined
    ? ''
    : amountAsTyped(
        FIELD_RULES[field][0],
        field === 'kcal' ? Math.round(value) : value,
        format,
      );
}

function parseAmounts(
  form: ItemForm,
  format: Formatter,
): {amounts: Amounts<AmountField>; errors: ItemErrors} {
  const amounts: Amounts<AmountField> = {};
  const errors: ItemErrors = {};
  for (const field of AMOUNT_FIELDS.filter(
    name => name === 'kcal' || form[name].trim() !== '',
  )) {
    const parsed = parseAmount(form[field], ...FIELD_RULES[field], format);
    if (parsed.ok) {
      amounts[field] = parsed.value;
    } else {
      errors[field] = parsed.error;
    }
  }
  return {amounts, errors};
}

export function createItemForm(
  original: MealItem | undefined,
  format: Formatter,
): ItemForm {
  const {
    name = '',
    foodGroup = 'other',
    grams,
    kcal,
    servings,
  } = original ?? {};
  const basis = {grams, kcal, servings};
  return {
    name,
    foodGroup,
    original,
    basis,
    grams: formatField('grams', basis, format),
    kcal: formatField('kcal', basis, format),
    servings: formatField('servings', basis, format),
  };
}

/** Energy and servings follow the weight. */
export function changeGrams(
  form: ItemForm,
  text: string,
  format: Formatter,
): ItemForm {
  const changed = {...form, grams: text};
  const {grams} = parseAmounts(changed, format).amounts;
  const basisGrams = form.basis.grams;
  if (!grams || !basisGrams) {
    return changed;
  }
  const scaled = mapAmounts(form.basis, value => (value * grams) / basisGrams);
  return {
    ...changed,
    kcal: formatField('kcal', scaled, format),
    servings: formatField('servings', scaled, format),
  };
}

/** Sets fields that leave the weight as it is, and makes them the basis for later scaling. */
export function changeFigures(
  form: ItemForm,
  changes: Partial<Pick<ItemForm, 'kcal' | 'servings' | 'foodGroup'>>,
  format: Formatter,
): ItemForm {
  const changed = {
    ...form,
    ...(changes.foodGroup && {servings: ''}),
    ...changes,
  };
  return {...changed, basis: parseAmounts(changed, format).amounts};
}

/** The item has no `doubt`, since the user has now checked it. Its nutrients follow its energy. */
export function validateItemForm(
  form: ItemForm,
  format: Formatter,
): {item?: MealItem; errors: ItemErrors} {
  const {amounts, errors} = parseAmounts(form, format);
  const {foodGroup, original} = form;
  const name = form.name.trim().replace(/\s+/g, ' ');
  if (name === '' || name.length > MAX_FOOD_NAME_LENGTH) {
    errors.name = textOf('meals')('item.nameError', {
      max: MAX_FOOD_NAME_LENGTH,
    });
  }
  const {grams, kcal, servings} = amounts;
  if (kcal === undefined || Object.keys(errors).length > 0) {
    return {errors};
  }
  const weightFactor = grams && original?.grams ? grams / original.grams : 1;
  const energyFactor = original?.kcal ? kcal / original.kcal : weightFactor;
  const secondary =
    original?.foodGroup === foodGroup ? original.secondaryServings : undefined;
  const item = {
    name,
    grams,
    kcal,
    foodGroup,
    servings:
      servings ?? roundTo(computeServings({foodGroup, grams, kcal}), 0.1),
    secondaryServings:
      secondary &&
      roundAmounts(mapAmounts(secondary, value => value * weightFactor)),
    nutrients: roundAmounts(
      mapAmounts(original?.nutrients ?? {}, value => value * energyFactor),
    ),
    source: original?.source,
  };
  return {item, errors};
}
