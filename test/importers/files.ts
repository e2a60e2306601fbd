import {strToU8, zipSync} from 'fflate';
import {importFile} from '../../dev/importers/importFile';
import {EVER} from '../../dev/store/contents';

export const at = time => Date.parse(`2026-06-01T${time}+02:00`);
export const date = time => `2026-06-01 ${time}:00 +0200`;

export function tag(name, attributes, ...children) {
  const listed = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${listed.join('')}>${children.join('\n')}</${name}>`;
}

export const meta = (key, value) => tag('MetadataEntry', {key, value});

const HOUR = {
  sourceName: 'Scale',
  startDate: date('09:00'),
  endDate: date('10:00'),
};

export function record(name, value, unit, more = {}, ...children) {
  const type = `HK${unit ? 'Quantity' : 'Category'}TypeIdentifier${name}`;
  return tag('Record', {type, ...HOUR, value, unit, ...more}, ...children);
}

export function run(more, ...children) {
  return tag(
    'Workout',
    {workoutActivityType: 'HKWorkoutActivityTypeRunning', ...HOUR, ...more},
    ...children,
  );
}

export const healthData = (...rows) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!-- HealthKit Export Version: 12 -->
<!ATTLIST Record type CDATA #REQUIRED
<!ELEMENT Me EMPTY>>
]>
${tag('HealthData', {locale: 'en_GB'}, ...rows)}`;

/** Step `n` lies 111.2 m north of the step before it. */
export function point(n, time, extensions = '') {
  return tag(
    'trkpt',
    {lat: n / 1000, lon: 10},
    time ? `<time>2026-06-01T${time}+02:00</time>` : '',
    `<extensions><ns3:TrackPointExtension>${extensions}</ns3:TrackPointExtension></extensions>`,
  );
}

export const track = (...points) =>
  `<trk><trkseg>${points.join('')}</trkseg></trk>`;
export const gpx = (...tracks) => tag('gpx', {version: '1.1'}, ...tracks);

export function zip(files) {
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, text]) => [path, strToU8(text)]),
    ),
  );
}

export async function load(content, zone = 'Europe/Berlin') {
  const imported = await importFile(new File([content], 'file'), {zone});
  const samples = metric => imported.source.samples(metric, EVER);
  return {
    ...imported,
    samples,
    values: metric => samples(metric).map(sample => sample.value),
    workouts: imported.source.workouts(EVER),
  };
}
