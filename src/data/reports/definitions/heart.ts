import {getPreviousRange} from '../../../lib/reports/periods';
import {
  createHeartEventsSection,
  createHeartRangeSection,
} from '../../../lib/reports/sections/heart';
import {
  defineMetricSection,
  defineSection,
  LEVEL_OPTIONS,
  type ReportDefinition,
} from '../definition';
import {loadHeartEventTable} from '../recordTables';

const EVENTS = [
  'highHeartRateEvent',
  'lowHeartRateEvent',
  'irregularRhythmEvent',
] as const;

export const RESTING_RATE = defineMetricSection(
  'restingHeartRate',
  LEVEL_OPTIONS,
);
export const DAILY_RANGE = defineSection(
  ({readFigure, scope: {range}}) =>
    readFigure('heartRate', {...range, from: getPreviousRange(range).from}),
  createHeartRangeSection,
);
export const VARIABILITY = defineMetricSection('hrv', LEVEL_OPTIONS);
export const CARDIO_FITNESS = defineMetricSection(
  'cardioFitness',
  LEVEL_OPTIONS,
);
const RECOVERY = defineMetricSection('heartRateRecovery', LEVEL_OPTIONS);

export const HEART_REPORT: ReportDefinition = {
  kinds: [
    'restingHeartRate',
    'heartRate',
    'hrv',
    'walkingHeartRate',
    'heartRateRecovery',
    'cardioFitness',
    ...EVENTS,
  ],
  sections: [
    RESTING_RATE,
    DAILY_RANGE,
    VARIABILITY,
    defineMetricSection('walkingHeartRate', LEVEL_OPTIONS),
    RECOVERY,
    CARDIO_FITNESS,
    defineSection(
      reader => reader.readFigures(EVENTS),
      createHeartEventsSection,
    ),
  ],
  leadsByFocus: {stress: [VARIABILITY], sport: [CARDIO_FITNESS, RECOVERY]},
  recordTables: [reader => loadHeartEventTable(reader, EVENTS)],
};
