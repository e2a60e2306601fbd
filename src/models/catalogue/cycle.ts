import {FLOW, OVULATION_RESULT} from '../categories';
import type {Metric} from '../metric';
import {category, record} from './storeTypes';

const entry = {
  summary: 'latest',
  tone: 'cycle',
  measure: 'code',
  logged: true,
} as const;
const bleeding = {...entry, summary: 'highest'} as const;

const healthKitFlow = {
  codes: {
    1: FLOW.unspecified,
    2: FLOW.light,
    3: FLOW.medium,
    4: FLOW.heavy,
    5: FLOW.none,
  },
};

export const cycleMetrics = {
  menstrualFlow: {
    ...bleeding,
    ios: category('MenstrualFlow', healthKitFlow),
    android: record('MenstruationFlow', 'MENSTRUATION', {
      codes: {
        0: FLOW.unspecified,
        1: FLOW.light,
        2: FLOW.medium,
        3: FLOW.heavy,
      },
    }),
  },
  menstrualPeriod: {
    ...entry,
    logged: false,
    android: record('MenstruationPeriod', 'MENSTRUATION'),
  },
  spotting: {
    ...entry,
    summary: 'count',
    measure: 'count',
    ios: category('IntermenstrualBleeding'),
    android: record('IntermenstrualBleeding', 'INTERMENSTRUAL_BLEEDING'),
  },
  cervicalMucus: {
    ...entry,
    ios: category('CervicalMucusQuality', {
      codes: {1: 1, 2: 2, 3: 3, 4: 4, 5: 5},
    }),
    android: record('CervicalMucus', 'CERVICAL_MUCUS'),
  },
  ovulationTest: {
    ...entry,
    ios: category('OvulationTestResult'),
    android: record('OvulationTest', 'OVULATION_TEST', {
      codes: {
        0: OVULATION_RESULT.unclear,
        1: OVULATION_RESULT.positive,
        2: OVULATION_RESULT.high,
        3: OVULATION_RESULT.negative,
      },
    }),
  },
  pregnancyTest: {...entry, ios: category('PregnancyTestResult')},
  pregnancyBleeding: {
    ...bleeding,
    ios: category('BleedingDuringPregnancy', healthKitFlow),
  },
  contraceptive: {...entry, ios: category('Contraceptive')},
  pregnancy: {...entry, ios: category('Pregnancy')},
  lactation: {...entry, ios: category('Lactation')},
} satisfies Record<string, Metric>;
