import {expect, test} from 'vitest';
import {applyChoice, evaluateFoodGoal} from './foodGoals';

const createGoal = (group, period, servings, from = '2027-01-04') =>
  applyChoice(undefined, {group, period, servings}, from);

/** `servings` are those of 4 January, a Monday, and the days after it. Today is the 7th. */
function evaluateDays(goal, servings: (number | undefined)[], breaks = []) {
  const days = servings.flatMap((count, index) =>
    count === undefined
      ? []
      : [[`2027-01-0${4 + index}`, {[goal.group]: count}]],
  );
  return evaluateFoodGoal(goal, new Map(days), {
    today: '2027-01-07',
    weekStart: 1,
    breaks,
  });
}
const listStatuses = (...input) =>
  evaluateDays(...input).map(({status}) => status);

test('a goal for more is met as soon as it is reached', () => {
  expect(
    listStatuses(createGoal('vegetables', 'day', 3), [3, 2.9, undefined, 4]),
  ).toEqual(['met', 'missed', 'missed', 'met']);
});

test('a limit is met only by an ended day with a meal', () => {
  expect(
    listStatuses(createGoal('softDrinks', 'day', 1), [1, 1.5, undefined, 0]),
  ).toEqual(['met', 'missed', 'unknown', 'open']);
});

test('a break pauses the goal', () => {
  const breaks = [{start: '2027-01-05', end: '2027-01-05'}];
  expect(listStatuses(createGoal('fruit', 'day', 2), [2, 0], breaks)[1]).toBe(
    'paused',
  );
});

test('a raised target leaves earlier days as they were', () => {
  const goal = applyChoice(
    createGoal('fruit', 'day', 2),
    {group: 'fruit', period: 'day', servings: 4},
    '2027-01-06',
  );
  expect(listStatuses(goal, [2, 2, 2])).toEqual([
    'met',
    'met',
    'missed',
    'open',
  ]);
});

test('a part first week has a pro rata target, and counts only its own days', () => {
  expect(
    evaluateDays(createGoal('fruit', 'week', 14, '2027-01-06'), [5, 5, 2, 1]),
  ).toMatchObject([{target: 10, value: 3}]);
});
