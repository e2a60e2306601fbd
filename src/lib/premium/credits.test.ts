import fc from 'fast-check';
import {expect, test} from 'vitest';
import {at} from '../../../test/support/phone';
import {HOUR_MS} from '../../models/time';
import {computeBalance, computeCharge} from './credits';

const NEW_YORK = 'America/New_York';
const LOS_ANGELES = 'America/Los_Angeles';
const PREMIUM = {
  timeZone: NEW_YORK,
  premiumUntil: at('2030-01-01T00:00'),
  dailyUsage: null,
  trialSpentCount: 0,
  extraCredits: 0,
};

function spendAll(state, now) {
  const sources = [];
  for (let charge; (charge = computeCharge(state, now));) {
    state = {...state, ...charge.changes};
    sources.push(charge.source);
  }
  return {state, sources};
}

test('a free user spends the trial before extra credits', () => {
  const free = {...PREMIUM, premiumUntil: null, extraCredits: 1};
  expect(spendAll(free, at('2026-06-03T12:00')).sources).toEqual([
    'trial',
    'trial',
    'trial',
    'extra',
  ]);
});

test.each([
  ['2026-06-02T22:00', 0],
  ['2026-06-03T00:30', 0],
  ['2026-06-03T23:59', 0],
  ['2026-06-04T00:00', 20],
])(
  'after spending 3 June’s credits and flying west, %s has %i',
  (localTime, expected) => {
    const {state} = spendAll(PREMIUM, at('2026-06-03T00:30', NEW_YORK));
    const balance = computeBalance(
      {...state, timeZone: LOS_ANGELES},
      at(localTime, LOS_ANGELES),
    );
    expect(balance.creditsToday).toBe(expected);
  },
);

test('moving to a zone where it is tomorrow earns nothing', () => {
  const now = at('2026-06-03T15:00', NEW_YORK);
  const {state} = spendAll(PREMIUM, now);
  expect(
    computeBalance({...state, timeZone: 'Asia/Tokyo'}, now).creditsToday,
  ).toBe(0);
});

test('a 25-hour day resets at midnight, not after 24 hours', () => {
  const {state} = spendAll(PREMIUM, at('2026-11-01T00:00', NEW_YORK));
  expect(
    computeBalance(state, at('2026-11-01T23:30', NEW_YORK)).creditsToday,
  ).toBe(0);
  expect(
    computeBalance(state, at('2026-11-02T00:00', NEW_YORK)).creditsToday,
  ).toBe(20);
});

test('no sequence of zone changes earns one date’s credits twice', () => {
  const zone = fc.constantFrom(
    NEW_YORK,
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kolkata',
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(zone, fc.nat(20))), moves => {
      let state = PREMIUM;
      let now = at('2026-06-01T00:00');
      const creditedDates = [];
      for (const [timeZone, hours] of moves) {
        now += hours * HOUR_MS;
        const result = spendAll({...state, timeZone}, now);
        state = result.state;
        if (result.sources.length > 0) {
          creditedDates.push(state.dailyUsage.date);
        }
      }
      expect(creditedDates).toEqual([...new Set(creditedDates)].sort());
    }),
  );
});
