import type {Instant} from '../../../src/models/time';
import type {Workout} from '../../../src/models/workout';
import type {Characteristics} from '../../../src/services/healthStore';
import {typesOf} from '../../store/knownTypes';
import {readInstant, utcMidnight} from '../fields';
import {addTo, FileFault, unlessFaulty, type Tally} from '../imported';
import {childrenNamed, type XmlElement} from '../xml';
import {createRecordColumns, type RecordColumns} from './recordColumns';
import {readRings, type RingDay} from './rings';
import {routeParts, type RouteParts} from './routes';
import {readWorkout} from './workout';

/** What has been read of an export so far. */
export interface ExportRows {
  person: Characteristics;
  exportedAt?: Instant;
  /** An export writes all its dates with one offset. */
  offsetMs?: number;
  records: RecordColumns;
  workouts: {workout: Workout; route: RouteParts}[];
  rings: RingDay[];
  skipped: Tally;
  unused: Tally;
}

export function emptyRows(): ExportRows {
  return {
    person: {},
    records: createRecordColumns(),
    workouts: [],
    rings: [],
    skipped: new Map(),
    unused: new Map(),
  };
}

function readPerson({attributes}: XmlElement): Characteristics {
  const birthDate = attributes.HKCharacteristicTypeIdentifierDateOfBirth ?? '';
  const sex = /^HKBiologicalSex(Female|Male|Other)$/.exec(
    attributes.HKCharacteristicTypeIdentifierBiologicalSex ?? '',
  );
  return {
    ...(!Number.isNaN(utcMidnight(birthDate)) && {birthDate}),
    ...(sex && {sex: sex[1].toLowerCase()}),
  };
}

function addRecord(
  rows: ExportRows,
  record: XmlElement,
  place: 'top' | 'nested',
): void {
  const {type: name = 'Record', startDate = '', source} = record.attributes;
  if (source !== undefined && /^\d{14}/.test(startDate)) {
    throw new FileFault(
      'is in the obsolete export format of 2015, whose totals do not follow calendar days. Export it again from the Health app.',
    );
  }
  const type = typesOf('ios').get(name);
  if (type?.metrics.length) {
    rows.records.add(record, type, place);
    rows.offsetMs ??=
      readInstant(startDate.trim().slice(0, 19), 'Z') - readInstant(startDate);
  } else {
    addTo(rows.unused, name.replace(/^HK\w+?TypeIdentifier/, ''));
  }
}

/** Takes one child of `HealthData`. */
export function addElement(rows: ExportRows, element: XmlElement): void {
  const {skipped, workouts} = rows;
  switch (element.name) {
    case 'Record':
      addRecord(rows, element, 'top');
      break;
    case 'Correlation':
      childrenNamed(element, 'Record').forEach(record =>
        unlessFaulty(skipped, () => addRecord(rows, record, 'nested')),
      );
      break;
    case 'Workout':
      workouts.push({
        workout: readWorkout(
          element,
          `workout-${workouts.length + 1}`,
          skipped,
        ),
        route: routeParts(element, skipped),
      });
      break;
    case 'ActivitySummary':
      rows.rings.push(readRings(element));
      break;
    case 'Me':
      rows.person = readPerson(element);
      break;
    case 'ExportDate':
      rows.exportedAt = readInstant(element.attributes.value);
      break;
    default:
      addTo(rows.unused, element.name);
  }
}
