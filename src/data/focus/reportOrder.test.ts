import {expect, it} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {getReportReason} from '../../lib/focus/focusText';
import {getFocusReportOrder, moveReport} from '../../lib/focus/reportOrder';
import {FOCUS_IDS} from '../../models/focus';
import {REPORT_IDS} from '../../models/report';
import {STAGE_INTERVALS} from '../cycle/lifeStage';
import {startProposedPlan} from './focusPlan';
import {
  loadReportOrder,
  resetReportOrder,
  saveReportOrder,
} from './reportOrder';

it.each(FOCUS_IDS)('orders every report once for %s', focus => {
  expect(getFocusReportOrder(focus, false).sort()).toEqual(
    [...REPORT_IDS].sort(),
  );
});

it.each(FOCUS_IDS)(
  'gives reasons for the three leading reports of %s',
  focus => {
    const leading = getFocusReportOrder(focus, false).slice(0, 3);
    expect(leading.filter(report => getReportReason(focus, report))).toEqual(
      leading,
    );
  },
);

it('moves reports with no data in 90 days to the end, except the first three', async () => {
  const {core} = await phoneWith({
    now: '2026-06-29T18:00',
    samples: [
      sample('weight', 70, '2026-04-01T08:00'),
      sample('steps', 5000, '2026-03-31T08:00'),
    ],
  });
  expect((await loadReportOrder(core, 'sleep')).slice(0, 6)).toEqual([
    'sleep',
    'heart',
    'respiration',
    'body',
    'activity',
    'nutrition',
  ]);
});

it('puts Menopause before Cycle for someone who tracks it', async () => {
  const {core} = await phoneWith();
  await core.records.put(STAGE_INTERVALS, {
    id: 'stage',
    kind: 'perimenopause',
    start: '2026-01-01',
  });
  expect((await loadReportOrder(core, 'womensHealth')).slice(0, 2)).toEqual([
    'menopause',
    'cycle',
  ]);
});

it.each(['pregnancy', 'lactation'])(
  'does not lead with Menopause in %s',
  async kind => {
    const {core} = await phoneWith();
    await core.records.put(STAGE_INTERVALS, {
      id: 'stage',
      kind,
      start: '2026-10-01',
    });
    expect((await loadReportOrder(core, 'womensHealth')).slice(0, 3)).toEqual([
      'cycle',
      'sleep',
      'body',
    ]);
  },
);

async function openWithCustomOrder() {
  const {core} = await phoneWith();
  await startProposedPlan(core, 'sleep');
  await saveReportOrder(
    core,
    moveReport(await loadReportOrder(core), 'mobility', 0),
  );
  return core;
}

it('keeps the user’s order for its focus alone', async () => {
  const core = await openWithCustomOrder();
  await startProposedPlan(core, 'heart');
  expect([
    (await loadReportOrder(core))[0],
    (await loadReportOrder(core, 'sleep'))[0],
  ]).toEqual(['heart', 'mobility']);
});

it('resets to the focus’s order', async () => {
  const core = await openWithCustomOrder();
  await resetReportOrder(core);
  expect((await loadReportOrder(core))[0]).toBe('sleep');
});
