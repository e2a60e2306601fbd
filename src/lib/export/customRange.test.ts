import {expect, test} from 'vitest';
import {parseCustomRange} from './customRange';

const TODAY = '2027-01-07';

test('a range that ends today is accepted', () => {
  const range = {from: '2026-12-01', to: TODAY};
  expect(parseCustomRange(range, TODAY)).toEqual(range);
});

test.each([
  ['a missing end', '2026-12-01', undefined],
  ['an impossible date', '2026-02-30', TODAY],
  ['reversed ends', TODAY, '2026-12-01'],
  ['a future end', TODAY, '2027-01-08'],
  ['a start before 2000', '0001-01-01', TODAY],
])('a range with %s is rejected', (_, from, to) => {
  expect(parseCustomRange({from, to}, TODAY)).toBeUndefined();
});
