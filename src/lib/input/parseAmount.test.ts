import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {METRICS} from '../../models/catalogue';
import {amountAsTyped, isInRange, parseAmount} from './parseAmount';

const FORMATS = {
  GB: formatterFor('GB'),
  US: formatterFor('US'),
  DE: formatterFor('DE'),
};
const WIDE_RANGE = {min: 0, max: 100_000};

const parseMeasure = (text, measure, region = 'GB') =>
  parseAmount(text, measure, WIDE_RANGE, FORMATS[region]);
const parseMetric = (text, metric, region = 'GB') =>
  parseAmount(
    text,
    METRICS[metric].measure,
    METRICS[metric].range,
    FORMATS[region],
  );
const expectValue = (result, expected) =>
  expect(result).toEqual({ok: true, value: expect.closeTo(expected, 6)});

describe('numbers', () => {
  test.each([
    ['72,4', 'weight', 'DE', 72.4],
    ['72,4', 'weight', 'GB', 72.4],
    ['72.4', 'weight', 'DE', 72.4],
    ['3,9', 'glucose', 'GB', 3.9],
    ['  72.4\u00A0', 'weight', 'GB', 72.4],
    ['72.', 'weight', 'GB', 72],
    ['+72', 'weight', 'GB', 72],
    ['７２．４', 'weight', 'GB', 72.4],
    ['٧٢٫٤', 'weight', 'GB', 72.4],
    [',5', 'alcohol', 'DE', 0.5],
    ['1 250', 'water', 'GB', 1250],
    ["1'250", 'water', 'GB', 1250],
  ])('reads %j as %s in %s', (text, metric, region, expected) => {
    expectValue(parseMetric(text, metric, region), expected);
  });

  test.each([
    ['1,250', 'water', 'DE', 1250],
    ['72,400', 'weight', 'GB', 72.4],
  ])(
    'takes the reading of %j that is in the range of %s',
    (text, metric, region, expected) => {
      expectValue(parseMetric(text, metric, region), expected);
    },
  );

  test.each([
    ['GB', 1250],
    ['DE', 1.25],
  ])(
    'follows the %s locale when both readings are in range',
    (region, expected) => {
      expectValue(parseMeasure('1,250', 'grams', region), expected);
    },
  );

  test('names both readings when the locale does not decide', () => {
    const locale = {...FORMATS.DE.locale, groupSeparator: ' '};
    expect(
      parseAmount('1.250', 'grams', WIDE_RANGE, {...FORMATS.DE, locale}),
    ).toEqual({
      ok: false,
      error: expect.stringContaining('“1.250” could be'),
    });
  });
});

describe('units', () => {
  test.each([
    ['165.0', 'mass', 'US', 74.84274105],
    ['165 LBS', 'mass', 'GB', 74.84274105],
    ['72,4kg', 'mass', 'US', 72.4],
    ['11 st 4', 'mass', 'GB', 71.66759446],
    ['1,5 l', 'volume', 'DE', 1500],
    ['33cl', 'volume', 'GB', 330],
    ['8 fl. oz.', 'volume', 'GB', 236.5882365],
    ['98.6', 'temperature', 'US', 37],
    ['98.6 ºF', 'temperature', 'GB', 37],
    ['37°', 'temperature', 'GB', 37],
    ['180.156 mg/dl', 'glucose', 'GB', 10],
    ['3,9 mmol/l', 'glucose', 'DE', 3.9],
    ['7:30', 'duration', 'GB', 450],
    ['7,5', 'duration', 'GB', 450],
    ['7h30m', 'duration', 'GB', 450],
    ['45 mins', 'duration', 'GB', 45],
    ['1 hour', 'minutes', 'GB', 60],
    ['5′ 9″', 'height', 'US', 175.26],
    ['8k', 'steps', 'GB', 8000],
    ['5 %', 'finePercent', 'GB', 5],
  ])('reads %j as %s in %s', (text, measure, region, expected) => {
    expectValue(parseMeasure(text, measure, region), expected);
  });

  test('shows stored pounds without drift', () => {
    expect(FORMATS.US.amount('mass', 74.84274105)).toBe('165.0 lb');
  });
});

describe('ranges', () => {
  test.each([
    ['systolic', 'GB', '60', '260', '59', '261', '60 mmHg to 260 mmHg'],
    ['diastolic', 'GB', '30', '200', '29', '201', '30 mmHg to 200 mmHg'],
    ['glucose', 'GB', '1', '40', '0.9', '40.1', '1.0 mmol/L to 40.0 mmol/L'],
    ['glucose', 'US', '19', '720', '18', '721', '19 mg/dL to 720 mg/dL'],
    ['temperature', 'DE', '30', '45', '29,9', '45,1', '30,0 °C to 45,0 °C'],
    ['temperature', 'US', '86', '113', '85.9', '113.1', '86.0 °F to 113.0 °F'],
    ['weight', 'GB', '20', '400', '19.9', '400.1', '20.0 kg to 400.0 kg'],
    ['weight', 'US', '44.1', '881.8', '44', '881.9', '44.1 lb to 881.8 lb'],
  ])(
    'limits %s in %s to %s–%s',
    (metric, region, min, max, below, above, rangeText) => {
      const rejection = {ok: false, error: `Enter a value from ${rangeText}.`};
      expect(
        [min, max].map(text => parseMetric(text, metric, region).ok),
      ).toEqual([true, true]);
      expect(
        [below, above].map(text => parseMetric(text, metric, region)),
      ).toEqual([rejection, rejection]);
    },
  );
});

test.each([
  [' ', 'Enter a number.'],
  ['heavy', '“heavy” is not a number.'],
  ['7.2.4', '“7.2.4” is not a number.'],
  ['72 4', '“72 4” is not a number.'],
  ['7e1', '“7e1” is not a number.'],
  ['70-72', '“70-72” is not a number.'],
  ['72 ml', '“ml” is not a unit for this.'],
  ['-72', 'Enter a value from 20.0 kg to 400.0 kg.'],
])('rejects the weight %j', (text, error) => {
  expect(parseMetric(text, 'weight')).toEqual({ok: false, error});
});

test('rejects very long text without quoting all of it', () => {
  expect(parseMetric('9'.repeat(1_000_000), 'weight')).toEqual({
    ok: false,
    error: '“999999999999…” is not a number.',
  });
});

describe('properties', () => {
  const regions = fc.constantFrom('GB', 'US', 'DE');
  const metrics = fc.constantFrom(
    'weight',
    'water',
    'glucose',
    'temperature',
    'caffeine',
    'alcohol',
    'exercise',
    'activeEnergy',
  );
  const numericTexts = fc.string({
    unit: fc.constantFrom(...'0123456789.,:- hlkg'),
    maxLength: 9,
  });

  test('any text gives an error or a value in range', () => {
    fc.assert(
      fc.property(
        fc.oneof(numericTexts, fc.string({unit: 'binary'})),
        metrics,
        regions,
        (text, metric, region) => {
          const result = parseMetric(text, metric, region);
          expect(
            result.ok
              ? isInRange(result.value, METRICS[metric].range)
              : !/NaN|undefined|{{/.test(result.error.replace(text.trim(), '')),
          ).toBe(true);
        },
      ),
      {numRuns: 1000},
    );
  });

  test('a decimal comma and a decimal point give the same value', () => {
    fc.assert(
      fc.property(
        fc.nat(9999),
        fc.nat(99),
        regions,
        (whole, fraction, region) => {
          const expected = Number(`${whole}.${fraction}`);
          expectValue(
            parseMeasure(`${whole},${fraction}`, 'grams', region),
            expected,
          );
          expectValue(
            parseMeasure(`${whole}.${fraction}`, 'grams', region),
            expected,
          );
        },
      ),
    );
  });

  test('the text of a field survives parsing and formatting unchanged', () => {
    const measures = fc.constantFrom(
      'mass',
      'volume',
      'glucose',
      'temperature',
      'duration',
      'height',
      'energy',
      'steps',
    );
    fc.assert(
      fc.property(
        fc.integer({min: 100, max: 500_000}),
        measures,
        regions,
        (hundredths, measure, region) => {
          const text = amountAsTyped(
            measure,
            hundredths / 100,
            FORMATS[region],
          );
          const result = parseMeasure(text, measure, region);
          expect(
            result.ok && amountAsTyped(measure, result.value, FORMATS[region]),
          ).toBe(text);
        },
      ),
      {numRuns: 1000},
    );
  });
});
