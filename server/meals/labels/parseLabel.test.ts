import fc from 'fast-check';
import {expect, test} from 'vitest';
import {BISCUIT_LABEL} from '../../../test/support/meals';
import {parseLabel} from './parseLabel';

const parseRows = (text: string) => parseLabel(text.split(' | '));

test('figures per 100 g are scaled to the printed serving', () => {
  expect(parseLabel(BISCUIT_LABEL)).toMatchObject({
    grams: 35,
    kcal: 168,
    nutrients: {fat: 7, carbohydrates: 23.8, protein: 2.5, sodium: 140},
    doubt: undefined,
  });
});

test.each([
  ['kJ alone', 'Per 100 g | Energy 1,046 kJ', 100, 250],
  [
    'a US panel',
    'Serving size 2/3 cup (55g) | Calories 230 | Total Fat 8g 10%',
    55,
    230,
  ],
  [
    'calories above their heading',
    'Serving size 1 bar (40g) | Amount per serving 190 | Calories | % Daily Value',
    40,
    190,
  ],
  [
    'a per-container column',
    'Serving size 1 cup (255g) | Calories 220 440 | Protein 9g 18g',
    255,
    220,
  ],
  [
    'a US paragraph',
    'Serv. size: 2 tbsp (13g), Amount per serving: Calories 45, Total Fat 0g',
    13,
    45,
  ],
  [
    'a drink without energy',
    'Serving size 1 can (355 mL) | Calories O',
    355,
    0,
  ],
  [
    'the serving column first',
    'Serving size: 30g | Per serving Per 100g | Energy 480kJ 1600kJ',
    30,
    115,
  ],
  ['units in the heading', 'per 100g per 25g | Energy (kcal) 520 130', 25, 130],
  [
    'a decimal comma',
    'pour 100 g portion 12,5 g | Énergie 2008 kJ 251 kJ | 480 kcal 60 kcal',
    12.5,
    60,
  ],
  [
    'a serving without a weight',
    'per 100g per biscuit | Energy 500kcal 75kcal',
    15,
    75,
  ],
  [
    'a reference intake column',
    'per 100ml per 250ml RI | Energy 180kJ 450kJ 8400kJ | 43kcal 108kcal 2000kcal',
    250,
    108,
  ],
  ['OCR spelling', 'Serv.Size2oz（56g) | Calories18O', 56, 180],
  [
    'a serving below the table',
    'per 100 g | Energy 2008 kJ 480 kcal | Fat 20 g | One serving is 35 g',
    35,
    168,
  ],
  [
    'a pack weight above the table',
    'Muesli 500 g | per 100 g | Energy 1506 kJ 360 kcal',
    100,
    360,
  ],
])('%s is read', (_layout, text, grams, kcal) => {
  expect(parseRows(text)).toMatchObject({grams, kcal});
});

test('a misread kcal figure gives way to the kJ that the nutrients confirm', () => {
  expect(
    parseRows(
      'per 100 g | Energy 2008 kJ 430 kcal | Fat 24 g | Carbohydrate 60 g | Protein 9 g',
    ).kcal,
  ).toBe(480);
});

test('energy that the nutrients contradict is marked, and they are dropped', () => {
  const item = parseRows(
    'Serving size 50g | Calories 60 | Fat 14g | Carbohydrate 29g | Protein 4g',
  );
  expect([item.doubt, item.nutrients]).toEqual(['label', {}]);
});

test.each([
  ['no energy', 'Best before 2027 | Net weight 500 g'],
  ['no weight', 'Calories 230'],
  ['more energy than fat has', 'per 100 g | Energy 4800 kcal'],
])('text with %s gives no item', (_problem, text) => {
  expect(parseRows(text)).toBeUndefined();
});

test('any sequence of label words gives no item, or one with a possible energy density', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'Energy,Calories,kJ,kcal,per,100 g,Serving size,g,ml,Fat,Protein,/,(,%'.split(
        ',',
      ),
    ),
    fc.nat(3000).map(String),
    fc.string({unit: 'grapheme', maxLength: 3}),
  );
  const line = fc.oneof(
    fc.constantFrom(...BISCUIT_LABEL),
    fc.array(word, {maxLength: 6}).map(words => words.join(' ')),
  );
  fc.assert(
    fc.property(fc.array(line, {minLength: 4, maxLength: 14}), lines => {
      const {kcal, grams} = parseLabel(lines) ?? {kcal: 0, grams: 0};
      expect(kcal).toBeLessThanOrEqual(10 * grams + 6);
    }),
    {numRuns: 500, seed: 11},
  );
});
