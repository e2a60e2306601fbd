import {zoneNamed} from '../../../src/lib/calendar/zone';
import {toWorkout} from '../../../src/lib/health/workoutRows';
import {SPORT_CODES, SPORTS, type Sport} from '../../../src/models/sport';
import {MINUTE_MS, type Instant} from '../../../src/models/time';
import type {Workout} from '../../../src/models/workout';
import type {
  WorkoutEventRow,
  WorkoutRow,
} from '../../../src/services/healthStore';
import {readInstant} from '../fields';
import {unlessFaulty, type Tally} from '../imported';
import {childrenNamed, type XmlElement} from '../xml';
import {metadata, readSpan} from './record';
import {readAmount} from './units';

/** What follows `HKWorkoutActivityType`. */
const ACTIVITIES: Record<Sport, string[]> = {
  run: ['Running'],
  walk: ['Walking'],
  hike: ['Hiking'],
  ride: ['Cycling'],
  swim: ['Swimming'],
  strength: [
    'TraditionalStrengthTraining',
    'FunctionalStrengthTraining',
    'CoreTraining',
  ],
  intervals: ['HighIntensityIntervalTraining'],
  yoga: ['Yoga'],
  pilates: ['Pilates'],
  row: ['Rowing'],
  elliptical: ['Elliptical'],
  stairs: ['StairClimbing', 'Stairs'],
  dance: ['CardioDance', 'SocialDance', 'Dance'],
  ski: ['DownhillSkiing', 'CrossCountrySkiing'],
  climb: ['Climbing'],
  paddle: ['PaddleSports'],
  tennis: ['Tennis'],
  football: ['Soccer'],
  basketball: ['Basketball'],
  golf: ['Golf'],
  other: [],
};

function activityCode(type = ''): number {
  const name = type.replace('HKWorkoutActivityType', '');
  const sport = SPORTS.find(each => ACTIVITIES[each].includes(name));
  return SPORT_CODES[sport ?? 'other'].ios[0];
}

function readEvent(event: XmlElement): WorkoutEventRow {
  const {
    type = '',
    date,
    duration = '0',
    durationUnit = 'min',
  } = event.attributes;
  const start = readInstant(date);
  return {
    kind: type.replace('HKWorkoutEventType', '').toLowerCase(),
    start,
    end: start + Math.round(readAmount(duration, durationUnit, 'ms')),
    stroke: Number(metadata(event, 'HKSwimmingStrokeStyle')) || undefined,
  };
}

function offsetMinIn(zone: string, instant: Instant): number | undefined {
  try {
    return zoneNamed(structuredClone(zone)).offsetMs(instant) / MINUTE_MS;
  } catch {
    // Apps also write names that are not IANA's.
    return undefined;
  }
}

/** A part that cannot be read is counted and left out, and the workout stays. */
export function readWorkout(
  element: XmlElement,
  id: string,
  skipped: Tally,
): Workout {
  const {attributes} = element;
  const {start, end} = readSpan(element);

  const amount = (
    text: string | undefined,
    unit: string | undefined,
    wanted: string,
  ): number | undefined =>
    text
      ? unlessFaulty(skipped, () => readAmount(text, unit, wanted))
      : undefined;
  // Old exports write 0 for a total that was not recorded.
  const total = (name: string, wanted: string): number | undefined =>
    amount(attributes[name], attributes[`${name}Unit`], wanted) || undefined;
  const statistic = (type: RegExp, wanted: string): number | undefined => {
    const {sum, average, unit} =
      childrenNamed(element, 'WorkoutStatistics').find(child =>
        type.test(child.attributes.type ?? ''),
      )?.attributes ?? {};
    return amount(sum ?? average, unit, wanted) || undefined;
  };
  const noted = (key: string, wanted: string): number | undefined => {
    const [text, unit = ''] = metadata(element, key)?.split(' ') ?? [];
    return amount(text, unit, wanted);
  };

  const zone = metadata(element, 'HKTimeZone');
  const indoor = metadata(element, 'HKIndoorWorkout');
  const humidityPercent = noted('HKWeatherHumidity', '%');
  const row: WorkoutRow = {
    id,
    activity: activityCode(attributes.workoutActivityType),
    start,
    end,
    durationS: amount(
      attributes.duration,
      attributes.durationUnit ?? 'min',
      's',
    ),
    events: childrenNamed(element, 'WorkoutEvent').flatMap(
      event => unlessFaulty(skipped, () => readEvent(event)) ?? [],
    ),
    route: 'absent',
    source: attributes.sourceName?.trim() || 'Health',
    device: /, name:(.*?)(, \w+:|>$)/.exec(attributes.device ?? '')?.[1],
    utcOffsetMin: zone ? offsetMinIn(zone, start) : undefined,
    indoor: indoor ? indoor === '1' : undefined,
    distanceM:
      total('totalDistance', 'm') ?? statistic(/IdentifierDistance/, 'm'),
    energyKcal:
      total('totalEnergyBurned', 'kcal') ??
      statistic(/ActiveEnergyBurned$/, 'kcal'),
    meanHeartRate: statistic(/IdentifierHeartRate$/, 'count/min'),
    elevationGainM: noted('HKElevationAscended', 'm'),
    poolLengthM: noted('HKLapLength', 'm'),
    temperatureC: noted('HKWeatherTemperature', 'degC'),
    humidity: humidityPercent && humidityPercent / 100,
    weatherCode: noted('HKWeatherCondition', ''),
  };
  return structuredClone(toWorkout(row, 'ios'));
}
