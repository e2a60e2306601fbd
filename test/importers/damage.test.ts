import fc from 'fast-check';
import {expect, it} from 'vitest';
import {FileFault} from '../../dev/importers/imported';
import {
  at,
  gpx,
  healthData,
  load,
  meta,
  point,
  record,
  run,
  tag,
  track,
  zip,
} from './files';

const EXPORT = healthData(
  record('BodyMass', 165, 'lb'),
  record('HeartRate', 61, 'count/min'),
  run(
    {duration: 30, totalDistance: 5, totalDistanceUnit: 'km'},
    meta('HKTimeZone', 'Europe/Oslo'),
  ),
  tag('ActivitySummary', {dateComponents: '2026-06-01', appleStandHours: 9}),
);
const TRACK = gpx(
  track(point(0, '09:00:00', '<hr>99</hr>'), point(1, '09:00:30')),
);
const FILES = [
  Buffer.from(EXPORT),
  Buffer.from(TRACK),
  zip({'export.xml': EXPORT}),
];

it.each([
  ['', /is empty/],
  ['date,steps\n2026-06-01,5', /neither/],
  ['<html><p></html>', /neither/],
  [zip({'notes.txt': 'x'}), /neither/],
  [EXPORT.slice(0, -30), /cut short at line/],
  [EXPORT.replace('</Record>', '</Recrod>'), /damaged at line 7/],
  [gpx(track(point(0), point(1))), /not a recorded workout/],
  [
    healthData(
      tag('Record', {source: 'Health', startDate: '20150531161900+0100'}),
    ),
    /obsolete/,
  ],
  [
    healthData(record('BodyMass', '72,4', 'kg')),
    /no readable rows.*not a number/,
  ],
])('refuses file %# in one line', async (content, line) => {
  await expect(load(content)).rejects.toThrow(line);
});

it('reads a file saved with a byte order mark, a blank first line and CRLF', async () => {
  const {values} = await load(`\ufeff\n${EXPORT}`.replaceAll('\n', '\r\n'));
  expect(values('heartRate')).toEqual([61]);
});

it('finds routes in a zip whose paths have backslashes', async () => {
  const route = tag(
    'WorkoutRoute',
    {},
    tag('FileReference', {path: '/workout-routes/a.gpx'}),
  );
  const {loaded} = await load(
    zip({
      'x\\export.xml': healthData(run({}, route)),
      'x\\workout-routes\\a.gpx': TRACK,
    }),
  );
  expect(loaded.routes).toBe(1);
});

it('takes its clock from real rows, whichever dates are placeholders', async () => {
  const placeholder = fc
    .constantFrom('0001', '2100', '4001', '9999')
    .map(year => `${year}-01-01 00:00:00 +0000`);
  const dates = fc.record(
    {startDate: placeholder, endDate: placeholder},
    {requiredKeys: ['endDate']},
  );
  await fc.assert(
    fc.asyncProperty(dates, dates, async (recordDates, workoutDates) => {
      const {lastSampleAt} = await load(
        healthData(
          record('BodyMass', 72, 'kg'),
          record('StepCount', 500, 'count', recordDates),
          run(workoutDates),
        ),
      );
      expect(lastSampleAt).toBe(at('10:00'));
    }),
  );
});

it('refuses a file cut at any byte', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...FILES), fc.nat(), (bytes, cut) =>
      expect(load(bytes.subarray(0, cut % bytes.length)))
        .rejects.toBeInstanceOf(FileFault)
        .then(() => true),
    ),
  );
});

it('gives finite figures or one line, whatever bytes are changed', async () => {
  const edits = fc.array(
    fc.tuple(fc.nat(), fc.constantFrom(...Buffer.from('09e-.:, "<&\n\0ÿ'))),
    {maxLength: 3},
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...FILES),
      edits,
      async (original, changes) => {
        const bytes = Uint8Array.from(original);
        changes.forEach(
          ([place, byte]) => (bytes[place % bytes.length] = byte),
        );
        const result = await load(bytes).catch(error => error);
        if (result instanceof Error) {
          expect(result).toBeInstanceOf(FileFault);
          expect(result.message).toMatch(/^file .+\.$/);
          return;
        }
        const items = [
          ...['weight', 'heartRate', 'standHours'].flatMap(result.samples),
          ...result.workouts,
        ];
        for (const item of items) {
          const numbers = Object.values(item).filter(
            value => typeof value === 'number',
          );
          expect(numbers.every(Number.isFinite) && item.end >= item.start).toBe(
            true,
          );
        }
      },
    ),
    {numRuns: 400},
  );
});
