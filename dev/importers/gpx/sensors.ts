import {median} from '../../../src/lib/stats';
import type {MetricId} from '../../../src/models/catalogue';
import type {Sample} from '../../../src/models/sample';
import {MINUTE_MS, type Instant} from '../../../src/models/time';
import type {Workout} from '../../../src/models/workout';
import type {TrackPoint} from './track';

/** Most devices count one foot's steps, which stay below this. */
const FASTEST_STRIDE_RATE = 125;
const LONGEST_HOLD_MS = 30_000;

export function sensorSamples(
  segments: TrackPoint[][],
  {sport, source}: Workout,
): Sample[] {
  const samples: Sample[] = [];
  const cadences = segments.flat().flatMap(({cadence}) => cadence || []);
  const feet = (median(cadences) ?? 0) < FASTEST_STRIDE_RATE ? 2 : 1;

  function add(
    metric: MetricId,
    value = -1,
    start: Instant,
    end = start,
  ): void {
    if (value >= 0) {
      const id = `${metric}-${samples.length}`;
      samples.push({id, metric, start, end, value, source, sourceKind: 'app'});
    }
  }

  for (const segment of segments) {
    const timed = segment.flatMap(({point: {t}, ...sensors}) =>
      t === undefined ? [] : {t, ...sensors},
    );
    timed.forEach(({t, heartRate, cadence, powerW}, index) => {
      add('heartRate', heartRate || undefined, t);
      add(sport === 'ride' ? 'cyclingPower' : 'runningPower', powerW, t);
      if (sport === 'ride') {
        add('cyclingCadence', cadence, t);
      } else if (cadence && ['run', 'walk', 'hike'].includes(sport)) {
        add('stepCadence', cadence * feet, t);
        // HealthKit has no step cadence, only the steps that it comes from.
        const heldMs = (timed[index + 1]?.t ?? t) - t;
        if (heldMs > 0 && heldMs <= LONGEST_HOLD_MS) {
          add('steps', (cadence * feet * heldMs) / MINUTE_MS, t, t + heldMs);
        }
      }
    });
  }
  return samples;
}
