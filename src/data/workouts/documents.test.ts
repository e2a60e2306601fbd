import {describe, expect, it} from 'vitest';
import {phoneWith, sample, workout} from '../../../test/support/phone';
import {
  createNumberedRoute,
  createRun,
  createSequence,
  createSpan,
  exportWorkout,
  listTexts,
  START_TIME,
  toInstant,
} from '../../../test/support/workouts';
import {SYMPTOM_IDS} from '../../models/catalogue/symptoms';
import {INTENSITY} from '../../models/categories';

const ROUTE = createNumberedRoute(createSequence(21));
const HEART_RATES = createSequence(62).map(index =>
  sample(
    'heartRate',
    150,
    START_TIME,
    START_TIME,
    createSpan(index * 10, index * 10),
  ),
);
const SNAPSHOT_URI = 'data:image/png;base64,snapshot';

/** Photos at points 2 and 10. */
const photoLibrary = {
  listAssets: async () =>
    [60, 300].map(seconds => ({
      uri: `photo-${seconds}`,
      kind: 'photo',
      takenAt: toInstant(seconds),
    })),
  readImage: async ({uri}) => `data:image/jpeg;base64,${uri}`,
};

async function setUp({
  overrides = {},
  samples = [],
  workouts = [],
  services = {},
  region = 'DE',
  platform = 'ios',
} = {}) {
  const run = createRun(612, {distanceM: 2224, ...overrides});
  const phone = await phoneWith({
    region,
    conditions: {platform},
    person: {birthDate: '1986-06-01', sex: 'male'},
    workouts: [run, ...workouts],
    routes: {[run.id]: ROUTE},
    samples: [...HEART_RATES, ...samples],
    services: {photoLibrary, ...services},
  });
  return options => exportWorkout(phone.core, run, options);
}

describe('the training report', () => {
  const EXACT_TEXTS = [
    '2,22 km',
    '10:12',
    '0,22',
    'Wednesday 6 January, 08:00 to 08:10',
  ];

  it.each([{trimM: 0}, {trimM: 500, includesMap: false}])(
    'is exact with %o',
    async options => {
      const exportRun = await setUp();
      expect(listTexts(await exportRun({format: 'pdf', ...options}))).toEqual(
        expect.arrayContaining(EXACT_TEXTS),
      );
    },
  );

  it('has only rounded totals and whole splits beside a trimmed map', async () => {
    const exportRun = await setUp();
    const texts = listTexts(await exportRun({format: 'pdf', trimM: 500}));
    expect(texts).toEqual(expect.arrayContaining(['2 km', '10 min']));
    expect(texts.join('|')).not.toMatch(/2,22|10:12|10:00|0,22|08:00|08:10/);
  });

  it('puts pace under heart rate', async () => {
    const exportRun = await setUp();
    const texts = listTexts(await exportRun({format: 'pdf'}));
    const headings = ['Heart rate', 'Pace', 'Heart rate zones', 'Splits'];
    expect(texts.filter(text => headings.includes(text))).toEqual(headings);
  });

  it('escapes the title', async () => {
    const exportRun = await setUp({overrides: {title: '<b>Hill & dale'}});
    expect(listTexts(await exportRun({format: 'pdf'}))).toContain(
      '&lt;b&gt;Hill &amp; dale',
    );
  });
});

describe('the map snapshot', () => {
  it('lies under the route, with its attribution', async () => {
    const exportRun = await setUp({
      services: {mapSnapshots: {takeSnapshot: async () => SNAPSHOT_URI}},
    });
    const {pages} = await exportRun({format: 'pdf'});
    expect(pages[0]).toContain(SNAPSHOT_URI);
    expect(pages[0]).toContain('© Mapbox © OpenStreetMap');
  });

  it('is requested for the trimmed bounds', async () => {
    const zooms = [];
    const takeSnapshot = async ({zoom}) => zooms.push(zoom) && SNAPSHOT_URI;
    const exportRun = await setUp({services: {mapSnapshots: {takeSnapshot}}});
    await exportRun({format: 'pdf', trimM: 0});
    await exportRun({format: 'pdf', trimM: 500});
    // At most half of the route is left, which is one zoom level.
    expect(zooms[1] - zooms[0]).toBeGreaterThan(0.99);
  });

  it('is replaced by our own drawing if it fails', async () => {
    const exportRun = await setUp({
      services: {
        mapSnapshots: {
          takeSnapshot: () => Promise.reject(new Error('No tiles')),
        },
      },
    });
    const texts = listTexts(await exportRun({format: 'pdf'}));
    expect(texts).toContain('N');
    expect(texts.join()).not.toContain('Mapbox');
  });
});

describe('the doctor summary', () => {
  it('states the maximum, the recent training, the symptoms and the device', async () => {
    const exportRun = await setUp({
      overrides: {device: 'Chest strap'},
      samples: [
        sample('headache', INTENSITY.mild, '2027-01-06T12:00'),
        sample('nausea', INTENSITY.mild, '2027-01-05T12:00'),
      ],
      workouts: [workout('run', '2026-12-20T10:00', 90, {distanceM: 15_000})],
    });
    const text = listTexts(await exportRun({format: 'doctor'})).join('|');
    expect(text).toContain(
      'Based on a maximum of 180 bpm, estimated from age.',
    );
    expect(text).toContain('|17 to 23 Dec|1|1 h 30 min|15,0 km|');
    expect(text).toContain(
      '|Symptoms logged|Headache (mild)|Recording device|Chest strap|',
    );
  });

  it('says why it has no zones without a maximum', async () => {
    const exportRun = await setUp({platform: 'android'});
    expect(listTexts(await exportRun({format: 'doctor'}))).toContain(
      'Zones need your birth date or maximum heart rate.',
    );
  });

  it('estimates the maximum from the birth date typed for it', async () => {
    const exportRun = await setUp({platform: 'android'});
    const person = {name: '', note: '', birthDate: '1986-06-01'};
    expect(listTexts(await exportRun({format: 'doctor', person}))).toContain(
      'Based on a maximum of 180 bpm, estimated from age.',
    );
  });

  it('stays on one page with the longest input, and drops nothing', async () => {
    const exportRun = await setUp({
      region: 'US',
      overrides: {title: 'A long title '.repeat(40)},
      samples: SYMPTOM_IDS.map(id =>
        sample(id, INTENSITY.moderate, '2027-01-06T12:00'),
      ),
    });
    const person = {
      name: 'W'.repeat(60),
      birthDate: '1986-06-01',
      note: `${'夜\n'.repeat(247)} last`,
    };
    const {pages} = await exportRun({format: 'doctor', person});
    expect(pages).toEqual([expect.stringContaining('last</text>')]);
  });
});

describe('the memory image', () => {
  it.each([
    ['story', 1080, 1920],
    ['square', 1080, 1080],
    ['landscape', 1920, 1080],
    ['postcard', 1800, 1200],
  ])('as %s is %d × %d', async (layout, width, height) => {
    const exportRun = await setUp();
    expect(await exportRun({format: 'memory', layout})).toMatchObject({
      width,
      height,
    });
  });

  it.each([true, false])(
    'leaves out a photo inside a privacy zone when includesMap is %s',
    async includesMap => {
      const exportRun = await setUp();
      const {svg} = await exportRun({
        format: 'memory',
        trimM: 500,
        includesMap,
        photoUris: ['photo-60', 'photo-300'],
      });
      expect(svg.match(/base64,photo-\d+/g)).toEqual(['base64,photo-300']);
    },
  );

  it('has no pin inside a privacy zone', async () => {
    const exportRun = await setUp();
    const texts = listTexts(await exportRun({format: 'memory', trimM: 500}));
    expect(texts.filter(text => /^08:\d\d/.test(text))).toEqual(['08:05']);
  });

  it('names the photo that cannot be read', async () => {
    const exportRun = await setUp({
      services: {
        photoLibrary: {
          ...photoLibrary,
          readImage: () => Promise.reject(new Error('Offline')),
        },
      },
    });
    await expect(exportRun({format: 'memory', trimM: 500})).rejects.toThrow(
      'The photo taken at 08:05 could not be read',
    );
  });
});
