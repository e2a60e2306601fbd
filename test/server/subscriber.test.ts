import {describe, expect, test} from 'vitest';
import {setConsent} from '../../src/data/assistant/chat';
import {saveAboutYou} from '../../src/data/focus/aboutYou';
import {startProposedPlan} from '../../src/data/focus/focusPlan';
import {TRAINING_PLAN} from '../../src/data/plan/collections';
import {loadTrainingPlan} from '../../src/data/plan/loadPlan';
import {loadWatchDelivery, sendToWatch} from '../../src/data/plan/watch';
import {loadPremiumStatus} from '../../src/data/premium/premium';
import {
  buyCredits,
  purchaseSubscription,
} from '../../src/data/premium/purchases';
import {runForegroundTasks, sendQuestion} from '../support/dailyUse';
import {createDailySamples, repeatValue} from '../support/goals';
import {at, workout} from '../support/phone';
import {createPlan, loadWeeks} from '../support/trainingPlan';
import {connectPhone} from './support/phones';
import {createEmail, setUpServer} from './support/server';
import {recordRequests} from './support/traffic';

const server = setUpServer();
const QUESTION = 'How many steps yesterday?';
const MONDAY = '2027-01-04T06:00';

async function openAppAt(phone, localTime: string) {
  server.now = at(localTime);
  await phone.setClock(localTime);
  await runForegroundTasks(phone);
}

const loadCredits = async ({core}) => (await loadPremiumStatus(core)).credits;
const listReminders = ({services}) =>
  services.surfaces
    .getState()
    .notifications.filter(({kind}) => kind === 'training');

describe.each(['ios', 'android'])('on %s', platform => {
  /** Premium ends on Wednesday at 06:00. Sessions fall on Monday, Tuesday, Thursday and Sunday, and the first two are run. */
  async function subscribeForTwoDays() {
    const email = createEmail();
    server.now = at(MONDAY);
    const phone = await connectPhone(server, email, {
      now: MONDAY,
      conditions: {platform},
      samples: createDailySamples('steps', '2027-01-01', repeatValue(8000, 10)),
      workouts: [
        workout('run', '2027-01-04T18:00', 33),
        workout('run', '2027-01-05T18:00', 33),
      ],
    });
    await server.grant(email, {premiumDays: 2});
    await startProposedPlan(phone.core, 'sport');
    await setConsent(phone.core, true);
    await phone.core.records.put(TRAINING_PLAN, createPlan());
    await openAppAt(phone, MONDAY);
    return {phone, email};
  }

  test('daily credits return at local midnight', async () => {
    const {phone} = await subscribeForTwoDays();
    await sendQuestion(phone.core, QUESTION);
    await openAppAt(phone, '2027-01-04T23:59');
    expect((await loadCredits(phone)).creditsToday).toBe(19);
    await openAppAt(phone, '2027-01-05T00:00');
    expect((await loadCredits(phone)).creditsToday).toBe(20);
  });

  test('the end of premium suspends the plan, its reminders and its watch workouts', async () => {
    const {phone} = await subscribeForTwoDays();
    await sendToWatch(phone.core);
    expect(listReminders(phone)).not.toEqual([]);
    await openAppAt(phone, '2027-01-06T06:00');
    expect(await loadTrainingPlan(phone.core)).toEqual({
      status: 'locked',
      hasPlan: true,
    });
    expect(listReminders(phone)).toEqual([]);
    expect((await loadWatchDelivery(phone.core)).workouts).toEqual([]);
  });

  test('bought credits are spent after premium ends, once the 3 trial questions are used', async () => {
    const {phone} = await subscribeForTwoDays();
    await buyCredits(phone.core, 'small');
    await openAppAt(phone, '2027-01-07T09:00');
    for (let index = 0; index < 4; index++) {
      await sendQuestion(phone.core, QUESTION);
    }
    expect(await loadCredits(phone)).toMatchObject({
      creditsToday: 0,
      trialCredits: 0,
      extraCredits: 4,
    });
  });

  test.each([
    ['a purchase', ({phone}) => purchaseSubscription(phone.core, 'monthly')],
    [
      'the store',
      ({phone}) => phone.services.billing.purchaseSubscription('monthly'),
    ],
    ['the operator', ({email}) => server.grant(email, {premiumDays: 30})],
  ])(
    'after a renewal by %s, no locked day counts as missed',
    async (_name, renewPremium) => {
      const {phone, email} = await subscribeForTwoDays();
      for (const day of ['05', '06', '07', '08', '09']) {
        await openAppAt(phone, `2027-01-${day}T20:00`);
      }
      await renewPremium({phone, email});
      await runForegroundTasks(phone);
      const [{sessions}] = await loadWeeks(phone.core);
      expect(sessions.map(({date, state}) => [date, state])).toEqual([
        ['2027-01-04', 'done'],
        ['2027-01-05', 'done'],
        ['2027-01-10', 'planned'],
      ]);
    },
  );
});

test('two phones with different maximum heart rates stop uploading the plan', async () => {
  const email = createEmail();
  const phones = [
    await connectPhone(server, email, {premium: true}),
    await connectPhone(server, email),
  ];
  await phones[0].core.records.put(TRAINING_PLAN, createPlan());
  for (const [index, phone] of phones.entries()) {
    await saveAboutYou(phone.core, {maxHeartRate: 180 + 10 * index});
    await runForegroundTasks(phone);
  }
  const requests = recordRequests(phones[0], server.backend.url);
  await runForegroundTasks(phones[0]);
  expect(requests.map(({route}) => route)).not.toContain('PUT /plan');
});
