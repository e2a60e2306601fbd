import {groupBy, sortedByKey} from '../../lib/collections';
import {SYMPTOM_IDS, type SymptomId} from '../../models/catalogue/symptoms';
import type {DayMap} from '../../models/days';
import type {DateRange, LocalDate} from '../../models/time';
import type {Core} from '../core';

export interface DaySymptom {
  date: LocalDate;
  symptom: SymptomId;
  /** The day's highest `INTENSITY` code; 0 means logged as not present. */
  intensity: number;
}

/** The symptoms that start on each day of `range`, from the day cache. */
export async function loadSymptomDays(
  core: Core,
  range: DateRange,
  symptoms: readonly SymptomId[] = SYMPTOM_IDS,
): Promise<DayMap<DaySymptom[]>> {
  const rows = await Promise.all(
    symptoms.map(async symptom => {
      const {days} = await core.health.days(symptom, range);
      return [...days].map(([date, {value}]) => ({
        date,
        symptom,
        intensity: value,
      }));
    }),
  );
  return sortedByKey(groupBy(rows.flat(), ({date}) => date));
}
