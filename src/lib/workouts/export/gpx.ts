import type {Sport} from '../../../models/sport';
import type {Instant} from '../../../models/time';
import type {RoutePoint} from '../../../models/workout';
import type {Sensors} from '../../../models/workoutRecording';
import {chunk} from '../../collections';
import {escapeXml} from '../../escapeXml';
import {createSampler} from '../sensors';
import {countPoints, type TrimmedRoute} from '../trimRoute';
import {
  createTimestampFormatter,
  formatDecimal,
  formatDegrees,
  ROWS_PER_CHUNK,
  type TextChunk,
} from './text';

const PROLOGUE = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Daykeel" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd http://www.garmin.com/xmlschemas/TrackPointExtension/v1 http://www.garmin.com/xmlschemas/TrackPointExtensionv1.xsd">
`;

/** The track types that sport platforms write, where they differ from our ids. */
const TRACK_TYPES: Partial<Record<Sport, string>> = {
  run: 'running',
  walk: 'walking',
  hike: 'hiking',
  ride: 'cycling',
  swim: 'swimming',
  row: 'rowing',
  ski: 'skiing',
  paddle: 'paddling',
};

/** The upper limits of TrackPointExtension v1. */
const MAX_HEART_RATE = 255;
const MAX_CADENCE = 254;

interface GpxInput {
  name: string;
  sport: Sport;
  route: TrimmedRoute;
  sensors: Pick<Sensors, 'heartRate' | 'cadence'>;
}

function createPointWriter({
  sport,
  sensors,
}: GpxInput): (point: RoutePoint) => string {
  const formatTimestamp = createTimestampFormatter();
  const getHeartRate = createSampler(sensors.heartRate);
  const getCadence = createSampler(sensors.cadence);
  // The extension counts revolutions, and two steps make one.
  const cadenceFactor = sport === 'ride' ? 1 : 0.5;

  function writeExtensions(time: Instant): string {
    const heartRate = Math.round(getHeartRate(time) ?? NaN);
    const cadence = Math.round((getCadence(time) ?? NaN) * cadenceFactor);
    let elements = '';
    if (heartRate >= 1 && heartRate <= MAX_HEART_RATE) {
      elements += `<gpxtpx:hr>${heartRate}</gpxtpx:hr>`;
    }
    if (cadence >= 0 && cadence <= MAX_CADENCE) {
      elements += `<gpxtpx:cad>${cadence}</gpxtpx:cad>`;
    }
    return (
      elements &&
      `<extensions><gpxtpx:TrackPointExtension>${elements}</gpxtpx:TrackPointExtension></extensions>`
    );
  }

  return ({lat, lon, altitudeM, t}) => {
    // The schema fixes the order: ele, time, extensions.
    let children = '';
    if (altitudeM !== undefined) {
      children += `<ele>${formatDecimal(altitudeM)}</ele>`;
    }
    if (t !== undefined) {
      children += `<time>${formatTimestamp(t)}</time>${writeExtensions(t)}`;
    }
    return `<trkpt lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}">${children}</trkpt>\n`;
  };
}

/** The metadata time is that of the first visible point, never the workout's start. */
function writeHeader({name, sport, route}: GpxInput): string {
  const nameElement = `<name>${escapeXml(name)}</name>`;
  const firstTime = route.segments[0]?.[0].t;
  const timeElement =
    firstTime === undefined
      ? ''
      : `<time>${createTimestampFormatter()(firstTime)}</time>`;
  return `${PROLOGUE}<metadata>${nameElement}${timeElement}</metadata>
<trk>${nameElement}<type>${TRACK_TYPES[sport] ?? sport}</type>\n`;
}

export function* writeGpx(input: GpxInput): Generator<TextChunk> {
  const writePoint = createPointWriter(input);
  const pointCount = countPoints(input.route);
  let progress = 0;
  yield {text: writeHeader(input), progress};
  for (const segment of input.route.segments) {
    yield {text: '<trkseg>\n', progress};
    for (const points of chunk(segment, ROWS_PER_CHUNK)) {
      progress += points.length / pointCount;
      yield {text: points.map(writePoint).join(''), progress};
    }
    yield {text: '</trkseg>\n', progress};
  }
  yield {text: '</trk>\n</gpx>\n', progress: 1};
}
