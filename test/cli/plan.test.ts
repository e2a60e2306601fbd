import {expect, it} from 'vitest';
import {command} from '../../dev/cli/commands/plan';
import {createDailySamples, repeatValue} from '../support/goals';
import {phoneWith} from '../support/phone';

async function openApp() {
  const samples = createDailySamples(
    'steps',
    '2026-12-20',
    repeatValue(7240, 14),
  );
  return (await phoneWith({samples})).core;
}

const runPlan = flags => command.run({flags, words: [], openApp});

it('prints the goals and the report order', async () => {
  expect(await runPlan({focus: 'Stress'})).toEqual({
    focus: 'stress',
    goals: [
      {metric: 'sleep', period: 'day', target: 420, unit: 'min', fitted: false},
      {
        metric: 'steps',
        period: 'day',
        target: 7200,
        unit: 'count',
        fitted: true,
      },
    ],
    reports:
      'heart sleep respiration activity nutrition workouts vitals cycle menopause medication body mobility'.split(
        ' ',
      ),
  });
});

it.each([
  [{}, '--focus must be one of'],
  [{focus: 'sleep', effort: 'hard'}, '--effort must be one of'],
])('rejects %j', async (flags, expected) => {
  await expect(runPlan(flags)).rejects.toThrow(expected);
});
