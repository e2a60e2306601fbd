import {DOSE} from '../categories';
import type {Metric} from '../metric';
import {category, quantity, record} from './storeTypes';

const assessment = {
  summary: 'latest',
  tone: 'workout',
  measure: 'count',
} as const;
const sound = {summary: 'level', tone: 'sleep', measure: 'decibels'} as const;

export const careMetrics = {
  // The value is the valence.
  mood: {
    summary: 'spread',
    tone: 'workout',
    measure: 'index',
    ios: {name: 'HKStateOfMind'},
    logged: true,
    range: {min: -1, max: 1},
  },
  mindfulMinutes: {
    summary: 'covered',
    tone: 'nutrition',
    measure: 'minutes',
    ios: category('MindfulSession'),
    android: record('MindfulnessSession', 'MINDFULNESS'),
  },
  phq9: {...assessment, ios: {name: 'HKPHQ9Assessment'}},
  gad7: {...assessment, ios: {name: 'HKGAD7Assessment'}},
  // A day's figure is the doses taken.
  medicationDose: {
    summary: 'total',
    tone: 'medication',
    measure: 'count',
    ios: {
      name: 'HKMedicationDoseEvent',
      readOnly: true,
      codes: {4: DOSE.taken, 5: DOSE.skipped},
    },
    logged: true,
    askedApart: true,
  },
  condition: {
    summary: 'count',
    tone: 'medication',
    measure: 'count',
    ios: {name: 'HKClinicalTypeIdentifierConditionRecord'},
    android: record('MedicalResource', 'MEDICAL_DATA_CONDITIONS'),
    askedApart: true,
  },
  headphoneSound: {...sound, ios: quantity('HeadphoneAudioExposure', 'dBASPL')},
  surroundingSound: {
    ...sound,
    ios: quantity('EnvironmentalAudioExposure', 'dBASPL'),
  },
} satisfies Record<string, Metric>;
