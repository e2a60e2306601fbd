import {INTENSITY} from '../categories';
import type {Metric, StoreType} from '../metric';
import {category} from './storeTypes';

export const SYMPTOM_IDS = [
  'abdominalCramps',
  'acne',
  'appetiteChanges',
  'bladderIncontinence',
  'bloating',
  'breastPain',
  'chestTightnessOrPain',
  'chills',
  'constipation',
  'coughing',
  'diarrhea',
  'dizziness',
  'drySkin',
  'fainting',
  'fatigue',
  'fever',
  'generalizedBodyAche',
  'hairLoss',
  'headache',
  'heartburn',
  'hotFlashes',
  'lossOfSmell',
  'lossOfTaste',
  'lowerBackPain',
  'memoryLapse',
  'moodChanges',
  'nausea',
  'nightSweats',
  'pelvicPain',
  'rapidPoundingOrFlutteringHeartbeat',
  'runnyNose',
  'shortnessOfBreath',
  'sinusCongestion',
  'skippedHeartbeat',
  'sleepChanges',
  'soreThroat',
  'vaginalDryness',
  'vomiting',
  'wheezing',
] as const;
export type SymptomId = (typeof SYMPTOM_IDS)[number];

type Scale = Pick<StoreType, 'codes' | 'otherCode'>;

const {notPresent, unspecified, mild, moderate, severe} = INTENSITY;
const SEVERITY: Scale = {
  codes: {0: unspecified, 1: notPresent, 2: mild, 3: moderate, 4: severe},
};
const PRESENCE: Scale = {codes: {0: unspecified, 1: notPresent}, otherCode: 0};

/** HealthKit gives these three no intensity. */
const OTHER_SCALES: Partial<Record<SymptomId, Scale>> = {
  moodChanges: PRESENCE,
  sleepChanges: PRESENCE,
  appetiteChanges: {
    codes: {0: unspecified, 1: notPresent, 2: unspecified, 3: unspecified},
    otherCode: 0,
  },
};

function symptom(id: SymptomId): Metric {
  return {
    summary: 'highest',
    tone: 'cycle',
    measure: 'code',
    logged: true,
    ios: category(
      id[0].toUpperCase() + id.slice(1),
      OTHER_SCALES[id] ?? SEVERITY,
    ),
  };
}

export const symptomMetrics = Object.fromEntries(
  SYMPTOM_IDS.map(id => [id, symptom(id)]),
) as Record<SymptomId, Metric>;
