import {expect, test} from 'vitest';
import {extractCode} from './extractCode';

test.each([
  ['123 456', '', '123456'],
  ['Your Daykeel code is 123456. It works for 10 minutes.', '', '123456'],
  ['123', '12', '123'],
  ['12345', '123456', '12345'],
  ['99123-456', '99', '123456'],
  ['9999991', '999999', '1'],
])('%j after %j gives %j', (text, previousCode, expected) => {
  expect(extractCode(text, previousCode)).toBe(expected);
});
