import {expect, test} from 'vitest';
import {formatterFor, sample} from '../../../test/support/phone';
import {
  computeAlcoholGrams,
  countStandardDrinks,
  getDrinkPresets,
} from './drinks';
import {findUsualAmount} from './suggestions';

test('500 mL at 5% holds 19.7 g of alcohol', () => {
  expect(computeAlcoholGrams(500, 5).toFixed(1)).toBe('19.7');
});

test.each([
  ['US', '1.4'],
  ['GB', '2.5'],
  ['DE', '2.0'],
])('500 mL of beer in %s is %s standard drinks', (region, expected) => {
  expect(countStandardDrinks(500, 5, region).toFixed(1)).toBe(expected);
});

test('a glass of water is 8 fl oz in US units', () => {
  const glass = getDrinkPresets('water', formatterFor('US')).find(
    ({label}) => label === 'Glass',
  );
  expect(glass.value).toBeCloseTo(236.588);
});

test('the usual amount is the most frequent one that has no preset', () => {
  const readings = [250, 250, 250, 400, 400, 600].map(mL =>
    sample('water', mL, '2027-01-07T10:00'),
  );
  expect(findUsualAmount(readings, [250, 500])).toBe(400);
});
