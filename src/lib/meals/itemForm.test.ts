import {expect, test} from 'vitest';
import {createMealItem} from '../../../test/support/meals';
import {formatterFor} from '../../../test/support/phone';
import {
  changeFigures,
  changeGrams,
  createItemForm,
  validateItemForm,
} from './itemForm';

const format = formatterFor();
const BISCUITS = createMealItem({
  grams: 35,
  kcal: 168,
  servings: 1,
  nutrients: {fat: 7},
  doubt: 'label',
});
const form = createItemForm(BISCUITS, format);
const getItem = edited => validateItemForm(edited, format).item;

test('doubling the weight doubles every figure, whatever was typed on the way', () => {
  const edited = ['3', '', '7', '70'].reduce(
    (current, text) => changeGrams(current, text, format),
    form,
  );
  expect(getItem(edited)).toMatchObject({
    grams: 70,
    kcal: 336,
    servings: 2,
    nutrients: {fat: 14},
  });
});

test('a corrected energy is the basis for a later change of weight', () => {
  expect(
    getItem(
      changeGrams(changeFigures(form, {kcal: '150'}, format), '70', format),
    ).kcal,
  ).toBe(300);
});

test('a new food group brings its own serving size', () => {
  expect(
    getItem(changeFigures(form, {foodGroup: 'grains'}, format)).servings,
  ).toBe(1.4);
});

test('a checked item is no longer doubtful', () => {
  expect(getItem(form).doubt).toBeUndefined();
});

test('a weight that is typed after the energy leaves the energy alone', () => {
  const typed = changeFigures(
    {...createItemForm(undefined, format), name: 'Stew'},
    {kcal: '450'},
    format,
  );
  expect(
    getItem(changeGrams(changeGrams(typed, '3', format), '300', format)).kcal,
  ).toBe(450);
});

test('a new item needs only a name and its energy', () => {
  const {errors} = validateItemForm(createItemForm(undefined, format), format);
  expect(Object.keys(errors).sort()).toEqual(['kcal', 'name']);
});
