import {describe, expect, it} from 'vitest';
import {createPersona} from '..';
import {calendarIn} from '../../../src/lib/calendar/calendar';
import {
  datesIn,
  daysBefore,
  daysEnding,
} from '../../../src/lib/calendar/ranges';
import {mean, sum} from '../../../src/lib/stats';

const zone = 'Asia/Kolkata';
const before = (anchor, days) =>
  calendarIn(zone).spanOf(daysBefore(anchor, days));
const gapM = (a, b) =>
  111_195 *
  Math.hypot(
    a.lat - b.lat,
    (a.lon - b.lon) * Math.cos((a.lat * Math.PI) / 180),
  );

describe.each(datesIn(daysEnding('2027-01-10', 7)))('opened on %s', anchor => {
  it('everyday has just had a long walk, and a run with two photos', () => {
    const persona = createPersona('everyday', {zone, anchor});
    const workouts = persona.workouts(before(anchor, 6));
    const walk = workouts.find(workout => workout.sport === 'walk');
    const run = workouts.find(workout => workout.sport === 'run');
    const route = persona.route(walk.id);
    expect(walk.distanceM).toBeGreaterThan(3000);
    expect(
      Math.max(...route.map(point => gapM(point, route[0]))),
    ).toBeGreaterThan(1100);
    expect(persona.captures(run).map(capture => capture.kind)).toEqual([
      'photo',
      'photo',
    ]);
    expect(persona.workout(run.id)).toEqual(run);
  });

  it('runner has done every sport and odd case in two weeks', () => {
    const kinds = createPersona('runner', {zone, anchor})
      .workouts(before(anchor, 14))
      .map(({sport, source, route}) => `${sport}, ${source}, ${route}`);
    expect([...new Set(kinds)].sort()).toEqual([
      'hike, Watch, present',
      'ride, Watch, present',
      'run, Phone, present',
      'run, Running app, absent',
      'run, Watch, absent',
      'run, Watch, present',
      'strength, Watch, absent',
      'swim, Watch, absent',
    ]);
  });
});

it("agrees with each workout's route and sensors", () => {
  const anchor = '2027-06-01';
  const persona = createPersona('runner', {zone, anchor});
  const outings = persona
    .workouts(before(anchor, 21))
    .filter(workout => workout.route === 'present' && workout.meanHeartRate);
  expect(outings.some(workout => workout.pauses.length > 0)).toBe(true);
  for (const workout of outings) {
    const route = persona.route(workout.id);
    const values = metric =>
      persona.samples(metric, workout).map(sample => sample.value);
    const routeM = sum(
      route.slice(1).map((point, index) => gapM(point, route[index])),
    );
    expect(Math.abs(routeM / workout.distanceM - 1)).toBeLessThan(0.01);
    expect(
      sum(values(workout.sport === 'ride' ? 'cyclingDistance' : 'distance')) /
        workout.distanceM,
    ).toBeCloseTo(1, 2);
    expect(mean(values('heartRate'))).toBeCloseTo(workout.meanHeartRate, 0);
    expect([route[0].t, route.at(-1).t]).toEqual([workout.start, workout.end]);
    expect(
      route.filter(({t}) =>
        workout.pauses.some(pause => t > pause.start && t < pause.end),
      ),
    ).toEqual([]);
  }
});

it('knows no workout by a foreign id', () => {
  const persona = createPersona('runner', {zone, anchor: '2027-06-01'});
  expect(persona.workout('imported-1')).toBeUndefined();
  expect(persona.route('')).toEqual([]);
});
