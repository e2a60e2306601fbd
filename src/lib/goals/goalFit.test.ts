import {describe, expect, it} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {parseSetting} from './goalFit';
import {getGoalLimits} from './goalLimits';

const format = formatterFor('GB');

const parseTarget = (metric, text) =>
  parseSetting(
    text,
    {metric, limits: getGoalLimits({metric, period: 'day'}, format)},
    format,
  );

const parseFinalWeight = (text, overrides = {}) =>
  parseSetting(
    text,
    {
      metric: 'weight',
      body: {trendKg: 80, heightCm: 180, ageYears: 40, ...overrides},
    },
    format,
  );

describe('a typed target', () => {
  it.each([
    ['steps', '8,000', 8000],
    ['steps', '8 000', 8000],
    ['steps', '8.000', 8000],
    ['sleep', '7,5', 450],
    ['sleep', '7:30', 450],
    ['water', '1,5 l', 1500],
  ])('reads %s "%s" as %d', (metric, text, value) => {
    expect(parseTarget(metric, text)).toEqual({ok: true, value});
  });

  it.each([
    ['steps', ''],
    ['steps', '0'],
    ['steps', '-8000'],
    ['steps', '800000'],
    ['steps', 'lots'],
    ['sleep', '5'],
    ['sleep', '9:05'],
    ['water', '3550'],
  ])('refuses %s "%s"', (metric, text) => {
    expect(parseTarget(metric, text).ok).toBe(false);
  });
});

describe('a typed final weight', () => {
  it.each([
    ['at a BMI of 18.5', '60', {}],
    ['that gains from a low BMI', '66', {trendKg: 58}],
    ['that holds in lactation', '80', {maternityStage: 'lactation'}],
  ])('is accepted %s', (_, text, overrides) => {
    expect(parseFinalWeight(text, overrides).ok).toBe(true);
  });

  it.each([
    ['59.5', {}, 'no target under 60.0 kg'],
    ['62', {trendKg: 64}, 'light side'],
    ['75', {maternityStage: 'lactation'}, 'breastfeeding'],
    ['80', {maternityStage: 'pregnancy'}, 'Pregnancy'],
    ['80', {ageYears: 17}, 'under 18'],
    ['300', {}, '100.0 kg or less'],
  ])('is refused at %s kg for %j', (text, overrides, expected) => {
    expect(parseFinalWeight(text, overrides).error).toContain(expected);
  });
});
