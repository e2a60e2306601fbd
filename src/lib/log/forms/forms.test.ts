import {describe, expect, test} from 'vitest';
import {at, formatterFor, NOW} from '../../../../test/support/phone';
import {INTENSITY} from '../../../models/categories';
import {defineAmountForm} from './amountForm';
import {DOSE_FORM} from './doseForm';
import {validateDraft} from './form';
import {PRESSURE_FORM, splitPressure} from './pressureForm';
import {copyClockTimes, SLEEP_FORM} from './sleepForm';
import {changeDuration, defineSymptomForm} from './symptomForm';
import {defineTimeForm} from './timeForm';

function submitForm(definition, changes, overrides = {}) {
  const context = {format: formatterFor(), now: at(NOW), ...overrides};
  return validateDraft(
    definition,
    {...definition.createDraft(context), ...changes},
    context,
  );
}

const createReading = (metric, value) => ({
  metric,
  value,
  start: at(NOW),
  end: at(NOW),
});

describe('amount', () => {
  test('a form opened for an earlier day takes the current clock time', () => {
    expect(
      submitForm(
        defineAmountForm('water'),
        {amount: '250'},
        {date: '2027-01-04'},
      ),
    ).toMatchObject({readings: [{start: at('2027-01-04T18:00')}]});
  });

  test('a future time is rejected', () => {
    expect(
      submitForm(defineAmountForm('water'), {
        amount: '250',
        time: at('2027-01-07T18:01'),
      }),
    ).toEqual({
      ok: false,
      errors: {time: 'Choose a time that has already passed.'},
    });
  });

  test('changing only the time keeps the exact value in another unit', () => {
    const original = {id: 'a', readings: [createReading('water', 250)]};
    const result = submitForm(
      defineAmountForm('water'),
      {time: at('2027-01-06T09:00')},
      {original, format: formatterFor('US')},
    );
    expect(result).toMatchObject({
      readings: [{value: 250, start: at('2027-01-06T09:00')}],
    });
  });

  test('exercise ends at the chosen time', () => {
    expect(
      submitForm(defineAmountForm('exercise'), {amount: '1:15'}),
    ).toMatchObject({
      readings: [{value: 75, start: at('2027-01-07T16:45'), end: at(NOW)}],
    });
  });

  test('size and strength give standard drinks', () => {
    expect(
      submitForm(defineAmountForm('alcohol'), {
        mode: 'serving',
        volume: '0,5 l',
        strength: '5',
      }),
    ).toMatchObject({
      readings: [{value: expect.closeTo(2.466, 3)}],
    });
  });

  test('size and strength are held to the range of drinks', () => {
    expect(
      submitForm(defineAmountForm('alcohol'), {
        mode: 'serving',
        volume: '1000',
        strength: '40',
      }),
    ).toEqual({
      ok: false,
      errors: {volume: 'That makes 39.45 drinks. One entry holds 0.1 to 30.'},
    });
  });
});

describe('blood pressure', () => {
  test.each([
    '120/80',
    ' 120 / 80 ',
    '120 80',
    '120-80',
    '120 OVER 80',
    '１２０／８０',
  ])('%j fills both fields', text => {
    expect(splitPressure(text)).toEqual({systolic: '120', diastolic: '80'});
  });

  test.each(['120', '120 ', '120 mmHg', '-120'])('%j is not a pair', text => {
    expect(splitPressure(text)).toBeUndefined();
  });

  test('300/80 names the systolic range', () => {
    expect(
      submitForm(PRESSURE_FORM, {systolic: '300', diastolic: '80'}),
    ).toEqual({
      ok: false,
      errors: {systolic: 'Enter a value from 60 mmHg to 260 mmHg.'},
    });
  });

  test('systolic must exceed diastolic', () => {
    expect(
      submitForm(PRESSURE_FORM, {systolic: '90', diastolic: '90'}),
    ).toEqual({
      ok: false,
      errors: {systolic: 'Systolic must be higher than diastolic.'},
    });
  });
});

describe('sleep', () => {
  test.each([
    [23 * 60, '2027-01-06T23:00'],
    [45, '2027-01-07T00:45'],
  ])('minute %d before a 07:00 waking is %s', (asleepMinute, expectedStart) => {
    expect(submitForm(SLEEP_FORM, {asleepMinute})).toMatchObject({
      readings: [{start: at(expectedStart), end: at('2027-01-07T07:00')}],
    });
  });

  test('a form opened for an earlier day wakes on that day', () => {
    expect(submitForm(SLEEP_FORM, {}, {date: '2027-01-04'})).toMatchObject({
      readings: [{start: at('2027-01-03T23:00'), end: at('2027-01-04T07:00')}],
    });
  });

  test('an earlier night’s clock times apply to the date of the draft', () => {
    const night = {start: at('2027-01-01T22:30'), end: at('2027-01-02T06:15')};
    const draft = {asleepMinute: 0, time: at('2027-01-07T07:00')};
    expect(copyClockTimes(night, draft, formatterFor().calendar)).toEqual({
      asleepMinute: 22 * 60 + 30,
      time: at('2027-01-07T06:15'),
    });
  });

  test('23:00 to 07:00 lasts seven hours when the clocks go forward', () => {
    const end = at('2026-03-29T07:00');
    expect(submitForm(SLEEP_FORM, {time: end})).toMatchObject({
      readings: [{start: end - 7 * 3_600_000, end}],
    });
  });

  test.each([7 * 60, 11 * 60])(
    'an implausible length from minute %d is rejected',
    asleepMinute => {
      expect(submitForm(SLEEP_FORM, {asleepMinute})).toEqual({
        ok: false,
        errors: {
          asleepMinute: 'Sleep can last from 5 min to 18 h. Check both times.',
        },
      });
    },
  );
});

describe('symptom', () => {
  const submitHeadache = changes =>
    submitForm(defineSymptomForm('headache'), {
      intensity: INTENSITY.mild,
      ...changes,
    });

  test.each([
    ['', 0],
    ['0', 0],
    ['45 min', 45],
    ['72', 4320],
  ])('the duration %j lasts %d minutes', (duration, expectedMin) => {
    expect(submitHeadache({duration})).toMatchObject({
      readings: [{start: at(NOW), end: at(NOW) + expectedMin * 60_000}],
    });
  });

  test.each(['72:01', '73', '-1'])('the duration %j is rejected', duration => {
    expect(submitHeadache({duration})).toEqual({
      ok: false,
      errors: {duration: 'Enter a value from 0 min to 72 h.'},
    });
  });

  test('a duration moves the start back while the user has chosen none', () => {
    const format = formatterFor();
    const draft = defineSymptomForm('headache').createDraft({
      format,
      now: at(NOW),
    });
    expect(changeDuration(draft, '1:30', format).time).toBe(
      at('2027-01-07T16:30'),
    );
  });

  test('a duration leaves the start of a saved symptom as it is', () => {
    const format = formatterFor();
    const original = {
      id: 'a',
      readings: [createReading('headache', INTENSITY.mild)],
    };
    const draft = defineSymptomForm('headache').createDraft({
      format,
      now: at(NOW),
      original,
    });
    expect(changeDuration(draft, '1:30', format)).toEqual({duration: '1:30'});
  });

  test('an intensity is required', () => {
    expect(submitHeadache({intensity: undefined})).toEqual({
      ok: false,
      errors: {intensity: 'Choose an intensity.'},
    });
  });

  test('a note over the limit is rejected, not truncated', () => {
    expect(submitHeadache({note: 'a'.repeat(1001)})).toEqual({
      ok: false,
      errors: {note: 'Shorten the note to 1,000 characters.'},
    });
  });
});

test('a dose needs the name of its medicine', () => {
  expect(submitForm(DOSE_FORM, {name: '  '})).toEqual({
    ok: false,
    errors: {name: 'Enter the medicine’s name.'},
  });
});

test('backdating an entry with several readings moves them all', () => {
  const entry = {
    id: 'a',
    readings: [
      createReading('dietaryEnergy', 520),
      createReading('caffeine', 40),
    ],
  };
  const time = at('2027-01-05T12:00');
  expect(submitForm(defineTimeForm(entry), {time})).toMatchObject({
    readings: [
      {value: 520, start: time, end: time},
      {value: 40, start: time, end: time},
    ],
  });
});
