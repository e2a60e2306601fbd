import {expect, test} from 'vitest';
import {Dice} from '../../../dev/personas/dice';
import {adjustSeries} from './adjustment';
import {runPairTests} from './findings';
import {NIGHT_OUTCOMES} from './pairs';

const METRICS = ['steps', 'exercise', 'caffeine', 'alcohol', 'water'];
const TAGS = ['nightShift', 'businessTrip', 'travel'];
const FRIDAY_INDEX = 4;

function drawNormal(random) {
  const radius = Math.sqrt(-2 * Math.log(1 - random.between(0, 1)));
  return radius * Math.cos(random.between(0, 2 * Math.PI));
}

/** AR(1) noise with unit variance, a weekend offset and 10% of days missing. */
function simulateSeries(random, length, transform = (value, _day) => value) {
  let state = drawNormal(random);
  return Array.from({length}, (_, day) => {
    state = 0.5 * state + Math.sqrt(0.75) * drawNormal(random);
    const value = state + (day % 7 > FRIDAY_INDEX ? 0.8 : 0);
    return random.chance(0.1) ? undefined : transform(value, day);
  });
}

/** Three-day runs that start most often on Fridays. */
function simulateTag(random, length) {
  let runEnd = 0;
  return Array.from({length}, (_, day) => {
    const startProbability = day % 7 === FRIDAY_INDEX ? 0.15 : 0.04;
    if (day >= runEnd && random.chance(startProbability)) {
      runEnd = day + 3;
    }
    return Number(day < runEnd);
  });
}

/** `tagEffectMin` is added to the sleep that follows each day with the first tag. */
function simulateFindings(userIndex, dayCount, tagEffectMin) {
  const random = new Dice(dayCount, 'insights', userIndex);
  const tags = TAGS.map(tag => ({
    driver: {kind: 'tag', tag},
    series: adjustSeries(simulateTag(random, dayCount)),
  }));
  const metrics = METRICS.map(metric => ({
    driver: {kind: 'metric', metric},
    series: adjustSeries(simulateSeries(random, dayCount)),
  }));
  const outcomes = NIGHT_OUTCOMES.map(outcome => {
    const effect = outcome === 'sleep' ? tagEffectMin : 0;
    const values = simulateSeries(
      random,
      dayCount,
      (value, day) => 420 + 60 * value + effect * tags[0].series.values[day],
    );
    return {outcome, series: adjustSeries(values), minEffect: 20};
  });
  return runPairTests([...metrics, ...tags], outcomes).findings;
}

function simulateUsers(userCount, dayCount, tagEffectMin) {
  return Array.from({length: userCount}, (_, userIndex) =>
    simulateFindings(userIndex, dayCount, tagEffectMin),
  );
}

test.each([90, 180, 365])(
  'at most 5 in 100 users with no real effect get an insight from %i days',
  dayCount => {
    const users = simulateUsers(1000, dayCount, 0);
    const falsePositives = users.filter(findings => findings.length > 0);
    expect(falsePositives.length).toBeLessThanOrEqual(50);
  },
  60_000,
);

test('a year of data reveals a 74-minute tag effect to at least 95 in 100 users', () => {
  const detections = simulateUsers(100, 365, -74).filter(findings =>
    findings.some(
      ({driver, outcome, effect}) =>
        driver.tag === 'nightShift' && outcome === 'sleep' && effect < 0,
    ),
  );
  expect(detections.length).toBeGreaterThanOrEqual(95);
});
