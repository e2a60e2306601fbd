import {mapValues} from '../../../lib/collections';
import {getLifeStageOn} from '../../../lib/cycle/lifeStage';
import {getPregnancyContext} from '../../../lib/help/helpRules';
import {createReadingsReducer} from '../../../lib/reports/readingReducers';
import {selectDays} from '../../../lib/reports/scope';
import {
  createPressureSection,
  type PressureInput,
} from '../../../lib/reports/sections/bloodPressure';
import {createGlucoseProfileSection} from '../../../lib/reports/sections/glucoseProfile';
import {
  createGlucoseRangeSection,
  type GlucoseInput,
} from '../../../lib/reports/sections/glucoseRange';
import {createMoodSection} from '../../../lib/reports/sections/mood';
import {createSymptomsSection} from '../../../lib/reports/sections/symptoms';
import {pairPressures} from '../../../lib/vitals/bloodPressure';
import {getGlucoseWindow} from '../../../lib/vitals/glucose';
import {GLUCOSE_DAYS} from '../../../lib/vitals/glucoseDays';
import {SYMPTOM_IDS} from '../../../models/catalogue/symptoms';
import {
  defineMetricSection,
  defineSection,
  EVENT_OPTIONS,
  LEVEL_OPTIONS,
  MAX_INTRADAY_DAYS,
  SPREAD_OPTIONS,
  type ReportDefinition,
} from '../definition';
import type {ReportReader} from '../reader';
import {
  loadGlucoseTable,
  loadPressureTable,
  loadSymptomTable,
} from '../recordTables';
import {readIsPregnant, readStageIntervals, readSymptoms} from '../sharedReads';

async function readPressures(reader: ReportReader): Promise<PressureInput> {
  const [systolic, diastolic, intervals] = await Promise.all([
    reader.reduceDays(createReadingsReducer('systolic')),
    reader.reduceDays(createReadingsReducer('diastolic')),
    reader.loadShared(readStageIntervals),
  ]);
  const days = mapValues(systolic.days, (samples, date) => {
    const readings = pairPressures(samples, diastolic.days.get(date) ?? []);
    return readings.length > 0 ? readings : undefined;
  });
  const lifeStage = getLifeStageOn(intervals, reader.scope.range.to);
  return {days, helpContext: getPregnancyContext(lifeStage)};
}

/** Only the last `MAX_INTRADAY_DAYS` recorded days are read sample by sample. */
async function readGlucose(reader: ReportReader): Promise<GlucoseInput> {
  const {range} = reader.scope;
  const figure = await reader.readFigure('glucose');
  const dates = [...selectDays(figure.days, range).keys()];
  const window = getGlucoseWindow(range, dates.slice(-MAX_INTRADAY_DAYS));
  const [{days}, isPregnant] = await Promise.all([
    reader.reduceDays(GLUCOSE_DAYS, window),
    readIsPregnant(reader),
  ]);
  return {
    window,
    isTruncated: dates.length > MAX_INTRADAY_DAYS,
    days: [...days.values()],
    isPregnant,
  };
}

const GLUCOSE_SECTIONS = [
  defineMetricSection('glucose', SPREAD_OPTIONS),
  defineSection(readGlucose, createGlucoseRangeSection),
  defineSection(readGlucose, createGlucoseProfileSection),
];

const MIND_SECTIONS = [
  defineSection(reader => reader.readFigure('mood'), createMoodSection),
  defineMetricSection('mindfulMinutes', EVENT_OPTIONS),
];

export const VITALS_REPORT: ReportDefinition = {
  kinds: [
    'systolic',
    'glucose',
    'temperature',
    'wristTemperature',
    'mood',
    'mindfulMinutes',
    ...SYMPTOM_IDS,
  ],
  sections: [
    defineSection(readPressures, createPressureSection),
    ...GLUCOSE_SECTIONS,
    defineMetricSection('temperature', SPREAD_OPTIONS),
    defineMetricSection('wristTemperature', LEVEL_OPTIONS),
    defineSection(readSymptoms, createSymptomsSection),
    ...MIND_SECTIONS,
  ],
  leadsByFocus: {glucose: GLUCOSE_SECTIONS, stress: MIND_SECTIONS},
  recordTables: [
    loadPressureTable,
    loadGlucoseTable,
    reader => loadSymptomTable(reader, SYMPTOM_IDS),
  ],
};
