import {textOf} from '../../i18n';
import {SYMPTOM_IDS, type SymptomId} from '../../models/catalogue/symptoms';
import {INTENSITY, nameOfCode} from '../../models/categories';
import type {ValueRange} from '../../models/measure';
import type {Reading} from '../../models/sample';
import {MINUTE_MS, type Instant} from '../../models/time';

const t = textOf('log');
const SYMPTOM_ID_SET: ReadonlySet<string> = new Set(SYMPTOM_IDS);

/** The codes that a form offers. `INTENSITY.unspecified` comes only from other apps. */
export const INTENSITY_CHOICES = [
  INTENSITY.notPresent,
  INTENSITY.mild,
  INTENSITY.moderate,
  INTENSITY.severe,
] as const;

export const SYMPTOM_DURATION_MIN: ValueRange = {min: 0, max: 72 * 60};

export interface SymptomInput {
  symptom: SymptomId;
  /** A code of `INTENSITY`. */
  intensity: number;
  start: Instant;
  durationMin?: number;
  note?: string;
}

export function isSymptom(id: string): id is SymptomId {
  return SYMPTOM_ID_SET.has(id);
}

export function getIntensityName(intensity: number): string {
  return t(`intensity.${nameOfCode(INTENSITY, intensity) ?? 'unspecified'}`);
}

export function createSymptomReading({
  symptom,
  intensity,
  start,
  durationMin = 0,
  note = '',
}: SymptomInput): Reading {
  return {
    metric: symptom,
    start,
    end: start + Math.round(durationMin * MINUTE_MS),
    value: intensity,
    ...(note.trim() !== '' && {detail: {note: note.trim()}}),
  };
}
