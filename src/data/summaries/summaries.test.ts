import {expect, test} from 'vitest';
import {phoneWith, sample, workout} from '../../../test/support/phone';
import {SLEEP_STATE} from '../../models/categories';
import {loadSummaries, rewordSummary} from './summaries';

const createSteps = (steps: number, date: string) =>
  sample('steps', steps, `${date}T09:00`, `${date}T10:00`);
const DATA = {
  samples: [
    createSteps(5000, '2026-12-30'),
    createSteps(8000, '2027-01-05'),
    createSteps(6000, '2027-01-06'),
    createSteps(1200, '2027-01-07'),
  ],
  workouts: [workout('run', '2027-01-05T08:00', 40)],
};
const SOURCE = 'You averaged 7,000 steps a day, 2,000 more than before.';

async function rewordWith(generateText: () => Promise<string | null>) {
  const {core} = await phoneWith({services: {systemModel: {generateText}}});
  return rewordSummary(core, SOURCE);
}

test('the daily summary holds only today', async () => {
  const {day} = await loadSummaries((await phoneWith(DATA)).core);
  expect(day.text).toBe('So far today you have 1,200 steps.');
});

test('the weekly summary compares complete days with the week before', async () => {
  const {week} = await loadSummaries((await phoneWith(DATA)).core);
  expect(week.text).toBe(
    'You averaged 7,000 steps a day, 2,000 more than in the 7 days before. Tuesday was your most active day, with 8,000 steps. You fitted in 1 run of 40 min.',
  );
});

test('the daily summary separates a nap from last night', async () => {
  const {core} = await phoneWith({
    samples: [
      sample('sleep', SLEEP_STATE.core, '2027-01-06T23:00', '2027-01-07T06:10'),
      sample('sleep', SLEEP_STATE.core, '2027-01-07T14:00', '2027-01-07T14:30'),
    ],
  });
  expect((await loadSummaries(core)).day.text).toBe(
    'You slept 7 h 10 min last night. With 30 min of naps, that makes 7 h 40 min.',
  );
});

test('an empty store has no summary', async () => {
  const {day, week} = await loadSummaries((await phoneWith()).core);
  expect([day.text, week.text]).toEqual([undefined, undefined]);
});

test('a rewording that keeps the figures is used', async () => {
  const reply =
    'A lively stretch: 7,000 steps a day, which is 2,000 more than before.';
  expect(await rewordWith(async () => reply)).toBe(reply);
});

test.each([
  [
    'changes a figure',
    'You averaged 7,500 steps a day, 2,000 more than before.',
  ],
  [
    'reverses a comparison',
    'You averaged 7,000 steps a day, 2,000 fewer than before.',
  ],
  ['drops a figure', 'You averaged 7,000 steps a day, more than before.'],
])('a rewording that %s is discarded', async (_name, reply) => {
  expect(await rewordWith(async () => reply)).toBeNull();
});

test('a model that fails leaves the app’s own sentences', async () => {
  expect(
    await rewordWith(() => Promise.reject(new Error('Guardrail violation'))),
  ).toBeNull();
});
