import type {Instant, LocalDate} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays} from '../calendar/dates';
import {groupBy} from '../collections';
import {sum} from '../stats';

const MORNING_START_MIN = 4 * 60;
const MORNING_END_MIN = 12 * 60;
const EVENING_START_MIN = 18 * 60;
const MIN_HOME_READINGS = 12;
const MIN_HOME_DAYS = 3;

export interface Pressure {
  systolic: number;
  diastolic: number;
}

export interface PressureReading extends Pressure {
  start: Instant;
}

export interface PressureAverage extends Pressure {
  readingCount: number;
}

export interface PressureSummary {
  overall?: PressureAverage;
  morning?: PressureAverage;
  evening?: PressureAverage;
  /** Mornings and evenings together. Needs 12 readings and 3 days with both. */
  home?: PressureAverage;
}

interface TimedValue {
  start: Instant;
  value: number;
}

/** Joins systolic and diastolic samples of the same instant. An unpaired sample is dropped. */
export function pairPressures<Systolic extends TimedValue>(
  systolic: readonly Systolic[],
  diastolic: readonly TimedValue[],
): (Systolic & PressureReading)[] {
  const unpaired = groupBy(diastolic, ({start}) => start);
  return systolic.flatMap(sample => {
    const partner = unpaired.get(sample.start)?.shift();
    return partner
      ? [{...sample, systolic: sample.value, diastolic: partner.value}]
      : [];
  });
}

export function averagePressures(
  readings: readonly Pressure[],
): PressureAverage | undefined {
  const readingCount = readings.length;
  return readingCount === 0
    ? undefined
    : {
        systolic: sum(readings.map(({systolic}) => systolic)) / readingCount,
        diastolic: sum(readings.map(({diastolic}) => diastolic)) / readingCount,
        readingCount,
      };
}

/** Mornings are 04:00 to 11:59 and evenings 18:00 to 03:59. */
export function summarisePressures(
  readings: readonly PressureReading[],
  calendar: Calendar,
): PressureSummary {
  const mornings: PressureReading[] = [];
  const evenings: PressureReading[] = [];
  const morningDates = new Set<LocalDate>();
  const eveningDates = new Set<LocalDate>();
  for (const reading of readings) {
    const minute = calendar.clockMinuteOf(reading.start);
    const date = calendar.dateOf(reading.start);
    if (minute < MORNING_START_MIN || minute >= EVENING_START_MIN) {
      evenings.push(reading);
      eveningDates.add(minute < MORNING_START_MIN ? addDays(date, -1) : date);
    } else if (minute < MORNING_END_MIN) {
      mornings.push(reading);
      morningDates.add(date);
    }
  }
  const together = [...mornings, ...evenings];
  const pairedDates = [...morningDates].filter(date => eveningDates.has(date));
  const isHomeAverage =
    together.length >= MIN_HOME_READINGS && pairedDates.length >= MIN_HOME_DAYS;
  return {
    overall: averagePressures(readings),
    morning: averagePressures(mornings),
    evening: averagePressures(evenings),
    home: isHomeAverage ? averagePressures(together) : undefined,
  };
}
