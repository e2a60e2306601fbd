import {textOf} from '../../i18n';
import type {MetricId} from '../../models/catalogue';
import {cycleMetrics} from '../../models/catalogue/cycle';
import {ENTRY_KINDS, type EntryKind} from '../../models/entryKind';
import type {Entry} from '../../models/sample';
import {isSymptom} from '../symptoms/symptoms';

const t = textOf('log');

/** Life stages are date ranges, which the Cycle screen manages. */
export const LIFE_STAGE_METRICS: readonly MetricId[] = [
  'pregnancy',
  'lactation',
  'contraceptive',
];

export function getEntryKindName(kind: EntryKind): string {
  return t(`kind.${kind}`);
}

/** The metric that gives `kind` its icon and colour. */
export function getKindMetric(kind: EntryKind): MetricId {
  switch (kind) {
    case 'pressure':
      return 'systolic';
    case 'dose':
      return 'medicationDose';
    case 'symptom':
      return 'headache';
    default:
      return kind;
  }
}

/** The form that can edit every reading of `entry`, or `undefined` if none can. */
export function getEntryKind({readings}: Entry): EntryKind | undefined {
  const metrics = readings.map(({metric}) => metric);
  if (metrics.length === 1) {
    return isSymptom(metrics[0])
      ? 'symptom'
      : ENTRY_KINDS.find(
          kind => kind !== 'pressure' && getKindMetric(kind) === metrics[0],
        );
  }
  const isPressure =
    metrics.length === 2 &&
    metrics.includes('systolic') &&
    metrics.includes('diastolic');
  return isPressure ? 'pressure' : undefined;
}

/** Whether `entry` is edited in the Cycle screen's day entry. */
export function isCycleDayEntry({readings}: Entry): boolean {
  return readings.some(({metric}) => metric in cycleMetrics);
}
