import type {Sport} from '../../../src/models/sport';
import type {Weekday} from '../../../src/models/time';

export type Variant =
  'usual' | 'skipped' | 'treadmill' | 'noHeartRate' | 'duplicated';

export interface Habit {
  sport: Sport;
  weekdays: readonly Weekday[];
  hour: number;
  /** Mean heart rate, as a share of the way from resting to the maximum. */
  effort: number;
  /** Outdoors: the usual lengths and speed. */
  outing?: {lengthsKm: readonly number[]; speedMps: number};
  /** Indoors: the usual length. */
  minutes?: number;
  /** Repeats, counting back from the seven days before the anchor. */
  weeks?: readonly Variant[];
  /** Alternates fast and slow stretches. */
  surges?: boolean;
  endedDaysAgo?: number;
}

const weekendWalk: Habit = {
  sport: 'walk',
  weekdays: [0],
  hour: 10.5,
  effort: 0.36,
  outing: {lengthsKm: [4.6, 5.3, 6.2], speedMps: 1.42},
};
const yoga: Habit = {
  sport: 'yoga',
  weekdays: [4],
  hour: 17.75,
  effort: 0.25,
  minutes: 30,
};

/** Under three workouts a week, so that Sport is not the suggested focus. */
export const CASUAL_WEEK: readonly Habit[] = [
  weekendWalk,
  {
    sport: 'run',
    weekdays: [2],
    hour: 17.6,
    effort: 0.73,
    outing: {lengthsKm: [5.1, 5.6, 6.5], speedMps: 2.8},
  },
  {...yoga, weeks: ['skipped', 'usual', 'skipped']},
];

export const GENTLE_WEEK: readonly Habit[] = [
  {...weekendWalk, hour: 16.25},
  yoga,
];

export const FORMER_COMMUTE: Habit = {
  sport: 'walk',
  weekdays: [1, 3, 4, 5],
  hour: 13.4,
  effort: 0.33,
  outing: {lengthsKm: [1.1, 1.3], speedMps: 1.48},
};

export const ATHLETE_WEEK: readonly Habit[] = [
  {sport: 'swim', weekdays: [1], hour: 11.5, effort: 0.6},
  {
    sport: 'run',
    weekdays: [2],
    hour: 17.6,
    effort: 0.8,
    surges: true,
    outing: {lengthsKm: [8.1, 10.2], speedMps: 3.65},
    weeks: ['duplicated', 'usual', 'usual', 'usual', 'usual'],
  },
  {
    sport: 'run',
    weekdays: [3],
    hour: 11.6,
    effort: 0.65,
    outing: {lengthsKm: [6.2, 7.1], speedMps: 3.1},
    weeks: [
      'treadmill',
      'noHeartRate',
      'usual',
      'usual',
      'treadmill',
      'usual',
      'usual',
    ],
  },
  {sport: 'strength', weekdays: [4], hour: 20, effort: 0.42, minutes: 42},
  {
    sport: 'run',
    weekdays: [5],
    hour: 17.4,
    effort: 0.68,
    outing: {lengthsKm: [7.1, 8.1], speedMps: 3.2},
  },
  {
    sport: 'ride',
    weekdays: [6],
    hour: 13.8,
    effort: 0.6,
    outing: {lengthsKm: [34, 46], speedMps: 7.4},
    weeks: ['usual', 'usual', 'skipped'],
  },
  {
    sport: 'run',
    weekdays: [0],
    hour: 9.9,
    effort: 0.7,
    outing: {lengthsKm: [14.3, 16.2, 21.4], speedMps: 3.15},
  },
  {
    sport: 'hike',
    weekdays: [4],
    hour: 13.6,
    effort: 0.42,
    outing: {lengthsKm: [8.4, 10.3], speedMps: 1.15},
    weeks: ['usual', 'skipped', 'skipped', 'skipped'],
  },
];
