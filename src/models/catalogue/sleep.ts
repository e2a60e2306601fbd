import {SLEEP_STATE} from '../categories';
import type {Metric} from '../metric';
import {category, record} from './storeTypes';

/** The bridge's code for the whole of a Health Connect session that has stages. */
export const WHOLE_SESSION_CODE = 100;

const analysis = {
  tone: 'sleep',
  measure: 'duration',
  ios: category('SleepAnalysis'),
  android: record('SleepSession', 'SLEEP', {
    codes: {
      1: SLEEP_STATE.awake,
      2: SLEEP_STATE.unspecified,
      3: SLEEP_STATE.awake,
      4: SLEEP_STATE.core,
      5: SLEEP_STATE.deep,
      6: SLEEP_STATE.rem,
      7: SLEEP_STATE.awake,
      [WHOLE_SESSION_CODE]: SLEEP_STATE.inBed,
    },
  }),
} as const;

/** Both read the same samples, whose values are sleep states. */
export const sleepMetrics = {
  sleep: {...analysis, summary: 'asleep', logged: true},
  timeInBed: {...analysis, summary: 'inBed'},
} satisfies Record<string, Metric>;
