import {describe, expect, it} from 'vitest';
import {
  at,
  date,
  gpx,
  healthData,
  load,
  meta,
  point,
  run,
  tag,
  track,
  zip,
} from './files';

const event = (kind, time, more = {}, ...children) =>
  tag(
    'WorkoutEvent',
    {type: `HKWorkoutEventType${kind}`, date: date(time), ...more},
    ...children,
  );
const distance = sum =>
  tag('WorkoutStatistics', {
    type: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
    sum,
    unit: 'km',
  });
const routeFile = name =>
  tag(
    'WorkoutRoute',
    {},
    tag('FileReference', {path: `/workout-routes/${name}.gpx`}),
  );

describe('in an export', () => {
  it('reads totals from attributes, and an inline route', async () => {
    const {workouts, source} = await load(
      healthData(
        run(
          {
            totalDistance: 0,
            totalDistanceUnit: 'mi',
            totalEnergyBurned: 418.4,
            totalEnergyBurnedUnit: 'kJ',
            duration: 50.5,
          },
          tag(
            'WorkoutRoute',
            {},
            tag('Location', {date: date('09:01'), latitude: 1, longitude: 2}),
          ),
        ),
      ),
    );
    expect(workouts).toMatchObject([
      {
        sport: 'run',
        activeS: 3030,
        distanceM: undefined,
        energyKcal: expect.closeTo(100),
        route: 'present',
      },
    ]);
    expect(source.route(workouts[0].id)).toEqual([
      {lat: 1, lon: 2, t: at('09:01')},
    ]);
  });

  it('reads statistics, pauses, laps and weather from direct children', async () => {
    const {workouts} = await load(
      healthData(
        run(
          {},
          tag('WorkoutActivity', {}, distance(1), event('Pause', '09:01')),
          distance(8).replace(' sum', ' startDate="" startDate="" sum'),
          event('Resume', '09:20'),
          event('Pause', '09:10'),
          event('MotionPaused', '09:30'),
          event('Pause', '09:55'),
          event(
            'Lap',
            '09:02',
            {duration: 2},
            meta('HKSwimmingStrokeStyle', 4),
          ),
          meta('HKWeatherHumidity', '5700 %'),
          meta('HKWeatherTemperature', '50 degF'),
          meta('HKTimeZone', 'Asia/Tokyo'),
        ),
      ),
    );
    expect(workouts[0]).toMatchObject({
      distanceM: 8000,
      activeS: 45 * 60,
      pauses: [
        {start: at('09:10'), end: at('09:20')},
        {start: at('09:55'), end: at('10:00')},
      ],
      laps: [{end: at('09:04'), stroke: 'breaststroke'}],
      humidityPercent: 57,
      temperatureC: 10,
      utcOffsetMin: 540,
    });
  });

  it('finds a translated export in its zip, and joins its routes in time order', async () => {
    const {source, skipped, unused} = await load(
      zip({
        '__MACOSX/x/._导出.xml': 'junk',
        'x/export_cda.xml': '<ClinicalDocument/>',
        'x/导出.xml': healthData(
          run({}, ...['b', 'a', 'a', 'cut', 'gone'].map(routeFile)),
        ),
        'x/workout-routes/a.gpx': gpx(track(point(1, '09:01:00'))),
        'x/workout-routes/b.gpx': gpx(track(point(2, '09:02:00'))),
        'x/workout-routes/cut.gpx': '<gpx><trk>',
        'x/workout-routes/stray.gpx': gpx(),
      }),
    );
    expect(source.route('workout-1').map(({lat}) => lat)).toEqual([
      0.001, 0.002,
    ]);
    expect([...skipped.keys()]).toEqual([
      'a route file that is damaged',
      'a route file that is missing',
    ]);
    expect([...unused]).toEqual([['RouteWithoutWorkout', 1]]);
  });
});

describe('in a GPX file', () => {
  it('pauses between tracks, but not between laps', async () => {
    const {workouts, lastSampleAt} = await load(
      gpx(
        track(),
        track(point(0, '09:00:00'), point(1, '09:00:30')),
        track(point(1, '09:00:31'), point(2, '09:01:00')),
        track(point(9, '09:11:00'), point(10, '09:11:30')),
      ),
    );
    expect(workouts).toMatchObject([
      {
        sport: 'run',
        activeS: 90,
        distanceM: expect.closeTo(333.6, 0),
        pauses: [{start: at('09:01'), end: at('09:11')}],
      },
    ]);
    expect(lastSampleAt).toBe(at('09:11:30'));
  });

  it('keeps untimed points and sensors under an undeclared prefix', async () => {
    const {source, values, skipped} = await load(
      gpx(
        track(
          point(0, '09:00:00', '<ns3:hr>140</ns3:hr><ns3:cad>85</ns3:cad>'),
          point(0.5),
          point(91_000),
          point(1, '09:00:30'),
        ),
      ),
    );
    expect(source.route('workout-1')).toHaveLength(3);
    expect(['heartRate', 'stepCadence', 'steps'].map(values)).toEqual([
      [140],
      [170],
      [85],
    ]);
    expect([...skipped]).toEqual([['a place that is not on Earth', 1]]);
  });

  it('takes a run with a long stop for a run', async () => {
    const times = ['09:00:00', '09:00:35', '09:01:10', '09:20:00'];
    const {workouts} = await load(
      gpx(track(...times.map((time, index) => point(index, time)))),
    );
    expect(workouts[0].sport).toBe('run');
  });

  it('trusts the track’s type over its speed', async () => {
    const slow = track(point(0, '09:00:00'), point(1, '09:05:00'));
    const {workouts} = await load(
      gpx(
        slow.replace(
          '<trk>',
          '<trk><name><![CDATA[Hill & dale]]></name><type>road_biking</type>',
        ),
      ),
    );
    expect(workouts).toMatchObject([{sport: 'ride', title: 'Hill & dale'}]);
  });
});
