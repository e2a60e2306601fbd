import {expect, it} from 'vitest';
import {
  createNights,
  loadFirstCard,
  storeBreak,
  storeGoal,
  storeWeightGoal,
} from '../../../test/support/goals';
import {phoneWith, sample} from '../../../test/support/phone';
import {buildLiveCard} from '../../lib/goals/liveCard';

const TODAY = '2026-06-15';

async function loadLiveText(phone) {
  const card = await loadFirstCard(phone);
  return buildLiveCard(card, TODAY, phone.core.format)?.progressText;
}

async function openWithSleepGoal() {
  const phone = await phoneWith({
    now: `${TODAY}T21:00`,
    samples: createNights(TODAY, [480]),
  });
  await storeGoal(phone, 'sleep', 'day', 450, TODAY);
  return phone;
}

async function openWithWeighIn(date) {
  const phone = await phoneWith({
    now: `${TODAY}T08:00`,
    samples: [sample('weight', 80, `${date}T07:00`)],
  });
  await storeWeightGoal(phone, 80, 75, '2026-06-01');
  return phone;
}

it('shows tonight’s sleep target although last night’s was met', async () => {
  expect(await loadLiveText(await openWithSleepGoal())).toBe(
    'Tonight’s target is 7 h 30 min',
  );
});

it('shows no sleep target for a night in a break', async () => {
  const phone = await openWithSleepGoal();
  await storeBreak(phone, '2026-06-16');
  expect(await loadLiveText(phone)).toBeUndefined();
});

it('asks for a weigh-in after a week, without the weight', async () => {
  expect(await loadLiveText(await openWithWeighIn('2026-06-08'))).toBe(
    'Time for a weigh-in',
  );
});

it('leaves a weight goal out within a week of a weigh-in', async () => {
  expect(
    await loadLiveText(await openWithWeighIn('2026-06-09')),
  ).toBeUndefined();
});
