import {DOMParser} from '@xmldom/xmldom';
import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {parseGpxPoints} from '../../../test/support/routes';
import {
  createExportRequest,
  createNumberedRoute,
  createRun,
  createSequence,
  createSpan,
  exportWorkout,
  START_TIME,
} from '../../../test/support/workouts';
import {createTimestampFormatter} from '../../lib/workouts/export/text';
import {runExportJob} from '../export/exportJob';
import {buildWorkoutExport} from './export';
import {loadInitialTrimM} from './privacy';

const ROUTE = createNumberedRoute(createSequence(21));

const createSample = (metric, seconds, value) =>
  sample(metric, value, START_TIME, START_TIME, createSpan(seconds, seconds));

async function setUp({
  points = ROUTE,
  samples = [],
  platform = 'ios',
  ...overrides
} = {}) {
  const run = createRun(600, overrides);
  const phone = await phoneWith({
    workouts: [run],
    routes: {[run.id]: points},
    samples,
    conditions: {platform},
  });
  const exportText = async options =>
    (await exportWorkout(phone.core, run, options)).data;
  const exportRows = async options =>
    parse(await exportText({format: 'csv', ...options}), {
      columns: true,
      record_delimiter: '\r\n',
    });
  return {
    phone,
    run,
    exportRows,
    exportGpx: trimM => exportText({format: 'gpx', trimM}),
  };
}

const parseXml = text => new DOMParser().parseFromString(text, 'text/xml');

describe('GPX', () => {
  it('orders the children of a point as the schema requires', async () => {
    const {exportGpx} = await setUp({
      points: [{...ROUTE[0], altitudeM: 12}],
      samples: [createSample('heartRate', 0, 140)],
    });
    const [point] = parseXml(await exportGpx(0)).getElementsByTagName('trkpt');
    expect(
      [...point.childNodes].map(node => [node.nodeName, node.textContent]),
    ).toEqual([
      ['ele', '12'],
      ['time', '2027-01-06T07:00:00Z'],
      ['extensions', '140'],
    ]);
  });

  it("writes heart rate in Garmin's v1 namespace", async () => {
    const {exportGpx} = await setUp({
      samples: [createSample('heartRate', 0, 148)],
    });
    const [element] = parseXml(await exportGpx(0)).getElementsByTagName(
      'gpxtpx:hr',
    );
    expect([element.namespaceURI, element.textContent]).toEqual([
      'http://www.garmin.com/xmlschemas/TrackPointExtension/v1',
      '148',
    ]);
  });

  it('holds a heart rate for at most 30 s', async () => {
    const {exportGpx} = await setUp({
      samples: [createSample('heartRate', 0, 148)],
    });
    expect((await exportGpx(0)).match(/<gpxtpx:hr>/g)).toHaveLength(2);
  });

  it('writes each value of a heart rate series', async () => {
    const points = [0, 5, 10].map((seconds, index) => ({
      ...ROUTE[index],
      t: createSpan(seconds, 0).start,
    }));
    const samples = [120, 140, 160].map((bpm, index) =>
      createSample('heartRate', index * 5, bpm),
    );
    const {exportGpx} = await setUp({points, samples});
    expect((await exportGpx(0)).match(/(?<=<gpxtpx:hr>)\d+/g)).toEqual([
      '120',
      '140',
      '160',
    ]);
  });

  it('writes running cadence in strides per minute', async () => {
    const {exportGpx} = await setUp({
      platform: 'android',
      samples: [createSample('stepCadence', 0, 170)],
    });
    expect(await exportGpx(0)).toContain('<gpxtpx:cad>85</gpxtpx:cad>');
  });

  it('escapes the track name', async () => {
    const {exportGpx} = await setUp({title: 'Hill & dale <5k'});
    expect(await exportGpx(0)).toContain(
      '<trk><name>Hill &amp; dale &lt;5k</name>',
    );
  });

  it('writes longitude 180 and tiny values as the schema allows', async () => {
    const {exportGpx} = await setUp({points: [{lat: 1e-7, lon: 180}]});
    expect(await exportGpx(0)).toContain('lat="0.0000001" lon="-180.0000000"');
  });

  it('starts a segment after a pause', async () => {
    const {exportGpx} = await setUp({pauses: [createSpan(100, 110)]});
    const segments = (await exportGpx(0)).split('<trkseg>').slice(1);
    expect(segments.map(segment => parseGpxPoints(segment).length)).toEqual([
      4, 17,
    ]);
  });

  it('holds no time from a hidden stretch', async () => {
    const {exportGpx} = await setUp();
    expect(await exportGpx(500)).not.toMatch(/T07:(00|01|09|10):/);
  });

  it('is refused for a workout with no route', async () => {
    const {exportGpx} = await setUp({route: 'absent'});
    await expect(exportGpx(0)).rejects.toThrow('no recorded route');
  });

  it('formats any sequence of times as ISO 8601', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({min: -200_000, max: 200_000})),
        offsets => {
          const times = offsets.map(offset => Date.UTC(2027, 0, 1) + offset);
          expect(times.map(createTimestampFormatter())).toEqual(
            times.map(time => new Date(time).toISOString().replace('.000', '')),
          );
        },
      ),
    );
  });
});

describe('CSV', () => {
  it('has one row per point, with a negative altitude as a number', async () => {
    const {exportRows} = await setUp({
      points: ROUTE.map(point => ({...point, altitudeM: -4.5})),
    });
    const rows = await exportRows({trimM: 0});
    expect(rows).toHaveLength(21);
    expect(rows[1]).toMatchObject({
      time: '2027-01-06T07:00:30Z',
      latitude: '0.0010000',
      longitude: '10.0000000',
      altitude_m: '-4.5',
      elapsed_s: '30',
      distance_m: '111.19',
      heart_rate_bpm: '',
    });
  });

  it('counts distance and time from the first visible point, and skips hidden stretches', async () => {
    const {exportRows} = await setUp({
      points: createNumberedRoute([0, 2, 4, 8, 9, 4, 2, 4, 8, 9, 4, 2, 0]),
    });
    const rows = await exportRows({trimM: 500});
    expect(
      rows.map(row => [row.segment, row.elapsed_s, row.distance_m]),
    ).toEqual([
      ['1', '0', '0'],
      ['1', '30', '111.19'],
      ['2', '30', '111.19'],
      ['2', '60', '222.39'],
    ]);
  });

  it('has a row per reading for an indoor workout', async () => {
    const {exportRows} = await setUp({
      route: 'absent',
      distanceM: 2000,
      samples: [createSample('heartRate', 5, 120)],
    });
    expect(await exportRows()).toMatchObject([
      {elapsed_s: '0', latitude: '', heart_rate_bpm: ''},
      {elapsed_s: '5', latitude: '', heart_rate_bpm: '120', distance_m: ''},
      {elapsed_s: '600', latitude: '', distance_m: '2000'},
    ]);
  });

  it('has the exact distance and no coordinates without the map', async () => {
    const {exportRows} = await setUp();
    const rows = await exportRows({trimM: 1000, includesMap: false});
    expect(rows.map(row => row.latitude + row.longitude).join('')).toBe('');
    expect(rows.at(-1).distance_m).toBe('2223.9');
  });
});

describe('the trim', () => {
  it('removes the same ends from GPX and CSV', async () => {
    const {exportGpx, exportRows} = await setUp();
    const numbers = parseGpxPoints(await exportGpx(500)).map(({lat}) =>
      Math.round(lat * 1000),
    );
    expect(numbers).toEqual(expect.arrayContaining([8, 9, 10, 11, 12]));
    expect(numbers.filter(number => number <= 4 || number >= 16)).toEqual([]);
    expect(
      (await exportRows({trimM: 500})).map(row =>
        Math.round(row.latitude * 1000),
      ),
    ).toEqual(numbers);
  });

  it('uses the same offsets after a restart', async () => {
    const {phone, exportGpx} = await setUp({
      points: createNumberedRoute(
        createSequence(2000).map(number => number / 100),
      ),
    });
    const firstExport = await exportGpx(500);
    await phone.restart();
    expect(await exportGpx(500)).toBe(firstExport);
  });

  it('defaults to 200 m', async () => {
    const {phone, run} = await setUp();
    expect(await loadInitialTrimM(phone.core, run.id)).toBe(200);
  });

  it('remembers 0 for one workout, and the last other choice for the rest', async () => {
    const {phone, run, exportGpx} = await setUp();
    await exportGpx(500);
    await exportGpx(0);
    expect(await loadInitialTrimM(phone.core, run.id)).toBe(0);
    expect(await loadInitialTrimM(phone.core, 'another-workout')).toBe(500);
  });

  it('fails the job with the reason if no point is left', async () => {
    const {phone, run} = await setUp({points: ROUTE.slice(0, 5)});
    const request = await createExportRequest(phone.core, run, {
      format: 'gpx',
      trimM: 500,
    });
    const job = await runExportJob(phone.core, {
      build: buildWorkoutExport,
      input: {...request, kind: 'gpx'},
      delivery: 'share',
    });
    expect(job).toMatchObject({
      status: 'failed',
      message: expect.stringContaining('No route point is left'),
    });
    expect(phone.services.documentState.deliveredFiles).toEqual([]);
  });
});
