import {clamp, mean, roundTo} from '../../../src/lib/stats';
import {SECOND_MS, type Instant, type TimeSpan} from '../../../src/models/time';
import type {RoutePoint, Workout} from '../../../src/models/workout';
import {remembered, type Life} from '../life';
import type {Course, Waypoint} from './course';
import {sessionsOn, type Session} from './sessions';

export const TICK_S = 5;
/** In a public park, so that it is nobody's address. */
const HOME = {lat: 52.3925, lon: -1.5215};
const DEGREE_M = (6_371_000 * Math.PI) / 180;
const DEGREE_EAST_M = DEGREE_M * Math.cos((HOME.lat * Math.PI) / 180);

/** A few seconds of a workout, outside its pauses. */
export interface Tick extends TimeSpan {
  durationS: number;
  speedMps: number;
  /** 1 is the session's usual work rate. */
  work: number;
  heartRate: number;
  stepsPerMin: number;
}

export interface Trace {
  session: Session;
  ticks: Tick[];
}

function instantAfter({start, pauses}: Workout, activeS: number): Instant {
  return pauses.reduce(
    (instant, pause) =>
      instant >= pause.start ? instant + pause.end - pause.start : instant,
    start + activeS * SECOND_MS,
  );
}

/** How hard the person chooses to go, around 1, a share of the way through. */
function urge({habit, workout}: Session, share: number): number {
  const wander =
    0.025 * Math.sin(share * 9 + workout.activeS) +
    0.015 * Math.sin(share * 47 + workout.activeS);
  const surging = habit.surges && share > 0.2 && share < 0.85;
  const surge = surging
    ? 0.14 * Math.tanh(4 * Math.sin((share - 0.2) * 53))
    : 0;
  return 1 + wander + surge - 0.08 * Math.exp(-share * 18);
}

function slopeFactor({habit}: Session, from: Waypoint, to: Waypoint): number {
  const grade =
    (to.altitudeM - from.altitudeM) / Math.max(0.1, to.alongM - from.alongM);
  return clamp(1 + grade * (habit.sport === 'ride' ? 9 : 2.6), 0.7, 1.8);
}

/** Where on the course the person is after so many active seconds, asked in rising order. */
function follow(
  session: Session,
  {points, lengthM}: Course,
): (activeS: number) => Waypoint {
  let total = 0;
  const costs = points.map((to, index) => {
    const from = points[index - 1] ?? to;
    total +=
      ((to.alongM - from.alongM) * slopeFactor(session, from, to)) /
      urge(session, to.alongM / lengthM);
    return total;
  });
  let index = 1;
  return activeS => {
    const cost = (total * activeS) / session.workout.activeS;
    while (index < points.length - 1 && costs[index] < cost) {
      index++;
    }
    const from = points[index - 1];
    const to = points[index];
    const share =
      (cost - costs[index - 1]) / (costs[index] - costs[index - 1] || 1);
    return {
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
      alongM: from.alongM + (to.alongM - from.alongM) * share,
      altitudeM: from.altitudeM + (to.altitudeM - from.altitudeM) * share,
    };
  };
}

function indoorWork({workout}: Session, activeS: number): number {
  if (workout.sport === 'swim') {
    const now = instantAfter(workout, activeS);
    return workout.laps.some(lap => lap.start <= now && now < lap.end)
      ? 1.03
      : 0.65;
  }
  return workout.sport === 'strength'
    ? 1 + 0.45 * Math.tanh(3 * Math.sin(activeS / 24))
    : 1;
}

function stepsPerMin({habit: {sport}}: Session, speedMps: number): number {
  if (sport === 'run') {
    return 132 + 11.5 * speedMps;
  }
  return sport === 'walk' || sport === 'hike' ? 62 + 37 * speedMps : 0;
}

function ticksOf(life: Life, session: Session): Tick[] {
  const {workout, course} = session;
  const dice = life.dice(workout.id, 0);
  const placeAt = course && follow(session, course);
  const reserve = session.heartRate - life.traits.restingHeartRate;
  const ticks: Tick[] = [];
  let strain = 0.45;
  for (let second = 0; second < workout.activeS; second += TICK_S) {
    const durationS = Math.min(TICK_S, workout.activeS - second);
    const share = second / workout.activeS;
    const start = instantAfter(workout, second);
    let work = urge(session, share);
    let speedMps = (workout.distanceM ?? 0) / workout.activeS;
    if (placeAt) {
      const from = placeAt(second);
      const to = placeAt(second + durationS);
      speedMps = (to.alongM - from.alongM) / durationS;
      work *= slopeFactor(session, from, to) ** 0.55;
    } else {
      work *= indoorWork(session, second);
    }
    if (workout.pauses.some(pause => pause.end === start)) {
      strain *= 0.7;
    }
    strain +=
      (work * (0.97 + 0.06 * share) - strain) * 0.13 +
      dice.between(-0.008, 0.008);
    ticks.push({
      start,
      end: start + durationS * SECOND_MS,
      durationS,
      speedMps,
      work,
      heartRate: reserve * strain,
      stepsPerMin: stepsPerMin(session, speedMps),
    });
  }
  const base =
    session.heartRate - (mean(ticks.map(tick => tick.heartRate)) ?? 0);
  for (const tick of ticks) {
    tick.heartRate += base;
  }
  return ticks;
}

export const tracesOn = remembered((life, day): Trace[] =>
  sessionsOn(life, day).map(session => ({
    session,
    ticks: ticksOf(life, session),
  })),
);

export function routeOf(session: Session): RoutePoint[] {
  const {workout, course} = session;
  if (!course) {
    return [];
  }
  const placeAt = follow(session, course);
  const everyS = workout.sport === 'run' ? 1 : 2;
  return Array.from(
    {length: Math.ceil(workout.activeS / everyS) + 1},
    (_, index) => {
      const second = Math.min(index * everyS, workout.activeS);
      const {x, y, alongM, altitudeM} = placeAt(second);
      // A receiver's error wanders slowly rather than jumping about.
      const error = alongM / 40 + workout.activeS;
      return {
        t: instantAfter(workout, second),
        lat: roundTo(HOME.lat + (y + 1.5 * Math.sin(error)) / DEGREE_M, 1e-6),
        lon: roundTo(
          HOME.lon + (x + 1.5 * Math.cos(error * 0.7)) / DEGREE_EAST_M,
          1e-6,
        ),
        altitudeM: roundTo(altitudeM, 0.1),
        accuracyM: roundTo(4 + 1.5 * Math.sin(error / 3), 0.1),
      };
    },
  );
}
