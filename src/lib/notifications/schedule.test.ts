import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {at, ZONE} from '../../../test/support/phone';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  NOTIFICATION_KINDS,
} from '../../models/notification';
import {MINUTE_MS} from '../../models/time';
import {calendarIn} from '../calendar/calendar';
import {groupBy} from '../collections';
import {computeSchedule} from './schedule';

const calendar = calendarIn(ZONE);
const TODAY = '2027-01-07';

function createCandidate(kind, minute?, date = TODAY, id = `${kind}/${date}`) {
  return {id, kind, date, minute, title: kind, body: '', link: ''};
}

function schedule(time, candidates, {settings = {}, ...overrides} = {}) {
  return computeSchedule({
    candidates,
    ledger: [],
    system: {scheduled: [], displayed: []},
    settings: {...DEFAULT_NOTIFICATION_SETTINGS, ...settings},
    now: at(`${TODAY}T${time}`),
    calendar,
    ...overrides,
  });
}

const TRAINING = createCandidate('training', 8 * 60);
const scheduledTraining = {
  ledger: schedule('06:00', [TRAINING]).ledger,
  system: {scheduled: [TRAINING.id], displayed: []},
};

test('a reminder in quiet hours waits for their end', () => {
  const settings = {quietFromMinute: 6 * 60, quietToMinute: 14 * 60};
  expect(schedule('05:00', [TRAINING], {settings}).posts).toMatchObject([
    {deliverAt: at(`${TODAY}T14:00`)},
  ]);
});

test('a reminder is dropped if quiet hours last until the next day', () => {
  const settings = {quietFromMinute: 7 * 60, quietToMinute: 2 * 60};
  expect(schedule('05:00', [TRAINING], {settings}).posts).toEqual([]);
});

test.each([
  ['11:00', 1],
  ['11:01', 0],
])('at %s a reminder for 08:00 is delivered %i times', (time, count) => {
  expect(schedule(time, [TRAINING]).posts).toHaveLength(count);
});

test('an unchanged reminder is neither cancelled nor posted again', () => {
  expect(schedule('07:00', [TRAINING], scheduledTraining)).toMatchObject({
    cancelIds: [],
    posts: [],
  });
});

test('a reminder whose text changed is replaced', () => {
  const changed = {...TRAINING, body: 'Easy run'};
  expect(schedule('07:00', [changed], scheduledTraining)).toMatchObject({
    cancelIds: [TRAINING.id],
    posts: [{body: 'Easy run'}],
  });
});

test('a reminder that the system lost is scheduled again', () => {
  const {ledger} = scheduledTraining;
  expect(schedule('07:00', [TRAINING], {ledger}).posts).toEqual(ledger);
});

describe('after a flight east, past the reminder’s time', () => {
  const dubai = calendarIn('Asia/Dubai');

  test('one that is still pending is delivered now', () => {
    const {posts} = schedule('06:30', [TRAINING], {
      ...scheduledTraining,
      calendar: dubai,
    });
    expect(posts).toMatchObject([{deliverAt: at(`${TODAY}T06:30`)}]);
  });

  test('one that the system already fired is not repeated', () => {
    const {ledger} = scheduledTraining;
    expect(
      schedule('06:30', [TRAINING], {ledger, calendar: dubai}).posts,
    ).toEqual([]);
  });
});

test('a displayed nudge is removed once it is no longer true', () => {
  const nudge = createCandidate('goalNudge');
  const {ledger} = schedule('17:00', [nudge]);
  const system = {scheduled: [], displayed: [nudge.id]};
  expect(schedule('18:00', [], {ledger, system}).cancelIds).toEqual([nudge.id]);
});

test('a goal met in the morning leaves the last slot for a nudge', () => {
  const candidates = [
    createCandidate('goalMet'),
    createCandidate('readiness'),
    TRAINING,
  ];
  expect(schedule('07:30', candidates).posts.map(({kind}) => kind)).toEqual([
    'training',
    'readiness',
  ]);
});

describe('over any sequence of refreshes', () => {
  const candidateArbitrary = fc
    .tuple(
      fc.constantFrom(...NOTIFICATION_KINDS),
      fc.option(fc.nat(1439), {nil: undefined, freq: 2}),
      fc.constantFrom(TODAY, '2027-01-08'),
      fc.nat(12).map(String),
    )
    .map(values => createCandidate(...values));
  const refreshesArbitrary = fc.array(
    fc.record({
      delayMin: fc.nat(300),
      candidates: fc.array(candidateArbitrary),
    }),
    {minLength: 15, maxLength: 20},
  );

  function simulateDeliveries(refreshes) {
    const delivered = [];
    let [ledger, pending, now] = [[], [], at(`${TODAY}T00:00`)];
    for (const {delayMin, candidates} of refreshes) {
      now += delayMin * MINUTE_MS;
      delivered.push(...pending.filter(item => item.deliverAt <= now));
      pending = pending.filter(item => item.deliverAt > now);
      const system = {scheduled: pending.map(({id}) => id), displayed: []};
      const result = schedule('00:00', candidates, {ledger, system, now});
      ledger = result.ledger;
      pending = [
        ...pending.filter(({id}) => !result.cancelIds.includes(id)),
        ...result.posts,
      ];
    }
    return [...delivered, ...pending];
  }

  const getDate = item => calendar.dateOf(item.deliverAt);
  const getHour = item => calendar.clockMinuteOf(item.deliverAt) / 60;

  test.each([
    [
      'at most three are delivered a day',
      items =>
        [...groupBy(items, getDate).values()].every(day => day.length <= 3),
    ],
    [
      'none is repeated',
      items => new Set(items.map(({id}) => id)).size === items.length,
    ],
    [
      'none is delivered in quiet hours',
      items => items.every(item => getHour(item) >= 7 && getHour(item) < 22),
    ],
    [
      'each is delivered on its own day',
      items => items.every(item => getDate(item) === item.date),
    ],
  ])('%s', (_name, holds) => {
    fc.assert(
      fc.property(refreshesArbitrary, refreshes => {
        expect(simulateDeliveries(refreshes)).toSatisfy(holds);
      }),
    );
  });
});
