import {expect, test} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {compareWithUsual, describeChange} from './comparison';

const format = formatterFor('DE');

test.each([
  [18, 'duration', '18 min more'],
  [-420, 'steps', '420 fewer'],
  [-2.2, 'heartRate', '2 bpm lower'],
  [1, 'percent', '1 point higher'],
  [0.4, 'heartRate', 'No change'],
])('a change of %d in %s reads "%s"', (difference, measure, text) => {
  expect(describeChange(difference, measure, format).text).toBe(text);
});

test('a change of 1 °C is 1.8 °F', () => {
  expect(describeChange(1, 'temperature', formatterFor('US')).text).toBe(
    '1.8 °F higher',
  );
});

test.each([
  [54, 'below'],
  [62.4, 'within'],
  [63, 'above'],
])('%d bpm is %s a usual range of 55 to 62', (value, expected) => {
  expect(compareWithUsual(value, {min: 55, max: 62}, 'heartRate', format)).toBe(
    expected,
  );
});
