import {describe, expect, it} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {validateBaseline} from './baselineForm';
import {listMilestones} from './milestones';
import {suggestLastPeriod, validatePregnancy} from './pregnancyForm';
import {describeGainGuide} from './pregnancyText';
import {computePregnancyProgress} from './progress';
import {computeGainBandKg, getTotalGainKg} from './weightGain';

const PREGNANCY = {id: 'p', kind: 'pregnancy', start: '2027-01-01'};
const format = formatterFor();

describe('gestational age', () => {
  it('is 20+3 on 24 May, and due on 8 October, after a period on 1 January', () => {
    expect(computePregnancyProgress(PREGNANCY, '2027-05-24')).toMatchObject({
      dueDate: '2027-10-08',
      week: 20,
      day: 3,
      trimester: 2,
    });
  });

  it('follows a clinician’s due date', () => {
    expect(
      computePregnancyProgress(
        {...PREGNANCY, dueDate: '2027-10-01'},
        '2027-05-24',
      ),
    ).toMatchObject({week: 21, day: 3});
  });

  it('stops at the end date', () => {
    const ended = {...PREGNANCY, start: '2025-03-03', end: '2025-12-08'};
    expect(computePregnancyProgress(ended, '2026-04-06')).toMatchObject({
      week: 40,
      day: 0,
    });
  });

  it('marks the milestones whose weeks include the current one', () => {
    const milestones = listMilestones(
      computePregnancyProgress(PREGNANCY, '2027-05-24'),
    );
    expect(
      milestones.filter(({status}) => status === 'current').map(({id}) => id),
    ).toEqual(['firstMovements', 'anatomyScan']);
  });
});

describe('weight guide', () => {
  it('is 3.4 to 5.6 kg in week 20 at a BMI of 22', () => {
    expect(
      describeGainGuide({startBmi: 22, isTwins: false}, 20, format),
    ).toContain('3.4 to 5.6 kg');
  });

  it.each([
    [18.4, {min: 12.5, max: 18}, undefined],
    [18.5, {min: 11.5, max: 16}, {min: 17, max: 25}],
    [25, {min: 7, max: 11.5}, {min: 14, max: 23}],
    [30, {min: 5, max: 9}, {min: 11, max: 19}],
  ])('has the published totals at a BMI of %d', (bmi, single, twins) => {
    expect([getTotalGainKg(bmi, false), getTotalGainKg(bmi, true)]).toEqual([
      single,
      twins,
    ]);
  });

  it.each([{isTwins: false}, {startBmi: 22, isTwins: true}])(
    'has no weekly band for %j',
    baseline => {
      expect(computeGainBandKg(baseline, 20)).toBeUndefined();
    },
  );

  it('reads a starting weight with a decimal comma', () => {
    expect(
      validateBaseline({weightText: '72,4', heightText: '168'}, format).value,
    ).toEqual({startWeightKg: 72.4, heightCm: 168});
  });
});

describe('dating form', () => {
  const context = {intervals: [], today: '2027-05-24', format};

  it('counts the start back from a due date', () => {
    expect(
      validatePregnancy(
        {details: {id: 'p'}, basis: 'dueDate', date: '2027-10-08'},
        context,
      ).value.start,
    ).toBe('2027-01-01');
  });

  it('rejects a last period over 44 weeks ago', () => {
    expect(
      validatePregnancy(
        {details: {id: 'p'}, basis: 'lastPeriod', date: '2026-01-01'},
        context,
      ).errors.start,
    ).toBe('Choose a date from 21 Jul 2026 to 24 May 2027.');
  });

  it('never suggests the period that dated an ended pregnancy', () => {
    const cycles = [{start: '2027-01-01', periodDays: 5}];
    expect(
      suggestLastPeriod(
        cycles,
        [{...PREGNANCY, end: '2027-03-01'}],
        '2027-05-24',
      ),
    ).toBeUndefined();
  });
});
