import {expect, test} from 'vitest';
import {analyzeText} from './analyzeText';

const listGrams = text => analyzeText(text).items.map(({grams}) => grams);

test.each([
  ['apple slices', 'apple'],
  ['baked chicken thigh', '1 chicken thigh'],
  ['2 bagels with cream cheese', '2 bagels, 60 g cream cheese'],
  ['2 slices of toast with bacon', '2 slices of toast, 2 slices of bacon'],
  ['turkey and swiss on rye', '50 g turkey, 30 g swiss, 2 slices of rye'],
  ['ham on white', '2 slices of ham, 2 slices of bread'],
  ['ham on toast', '2 slices of ham, 1 slice of toast'],
  ['fun size snickers', '20 g snickers'],
  ['grande latte', 'medium latte'],
])('"%s" weighs the same as "%s"', (text, explicitText) => {
  expect(listGrams(text)).toEqual(listGrams(explicitText));
});

test('a filling weighs the same before and after its dish', () => {
  const [saladGrams, chickenGrams] = listGrams('caesar salad with chicken');
  expect(listGrams('chicken caesar salad')).toEqual([
    saladGrams + chickenGrams,
  ]);
});

test('a large pizza is a whole one, of about eight slices', () => {
  expect(
    listGrams('large pizza')[0] / listGrams('slice of pizza')[0],
  ).toBeCloseTo(8, 0);
});

test('roasted vegetables include oil', () => {
  expect(analyzeText('roasted broccoli').items[0].source).toMatch(/\+ oil$/);
});
