import {memoize} from '../../../src/lib/memoize';
import {Dice} from '../dice';

/** Metres east and north of home. */
interface Place {
  x: number;
  y: number;
}

export interface Waypoint extends Place {
  alongM: number;
  altitudeM: number;
}

export interface Course {
  points: Waypoint[];
  lengthM: number;
  gainM: number;
}

/** People repeat their routes: each length comes in this many shapes. */
export const COURSE_SHAPES = 4;
const LEG_M = 520;
const STEP_M = 9;
const MOST_STEPS = 1500;

function between(from: Place, to: Place, share: number): Place {
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
  };
}

function gapM(from: Place, to: Place): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** A line that swings out to one side and then the other, by up to `swayM`. */
function stretch(
  from: Place,
  to: Place,
  stepM: number,
  swayM: number,
): Place[] {
  const lengthM = gapM(from, to);
  const count = Math.ceil(lengthM / stepM);
  return Array.from({length: count}, (_, index) => {
    const share = (index + 1) / count;
    const {x, y} = between(from, to, share);
    const sway =
      (swayM / lengthM) * Math.sin(Math.PI * share) * Math.cos(4 * share);
    return {x: x - (to.y - from.y) * sway, y: y + (to.x - from.x) * sway};
  });
}

/** Follows a rough oval from home by street corners and park paths, all round or to its far end. */
function outline(dice: Dice, lengthM: number, loops: boolean): Place[] {
  const legs = 2 * Math.round(Math.min(14, Math.max(3, lengthM / LEG_M / 2)));
  const stepM = Math.max(STEP_M, lengthM / MOST_STEPS);
  const radiusM = lengthM / 6;
  const heading = dice.between(0, 2 * Math.PI);
  const path: Place[] = [{x: 0, y: 0}];
  for (let leg = 1; leg <= (loops ? legs : legs / 2); leg++) {
    const angle = (2 * Math.PI * leg) / legs;
    const out = radiusM * (1 - Math.cos(angle)) * dice.between(0.96, 1.04);
    const aside = radiusM * Math.sin(angle) * dice.between(0.5, 0.8);
    const to = {
      x: out * Math.cos(heading) - aside * Math.sin(heading),
      y: out * Math.sin(heading) + aside * Math.cos(heading),
    };
    const from = path[path.length - 1];
    const behind = path[path.length - 2] ?? from;
    if (leg > 1 && leg < legs && dice.chance(0.45)) {
      path.push(
        ...stretch(
          from,
          to,
          stepM,
          gapM(from, to) * dice.pick([-0.2, 0.14, 0.22]),
        ),
      );
    } else {
      // Of the two ways round the block, take the one that does not double back.
      const eastFirst =
        (to.x - from.x) * (from.x - behind.x) >=
        (to.y - from.y) * (from.y - behind.y);
      const corner = eastFirst ? {x: to.x, y: from.y} : {x: from.x, y: to.y};
      path.push(
        ...stretch(from, corner, stepM, 0),
        ...stretch(corner, to, stepM, 0),
      );
    }
  }
  return loops
    ? path
    : [...path, ...path.map(({x, y}) => ({x: x + 4, y: y + 4})).reverse()];
}

/** Tilts and bends the grid, as no town is square. */
function bend({x, y}: Place): Place {
  return {
    x: 0.94 * x - 0.34 * y + 45 * Math.sin(y / 380),
    y: 0.34 * x + 0.94 * y + 45 * Math.sin(x / 470),
  };
}

function roundCorners(path: Place[]): Place[] {
  return path.map((place, index) =>
    index === 0 || index === path.length - 1
      ? place
      : between(place, between(path[index - 1], path[index + 1], 0.5), 0.6),
  );
}

function groundM({x, y}: Place): number {
  return (
    15 * Math.sin(x / 640 + 1) * Math.cos(y / 810) +
    6 * Math.sin((x + y) / 290) +
    32 * Math.sin((y - x) / 3100)
  );
}

function build(key: string): Course {
  const [lengthM, shape, relief] = key.split(' ').map(Number);
  const dice = new Dice(lengthM, 'course', shape);
  const path = roundCorners(
    roundCorners(outline(dice, lengthM, shape > 0).map(bend)),
  );
  let drawnM = 0;
  const along = path.map(
    (place, index) => (drawnM += gapM(path[index - 1] ?? place, place)),
  );
  const scale = (lengthM * dice.between(0.99, 1.04)) / drawnM;
  const points = path.map(({x, y}, index): Waypoint => {
    const place = {x: x * scale, y: y * scale};
    return {
      x: place.x,
      y: place.y,
      alongM: along[index] * scale,
      altitudeM: relief * (80 + groundM(place)),
    };
  });
  const gainM = points.reduce(
    (total, point, index) =>
      total +
      Math.max(0, point.altitudeM - (points[index - 1] ?? point).altitudeM),
    0,
  );
  return {points, lengthM: drawnM * scale, gainM};
}

const courses = memoize(build);

/** `relief` multiplies the height of the hills. */
export function courseOf(
  lengthKm: number,
  shape: number,
  relief: number,
): Course {
  return courses(`${Math.round(lengthKm * 1000)} ${shape} ${relief}`);
}
