import {describe, expect, it} from 'vitest';
import {FLOW} from '../../models/categories';
import {addDays} from '../calendar/dates';
import {computeCycles} from './cycles';
import {predictPeriod} from './prediction';

function predictFromStarts(
  starts,
  {intervals = [], today = starts.at(-1)} = {},
) {
  const flowDays = new Map(starts.map(date => [date, {flow: FLOW.medium}]));
  return predictPeriod(
    computeCycles({flowDays, startMarks: new Map(), intervals}),
    intervals,
    today,
  );
}

/** The last start is always 28 December 2026. */
function predictFromLengths(lengths, options = {}) {
  const starts = lengths.reduceRight(
    (later, length) => [addDays(later[0], -length), ...later],
    ['2026-12-28'],
  );
  return predictFromStarts(starts, options);
}

const createInterval = (kind, fields = {}) => ({
  id: kind,
  kind,
  start: '2026-12-01',
  ...fields,
});

describe('estimates', () => {
  it('needs more cycles after one period', () => {
    expect(predictFromLengths([])).toEqual({status: 'needsMoreCycles'});
  });

  it('gives 25 January ±3 from lengths of 28, 30, 27, 29 and 28', () => {
    expect(predictFromLengths([28, 30, 27, 29, 28])).toMatchObject({
      date: '2027-01-25',
      window: {from: '2027-01-22', to: '2027-01-28'},
    });
  });

  it('gives ±5 from one length', () => {
    expect(predictFromLengths([28]).marginDays).toBe(5);
  });

  it('never narrows the window below ±2', () => {
    expect(predictFromLengths(Array(12).fill(28)).marginDays).toBe(2);
  });

  it('uses only the last 12 lengths', () => {
    expect(
      predictFromLengths([...Array(20).fill(35), ...Array(12).fill(26)])
        .cycleLengthDays,
    ).toBe(26);
  });

  it('leaves out a forgotten month and reports it', () => {
    expect(
      predictFromStarts([
        '2026-01-05',
        '2026-02-02',
        '2026-03-30',
        '2026-04-27',
      ]),
    ).toMatchObject({
      date: '2026-05-25',
      outliers: [{start: '2026-02-02', lengthDays: 56}],
    });
  });

  it('predicts long cycles', () => {
    expect(
      predictFromStarts(['2026-01-05', '2026-02-24', '2026-04-15']).date,
    ).toBe('2026-06-04');
  });

  it.each([
    ['2027-01-30', false],
    ['2027-01-31', true],
    ['2027-04-01', true],
  ])('keeps the estimate on %s, with isLate %s', (today, isLate) => {
    expect(predictFromLengths([28], {today})).toMatchObject({
      date: '2027-01-25',
      isLate,
    });
  });
});

describe('fertile estimate', () => {
  it('is the six days that end 14 days before the predicted start', () => {
    expect(predictFromLengths([28]).fertileWindow).toEqual({
      from: '2027-01-06',
      to: '2027-01-11',
    });
  });

  it('is hidden when the window exceeds ±5', () => {
    expect(predictFromLengths([22, 36, 25, 38])).toMatchObject({
      status: 'estimated',
      fertileWindow: undefined,
    });
  });

  it.each(['lactation', 'perimenopause'])('is hidden in %s', kind => {
    expect(
      predictFromLengths([28, 28], {intervals: [createInterval(kind)]}),
    ).toMatchObject({isLessCertain: true, fertileWindow: undefined});
  });
});

describe('pauses', () => {
  it.each([
    createInterval('pregnancy'),
    createInterval('menopause'),
    createInterval('contraception', {method: 'oral'}),
    createInterval('contraception', {
      method: 'intrauterineDevice',
      isHormonal: true,
    }),
  ])('$kind $method stops predictions', interval => {
    expect(predictFromLengths([28, 28], {intervals: [interval]})).toEqual({
      status: 'paused',
      reason: interval.kind,
    });
  });

  it('a copper IUD does not stop predictions', () => {
    const intervals = [
      createInterval('contraception', {
        method: 'intrauterineDevice',
        isHormonal: false,
      }),
    ];
    expect(predictFromLengths([28, 28], {intervals}).status).toBe('estimated');
  });

  const intervals = [
    createInterval('pregnancy', {start: '2025-03-03', end: '2025-12-08'}),
  ];
  const starts = ['2025-01-06', '2025-02-03', '2025-03-03', '2026-04-06'];

  it('one start after a pregnancy is not enough', () => {
    expect(predictFromStarts(starts, {intervals}).status).toBe(
      'needsMoreCycles',
    );
  });

  it('a second start after a pregnancy resumes predictions', () => {
    expect(predictFromStarts([...starts, '2026-05-04'], {intervals}).date).toBe(
      '2026-06-01',
    );
  });
});
