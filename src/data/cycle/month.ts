import {
  getMonthPageRange,
  type MonthEntries,
} from '../../lib/cycle/calendarMarks';
import {FERTILITY_METRICS} from '../../lib/cycle/cycleDay';
import {FLOW} from '../../models/categories';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadSymptomDays} from '../symptoms/symptoms';

/** Reads only the calendar page that contains `date`. */
export async function loadMonthEntries(
  core: Core,
  date: LocalDate,
): Promise<MonthEntries> {
  const month = getMonthPageRange(date, core.calendar);
  const [bleeding, spotting, symptomDays, fertility] = await Promise.all([
    core.health.days('pregnancyBleeding', month),
    core.health.days('spotting', month),
    loadSymptomDays(core, month),
    Promise.all(
      FERTILITY_METRICS.map(metric => core.health.days(metric, month)),
    ),
  ]);
  return {
    pregnancyBleedingDates: new Set(
      [...bleeding.days]
        .filter(([, {value}]) => value > FLOW.none)
        .map(([bleedingDate]) => bleedingDate),
    ),
    spottingDates: new Set(spotting.days.keys()),
    otherEntryDates: new Set([
      ...symptomDays.keys(),
      ...fertility.flatMap(({days}) => [...days.keys()]),
    ]),
  };
}
