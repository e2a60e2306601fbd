import type {Reading} from '../../models/sample';
import {totalMinutes} from '../calendar/spans';
import {groupBy, maxBy} from '../collections';
import {SHORTEST_MAIN_SLEEP_MIN} from '../sleep/sleepDays';
import {roundTo} from '../stats';

const MAX_MEDICINE_COUNT = 6;
const AMOUNT_PRECISION = 0.01;

export interface Medicine {
  name: string;
  dose: string;
}

/** The most frequent value that is not among `presetValues`; the latest wins a tie. `readings` are oldest first. */
export function findUsualAmount(
  readings: readonly Reading[],
  presetValues: readonly number[],
): number | undefined {
  const groups = groupBy([...readings].reverse(), ({value}) =>
    roundTo(value, AMOUNT_PRECISION),
  );
  presetValues.forEach(value =>
    groups.delete(roundTo(value, AMOUNT_PRECISION)),
  );
  return maxBy(groups.values(), group => group.length)?.[0].value;
}

/** The latest sleep that is not a nap. `readings` are oldest first. */
export function findLastNight(
  readings: readonly Reading[],
): Reading | undefined {
  return readings
    .filter(reading => totalMinutes([reading]) >= SHORTEST_MAIN_SLEEP_MIN)
    .pop();
}

/** Distinct medicines with their latest dose, newest first. `doses` are oldest first. */
export function listRecentMedicines(doses: readonly Reading[]): Medicine[] {
  const medicines = doses
    .flatMap(({detail}) =>
      detail?.name ? [{name: detail.name, dose: detail.dose ?? ''}] : [],
    )
    .reverse();
  return [...groupBy(medicines, ({name}) => name.toLowerCase()).values()]
    .map(([latest]) => latest)
    .slice(0, MAX_MEDICINE_COUNT);
}
