import type {Selection} from '../../../models/finding';
import type {Condition, Subject, Threshold} from '../../../models/query';
import type {Instant, LocalDate} from '../../../models/time';
import {addDays, weekdayOf} from '../../calendar/dates';
import type {Calendar} from '../../calendar/calendar';
import {datesIn, includesDate} from '../../calendar/ranges';
import {subtractClockMinutes} from '../../sleep/timing';
import {isGrowing, isIntermittent, usesSingleReadings} from '../subjects';

/** One day, night, workout, reading or entry of a subject. */
export interface Observation {
  date: LocalDate;
  /** In the base unit. For an event, the number of occurrences. */
  value: number;
  min?: number;
  max?: number;
  /** Its weight in a mean. The default is 1. */
  weight?: number;
  /** The time and both figures of a blood pressure reading. */
  pressure?: {start: Instant; systolic: number; diastolic: number};
  /** The sport, symptom, tag or result, in words. */
  label?: string;
  durationMin?: number;
  distanceM?: number;
  /** For sleep: the part of `value` that is naps. */
  napMin?: number;
}

/** What one query is evaluated on. Observations are in date order. */
export interface QueryData {
  observations: readonly Observation[];
  /** Those of the subject of the query's condition. */
  conditionObservations: readonly Observation[];
  /** The first date on which the subject could have been recorded. */
  firstDate: LocalDate;
  today: LocalDate;
  calendar: Calendar;
}

/** Absorbs the rounding error of a unit conversion. */
const TOLERANCE = 1e-6;

/** Orders bedtimes from noon to noon, so that 00:30 is later than 23:30. */
export function toComparable({id}: Subject, value: number): number {
  return id === 'bedtime' ? subtractClockMinutes(value, 0) : value;
}

/** The day's extreme reading where the reports show one, else its value. */
export function getEdgeValue(
  subject: Subject,
  observation: Observation,
  edge: 'min' | 'max',
): number {
  return (
    (usesSingleReadings(subject) ? observation[edge] : undefined) ??
    observation.value
  );
}

export function isMinimum({comparator}: Threshold): boolean {
  return comparator === 'above' || comparator === 'atLeast';
}

export function meetsThreshold(
  subject: Subject,
  observation: Observation,
  threshold: Threshold | undefined,
): boolean {
  if (!threshold) {
    return true;
  }
  const value = getEdgeValue(
    subject,
    observation,
    isMinimum(threshold) ? 'max' : 'min',
  );
  const excess =
    (toComparable(subject, value) - toComparable(subject, threshold.value)) *
    (isMinimum(threshold) ? 1 : -1);
  const isStrict =
    threshold.comparator === 'above' || threshold.comparator === 'below';
  return excess > (isStrict ? TOLERANCE : -TOLERANCE);
}

/** Omits a daily total that is still growing. */
export function selectComplete(
  subject: Subject,
  observations: readonly Observation[],
  today: LocalDate,
): Observation[] {
  return observations.filter(({date}) => date < today || !isGrowing(subject));
}

/** A day on which a continuous subject has no record is on neither side of its condition. */
function createConditionTest(
  {subject, threshold, dayOffset, isNegated}: Condition,
  {conditionObservations, today}: QueryData,
): (date: LocalDate) => boolean {
  const observations = isIntermittent(subject)
    ? conditionObservations
    : selectComplete(subject, conditionObservations, today);
  const recordedDates = new Set(observations.map(({date}) => date));
  const matchingDates = new Set(
    observations
      .filter(each => meetsThreshold(subject, each, threshold))
      .map(({date}) => date),
  );
  return outcomeDate => {
    const date = addDays(outcomeDate, -dayOffset);
    return (
      matchingDates.has(date) !== isNegated &&
      (isIntermittent(subject) || recordedDates.has(date))
    );
  };
}

function createDateTest(
  {range, filter}: Selection,
  data: QueryData,
): (date: LocalDate) => boolean {
  const matchesFilter =
    filter?.kind === 'condition'
      ? createConditionTest(filter, data)
      : (date: LocalDate) => filter?.weekdays.includes(weekdayOf(date)) ?? true;
  return date => includesDate(range, date) && matchesFilter(date);
}

export function selectObservations(
  selection: Selection,
  data: QueryData,
): Observation[] {
  const isSelected = createDateTest(selection, data);
  return data.observations.filter(({date}) => isSelected(date));
}

export function countSelectedDays(
  selection: Selection,
  data: QueryData,
): number {
  return datesIn(selection.range).filter(createDateTest(selection, data))
    .length;
}
