import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {FLOW} from '../../models/categories';
import {addDays, daysBetween} from '../calendar/dates';
import {computeCycles, findPeriodStarts, getCycleDay} from './cycles';

function createInput(
  dates,
  {storeMarks = [], userMarks = {}, intervals = []} = {},
) {
  return {
    flowDays: new Map(
      dates.map(date => [
        date,
        {flow: FLOW.medium, hasStartMark: storeMarks.includes(date)},
      ]),
    ),
    startMarks: new Map(Object.entries(userMarks)),
    intervals,
  };
}

const PREGNANCY = {
  id: 'p',
  kind: 'pregnancy',
  start: '2025-03-03',
  end: '2025-12-08',
};

describe('findPeriodStarts', () => {
  it('ignores flow that resumes within 15 days of a start', () => {
    const input = createInput([
      '2026-03-02',
      '2026-03-03',
      '2026-03-05',
      '2026-03-12',
      '2026-03-30',
    ]);
    expect(findPeriodStarts(input)).toEqual(['2026-03-02', '2026-03-30']);
  });

  it.each([
    ['2026-03-15', 1],
    ['2026-03-16', 2],
  ])(
    'after a start on 1 March, flow on %s gives %i starts',
    (date, expectedCount) => {
      expect(findPeriodStarts(createInput(['2026-03-01', date]))).toHaveLength(
        expectedCount,
      );
    },
  );

  it('prefers the store’s mark to earlier unmarked flow', () => {
    const input = createInput(['2026-03-01', '2026-03-02'], {
      storeMarks: ['2026-03-02'],
    });
    expect(findPeriodStarts(input)).toEqual(['2026-03-02']);
  });

  it('counts one start when the store marks every day of a period', () => {
    const dates = ['2026-03-01', '2026-03-02', '2026-03-03'];
    expect(findPeriodStarts(createInput(dates, {storeMarks: dates}))).toEqual([
      '2026-03-01',
    ]);
  });

  it('prefers the user’s mark to the store’s', () => {
    const input = createInput(['2026-03-01', '2026-03-02'], {
      storeMarks: ['2026-03-01'],
      userMarks: {'2026-03-02': true},
    });
    expect(findPeriodStarts(input)).toEqual(['2026-03-02']);
  });

  it('starts no cycle on a day that the user unmarked', () => {
    const input = createInput(['2026-03-01', '2026-03-20'], {
      userMarks: {'2026-03-20': false},
    });
    expect(findPeriodStarts(input)).toEqual(['2026-03-01']);
  });

  it('starts no cycle from bleeding in a pregnancy or just after it', () => {
    const input = createInput(['2025-03-03', '2025-05-10', '2025-12-09'], {
      intervals: [PREGNANCY],
    });
    expect(findPeriodStarts(input)).toEqual(['2025-03-03']);
  });

  it('keeps starts at least 15 days apart for any flow and store marks', () => {
    const offsets = fc.uniqueArray(fc.nat(200), {maxLength: 60});
    const toDates = values =>
      values.map(offset => addDays('2026-01-01', offset)).sort();
    fc.assert(
      fc.property(offsets, offsets, (flowOffsets, markOffsets) => {
        const starts = findPeriodStarts(
          createInput(toDates(flowOffsets), {storeMarks: toDates(markOffsets)}),
        );
        expect(
          starts
            .slice(1)
            .every((start, index) => daysBetween(starts[index], start) >= 15),
        ).toBe(true);
      }),
    );
  });
});

describe('computeCycles', () => {
  it('does not split a period at unlogged days', () => {
    const input = createInput([
      '2026-01-05',
      '2026-02-02',
      '2026-03-02',
      '2026-03-03',
      '2026-03-06',
    ]);
    expect(computeCycles(input)).toEqual([
      {start: '2026-01-05', periodDays: 1, lengthDays: 28},
      {start: '2026-02-02', periodDays: 1, lengthDays: 28},
      {start: '2026-03-02', periodDays: 5},
    ]);
  });

  it('gives no length to the 399 days that span a pregnancy', () => {
    const input = createInput(
      ['2025-01-06', '2025-02-03', '2025-03-03', '2026-04-06'],
      {intervals: [PREGNANCY]},
    );
    expect(computeCycles(input).map(({lengthDays}) => lengthDays)).toEqual([
      28,
      28,
      undefined,
      undefined,
    ]);
  });
});

describe('getCycleDay', () => {
  const cycles = [{start: '2025-03-03', periodDays: 5}];

  it('counts the first day of a period as day 1', () => {
    expect(getCycleDay(cycles, [], '2025-03-03')).toBe(1);
  });

  it('does not resume counting from the old period after a pregnancy ends', () => {
    expect(
      getCycleDay(cycles, [{...PREGNANCY, end: '2025-04-20'}], '2025-04-25'),
    ).toBeUndefined();
  });
});
