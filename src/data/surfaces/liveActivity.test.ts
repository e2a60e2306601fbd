import {expect, test} from 'vitest';
import {createNights, storeBreak, storeGoal} from '../../../test/support/goals';
import {at, sample} from '../../../test/support/phone';
import {
  FOCUS_START,
  openOnboardedPhone,
  refreshAt,
} from '../../../test/support/surfaces';
import {saveGoal} from '../goals/goals';
import {saveNotificationSettings} from '../notifications/settings';

const TODAY = '2027-01-07';

const setStartHour = ({core}, metric, liveActivityFromHour) =>
  saveGoal(core, {metric, period: 'day', liveActivityFromHour});

/** Both goals are open. Water may appear from 09:00, and steps from 17:00. */
async function openPhone() {
  const phone = await openOnboardedPhone({
    now: `${TODAY}T08:00`,
    samples: [
      sample('steps', 2000, `${TODAY}T07:00`),
      sample('water', 500, `${TODAY}T07:00`),
    ],
  });
  await storeGoal(phone, 'steps', 'day', 8000, FOCUS_START);
  await storeGoal(phone, 'water', 'day', 2000, FOCUS_START);
  await setStartHour(phone, 'water', 9);
  return phone;
}

const loadActivity = async (phone, time) =>
  (await refreshAt(phone, `${TODAY}T${time}`)).liveActivity;

test('it is scheduled for the earliest start hour', async () => {
  expect(await loadActivity(await openPhone(), '08:00')).toMatchObject({
    startAt: at(`${TODAY}T09:00`),
    endAt: at('2027-01-08T00:00'),
    goals: [{id: 'water-day', share: 0.25}],
  });
});

test('a second goal joins at its own hour, also from the background', async () => {
  const phone = await openPhone();
  expect((await loadActivity(phone, '16:59')).goals).toHaveLength(1);
  phone.services.surfaces.setState({canStartLiveActivity: false});
  expect((await loadActivity(phone, '17:00')).goals).toHaveLength(2);
});

test('a sleep goal shows tonight’s target', async () => {
  const phone = await openOnboardedPhone({samples: createNights(TODAY, [400])});
  await storeGoal(phone, 'sleep', 'day', 420, FOCUS_START);
  expect((await loadActivity(phone, '18:00')).goals).toMatchObject([
    {progressText: 'Tonight’s target is 7 h', percentText: ''},
  ]);
});

test('moving the hour later takes a visible one off the lock screen', async () => {
  const phone = await openPhone();
  await loadActivity(phone, '10:00');
  await setStartHour(phone, 'water', 15);
  expect((await loadActivity(phone, '10:05')).startAt).toBe(
    at(`${TODAY}T15:00`),
  );
});

test.each([
  ['a break begins', phone => storeBreak(phone, TODAY)],
  [
    'it is turned off',
    ({core}) => saveNotificationSettings(core, {liveActivity: false}),
  ],
])('it ends when %s', async (_name, change) => {
  const phone = await openPhone();
  expect(await loadActivity(phone, '10:00')).toBeDefined();
  await change(phone);
  expect(await loadActivity(phone, '10:05')).toBeUndefined();
});

test('one that the user dismissed does not come back', async () => {
  const phone = await openPhone();
  await loadActivity(phone, '10:00');
  phone.services.surfaces.setState({liveActivity: undefined});
  expect(await loadActivity(phone, '11:00')).toBeUndefined();
});

test('one that iOS ended after eight hours starts again', async () => {
  const phone = await openPhone();
  await loadActivity(phone, '10:00');
  phone.services.surfaces.setState({liveActivity: undefined});
  expect((await loadActivity(phone, '18:00')).startAt).toBe(
    at(`${TODAY}T18:00`),
  );
});

test('a start that was refused in the background is tried again', async () => {
  const phone = await openPhone();
  phone.services.surfaces.setState({canStartLiveActivity: false});
  await loadActivity(phone, '10:00');
  phone.services.surfaces.setState({canStartLiveActivity: true});
  expect(await loadActivity(phone, '10:30')).toBeDefined();
});
