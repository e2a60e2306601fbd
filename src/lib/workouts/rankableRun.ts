/** A shorter run's pace is mostly GPS noise. */
const MIN_DISTANCE_M = 1000;
/** 2:05 per km. A higher mean speed is a mistyped entry or a recording made in a vehicle. */
const MAX_SPEED_M_PER_S = 8;

/** Whether a run's mean speed can count as a personal best. */
export function isRankableRun(distanceM: number, speedMPerS: number): boolean {
  return distanceM >= MIN_DISTANCE_M && speedMPerS <= MAX_SPEED_M_PER_S;
}
