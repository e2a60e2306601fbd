import {expect, it} from 'vitest';
import {
  createDailySamples,
  createNights,
  repeatValue,
} from '../../../test/support/goals';
import {phoneWith} from '../../../test/support/phone';
import {FOCUS_IDS} from '../../models/focus';
import {startProposedPlan} from './focusPlan';
import {loadFocusHeadline} from './mainMeasure';
import {loadSignals} from './signals';

const FROM = '2026-06-01';

/** The plan starts on day 22 of the data, and today is day 29. */
async function openAfterOneWeek(focus, options) {
  const phone = await phoneWith({now: '2026-06-22T18:00', ...options});
  await startProposedPlan(phone.core, focus);
  await phone.setClock('2026-06-29T18:00');
  return phone.core;
}

it('compares the last 7 days with the time before the plan', async () => {
  const core = await openAfterOneWeek('sleep', {
    samples: createNights(FROM, [
      ...repeatValue(391, 21),
      ...repeatValue(418, 8),
    ]),
  });
  expect((await loadFocusHeadline(core)).measure).toMatchObject({
    figure: {value: '6 h 58'},
    text: expect.stringContaining('Up from 6 h 31 min before you started.'),
  });
});

it('compares with the first week where recording began with the plan', async () => {
  const phone = await phoneWith({
    now: `${FROM}T18:00`,
    samples: createNights(FROM, [
      ...repeatValue(390, 7),
      ...repeatValue(420, 8),
    ]),
  });
  await startProposedPlan(phone.core, 'sleep');
  await phone.setClock('2026-06-15T18:00');
  expect((await loadFocusHeadline(phone.core)).measure.text).toBe(
    'Up from 6 h 30 min in your first week.',
  );
});

it('covers four weeks, and compares nothing, after an unrecorded week', async () => {
  const core = await openAfterOneWeek('sleep', {
    samples: createNights('2026-06-10', [400, 420]),
  });
  expect((await loadFocusHeadline(core)).measure).toMatchObject({
    figure: {value: '6 h 50'},
    caption: 'a night, over the last 4 weeks',
    text: 'Nothing was recorded in the last 7 days.',
  });
});

it('leaves today’s growing total out of the average', async () => {
  const core = await openAfterOneWeek('fitness', {
    samples: createDailySamples('steps', FROM, [...repeatValue(8000, 28), 600]),
  });
  expect((await loadFocusHeadline(core)).measure.figure.value).toBe('8,000');
});

it('shows mean glucose where readings are too few for time in range', async () => {
  const core = await openAfterOneWeek('glucose', {
    samples: createDailySamples('glucose', FROM, repeatValue(5.6, 29)),
  });
  expect((await loadFocusHeadline(core)).measure.figure).toEqual({
    value: '5.6',
    unit: 'mmol/L',
  });
});

it('shows mood for Stress without HRV', async () => {
  const core = await openAfterOneWeek('stress', {
    samples: createDailySamples('mood', FROM, repeatValue(0, 29)),
  });
  expect((await loadFocusHeadline(core)).measure.figure.value).toBe('Neutral');
});

it('does not lead with weight in pregnancy', async () => {
  const core = await openAfterOneWeek('loseWeight', {persona: 'pregnant'});
  expect(await loadFocusHeadline(core)).toMatchObject({
    leadGoal: {card: {name: 'Steps'}},
  });
});

it.each(FOCUS_IDS)('lets a goal stand in for %s without data', async focus => {
  const headline = await loadFocusHeadline(await openAfterOneWeek(focus, {}));
  expect(headline).toMatchObject({
    leadGoal: expect.anything(),
    hint: expect.stringContaining('appear here'),
  });
});

it('sets a signal’s last 7 days against the 3 weeks before', async () => {
  const samples = createDailySamples('restingHeartRate', FROM, [
    ...repeatValue(62, 22),
    ...repeatValue(59, 7),
  ]);
  const signals = await loadSignals(
    await openAfterOneWeek('fitness', {samples}),
  );
  expect(signals.map(({text}) => text)).toEqual([
    'Nothing recorded lately',
    'Nothing recorded lately',
    '59 bpm · was 62',
  ]);
});

it('says that a signal is not available where the store lacks its type', async () => {
  const {core} = await phoneWith({conditions: {platform: 'android'}});
  await startProposedPlan(core, 'sport');
  expect((await loadSignals(core))[1]).toMatchObject({
    name: 'Heart rate recovery',
    text: 'Not available on this phone',
  });
});

it('asks for access where a signal’s type is denied', async () => {
  const {core} = await phoneWith({
    conditions: {platform: 'android', denied: ['hrv']},
  });
  await startProposedPlan(core, 'heart');
  expect((await loadSignals(core))[1].text).toBe('Allow access in Settings');
});
