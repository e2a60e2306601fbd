import {byStart} from '../../../src/lib/calendar/spans';
import {zoneNamed} from '../../../src/lib/calendar/zone';
import {
  SPORTS,
  STROKE_CODES,
  STROKES,
  type Sport,
} from '../../../src/models/sport';
import {
  MINUTE_MS,
  SECOND_MS,
  type Instant,
  type TimeSpan,
} from '../../../src/models/time';
import type {Lap, Workout} from '../../../src/models/workout';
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

type WorkoutEvent = Lap & {kind?: string};

function readEvent(event: XmlElement): WorkoutEvent {
  const {type, date, duration, durationUnit = 'min'} = event.attributes;
  const start = readInstant(date);
  const style = Number(metadata(event, 'HKSwimmingStrokeStyle'));
  return {
    kind: type?.replace('HKWorkoutEventType', ''),
    start,
    end: start + Math.round(readAmount(duration ?? '0', durationUnit, 'ms')),
    stroke: STROKES.find(stroke => STROKE_CODES[stroke].ios === style),
  };
}

function pausesOf(events: WorkoutEvent[], end: Instant): TimeSpan[] {
  const pauses: TimeSpan[] = [];
  let open: TimeSpan | undefined;
  for (const {kind, start} of events.filter(event => event.start < end)) {
    if (kind === 'Pause' && !open) {
      open = {start, end};
      pauses.push(open);
    } else if (kind === 'Resume' && open) {
      open.end = start;
      open = undefined;
    }
  }
  return pauses;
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

  const events = childrenNamed(element, 'WorkoutEvent')
    .flatMap(event => unlessFaulty(skipped, () => readEvent(event)) ?? [])
    .sort(byStart);
  const pauses = pausesOf(events, end);
  const activity = attributes.workoutActivityType?.replace(
    'HKWorkoutActivityType',
    '',
  );
  const zone = metadata(element, 'HKTimeZone');
  const indoor = metadata(element, 'HKIndoorWorkout');
  const humidity = noted('HKWeatherHumidity', '%');
  return structuredClone({
    id,
    sport:
      SPORTS.find(sport => ACTIVITIES[sport].includes(activity ?? '')) ??
      'other',
    start,
    end,
    activeS:
      amount(attributes.duration, attributes.durationUnit ?? 'min', 's') ||
      pauses.reduce(
        (left, pause) => left - (pause.end - pause.start),
        end - start,
      ) / SECOND_MS,
    pauses,
    laps: events
      .filter(event => event.kind === 'Lap')
      .map(lap => ({start: lap.start, end: lap.end, stroke: lap.stroke})),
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
    // Most watches write 5700 % for 57%.
    humidityPercent: humidity && humidity > 100 ? humidity / 100 : humidity,
    weatherCode: noted('HKWeatherCondition', ''),
  });
}
