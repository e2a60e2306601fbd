import {textOf} from '../../i18n';
import {
  MOOD_ASSOCIATIONS,
  MOOD_CLASSES,
  MOOD_KIND,
  MOOD_LABELS,
  type MoodAssociation,
  type MoodCheckIn,
  type MoodClass,
  type MoodLabel,
} from '../../models/mood';
import type {Reading} from '../../models/sample';
import type {Instant} from '../../models/time';
import {isDefined} from '../collections';
import {clamp} from '../stats';

const t = textOf('log');
const LAST_CLASS_INDEX = MOOD_CLASSES.length - 1;

/** The classes divide the valence range, -1 to 1, into seven equal bands. */
export function classifyValence(valence: number): MoodClass {
  const index = Math.floor(((valence + 1) / 2) * MOOD_CLASSES.length);
  return MOOD_CLASSES[clamp(index, 0, LAST_CLASS_INDEX)];
}

/** The valence that is stored for `moodClass`: -1 to 1 in steps of one third. */
export function getClassValence(moodClass: MoodClass): number {
  return (2 * MOOD_CLASSES.indexOf(moodClass)) / LAST_CLASS_INDEX - 1;
}

export function getMoodName(valence: number): string {
  return t(`mood.class.${classifyValence(valence)}`);
}

export function getMoodLabelName(label: MoodLabel): string {
  return t(`mood.label.${label}`);
}

export function getMoodAssociationName(association: MoodAssociation): string {
  return t(`mood.association.${association}`);
}

/** Raw values that `ids` lacks, such as those of a newer system, are skipped. */
function decodeIds<Id>(ids: readonly Id[], rawValues: number[] = []): Id[] {
  return rawValues.map(rawValue => ids[rawValue - 1]).filter(isDefined);
}

function encodeIds<Id>(ids: readonly Id[], selected: Id[]): number[] {
  return selected.map(id => ids.indexOf(id) + 1);
}

export function decodeMood({value, detail}: Reading): MoodCheckIn {
  return {
    kind: detail?.moodKind === MOOD_KIND.day ? 'day' : 'moment',
    valence: value,
    labels: decodeIds(MOOD_LABELS, detail?.labels),
    associations: decodeIds(MOOD_ASSOCIATIONS, detail?.associations),
  };
}

export function createMoodReading(
  checkIn: MoodCheckIn,
  time: Instant,
): Reading {
  return {
    metric: 'mood',
    start: time,
    end: time,
    value: checkIn.valence,
    detail: {
      moodKind: MOOD_KIND[checkIn.kind],
      labels: encodeIds(MOOD_LABELS, checkIn.labels),
      associations: encodeIds(MOOD_ASSOCIATIONS, checkIn.associations),
    },
  };
}
