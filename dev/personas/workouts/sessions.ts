import {byStart} from '../../../src/lib/calendar/spans';
import {roundTo} from '../../../src/lib/stats';
import {
  MINUTE_MS,
  SECOND_MS,
  type Instant,
  type TimeSpan,
} from '../../../src/models/time';
import type {Lap, Workout} from '../../../src/models/workout';
import type {Dice} from '../dice';
import {drift, remembered, season, shape, type Life} from '../life';
import {COURSE_SHAPES, courseOf, type Course} from './course';
import {habitsOn, variantOn} from './schedule';
import type {Habit, Variant} from './weeks';

const POOL_M = 25;
/** `HKWeatherCondition`: clear, fair, partly cloudy, cloudy and showers. */
const SKIES = [1, 2, 3, 3, 5, 5, 21];

export interface Session extends TimeSpan {
  habit: Habit;
  variant: Variant;
  workout: Workout;
  /** What the heart did, also when nothing recorded it. */
  heartRate: number;
  course?: Course;
}

function swimLaps(dice: Dice, start: Instant): Lap[] {
  const laps: Lap[] = [];
  let next = start;
  for (let set = dice.whole(7, 10); set > 0; set--) {
    const stroke =
      set % 4 === 1
        ? dice.pick(['breaststroke', 'backstroke'] as const)
        : 'freestyle';
    for (let length = 0; length < 8; length++) {
      const end =
        next +
        Math.round(dice.around(stroke === 'freestyle' ? 27 : 33, 1.2)) *
          SECOND_MS;
      laps.push({start: next, end, stroke});
      next = end;
    }
    next += dice.whole(25, 50) * SECOND_MS;
  }
  return laps;
}

function weatherOn(life: Life, day: number): Partial<Workout> {
  const dice = life.dice('weather', day);
  return {
    temperatureC: Math.round(
      12 + 8 * season(day) + 4 * drift(life, 'weather', day, 4),
    ),
    humidityPercent: Math.round(dice.around(70 - 9 * season(day), 6)),
    weatherCode: dice.pick(SKIES),
  };
}

function pausesIn(dice: Dice, start: Instant, activeS: number): TimeSpan[] {
  const from =
    start + Math.round((activeS / 60) * dice.between(0.3, 0.7)) * MINUTE_MS;
  return dice.chance(0.35)
    ? [{start: from, end: from + dice.whole(8, 40) * 5 * SECOND_MS}]
    : [];
}

function plan(life: Life, day: number, habit: Habit): Session {
  const {sport, outing, effort, minutes = 0} = habit;
  const {ageYears, restingHeartRate, cardioFitness, weightKg, week} =
    life.traits;
  const id = `${sport}-${day}-${week.indexOf(habit)}`;
  const dice = life.dice(id, day);
  const variant = variantOn(life, day, habit);
  const start = life.at(day, dice.around(habit.hour * 60, 9));
  const way =
    outing &&
    courseOf(
      dice.pick(outing.lengthsKm),
      dice.whole(0, COURSE_SHAPES - 1),
      sport === 'hike' ? 4 : 1,
    );
  const course = variant === 'treadmill' ? undefined : way;
  const laps = sport === 'swim' ? swimLaps(dice, start) : [];
  const push = dice.around(1, 0.02);
  const indoorS =
    laps.length > 0
      ? (laps[laps.length - 1].end - start) / SECOND_MS
      : minutes * dice.around(60, 5);
  const activeS = Math.round(
    way
      ? way.lengthM / (outing.speedMps * push * (1 + 0.04 * shape(life, day)))
      : indoorS,
  );
  const pauses = course ? pausesIn(dice, start, activeS) : [];
  const end = pauses.reduce(
    (last, pause) => last + pause.end - pause.start,
    start + activeS * SECOND_MS,
  );
  const heartRate = Math.round(
    restingHeartRate +
      (208 - 0.7 * ageYears - restingHeartRate) * effort * push,
  );
  const source = variant === 'noHeartRate' ? 'Phone' : 'Watch';
  const workout: Workout = {
    id,
    sport,
    start,
    end,
    activeS,
    pauses,
    laps,
    source,
    device: source,
    route: course ? 'present' : 'absent',
    indoor: !course,
    utcOffsetMin: life.utcOffsetMin(start),
    // A litre of oxygen burns about 5 kcal.
    energyKcal: Math.round(
      (effort * cardioFitness * weightKg * activeS * 5) / 60 / 1000,
    ),
    ...(variant !== 'noHeartRate' && {meanHeartRate: heartRate}),
    ...(way && {distanceM: Math.round(way.lengthM)}),
    ...(course && {
      elevationGainM: Math.round(course.gainM),
      ...weatherOn(life, day),
    }),
    ...(laps.length > 0 && {
      poolLengthM: POOL_M,
      distanceM: laps.length * POOL_M,
    }),
  };
  return {start, end, habit, variant, workout, heartRate, course};
}

export const sessionsOn = remembered((life, day): Session[] =>
  habitsOn(life, day)
    .map(habit => plan(life, day, habit))
    .sort(byStart),
);

function secondAppCopy({
  id,
  sport,
  start,
  end,
  distanceM = 0,
}: Workout): Workout {
  const span = {start: start + 20 * SECOND_MS, end: end + 35 * SECOND_MS};
  return {
    ...span,
    sport,
    id: `${id}-copy`,
    activeS: (span.end - span.start) / SECOND_MS,
    distanceM: roundTo(distanceM * 1.01, 10),
    pauses: [],
    laps: [],
    route: 'absent',
    source: 'Running app',
  };
}

export function workoutsOn(life: Life, day: number): Workout[] {
  return sessionsOn(life, day).flatMap(({workout, variant}) =>
    variant === 'duplicated' ? [workout, secondAppCopy(workout)] : [workout],
  );
}

/** NaN for an id that is not a persona's. */
export function dayOfWorkout(id: string): number {
  return Number(/^[a-z]+-(\d{1,5})-\d/.exec(id)?.[1]);
}
