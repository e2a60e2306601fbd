import {textOf} from '../../../i18n';
import type {SymptomId} from '../../../models/catalogue/symptoms';
import {INTENSITY} from '../../../models/categories';
import type {DayMap} from '../../../models/days';
import type {LocalDate} from '../../../models/time';
import {dayCount} from '../../calendar/ranges';
import {groupBy, unique} from '../../collections';
import {metricName} from '../../health/names';
import {getIntensityName} from '../../symptoms/symptoms';
import {createRatioFigure} from '../statBlocks';
import type {ReportScope, SectionResult} from '../scope';
import {createOccurrenceGrid} from './occurrenceGrid';

/** A symptom that was present on a day, at its highest intensity. */
export interface SymptomOccurrence {
  date: LocalDate;
  symptom: SymptomId;
  intensity: number;
}

interface RankedSymptom {
  symptom: SymptomId;
  name: string;
  days: DayMap;
}

export const MAX_GRID_ROWS = 6;
const SHADE_INTENSITIES = [
  INTENSITY.mild,
  INTENSITY.moderate,
  INTENSITY.severe,
];

const t = textOf('reports');

/** The most frequent first. `occurrences` must be in date order. */
export function rankSymptoms(
  occurrences: readonly SymptomOccurrence[],
): RankedSymptom[] {
  return [...groupBy(occurrences, ({symptom}) => symptom)]
    .map(([symptom, group]) => ({
      symptom,
      name: metricName(symptom),
      days: new Map(
        group.map(({date, intensity}) => [date, {value: intensity}]),
      ),
    }))
    .sort((a, b) => b.days.size - a.days.size);
}

export function createSymptomsSection(
  occurrences: readonly SymptomOccurrence[],
  scope: ReportScope,
): SectionResult | undefined {
  const last = occurrences.at(-1);
  if (!last) {
    return undefined;
  }
  const symptoms = rankSymptoms(occurrences);
  const count = unique(occurrences.map(({date}) => date)).length;
  const title = t('symptoms.title');
  const rows = symptoms.map(({name, days}) => [
    name,
    scope.format.number(days.size),
    getIntensityName(
      Math.max(...unique([...days.values()].map(({value}) => value))),
    ),
  ]);
  return {
    id: 'symptoms',
    title,
    headline: {
      figure: createRatioFigure(count, dayCount(scope.range), scope),
      caption: t('symptoms.caption'),
    },
    summary: t('symptoms.summary', {count}),
    blocks: [
      createOccurrenceGrid(
        {
          name: title,
          rows: symptoms
            .slice(0, MAX_GRID_ROWS)
            .map(row => ({...row, describeLevel: getIntensityName})),
          shadeLabels: SHADE_INTENSITIES.map(getIntensityName),
        },
        scope,
      ),
      {
        kind: 'table',
        columns: [
          t('column.symptom'),
          t('column.days'),
          t('symptoms.strongest'),
        ],
        rows,
      },
    ],
    readings: {kind: last.symptom, date: last.date},
  };
}
