import type {RoutePoint} from '../../../src/models/workout';
import {readInstant, readNumber} from '../fields';
import {addTo, RowFault, unlessFaulty, type Tally} from '../imported';
import type {XmlElement, XmlReader} from '../xml';

type Texts = XmlElement['attributes'];

export interface TrackPoint {
  point: RoutePoint;
  heartRate?: number;
  cadence?: number;
  powerW?: number;
}

export interface Track {
  name?: string;
  type?: string;
  /** Of all the file's tracks. None is empty. */
  segments: TrackPoint[][];
  unused: Tally;
}

/** The texts of the element's leaves by name, whichever extension they lie in. */
function leafTexts({children}: XmlElement, texts: Texts = {}): Texts {
  for (const child of children) {
    if (child.children.length > 0) {
      leafTexts(child, texts);
    } else {
      texts[child.name] ||= child.text.trim();
    }
  }
  return texts;
}

export function readPoint({lat, lon, time, ele, hAcc}: Texts): RoutePoint {
  const point: RoutePoint = {lat: readNumber(lat), lon: readNumber(lon)};
  if (Math.abs(point.lat) > 90 || Math.abs(point.lon) > 180) {
    throw new RowFault('a place that is not on Earth');
  }
  if (time) {
    point.t = readInstant(time, 'Z');
  }
  if (ele) {
    point.altitudeM = readNumber(ele);
  }
  if (hAcc) {
    point.accuracyM = readNumber(hAcc);
  }
  return point;
}

function readTrackPoint(element: XmlElement, skipped: Tally): TrackPoint {
  const {lat, lon} = element.attributes;
  const texts = leafTexts(element, {lat, lon});
  const sensor = (text?: string): number | undefined =>
    text ? unlessFaulty(skipped, () => readNumber(text)) : undefined;
  return {
    point: readPoint(texts),
    heartRate: sensor(texts.hr ?? texts.heartrate),
    cadence: sensor(texts.cad ?? texts.cadence),
    powerW: sensor(texts.power ?? texts.PowerInWatts),
  };
}

export function createTrackReader(skipped: Tally): XmlReader & {track: Track} {
  const track: Track = {segments: [], unused: new Map()};
  let segment: TrackPoint[] = [];
  const textOf = ({children}: XmlElement, name: string): string | undefined =>
    children.find(child => child.name === name)?.text.trim() || undefined;

  function take(element: XmlElement): boolean {
    switch (element.name) {
      case 'trkpt':
        unlessFaulty(skipped, () =>
          segment.push(readTrackPoint(element, skipped)),
        );
        return true;
      case 'trkseg':
        if (segment.length > 0) {
          track.segments.push(segment);
          segment = [];
        }
        return true;
      case 'trk':
        track.name ??= textOf(element, 'name');
        track.type ??= textOf(element, 'type');
        return true;
      case 'wpt':
      case 'rtept':
        addTo(track.unused, 'Waypoint');
        return true;
      default:
        return false;
    }
  }

  return {track, take};
}
