import {addDays, addMonths, dayNumber} from '../../src/lib/calendar/dates';
import {datesIn} from '../../src/lib/calendar/ranges';
import {byStart, touchesSpan} from '../../src/lib/calendar/spans';
import {memoize} from '../../src/lib/memoize';
import type {DataKind, MetricId} from '../../src/models/catalogue';
import type {Sample} from '../../src/models/sample';
import type {
  DateRange,
  Instant,
  LocalDate,
  TimeSpan,
} from '../../src/models/time';
import type {HealthSource} from '../store/source';
import {capturesOn, type Capture} from './captures';
import {SOURCES} from './draft';
import {createLife, type Daily, type Life, type LifeOptions} from './life';
import {generatorsOf, LASTING_DAYS, OVERNIGHT} from './metrics';
import {tagOn} from './routine';
import {TRAITS} from './traits';
import {dayOfWorkout, sessionsOn, workoutsOn} from './workouts/sessions';
import {routeOf} from './workouts/trace';

export type PersonaId = keyof typeof TRAITS;
export const PERSONA_IDS = Object.keys(TRAITS) as PersonaId[];

export function isPersonaId(text: unknown): text is PersonaId {
  return PERSONA_IDS.some(id => id === text);
}

export interface Persona extends HealthSource {
  tags(range: DateRange): {date: LocalDate; tag: string}[];
  captures(span: TimeSpan): Capture[];
}

function daysIn(life: Life, span: TimeSpan, before = 0, after = 0): number[] {
  const eve = life.spanOf(life.firstDay - 1).start;
  const from = Math.max(
    life.firstDay,
    life.dayOf(Math.max(eve, span.start)) - before,
  );
  const to = life.dayOf(Math.max(eve, span.end - 1)) + after;
  return Array.from({length: to - from + 1}, (_, index) => from + index);
}

function samplesIn(life: Life, metric: MetricId, span: TimeSpan): Sample[] {
  const samples: Sample[] = [];
  generatorsOf(life.traits, metric).forEach((generate, group) => {
    for (const day of daysIn(
      life,
      span,
      LASTING_DAYS[metric],
      Number(OVERNIGHT.includes(metric)),
    )) {
      const prefix = `${metric}-${day}-${group}-`;
      generate(life, day).forEach((draft, index) => {
        if (touchesSpan(draft, span)) {
          const {start, end, value, source, detail} = draft;
          const sample: Sample = {
            id: prefix + index,
            metric,
            start,
            end,
            value,
            source,
            sourceKind: SOURCES[source],
          };
          samples.push(detail ? {...sample, detail} : sample);
        }
      });
    }
  });
  return samples.sort(byStart);
}

/** The records of the first day that has any. Whatever a persona records, it does within its first 14 months. */
function firstRecords(life: Life, kind: DataKind): TimeSpan[] {
  const generators: Daily<TimeSpan[]>[] =
    kind === 'workouts' ? [workoutsOn] : generatorsOf(life.traits, kind);
  for (
    let day = life.firstDay;
    generators.length > 0 && day <= life.firstDay + TRAITS.everyday.historyDays;
    day++
  ) {
    const records = generators.flatMap(generate => generate(life, day));
    if (records.length > 0) {
      return records.sort(byStart);
    }
  }
  return [];
}

/** Each day is worked out when asked for, from the seed, the persona and the date alone. */
export function createPersona(id: PersonaId, options: LifeOptions): Persona {
  const life = createLife(TRAITS[id], options);
  const {ageYears, sex, kit} = life.traits;
  const first = memoize((kind: DataKind) =>
    firstRecords(life, kind).slice(0, 1),
  );

  function onDayOf<Item>(workoutId: string, itemsOn: Daily<Item[]>): Item[] {
    const day = dayOfWorkout(workoutId);
    return day >= life.firstDay ? itemsOn(life, day) : [];
  }

  function within<Item>(
    span: TimeSpan,
    itemsOn: Daily<Item[]>,
    timeOf: (item: Item) => Instant,
  ): Item[] {
    return daysIn(life, span)
      .flatMap(day => itemsOn(life, day))
      .filter(item => timeOf(item) >= span.start && timeOf(item) < span.end);
  }

  return {
    // Setting up a watch is what asks for these.
    person: kit.includes('watch')
      ? {
          sex,
          birthDate: addDays(addMonths(options.anchor, -12 * ageYears), -100),
        }
      : {},
    samples: (metric, span) => samplesIn(life, metric, span),
    workouts: span => within(span, workoutsOn, workout => workout.start),
    workout: workoutId =>
      onDayOf(workoutId, workoutsOn).find(workout => workout.id === workoutId),
    route: workoutId =>
      onDayOf(workoutId, sessionsOn)
        .filter(session => session.workout.id === workoutId)
        .flatMap(routeOf),
    firstStart: kind => first(kind)[0]?.start,
    captures: span => within(span, capturesOn, capture => capture.takenAt),
    tags: range =>
      datesIn(range).flatMap(date => {
        const tag =
          dayNumber(date) >= life.firstDay && tagOn(life, dayNumber(date));
        return tag ? [{date, tag}] : [];
      }),
  };
}
