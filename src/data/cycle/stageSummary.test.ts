import {expect, test} from 'vitest';
import {phoneWith} from '../../../test/support/phone';
import {startProposedPlan} from '../focus/focusPlan';
import {savePastPeriod} from './cycleDay';
import {saveInterval} from './intervals';
import {loadStageSummary} from './stageSummary';

/** Periods start on 30 November and 28 December. */
async function loadSummary(focus, interval = undefined) {
  const {core} = await phoneWith();
  await startProposedPlan(core, focus);
  await savePastPeriod(core, {from: '2026-11-30', to: '2026-11-30'});
  await savePastPeriod(core, {from: '2026-12-28', to: '2026-12-28'});
  if (interval) {
    await saveInterval(core, {id: 'i', start: '2026-12-28', ...interval});
  }
  return loadStageSummary(core);
}

test('a running cycle gives its day and the next period', async () => {
  expect(await loadSummary('womensHealth')).toEqual({
    stage: 'cycling',
    title: 'Cycle day 11',
    body: 'Next period around 25 Jan',
  });
});

test('a pregnancy gives its age and the days until it is due', async () => {
  expect(await loadSummary('womensHealth', {kind: 'pregnancy'})).toEqual({
    stage: 'pregnancy',
    title: '1 week, 3 days',
    body: '270 days to go',
  });
});

test('an ended pregnancy gives no summary', async () => {
  expect(
    await loadSummary('womensHealth', {kind: 'pregnancy', end: '2027-01-07'}),
  ).toBeUndefined();
});

test('another focus has no cycle summary', async () => {
  expect(await loadSummary('sleep')).toBeUndefined();
});

test('lactation has a summary in any focus', async () => {
  expect((await loadSummary('sleep', {kind: 'lactation'})).stage).toBe(
    'lactation',
  );
});
