import {joinSpans, totalMinutes} from '../../../src/lib/calendar/spans';
import {extent, median} from '../../../src/lib/stats';
import {getDistanceM} from '../../../src/lib/workouts/geo';
import {
  buildRouteTrack,
  splitRoute,
} from '../../../src/lib/workouts/routeTrack';
import {filterTimed, getTrackTotals} from '../../../src/lib/workouts/track';
import {SECOND_MS, type TimeSpan} from '../../../src/models/time';
import type {RoutePoint, Workout} from '../../../src/models/workout';
import {memorySource} from '../../store/memorySource';
import type {FileReader} from '../fileReader';
import {FileFault, type Tally} from '../imported';
import {sensorSamples} from './sensors';
import {sportOf} from './sport';
import {createTrackReader, type Track} from './track';

/** Segments closer than this are laps, with no pause between them. */
const LONGEST_LAP_GAP_MS = 10_000;

function recordedSpans({segments}: Track): TimeSpan[] {
  const spans = segments.flatMap(segment => {
    const times = extent(segment.flatMap(({point}) => point.t ?? []));
    return times ? {start: times.min, end: times.max} : [];
  });
  return joinSpans(spans, LONGEST_LAP_GAP_MS);
}

/** Unlike the mean, it is unaffected by stops and GPS jumps. */
function getMedianSpeedMps(points: readonly RoutePoint[]): number {
  const timedPoints = filterTimed(points);
  const speeds = timedPoints.slice(1).map((point, index) => {
    const previous = timedPoints[index];
    return (getDistanceM(previous, point) * SECOND_MS) / (point.t - previous.t);
  });
  return median(speeds.filter(speed => speed > 0 && speed < Infinity)) ?? 0;
}

function createWorkout(track: Track): Workout {
  const recorded = recordedSpans(track);
  if (recorded.length === 0) {
    throw new FileFault(
      'has no track point with a place and a time, so it is not a recorded workout.',
    );
  }
  const activeS = Math.round(totalMinutes(recorded) * 60);
  const points = track.segments.flat().map(({point}) => point);
  const pauses = recorded
    .slice(1)
    .map((next, index) => ({start: recorded[index].end, end: next.start}));
  const sport = sportOf(track, getMedianSpeedMps(points));
  // GPX has no total, and a sum of raw steps would count GPS jumps and jitter.
  const {distanceM} = getTrackTotals(
    buildRouteTrack(splitRoute(points, pauses), {sport, pauses}),
  );
  return {
    id: 'workout-1',
    sport,
    start: recorded[0].start,
    end: recorded[recorded.length - 1].end,
    activeS,
    pauses,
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
      const workout = createWorkout(track);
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
