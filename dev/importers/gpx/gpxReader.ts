import {joinSpans, totalMinutes} from '../../../src/lib/calendar/spans';
import {extent, sum} from '../../../src/lib/stats';
import type {TimeSpan} from '../../../src/models/time';
import type {RoutePoint, Workout} from '../../../src/models/workout';
import {memorySource} from '../../store/memorySource';
import type {FileReader} from '../fileReader';
import {FileFault, type Tally} from '../imported';
import {sensorSamples} from './sensors';
import {sportOf} from './sport';
import {createTrackReader, type Track} from './track';

/** Segments closer than this are laps, with no pause between them. */
const LONGEST_LAP_GAP_MS = 10_000;

function stepM(a: RoutePoint, b: RoutePoint): number {
  const rad = Math.PI / 180;
  const h =
    Math.sin(((b.lat - a.lat) * rad) / 2) ** 2 +
    Math.cos(a.lat * rad) *
      Math.cos(b.lat * rad) *
      Math.sin(((b.lon - a.lon) * rad) / 2) ** 2;
  return 2 * 6_371_000 * Math.asin(Math.sqrt(h));
}

function recordedSpans({segments}: Track): TimeSpan[] {
  const spans = segments.flatMap(segment => {
    const times = extent(segment.flatMap(({point}) => point.t ?? []));
    return times ? {start: times.min, end: times.max} : [];
  });
  return joinSpans(spans, LONGEST_LAP_GAP_MS);
}

function workoutOf(track: Track): Workout {
  const recorded = recordedSpans(track);
  if (recorded.length === 0) {
    throw new FileFault(
      'has no track point with a place and a time, so it is not a recorded workout.',
    );
  }
  const activeS = Math.round(totalMinutes(recorded) * 60);
  const distanceM = sum(
    track.segments.flatMap(segment =>
      segment.slice(1).map(({point}, at) => stepM(segment[at].point, point)),
    ),
  );
  return {
    id: 'workout-1',
    sport: sportOf(track, distanceM / activeS),
    start: recorded[0].start,
    end: recorded[recorded.length - 1].end,
    activeS,
    pauses: recorded
      .slice(1)
      .map((next, at) => ({start: recorded[at].end, end: next.start})),
    laps: [],
    route: 'present',
    source: 'GPX file',
    title: track.name,
    distanceM,
  };
}

/** Reads all of a file's tracks as one workout. */
export function gpxReader(): FileReader {
  const skipped: Tally = new Map();
  const {track, take} = createTrackReader(skipped);
  return {
    take,
    finish() {
      const workout = workoutOf(track);
      const samples = sensorSamples(track.segments, workout);
      const route = track.segments.flat().map(({point}) => point);
      return {
        source: memorySource({
          samples,
          workouts: [workout],
          routes: {[workout.id]: route},
        }),
        lastSampleAt: workout.end,
        loaded: {samples: samples.length, workouts: 1, routes: 1},
        repeats: 0,
        skipped,
        unused: track.unused,
      };
    },
  };
}
