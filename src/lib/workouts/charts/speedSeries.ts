import type {Point} from '../../../models/chart';
import {filterTimed, getTrackTotals} from '../track';
import type {ChartDomain} from './domain';

const MIN_HALF_WINDOW_S = 15;
const WINDOWS_PER_WORKOUT = 100;

/** Speed in m/s at each moving track point, averaged over a centred window of moving time. */
export function computeSpeedSeries({trackPoints, getX}: ChartDomain): Point[] {
  const points = filterTimed(trackPoints);
  const halfWindowS = Math.max(
    MIN_HALF_WINDOW_S,
    getTrackTotals(points).movingS / WINDOWS_PER_WORKOUT / 2,
  );
  const series: Point[] = [];
  let from = 0;
  let to = 0;
  for (let index = 1; index < points.length; index++) {
    const {movingS} = points[index];
    if (movingS === points[index - 1].movingS) {
      continue;
    }
    while (from < index - 1 && points[from].movingS < movingS - halfWindowS) {
      from++;
    }
    while (
      to + 1 < points.length &&
      points[to + 1].movingS < movingS + halfWindowS
    ) {
      to++;
    }
    const distanceM = points[to].distanceM - points[from].distanceM;
    if (distanceM > 0) {
      const durationS = points[to].movingS - points[from].movingS;
      series.push({x: getX(points[index]), y: distanceM / durationS});
    }
  }
  return series;
}
