import {describe, expect, test} from 'vitest';
import {storeGoal} from '../../../test/support/goals';
import {at, sample, workout} from '../../../test/support/phone';
import {
  FOCUS_START,
  openOnboardedPhone,
  refreshAt,
} from '../../../test/support/surfaces';
import {createPlan} from '../../../test/support/trainingPlan';
import {datesIn, daysBefore} from '../../lib/calendar/ranges';
import {FLOW} from '../../models/categories';
import {saveInterval} from '../cycle/intervals';
import {TRAINING_PLAN} from '../plan/collections';
import {saveNotificationSettings} from './settings';

const TODAY = '2027-01-07';

/** At 18:00, with a goal of 8,000. A usual day has 6,000 steps by then and 1,000 after. */
async function openStepsPhone(stepsToday: number, usualDayCount = 14) {
  const phone = await openOnboardedPhone({
    samples: [
      ...datesIn(daysBefore(TODAY, usualDayCount)).flatMap(date => [
        sample('steps', 6000, `${date}T10:00`),
        sample('steps', 1000, `${date}T20:00`),
      ]),
      sample('steps', stepsToday, `${TODAY}T10:00`),
    ],
  });
  await storeGoal(phone, 'steps', 'day', 8000, FOCUS_START);
  return phone;
}

describe('goals', () => {
  test('a nudge names what is left, and the walk that the usual evening does not cover', async () => {
    const {listKind} = await refreshAt(await openStepsPhone(5200));
    expect(listKind('goalNudge')).toMatchObject([
      {
        title: 'Steps goal within reach',
        body: '2,800 steps to go today. Your usual evening plus a brisk 20 min walk should do it.',
        link: 'daykeel://goals/steps-day',
      },
    ]);
  });

  test.each([
    ['at the usual pace', 6000, 14],
    ['over half an hour’s walk short', 3999, 14],
    ['with under a week of history', 5200, 6],
  ])('there is no nudge %s', async (_name, steps, dayCount) => {
    const {listKind} = await refreshAt(await openStepsPhone(steps, dayCount));
    expect(listKind('goalNudge')).toEqual([]);
  });

  test('there is no nudge from cached figures while the store is locked', async () => {
    const phone = await openStepsPhone(5200);
    await refreshAt(phone, `${TODAY}T12:00`);
    phone.store.set({locked: true});
    const {listKind} = await refreshAt(phone, `${TODAY}T18:00`);
    expect(listKind('goalNudge')).toEqual([]);
  });

  test.each([
    [21_000, []],
    [22_000, [{body: '22,500 steps this week.'}]],
  ])(
    'a weekly goal of %i is announced only on the day that meets it',
    async (target, expected) => {
      const phone = await openStepsPhone(1500);
      await storeGoal(phone, 'steps', 'week', target, '2027-01-04');
      expect((await refreshAt(phone)).listKind('goalMet')).toMatchObject(
        expected,
      );
    },
  );

  test('a dismissed notification is not repeated after a restart', async () => {
    const phone = await openStepsPhone(9000);
    expect((await refreshAt(phone)).listKind('goalMet')).toHaveLength(1);
    phone.services.surfaces.setState({notifications: []});
    await phone.restart();
    expect((await refreshAt(phone)).listKind('goalMet')).toEqual([]);
  });

  test('nothing is posted without the permission', async () => {
    const phone = await openStepsPhone(9000);
    phone.services.permissions.states.notifications = 'blocked';
    expect((await refreshAt(phone)).notifications).toEqual([]);
  });
});

describe('training', () => {
  async function openTrainingPhone(options = {}) {
    const phone = await openOnboardedPhone({
      now: `${TODAY}T06:00`,
      premium: true,
      ...options,
    });
    await phone.core.records.put(TRAINING_PLAN, createPlan());
    await refreshAt(phone);
    return phone;
  }

  test('only this week’s sessions are described, as next week can still adapt', async () => {
    const {listKind} = await refreshAt(await openTrainingPhone());
    expect(
      listKind('training').map(({date, body}) => [date, /\d+ min/.test(body)]),
    ).toEqual([
      [TODAY, true],
      ['2027-01-10', true],
      ['2027-01-11', false],
      ['2027-01-12', false],
    ]);
  });

  test('a session done before its reminder cancels it', async () => {
    const phone = await openTrainingPhone({
      workouts: [workout('run', `${TODAY}T06:30`, 33)],
    });
    const {listKind} = await refreshAt(phone, `${TODAY}T07:30`);
    expect(listKind('training')[0].date).toBe('2027-01-10');
  });

  test('reminders are cancelled when premium ends', async () => {
    const phone = await openTrainingPhone();
    phone.services.billing.setPremium(false);
    expect((await refreshAt(phone)).listKind('training')).toEqual([]);
  });
});

describe('cycle', () => {
  const STARTS = ['2026-10-26', '2026-11-23', '2026-12-21'];
  const PREGNANCY = {id: 'pregnancy', kind: 'pregnancy', start: '2026-12-21'};
  const openCyclePhone = (starts = STARTS) =>
    openOnboardedPhone({
      samples: starts.map(date =>
        sample('menstrualFlow', FLOW.medium, `${date}T08:00`),
      ),
    });

  test('reminders are discreet by default', async () => {
    const {listKind} = await refreshAt(await openCyclePhone());
    const discreet = {
      title: 'A reminder for you',
      body: 'Open Daykeel to see it.',
    };
    expect(listKind('cycle')).toMatchObject([
      {...discreet, deliverAt: at('2027-01-16T09:00')},
      {...discreet, deliverAt: at('2027-01-18T09:00')},
    ]);
  });

  test('they name the date when discretion is off', async () => {
    const phone = await openCyclePhone();
    await saveNotificationSettings(phone.core, {isCycleDiscreet: false});
    const [first] = (await refreshAt(phone)).listKind('cycle');
    expect(first.body).toBe('It is estimated for around Monday 18 January.');
  });

  test('turning discretion on removes an explicit reminder from the lock screen', async () => {
    const phone = await openCyclePhone();
    await saveNotificationSettings(phone.core, {isCycleDiscreet: false});
    await refreshAt(phone, '2027-01-18T09:30');
    await saveNotificationSettings(phone.core, {isCycleDiscreet: true});
    expect((await refreshAt(phone)).listKind('cycle')).toEqual([]);
  });

  test('there are none without an estimate', async () => {
    const {listKind} = await refreshAt(await openCyclePhone(STARTS.slice(2)));
    expect(listKind('cycle')).toEqual([]);
  });

  test('a pregnancy replaces them with its next week', async () => {
    const phone = await openCyclePhone();
    await refreshAt(phone);
    await saveInterval(phone.core, PREGNANCY);
    expect((await refreshAt(phone)).listKind('cycle')).toMatchObject([
      {link: 'daykeel://pregnancy', deliverAt: at('2027-01-11T09:00')},
    ]);
  });

  test('they stop when the pregnancy ends', async () => {
    const phone = await openCyclePhone();
    await saveInterval(phone.core, PREGNANCY);
    await refreshAt(phone);
    await saveInterval(phone.core, {...PREGNANCY, end: TODAY});
    expect((await refreshAt(phone)).listKind('cycle')).toEqual([]);
  });
});
