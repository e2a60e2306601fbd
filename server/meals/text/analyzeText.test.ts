import fc from 'fast-check';
import {expect, test} from 'vitest';
import {analysisResponseSchema} from '../../../src/models/meal';
import {analyzeText} from './analyzeText';
import {readFoodDefinitions} from './foodFiles';
import {stemName} from './lexicon';

const readItem = (text, dialect?) => analyzeText(text, dialect).items[0];
const listNames = text => analyzeText(text).items.map(({name}) => name);

test('a line gives each food with its weight, energy and group', () => {
  // SR28, per 100 g: boiled egg 155, toast 290, 2% milk 50 kcal.
  expect(
    analyzeText('2 eggs, a slice of toast and 200ml milk').items,
  ).toMatchObject([
    {name: 'Eggs', grams: 100, kcal: 155, foodGroup: 'protein'},
    {name: 'Toast', grams: 28, kcal: 81, foodGroup: 'grains'},
    {name: 'Milk', grams: 200, kcal: 100, foodGroup: 'dairy'},
  ]);
});

test.each([
  ['0,5 l beer', 500],
  ['1,000 ml water', 1000],
  ['1½ cups rice', 237],
  ['1 1/2 cups rice', 237],
  ['one and a half bananas', 177],
  ['half a dozen eggs', 300],
  ['twenty five almonds', 30],
  ['2-4 eggs', 150],
  ['eggs x3', 150],
  ['2 x 330ml cans of coke', 660],
  ['2 eggs (120 g)', 120],
  ['milk, 200 ML', 200],
  ['8 oz steak', 227],
  ['12 oz beer', 355],
  ['half a pint of milk', 284],
])('"%s" weighs %d g', (text, grams) => {
  expect(analyzeText(text).items).toMatchObject([{grams}]);
});

test.each([
  ['fish and chips', ['Fish and chips']],
  ['2 ham and cheese sandwiches', ['Ham and cheese sandwiches']],
  ['toast and tomato soup', ['Toast', 'Tomato soup']],
  ['2 eggs 1 banana', ['Eggs', 'Banana']],
  ['rice 150g peas 80g', ['Rice', 'Peas']],
  ['garlic naan', ['Garlic naan']],
  ['steak and a glass of red', ['Steak', 'Red wine']],
  ['burger, no cheese', ['Burger']],
  ['porridge made with milk', ['Porridge']],
  ['omelette with 3 eggs', ['Eggs']],
])('"%s" lists %j', (text, names) => {
  expect(listNames(text)).toEqual(names);
});

test('milk in coffee is a splash, not a glass', () => {
  expect(analyzeText('coffee with milk').items[1].grams).toBe(30);
});

test('dry and cooked weights are told apart', () => {
  expect(readItem('100 g pasta, dry').kcal).toBe(371);
  expect(readItem('100 g cooked pasta')).toMatchObject({
    kcal: 158,
    doubt: undefined,
  });
});

test('frying fat that is named is counted once', () => {
  expect(readItem('100 g cod fried in 1 tbsp oil').kcal).toBe(
    readItem('100 g cod').kcal,
  );
});

test('a salad is not grouped by its dressing', () => {
  expect(readItem('caesar salad').foodGroup).toBe('vegetables');
});

test('chips depend on the dialect', () => {
  expect(readItem('chips', 'british').foodGroup).toBe('grains');
  expect(readItem('chips', 'american').foodGroup).toBe('sweets');
});

test('the vegetables in a mixed dish count as servings', () => {
  expect(readItem('roast dinner').secondaryServings.vegetables).toBe(1.6);
});

test.each([
  ['brocoli', 'match'],
  ['100 g turbot', 'match'],
  ['100 g pasta', 'cookedWeight'],
  ['40 eggs', 'amount'],
])('"%s" is marked with the doubt "%s"', (text, doubt) => {
  expect(readItem(text).doubt).toBe(doubt);
});

test.each(['xyzzy', 'constructor', '0 eggs', '900 kg rice', '夜勤'])(
  '"%s" is reported and not counted',
  text => {
    expect(analyzeText(`apple, ${text}`)).toMatchObject({
      items: [{name: 'Apple'}],
      unmatched: [text],
    });
  },
);

test('every listed name gives exactly one item, without doubt', () => {
  const failures = readFoodDefinitions()
    .flatMap(({names}) => names)
    .filter(name => {
      const {items} = analyzeText(
        name.replace('us:', ''),
        name.startsWith('us:') ? 'american' : 'british',
      );
      return items.length !== 1 || items[0].doubt;
    });
  expect(failures).toEqual([]);
});

test('no name belongs to two foods', () => {
  const keys = readFoodDefinitions().flatMap(({names}) => [
    ...new Set(names.map(name => stemName(name).join(' '))),
  ]);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('any sequence of words gives a valid response', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'a half 0 2 1/0 99999999999 g kcal cup x of and with on no , ( egg omelette toast milk water salad large dry'.split(
        ' ',
      ),
    ),
    fc.string({unit: 'grapheme', maxLength: 4}),
  );
  fc.assert(
    fc.property(fc.array(word, {maxLength: 12}), words => {
      const response = {...analyzeText(words.join(' ')), creditsUsed: 0};
      expect(analysisResponseSchema.safeParse(response).error).toBeUndefined();
    }),
    {numRuns: 200},
  );
});
