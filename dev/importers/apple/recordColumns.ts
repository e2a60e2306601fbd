import type {MetricId} from '../../../src/models/catalogue';
import {intakeMetrics} from '../../../src/models/catalogue/intake';
import {ONGOING} from '../../store/contents';
import type {KnownType} from '../../store/knownTypes';
import {addRow, emptyColumns, type Columns, type Label} from '../sampleTable';
import type {XmlElement} from '../xml';
import {detailOf, readSpan, readValue, sourceKindOf} from './record';

export interface RecordColumns {
  byMetric: Map<MetricId, Columns>;
  /** A record inside a correlation usually stands at the top level too. */
  add(record: XmlElement, type: KnownType, place: 'top' | 'nested'): void;
}

/** Keeps one copy for each key. Copying frees the part of the file that a slice holds. */
function shared<Value>(
  known: Map<string, Value>,
  key: string,
  value: Value,
): Value {
  if (!known.has(key)) {
    known.set(structuredClone(key), structuredClone(value));
  }
  return known.get(key) ?? value;
}

/** Two like coffees are two if they were saved at other times or with other metadata. */
function entryKey({attributes, children}: XmlElement): string {
  return [
    attributes.creationDate,
    ...children.map(child => child.attributes.value),
  ].join('\n');
}

export function createRecordColumns(): RecordColumns {
  const byMetric = new Map<MetricId, Columns>();
  const labels = new Map<string, Label>();
  const numbers = new Map<string, number>();
  const numberOf = (key: string): number =>
    shared(numbers, key, numbers.size + 1);

  return {
    byMetric,
    add(record, type, place) {
      const [metric] = type.metrics;
      const {start, end} = readSpan(record, ONGOING.has(metric));
      const value = readValue(record, type);
      const source = record.attributes.sourceName?.trim() || 'Health';
      const sourceKind = sourceKindOf(record);
      const detail = detailOf(record);
      const entry = metric in intakeMetrics ? numberOf(entryKey(record)) : 1;
      const columns = byMetric.get(metric) ?? emptyColumns();
      byMetric.set(metric, columns);
      addRow(columns, {
        start,
        end,
        value,
        source: numberOf(source),
        entry: place === 'top' ? entry : -entry,
        label: shared(
          labels,
          `${sourceKind}${source}${detail ? JSON.stringify(detail) : ''}`,
          {source, sourceKind, ...(detail && {detail})},
        ),
      });
    },
  };
}
