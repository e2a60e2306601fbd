import {describe, expect, it} from 'vitest';
import {formatterFor, workout} from '../../../test/support/phone';
import {createSpan} from '../../../test/support/workouts';
import {compareWithUsual} from './comparison';
import {describeTotals} from './listSections';
import {deriveCadence} from './sensors';
import {summariseStrokes} from './swim';
import {formatRoundedDistance, formatSpeed} from './units';

const format = formatterFor('GB');

describe('units', () => {
  it.each([
    [{sport: 'run'}, 'DE', 10 / 3, {value: '5:00', unit: '/km'}],
    [{sport: 'run'}, 'US', 10 / 3, {value: '8:03', unit: '/mi'}],
    [{sport: 'ride'}, 'DE', 7.5, {value: '27,0', unit: 'km/h'}],
    [
      {sport: 'swim', poolLengthM: 25},
      'US',
      25 / 30,
      {value: '2:00', unit: '/100 m'},
    ],
    [
      {sport: 'swim', poolLengthM: 22.86},
      'DE',
      22.86 / 30,
      {value: '2:00', unit: '/100 yd'},
    ],
  ])(
    'writes the speed of %o in %s',
    (sportContext, region, speedMps, expected) => {
      expect(formatSpeed(speedMps, sportContext, formatterFor(region))).toEqual(
        expected,
      );
    },
  );

  it.each([
    [8040, 'DE', '8'],
    [8260, 'DE', '8,5'],
    [8600, 'US', '5.5'],
  ])('rounds %d m in %s to %s', (distanceM, region, expected) => {
    expect(formatRoundedDistance(distanceM, formatterFor(region)).value).toBe(
      expected,
    );
  });
});

describe('technique', () => {
  it('computes SWOLF separately for each stroke', () => {
    const laps = [
      {...createSpan(0, 30), stroke: 'freestyle'},
      {...createSpan(30, 70), stroke: 'breaststroke'},
    ];
    const strokeCounts = [
      {...laps[0], value: 18},
      {...laps[1], value: 12},
    ];
    expect(summariseStrokes(laps, 25, strokeCounts)).toMatchObject([
      {stroke: 'freestyle', swolf: 48},
      {stroke: 'breaststroke', swolf: 52},
    ]);
  });

  it('has no SWOLF without stroke counts', () => {
    expect(
      summariseStrokes([createSpan(0, 30)], 25, [])[0].swolf,
    ).toBeUndefined();
  });

  it('derives cadence only from step samples that have a duration', () => {
    const steps = [
      {...createSpan(0, 30), value: 85},
      {...createSpan(30, 30), value: 4},
    ];
    expect(deriveCadence(steps).map(({value}) => value)).toEqual([170]);
  });
});

describe('the comparison with the usual', () => {
  const createEarlier = (sport, overrides) =>
    ['01', '02', '03'].map(day =>
      workout(sport, `2027-01-${day}T08:00`, 30, overrides),
    );

  it('states the difference in pace', () => {
    const run = workout('run', '2027-01-06T08:00', 28, {distanceM: 5000});
    expect(
      compareWithUsual(
        run,
        createEarlier('run', {distanceM: 5000}),
        formatterFor('DE'),
      ),
    ).toBe('0:24 /km faster than your usual.');
  });

  it('uses duration for a sport without a pace', () => {
    expect(
      compareWithUsual(
        workout('yoga', '2027-01-06T08:00', 45),
        createEarlier('yoga'),
        format,
      ),
    ).toBe('15 min longer than your usual.');
  });

  it('needs three earlier workouts of the same sport', () => {
    expect(
      compareWithUsual(
        workout('run', '2027-01-06T08:00', 45),
        createEarlier('yoga'),
        format,
      ),
    ).toBeUndefined();
  });
});

it('does not add the distances of different sports', () => {
  const workouts = ['run', 'swim'].map(sport =>
    workout(sport, '2027-01-06T08:00', 40, {distanceM: 2000}),
  );
  expect(describeTotals(workouts, format)).toBe('2 workouts · 1 h 20 min');
});
