import {describe, expect, test} from 'vitest';
import {askLocally} from '../../dev/node/askLocally';
import {FOCUS_PLAN} from '../../src/data/focus/focusPlan';
import {saveEntry} from '../../src/data/log/saveEntry';
import {loadTileStatus} from '../../src/data/log/tiles';
import {loadSummaries} from '../../src/data/summaries/summaries';
import {loadRefreshContext} from '../../src/data/surfaces/refreshContext';
import {loadSnapshot} from '../../src/data/surfaces/snapshot';
import {loadTimeline} from '../../src/data/today/timeline';
import {loadTrends} from '../../src/data/trends/loadTrends';
import {figureText} from '../../src/lib/format/numbers';
import {SLEEP_STATE} from '../../src/models/categories';
import {storeGoal} from '../support/goals';
import {sample} from '../support/phone';
import {readReport} from '../support/reports';
import {openOnboardedPhone} from '../support/surfaces';

const readSnapshot = async core =>
  loadSnapshot(core, await loadRefreshContext(core));

const logSample = (core, {metric, value, start, end}) =>
  saveEntry(core, {id: core.newId(), readings: [{metric, value, start, end}]});

function expectAllToContain(textsBySurface, expected) {
  for (const [surface, text] of Object.entries(textsBySurface)) {
    expect.soft(text, surface).toContain(expected);
  }
}

async function readWaterTexts(core) {
  const {goals, answers} = await readSnapshot(core);
  const {bands} = await loadTimeline(core, core.today());
  const band = bands.find(({id}) => id === 'water');
  return {
    timeline: core.format.amount('volume', band?.summary?.value),
    goal: goals[0].progressText,
    logTile: await loadTileStatus(core, 'water'),
    summary: (await loadSummaries(core)).day.text,
    assistant: (await askLocally(core, 'How much water today?')).text,
    voice: answers.find(({id}) => id === 'water')?.text,
  };
}

async function readMeanSleepTexts(core) {
  const {cards} = await loadTrends(core, '7d');
  return {
    focus: figureText((await readSnapshot(core)).focus),
    trends: cards.find(({metric}) => metric === 'sleep')?.section?.summary,
    report: (await readReport(core, 'sleep')).byId.sleep.figure,
    summary: (await loadSummaries(core)).week.text,
    assistant: (await askLocally(core, 'Average sleep in the last 7 days?'))
      .text,
  };
}

describe('right after an entry is saved, with every cache filled before it', () => {
  test('today’s water is equal on every surface', async () => {
    const phone = await openOnboardedPhone({
      samples: [sample('water', 1160, '2027-01-07T09:00')],
    });
    await storeGoal(phone, 'water', 'day', 2000, '2027-01-01');
    await readWaterTexts(phone.core);

    await logSample(phone.core, sample('water', 250, '2027-01-07T17:00'));

    expectAllToContain(await readWaterTexts(phone.core), '1.41');
  });

  test('the mean of 7 h, 7 h, 8 h and 6 h 20 min asleep is equal on every surface', async () => {
    const createNight = (start, end) =>
      sample('sleep', SLEEP_STATE.unspecified, start, end);
    const {core} = await openOnboardedPhone({
      samples: [
        createNight('2027-01-03T23:00', '2027-01-04T06:00'),
        createNight('2027-01-04T23:00', '2027-01-05T06:00'),
        createNight('2027-01-05T23:00', '2027-01-06T07:00'),
      ],
    });
    await core.records.update(FOCUS_PLAN, plan => ({...plan, focus: 'sleep'}));
    await readMeanSleepTexts(core);

    await logSample(core, createNight('2027-01-06T23:40', '2027-01-07T06:00'));

    expectAllToContain(await readMeanSleepTexts(core), '7 h 05 min');
  });

  test('a voice shortcut returns the weight that it speaks', async () => {
    const {core} = await openOnboardedPhone({
      samples: [sample('weight', 72.7, '2027-01-07T07:00')],
    });
    await readSnapshot(core);

    await logSample(core, sample('weight', 74, '2027-01-07T17:00'));

    expect((await readSnapshot(core)).answers).toContainEqual(
      expect.objectContaining({value: 73.4, text: '73.4 kg'}),
    );
  });
});
