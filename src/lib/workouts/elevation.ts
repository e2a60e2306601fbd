import type {Track, TrackPoint} from '../../models/workoutRecording';
import {clamp} from '../stats';
import {interpolateField} from './track';

/** The stores do not say whether altitude is barometric, so the GPS threshold is the default. */
const GPS_CLIMB_THRESHOLD_M = 10;
const GRADE_SECTION_M = 100;
const FLAT_COST = 3.6;
/** Minetti's energy cost of running by grade, from the fifth power down. */
const COST_COEFFICIENTS = [155.4, -30.4, -43.3, 46.3, 19.5, FLAT_COST];

export type AltitudePoint = TrackPoint & {altitudeM: number};

export function filterWithAltitude(track: Track): AltitudePoint[] {
  return track.filter(
    (point): point is AltitudePoint => point.altitudeM !== undefined,
  );
}

/** A 5-point running median, whose window narrows symmetrically at both ends. */
export function smoothAltitudes(altitudes: readonly number[]): number[] {
  return altitudes.map((_, index) => {
    const radius = Math.min(2, index, altitudes.length - 1 - index);
    return altitudes
      .slice(index - radius, index + radius + 1)
      .sort((a, b) => a - b)[radius];
  });
}

/** Sums climbs with hysteresis: a rise or dip under `thresholdM` neither opens nor closes one. */
export function computeElevationGain(
  altitudes: readonly number[],
  thresholdM = GPS_CLIMB_THRESHOLD_M,
): number {
  let gainM = 0;
  let low = Infinity;
  let peak: number | undefined;
  for (const altitude of altitudes) {
    if (peak === undefined) {
      low = Math.min(low, altitude);
      peak = altitude - low >= thresholdM ? altitude : undefined;
    } else if (peak - altitude >= thresholdM) {
      gainM += peak - low;
      low = altitude;
      peak = undefined;
    } else {
      peak = Math.max(peak, altitude);
    }
  }
  return peak === undefined ? gainM : gainM + peak - low;
}

/** The flat distance that costs as much energy as running from `fromM` to `toM`. */
export function computeFlatDistanceM(
  profile: readonly Pick<AltitudePoint, 'distanceM' | 'altitudeM'>[],
  fromM: number,
  toM: number,
): number {
  if (profile.length < 2) {
    return toM - fromM;
  }
  const getAltitude = (distanceM: number): number =>
    interpolateField(profile, 'distanceM', distanceM, 'altitudeM');
  let flatM = 0;
  for (let startM = fromM; startM < toM; startM += GRADE_SECTION_M) {
    const lengthM = Math.min(GRADE_SECTION_M, toM - startM);
    const riseM = getAltitude(startM + lengthM) - getAltitude(startM);
    const grade = clamp(riseM / lengthM, -0.1, 0.3);
    const cost = COST_COEFFICIENTS.reduce(
      (total, term) => total * grade + term,
    );
    flatM += (lengthM * cost) / FLAT_COST;
  }
  return flatM;
}
