import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {
  computeClockSpread,
  computeMeanClockMinute,
  subtractClockMinutes,
} from './timing';

const parseClock = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

test.each([[['23:00', '23:30', '01:00']], [['23:20', '00:20']]])(
  'the mean of %j is 23:50',
  times => {
    expect(
      formatterFor('DE').clock(computeMeanClockMinute(times.map(parseClock))),
    ).toBe('23:50');
  },
);

test('times all round the clock have no mean', () => {
  expect(
    computeMeanClockMinute(['23:00', '08:00', '15:00'].map(parseClock)),
  ).toBeUndefined();
});

test('the spread is measured across midnight', () => {
  expect(
    computeClockSpread(['23:30', '00:00', '00:30'].map(parseClock)),
  ).toBeCloseTo(30);
});

test('shifting every time shifts the mean by as much', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(240), {minLength: 1}),
      fc.nat(1439),
      (minutes, shift) => {
        const shifted = computeMeanClockMinute(
          minutes.map(minute => (minute + shift) % 1440),
        );
        expect(
          subtractClockMinutes(
            shifted,
            computeMeanClockMinute(minutes) + shift,
          ),
        ).toBeCloseTo(0);
      },
    ),
  );
});
