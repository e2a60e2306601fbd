import {describe, expect, it} from 'vitest';
import {sum} from '../../src/lib/stats';
import {METRIC_IDS} from '../../src/models/catalogue';
import {realFiles, realPhone} from './data';

const OBSOLETE = 'apple-health/2015-compact-dates.xml';

const ever = core => ({from: '2010-01-01', to: core.today()});

async function daysOf({core}, metric) {
  const {days, fault} = await core.health.days(metric, ever(core));
  expect(fault).toBeUndefined();
  return new Map([...days].map(([date, day]) => [date, day.value]));
}

const totalOf = async (phone, metric) =>
  sum([...(await daysOf(phone, metric)).values()]);

async function workoutsOf({core}) {
  const {workouts} = await core.health.workouts(ever(core));
  return Promise.all(
    workouts.map(async each => ({
      ...each,
      points: await core.health.route(each),
    })),
  );
}

describe('Apple Health exports', () => {
  it.each(
    realFiles('apple-health', /\.(xml|zip)$/).filter(path => path !== OBSOLETE),
  )('%s loads whole, and each of its metrics reaches the app', async path => {
    const phone = await realPhone(path);
    const {skipped, source, loaded} = phone.imported;
    expect([...skipped]).toEqual([]);
    expect(loaded.samples).toBeGreaterThan(0);
    for (const metric of METRIC_IDS.filter(id => source.firstStart(id))) {
      const values = [
        ...(await daysOf(phone, metric)).values(),
        ...(metric === 'sleep'
          ? (await daysOf(phone, 'timeInBed')).values()
          : []),
      ];
      expect(values.length > 0 && values.every(Number.isFinite), metric).toBe(
        true,
      );
    }
  });

  it('refuses the format of 2015', async () => {
    await expect(realPhone(OBSOLETE)).rejects.toThrow(/obsolete/);
  });

  it.each(['ios', 'android'])(
    'counts two years of steps on %s',
    async platform => {
      const phone = await realPhone(
        'apple-health/v7-iphone-two-years-us-units.zip',
        {conditions: {platform}},
      );
      const days = await daysOf(phone, 'steps');
      expect(days.size).toBe(772);
      expect(await totalOf(phone, 'steps')).toBeCloseTo(1_856_210, 3);
      expect(days.get('2017-03-12')).toBeCloseTo(1556, 0);
      expect(days.get('2017-11-05')).toBeCloseTo(4651, 0);
    },
  );

  it('merges overlapping steps, and counts correlated food once', async () => {
    const phone = await realPhone('apple-health/v3-25-sources-2017.xml');
    expect(await totalOf(phone, 'steps')).toBeCloseTo(345_284.2, 0);
    expect(await totalOf(phone, 'dietaryEnergy')).toBeCloseTo(20_103.2, 0);
  });

  it('finds blood pressure that stands only in a correlation', async () => {
    const phone = await realPhone('apple-health/v11-blood-pressure.xml');
    expect((await daysOf(phone, 'diastolic')).size).toBe(1);
  });

  it('takes rings from their daily summaries', async () => {
    const phone = await realPhone(
      'apple-health/v12-broken-dtd-route-rings.zip',
    );
    const rings = ['activeEnergy', 'exercise', 'standHours'].map(async metric =>
      (await daysOf(phone, metric)).get('2019-12-27'),
    );
    expect(await Promise.all(rings)).toEqual([545.159, 36, 10]);
  });

  it('reads a watch’s workouts, with routes in time order', async () => {
    const workouts = await workoutsOf(
      await realPhone('apple-health/watch-workouts-with-routes.zip'),
    );
    expect(workouts).toHaveLength(11);
    expect(workouts.filter(each => each.points.length > 0)).toHaveLength(9);
    expect(workouts.at(-1)).toMatchObject({
      sport: 'run',
      distanceM: expect.closeTo(19_243.5),
    });
    expect(workouts.find(each => each.sport === 'swim')).toMatchObject({
      distanceM: 750,
      poolLengthM: 50,
      laps: {length: 15},
    });
    for (const {points} of workouts) {
      expect(
        points.filter((point, at) => point.t < points[at - 1]?.t - 2000),
      ).toEqual([]);
    }
  });
});

describe('GPX files', () => {
  it.each(realFiles('gpx', /\.gpx$/))('%s loads whole', async path => {
    const phone = await realPhone(path);
    expect([...phone.imported.skipped]).toEqual([]);
    expect(await workoutsOf(phone)).toMatchObject([{route: 'present'}]);
  });

  it.each([
    ['apple-watch-run-segment', 'run', 501, 8, 1.44],
    ['garmin-loop-hr-cadence', 'run', 217, 23, 3.87],
    ['garmin-ride-50km', 'ride', 1817, 109, 49.86],
    ['amazfit-multi-lap', 'run', 1216, 42, 8.72],
    ['polar-ten-laps', 'run', 2131, 36, 6.2],
    ['strava-long-ride-68km', 'ride', 11_277, 199, 67.92],
    ['strava-open-water-swim', 'swim', 88, 61, 3.86],
  ])(
    '%s is a %s of %d points, %d min and %d km',
    async (name, sport, points, minutes, km) => {
      const [workout] = await workoutsOf(await realPhone(`gpx/${name}.gpx`));
      expect(workout).toMatchObject({sport, points: {length: points}});
      expect(Math.round((workout.end - workout.start) / 60_000)).toBe(minutes);
      expect(Math.abs(workout.distanceM / 1000 / km - 1)).toBeLessThan(0.02);
    },
  );

  it('keeps untimed points, and pauses between tracks', async () => {
    const [hike] = await workoutsOf(
      await realPhone('gpx/hike-gpx10-partly-untimed.gpx'),
    );
    const [paused] = await workoutsOf(
      await realPhone('gpx/paused-eight-tracks-gpx10.gpx'),
    );
    expect([
      hike.points.length,
      hike.points.filter(point => point.t).length,
    ]).toEqual([871, 513]);
    expect(paused.pauses).toHaveLength(6);
  });
});
