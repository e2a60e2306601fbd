import {expect, test} from 'vitest';
import {phoneWith, sample} from '../../../../test/support/phone';
import {createDailySamples, readReport} from '../../../../test/support/reports';
import {createGoal} from '../../../lib/goals/targets';
import {BREAKS} from '../../goals/breaks';
import {GOALS} from '../../goals/goals';

const YESTERDAY = '2027-01-06';
const createSteps = (values, lastDate = YESTERDAY) =>
  createDailySamples('steps', values, lastDate);

async function readActivity(options, period = '7d') {
  return (await readReport((await phoneWith(options)).core, 'activity', period))
    .byId;
}

test('phone and watch steps of the same hour count once', async () => {
  const hour = [`${YESTERDAY}T09:00`, `${YESTERDAY}T10:00`];
  const samples = [
    sample('steps', 4000, ...hour),
    sample('steps', 3800, ...hour, {source: 'Phone', sourceKind: 'phone'}),
  ];
  expect((await readActivity({samples})).steps.figure).toBe('4,000 steps');
});

test('days without samples are not averaged as zero', async () => {
  const {steps} = await readActivity({
    samples: createSteps([6000, undefined, 9000, undefined, 12000]),
  });
  expect(steps).toMatchObject({
    figure: '9,000 steps',
    caption: 'daily average over 3 full days',
  });
});

test('today is in the total but not in the average', async () => {
  const {steps} = await readActivity({
    samples: createSteps([8000, 6000, 100], '2027-01-07'),
  });
  expect([steps.figure, steps.stats.Total]).toEqual(['7,000 steps', '14,100']);
});

test('on the first day of use the headline is today’s running total', async () => {
  const {steps} = await readActivity({
    samples: createSteps([100], '2027-01-07'),
  });
  expect(steps.summary).toBe('100 steps so far today');
});

test('the headline compares with the period before', async () => {
  const {steps} = await readActivity({
    samples: createSteps([...Array(7).fill(7000), ...Array(6).fill(7500)]),
  });
  expect(steps.change).toBe('500 more');
});

test('a month is not compared with two earlier days', async () => {
  const {steps} = await readActivity(
    {samples: createSteps(Array(31).fill(7000))},
    '30d',
  );
  expect(steps.change).toBeUndefined();
});

test('the usual range is the 10th to 90th percentile of the days before the period', async () => {
  const earlier = Array.from({length: 21}, (_, index) => 5000 + 100 * index);
  const {steps} = await readActivity({
    samples: createSteps([...earlier, ...Array(6).fill(9000)]),
  });
  expect(steps).toMatchObject({
    legend: ['Usual 5,200 to 6,800 steps'],
    status: 'Above your usual range',
  });
});

test('history that Health Connect hides is reported, and not averaged as zero', async () => {
  const {core} = await phoneWith({
    samples: createSteps(Array(365).fill(8000)),
    conditions: {platform: 'android', historyLimited: true},
  });
  const {byId, states} = await readReport(core, 'activity', '1y');
  expect([byId.steps.figure, states[0].state.readableFrom]).toEqual([
    '8,000 steps',
    '2026-12-09',
  ]);
});

test('days at goal leave out break days and days before the goal', async () => {
  const {core} = await phoneWith({
    samples: createSteps([9000, 9000, 100, 7000, 9000]),
  });
  await core.records.put(
    GOALS,
    createGoal(
      {metric: 'steps', period: 'day'},
      {from: '2027-01-03', value: 8000},
      0,
    ),
  );
  await core.records.put(BREAKS, {
    id: 'ill',
    start: '2027-01-04',
    end: '2027-01-04',
    reason: 'ill',
  });
  expect(
    (await readReport(core, 'activity')).byId.steps.stats['Days at goal'],
  ).toBe('2 of 3');
});

test('steps keep their clock hour on a 23-hour day', async () => {
  const {hours} = await readActivity({
    now: '2026-03-30T08:00',
    samples: createSteps([1000, 3000], '2026-03-29'),
  });
  expect(hours.text).toBe(
    'You move most from 09:00 to 10:00, with 2,000 steps.',
  );
});

test('steps that sync late reach the hourly chart', async () => {
  const {core, store} = await phoneWith({samples: createSteps([1000])});
  await readReport(core, 'activity');
  store.add({samples: [sample('steps', 5000, `${YESTERDAY}T17:30`)]});
  await core.refresh();
  expect((await readReport(core, 'activity')).byId.hours.text).toContain(
    '17:00 to 18:00',
  );
});

test('weekdays are averaged apart', async () => {
  const thursdayToWednesday = [5000, 4000, 5000, 12000, 5000, 5000, 5000];
  const {weekdays} = await readActivity(
    {samples: createSteps([...thursdayToWednesday, ...thursdayToWednesday])},
    '30d',
  );
  expect(weekdays.text).toBe(
    'Highest on Sundays, at 12,000 steps, and lowest on Fridays, at 4,000 steps.',
  );
});

test.each([
  ['GB', [70, 50]],
  ['US', [30, 90]],
])('weekly exercise follows the week start of %s', async (region, expected) => {
  const samples = createDailySamples('exercise', [30, 40, 50], '2026-06-08');
  const {exercise} = await readActivity(
    {region, samples, now: '2026-06-10T12:00'},
    '3m',
  );
  expect(
    exercise.chart.layers.flatMap(({bars = []}) => bars).map(({high}) => high),
  ).toEqual(expected);
});

test('today is the highest day once it has passed the others', async () => {
  const {steps} = await readActivity({
    samples: createSteps([8000, 6000, 9000], '2027-01-07'),
  });
  expect(steps.stats['Highest day']).toBe('9,000');
});

test('a sum is compared with a previous period whose first weeks had no event', async () => {
  const samples = [
    sample('exercise', 10, '2026-01-01T09:00'),
    sample('exercise', 20, '2026-09-20T09:00'),
    sample('exercise', 50, '2026-12-20T09:00'),
  ];
  expect((await readActivity({samples}, '3m')).exercise.change).toBe(
    '30 min more',
  );
});

test('a weekly average that starts inside the period names its first day', async () => {
  const samples = [sample('exercise', 60, '2026-12-25T09:00')];
  const {stats, statNotes} = (await readActivity({samples}, '30d')).exercise;
  expect([stats['Weekly average'], statNotes['Weekly average']]).toEqual([
    '30 min',
    'since Fri 25 Dec',
  ]);
});

test('a period too long for steps by hour says so', async () => {
  const {weekdays} = await readActivity(
    {samples: createSteps(Array(14).fill(5000))},
    '6m',
  );
  expect(weekdays.text).toContain('For steps by hour');
});

test('the overview tells daily averages from totals, and omits unchanged figures', async () => {
  const createFortnight = (metric, previous, current) =>
    createDailySamples(metric, [
      ...Array(7).fill(previous),
      ...Array(7).fill(current),
    ]);
  const {overview} = await readActivity({
    samples: [
      ...createFortnight('steps', 5000, 6000),
      ...createFortnight('activeEnergy', 400, 450),
      ...createFortnight('exercise', 10, 20),
      ...createFortnight('floors', 5, 5),
    ],
  });
  expect(overview.rows).toEqual([
    ['Active energy', '450 kcal a\u00a0day', '50 kcal more'],
    ['Exercise', '140 min in\u00a0total', '70 min more'],
  ]);
});

test('a lower card with a single recorded day has no chart', async () => {
  const {floors} = await readActivity({
    samples: [
      ...createSteps([5000]),
      sample('floors', 4, `${YESTERDAY}T09:00`),
    ],
  });
  expect([floors.figure, floors.chart]).toEqual(['4 floors', undefined]);
});
