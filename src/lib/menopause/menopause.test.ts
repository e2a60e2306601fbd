import {describe, expect, it} from 'vitest';
import {groupBleedingEpisodes} from './bleedingEpisodes';
import {computePeriodGap, isAfterMenopause} from './menopause';

const INPUT = {flowDates: ['2026-03-10'], intervals: [], ageYears: 51};
const createInterval = (kind, fields = {}) => ({
  id: kind,
  kind,
  start: '2026-06-01',
  ...fields,
});

describe('computePeriodGap', () => {
  it.each([
    ['2027-03-09', 11, false],
    ['2027-03-10', 12, true],
  ])('on %s counts %i full months', (date, monthCount, meetsDefinition) => {
    expect(computePeriodGap(INPUT, date)).toMatchObject({
      monthCount,
      meetsDefinition,
    });
  });

  it('does not mention menopause under 45', () => {
    expect(
      computePeriodGap({...INPUT, ageYears: 44}, '2027-03-10').meetsDefinition,
    ).toBe(false);
  });

  it('mentions menopause under 45 to someone who set the stage', () => {
    const input = {
      ...INPUT,
      ageYears: 41,
      intervals: [createInterval('perimenopause')],
    };
    expect(computePeriodGap(input, '2027-03-10').meetsDefinition).toBe(true);
  });

  it.each([
    createInterval('pregnancy', {end: '2026-12-01'}),
    createInterval('lactation'),
    createInterval('contraception', {method: 'implant'}),
    createInterval('perimenopause', {hasHormoneTherapy: true}),
  ])('does not mention menopause when $kind explains the gap', interval => {
    expect(
      computePeriodGap({...INPUT, intervals: [interval]}, '2027-03-10')
        .meetsDefinition,
    ).toBe(false);
  });
});

describe('isAfterMenopause', () => {
  it('holds in the menopause stage without any logged period', () => {
    expect(
      isAfterMenopause(
        {flowDates: [], intervals: [createInterval('menopause')]},
        '2026-07-01',
      ),
    ).toBe(true);
  });

  it('still holds on the second day of a bleed', () => {
    expect(
      isAfterMenopause(
        {...INPUT, flowDates: ['2026-03-10', '2027-05-01', '2027-05-02']},
        '2027-05-02',
      ),
    ).toBe(true);
  });

  it('does not hold after 11 months', () => {
    expect(isAfterMenopause(INPUT, '2027-03-09')).toBe(false);
  });
});

it('joins consecutive days of spotting and flow into one episode', () => {
  expect(
    groupBleedingEpisodes(['2026-03-02'], ['2026-03-01', '2026-03-09']),
  ).toEqual([
    {from: '2026-03-01', to: '2026-03-02', hasFlow: true},
    {from: '2026-03-09', to: '2026-03-09', hasFlow: false},
  ]);
});
