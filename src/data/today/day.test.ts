import {expect, test} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {loadDayOverview} from './day';

async function loadOverview(options, date = '2027-01-07') {
  return loadDayOverview((await phoneWith(options)).core, date);
}

test('an empty store has no history', async () => {
  expect((await loadOverview({})).status).toBe('noHistory');
});

test('one old record of any kind is a history', async () => {
  const samples = [sample('weight', 70, '2025-03-01T08:00')];
  expect((await loadOverview({samples})).status).toBe('ready');
});

test('a store that fails is not reported as empty', async () => {
  const overview = await loadOverview({
    persona: 'everyday',
    conditions: {failing: true},
  });
  expect(overview).toMatchObject({status: 'ready', possiblyDenied: []});
});

test('on iOS, a sensor band with no record at all may be denied', async () => {
  const overview = await loadOverview({
    persona: 'everyday',
    conditions: {denied: ['sleep']},
  });
  expect(overview.possiblyDenied).toEqual(['sleep']);
});

test.each([
  ['2027-01-01', false, 'ready'],
  ['2026-12-31', false, 'locked'],
  ['2026-12-31', true, 'ready'],
])(
  'on 7 January, %s with premium %s is %s',
  async (date, premium, expected) => {
    const overview = await loadOverview({persona: 'everyday', premium}, date);
    expect(overview.status).toBe(expected);
  },
);
