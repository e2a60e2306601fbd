import {beforeAll, expect, test} from 'vitest';
import {TRAINING_PLAN} from '../../src/data/plan/collections';
import {datesIn} from '../../src/lib/calendar/ranges';
import {FLOW, SLEEP_STATE} from '../../src/models/categories';
import {HOUR_MS} from '../../src/models/time';
import {storeBreak, storeGoal} from '../support/goals';
import {at, sample, ZONE} from '../support/phone';
import {openOnboardedPhone, refreshAt} from '../support/surfaces';
import {createPlan} from '../support/trainingPlan';

// Monday 22 March to Sunday 4 April 2027, with a goal of 8,000 steps a day from 17:00,
// training on Mondays and Thursdays, and 28-day cycles. Berlin's clocks go forward on
// 28 March, the user lands in New York on 30 March, and 1 and 2 April are a break.
const NEW_YORK = 'America/New_York';
const LANDED_AT = at('2027-03-30T08:00', NEW_YORK);
/** The app is not woken across the clock change, so that morning's reminder is scheduled before it. */
const NO_REFRESH = {start: at('2027-03-27T21:00'), end: at('2027-03-28T12:00')};

const USUAL_STEPS = {'09:00': 3000, '13:00': 3000, '19:00': 2500};
const SLIGHTLY_BEHIND = {...USUAL_STEPS, '13:00': 1500};
const UNUSUAL_STEPS = {
  '2027-03-23': SLIGHTLY_BEHIND,
  '2027-03-24': {'09:00': 1000},
  '2027-03-25': {'13:00': 9000},
  '2027-03-26': {'09:00': 3000, '13:00': 3000, '22:30': 2500},
  '2027-04-01': SLIGHTLY_BEHIND,
};
const RECORDED_NIGHTS = ['2027-03-24', '2027-03-29', '2027-04-01'];

const getZone = (instant: number) => (instant < LANDED_AT ? ZONE : NEW_YORK);

const formatLocalTime = (instant: number) =>
  new Date(instant)
    .toLocaleString('sv', {timeZone: getZone(instant)})
    .slice(0, 16);

function createSample(metric, value, date, time, durationMs = 60_000) {
  const localTime = `${date}T${time}`;
  const start = at(localTime, getZone(at(localTime)));
  return sample(metric, value, localTime, localTime, {
    start,
    end: start + durationMs,
  });
}

function createSamples(date: string) {
  const steps = Object.entries(UNUSUAL_STEPS[date] ?? USUAL_STEPS).map(
    ([time, count]) => createSample('steps', count, date, time),
  );
  const night = [
    createSample('sleep', SLEEP_STATE.unspecified, date, '00:00', 6 * HOUR_MS),
    createSample('restingHeartRate', 60, date, '06:00'),
  ];
  const hasNight = date < '2027-03-22' || RECORDED_NIGHTS.includes(date);
  return hasNight ? [...steps, ...night] : steps;
}

async function openTravellersPhone() {
  const phone = await openOnboardedPhone({
    now: '2027-03-22T00:00',
    premium: true,
    samples: [
      ...datesIn({from: '2027-02-22', to: '2027-04-04'}).flatMap(createSamples),
      ...['2027-01-05', '2027-02-02', '2027-03-02'].map(date =>
        createSample('menstrualFlow', FLOW.medium, date, '08:00'),
      ),
    ],
  });
  const startsOn = '2027-03-22';
  await phone.core.records.put(
    TRAINING_PLAN,
    createPlan({
      startsOn,
      trainingDays: [{from: startsOn, weekdays: [1, 4], longWeekday: 4}],
    }),
  );
  await storeGoal(phone, 'steps', 'day', 8000, '2027-03-15');
  await storeBreak(phone, '2027-04-01', '2027-04-02');
  return phone;
}

const notifications = new Set<string>();
/** When each live activity disappeared, by when it appeared. */
const activityEnds = new Map<number, number>();

beforeAll(async () => {
  const phone = await openTravellersPhone();

  function recordVisible(now: number) {
    const {notifications: posted, liveActivity} =
      phone.services.surfaces.getState();
    for (const {deliverAt, kind} of posted.filter(
      item => item.deliverAt <= now,
    )) {
      notifications.add(`${formatLocalTime(deliverAt).slice(5)} ${kind}`);
    }
    if (liveActivity?.startAt <= now) {
      activityEnds.set(liveActivity.startAt, Math.min(now, liveActivity.endAt));
    }
  }

  const end = at('2027-04-05T01:00', NEW_YORK);
  for (let now = at('2027-03-22T00:15'); now < end; now += HOUR_MS) {
    recordVisible(now);
    if (now < NO_REFRESH.start || now >= NO_REFRESH.end) {
      await refreshAt(
        phone,
        formatLocalTime(now).replace(' ', 'T'),
        getZone(now),
      );
      recordVisible(now);
    }
  }
});

test('a fortnight of hourly refreshes yields exactly the expected notifications', () => {
  expect([...notifications]).toEqual([
    '03-22 08:00 training',
    '03-22 10:00 checkIn',
    '03-22 19:15 goalMet',
    '03-23 16:15 goalNudge',
    // Not at 06:15, in quiet hours. The goal is too far out of reach for a nudge.
    '03-24 07:15 readiness',
    '03-25 08:00 training',
    '03-25 13:15 goalMet',
    // The usual evening walk is missing. The goal is then met in quiet hours.
    '03-26 19:15 goalNudge',
    '03-27 19:15 goalMet',
    '03-28 09:00 cycle',
    '03-28 19:15 goalMet',
    // The goal is met too, but would be the fourth.
    '03-29 07:15 readiness',
    '03-29 08:00 training',
    '03-29 10:00 checkIn',
    // 09:00 comes again in New York. Times from here on are New York's.
    '03-30 09:00 cycle',
    '03-30 19:15 goalMet',
    '03-31 19:15 goalMet',
    // The break: neither a nudge nor Thursday's training.
    '04-01 07:15 readiness',
    '04-03 19:15 goalMet',
    '04-04 19:15 goalMet',
  ]);
});

test('the same fortnight yields exactly the expected live activities', () => {
  const actual = [...activityEnds].map(
    ([start, end]) =>
      `${formatLocalTime(start).slice(5)}–${formatLocalTime(end).slice(11)}`,
  );
  expect(actual).toEqual([
    '03-22 17:00–19:15',
    '03-23 17:00–00:00',
    '03-24 17:00–00:00',
    '03-26 17:00–23:15',
    '03-27 17:00–19:15',
    '03-28 17:00–19:15',
    '03-29 17:00–19:15',
    '03-30 17:00–19:15',
    '03-31 17:00–19:15',
    '04-03 17:00–19:15',
    '04-04 17:00–19:15',
  ]);
});
