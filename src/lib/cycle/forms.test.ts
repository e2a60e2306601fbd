import {describe, expect, it} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {validateInterval} from './intervalForm';
import {validatePastPeriod} from './pastPeriod';

const today = '2027-01-07';

describe('validatePastPeriod', () => {
  const history = {flowDays: new Map(), startMarks: new Map(), intervals: []};

  it('cuts a running period off at today', () => {
    expect(
      validatePastPeriod({start: '2027-01-05', periodDays: 5}, history, today)
        .value,
    ).toEqual({from: '2027-01-05', to: today});
  });

  it('asks for a missing date', () => {
    expect(validatePastPeriod({periodDays: 5}, history, today).errors).toEqual({
      start: 'Choose a date.',
    });
  });

  it('rejects a period inside a pregnancy', () => {
    const intervals = [{id: 'p', kind: 'pregnancy', start: '2026-09-01'}];
    expect(
      validatePastPeriod(
        {start: '2026-11-01', periodDays: 5},
        {...history, intervals},
        today,
      ).errors.start,
    ).toMatch(/within a recorded pregnancy/);
  });
});

describe('validateInterval', () => {
  const earlier = {
    id: 'a',
    kind: 'lactation',
    start: '2026-01-01',
    end: '2026-06-01',
  };
  const validateLactation = dates =>
    validateInterval(
      {id: 'b', kind: 'lactation', ...dates},
      {intervals: [earlier], today, format: formatterFor()},
    );

  it('rejects an end before the start', () => {
    expect(
      validateLactation({start: '2026-08-02', end: '2026-08-01'}).errors,
    ).toEqual({end: 'Choose 2 Aug 2026 or a later date.'});
  });

  it('rejects an overlap with another interval of the same kind', () => {
    expect(validateLactation({start: '2026-05-31'}).errors.start).toMatch(
      /overlap/,
    );
  });

  it('accepts a start on the day that the previous interval ended', () => {
    expect(validateLactation({start: '2026-06-01'}).errors).toBeUndefined();
  });

  it.each([
    ['2026-06-02', undefined],
    ['2026-06-01', expect.stringMatching(/overlap/)],
  ])(
    'of a switch on %s from a pill begun on 1 June gives the error %s',
    (start, expected) => {
      const pill = {
        id: 'a',
        kind: 'contraception',
        method: 'oral',
        start: '2026-06-01',
      };
      expect(
        validateInterval(
          {...pill, id: 'b', method: 'implant', start},
          {intervals: [pill], today, format: formatterFor()},
        ).errors?.start,
      ).toEqual(expected);
    },
  );
});
