import type {Zone} from '../../../src/lib/calendar/zone';
import type {MetricId} from '../../../src/models/catalogue';
import {DAY_MS, HOUR_MS, type Instant} from '../../../src/models/time';
import {readInstant, readNumber} from '../fields';
import {addRow, emptyColumns, sampleTable, type Columns} from '../sampleTable';
import type {XmlElement} from '../xml';
import {readAmount} from './units';

const RINGS = ['activeEnergy', 'exercise', 'standHours'] as const;
const LABEL = {source: 'Activity', sourceKind: 'watch'} as const;

export interface RingDay extends Partial<
  Record<(typeof RINGS)[number], number>
> {
  /** The day's midnight, read as UTC. */
  wallMs: number;
}

export function readRings({attributes}: XmlElement): RingDay {
  const {activeEnergyBurned, appleExerciseTime, appleStandHours} = attributes;
  const unit = attributes.activeEnergyBurnedUnit ?? 'kcal';
  return {
    wallMs: readInstant(`${attributes.dateComponents}T00:00:00Z`),
    ...(activeEnergyBurned && {
      activeEnergy: readAmount(activeEnergyBurned, unit, 'kcal'),
    }),
    ...(appleExerciseTime && {exercise: readNumber(appleExerciseTime)}),
    ...(appleStandHours && {standHours: readNumber(appleStandHours)}),
  };
}

/** A ring has no time of day, so it stands at noon; hours stood are spread round it. */
function placed(
  metric: MetricId,
  value: number,
  noon: Instant,
): [Instant, number][] {
  const hours = Math.min(24, value);
  return metric === 'standHours'
    ? Array.from({length: hours}, (_, index) => [
        noon + ((index - hours / 2) * HOUR_MS) / 2,
        1,
      ])
    : [[noon, value]];
}

/**
 * Adds a day's rings where the export holds no sample for them, in the day of
 * the reader's zone or of the export's own. All rings at zero is an unworn day.
 */
export function addRings(
  byMetric: Map<MetricId, Columns>,
  days: RingDay[],
  zone: Zone,
  exportOffsetMs?: number,
): void {
  const worn = days.filter(day => RINGS.some(ring => day[ring]));
  for (const metric of worn.length > 0 ? RINGS : []) {
    const columns = byMetric.get(metric) ?? emptyColumns();
    const recorded = sampleTable(metric, columns);
    for (const {wallMs, [metric]: value = -1} of worn) {
      const midnight = zone.instantOf(wallMs);
      const isRecorded = [
        midnight,
        exportOffsetMs === undefined ? midnight : wallMs - exportOffsetMs,
      ].some(start => recorded.touching({start, end: start + DAY_MS}).length);
      if (value >= 0 && !isRecorded) {
        const noon = zone.instantOf(wallMs + DAY_MS / 2);
        for (const [start, part] of placed(metric, value, noon)) {
          addRow(columns, {
            start,
            end: start,
            value: part,
            source: 0,
            entry: 1,
            label: LABEL,
          });
          byMetric.set(metric, columns);
        }
      }
    }
  }
}
