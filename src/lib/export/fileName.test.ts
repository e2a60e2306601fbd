import fc from 'fast-check';
import {expect, test} from 'vitest';
import {getFileName} from './fileName';

const getCsvName = (name: string) =>
  getFileName({name, content: {format: 'csv', data: ''}});

test.each([
  ['Café run, 7 Jan', 'Cafe-run-7-Jan.csv'],
  ['../../secrets', 'secrets.csv'],
  ['夜勤', 'Daykeel.csv'],
])('%s is named %s', (name, expected) => {
  expect(getCsvName(name)).toBe(expected);
});

test('any text gives a short name with no path or URL syntax', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', size: 'large'}), name => {
      expect(getCsvName(name)).toMatch(/^[A-Za-z0-9][A-Za-z0-9-]{0,79}\.csv$/);
    }),
  );
});
