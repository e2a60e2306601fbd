import {oneDay} from '../../lib/calendar/ranges';
import {DAY_FORM_METRICS} from '../../lib/cycle/cycleDay';
import {findValue} from '../../lib/log/entries';
import type {MetricId} from '../../models/catalogue';
import type {Entry} from '../../models/sample';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadOwnEntries} from '../log/ownEntries';

/** The metrics that the user can log and that no band of the timeline shows. */
const UNBANDED_METRICS: readonly MetricId[] = [
  'caffeine',
  'alcohol',
  'systolic',
  'diastolic',
  'glucose',
  'temperature',
  'weight',
  'mood',
  ...DAY_FORM_METRICS,
];

/** The user's own entries of `date` that the timeline does not show, newest first. */
export async function loadOtherEntries(
  core: Core,
  date: LocalDate,
): Promise<Entry[]> {
  // `dietaryEnergy` is read to exclude a meal that contains caffeine or alcohol.
  const {entries} = await loadOwnEntries(core, oneDay(date), [
    ...UNBANDED_METRICS,
    'dietaryEnergy',
  ]);
  return entries.filter(
    entry => findValue(entry, 'dietaryEnergy') === undefined,
  );
}
