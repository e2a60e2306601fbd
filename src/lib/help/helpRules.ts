import {textOf} from '../../i18n';
import type {MetricId} from '../../models/catalogue';
import {FLOW, INTENSITY} from '../../models/categories';
import type {LifeStage} from '../../models/lifeStage';
import type {Reading} from '../../models/sample';
import {roundTo} from '../stats';

/** In descending order of urgency. */
const HELP_TOPICS = [
  'severeSymptom',
  'severePregnancyPressure',
  'selfHarm',
  'lowGlucose',
  'lowTemperature',
  'pregnancyBleeding',
  'heavyBleedingAfterPregnancy',
  'pregnancySymptom',
  'highPressure',
  'highGlucose',
  'pregnancyFever',
  'highTemperature',
  'menopauseBleeding',
] as const;
export type HelpTopic = (typeof HELP_TOPICS)[number];

/** The life stage on the date of the readings. */
export interface HelpContext {
  isPregnant?: boolean;
  /** As `LifeStage.isAfterPregnancy`. */
  isAfterPregnancy?: boolean;
  isPostMenopausal?: boolean;
}

export interface HelpMessage {
  title: string;
  body: string;
}

type CheckedReading = Pick<Reading, 'metric' | 'value' | 'detail'>;

/* docs/logging.md cites the source of each threshold. */
const PRESSURE_THRESHOLDS_MMHG = {
  systolic: {high: 180, pregnancy: 140, severePregnancy: 160},
  diastolic: {high: 120, pregnancy: 90, severePregnancy: 110},
};
/** 54 and 300 mg/dL. */
const GLUCOSE_THRESHOLDS_MMOL_L = {low: 3, high: 16.65};
const TEMPERATURE_THRESHOLDS_C = {low: 35, high: 39.4, pregnancy: 38};
const URGENT_SYMPTOMS: readonly MetricId[] = [
  'chestTightnessOrPain',
  'shortnessOfBreath',
  'fainting',
];
const PREGNANCY_WARNING_SYMPTOMS: readonly MetricId[] = [
  'abdominalCramps',
  'dizziness',
  'headache',
  'rapidPoundingOrFlutteringHeartbeat',
  'vomiting',
];
const SELF_HARM_QUESTION_INDEX = 8;

const t = textOf('log');

export function getPregnancyContext({
  stage,
  isAfterPregnancy,
}: LifeStage): HelpContext {
  return {isPregnant: stage === 'pregnancy', isAfterPregnancy};
}

function usesPregnancyThresholds({
  isPregnant = false,
  isAfterPregnancy = false,
}: HelpContext): boolean {
  return isPregnant || isAfterPregnancy;
}

function checkPressure(
  metric: 'systolic' | 'diastolic',
  mmHg: number,
  context: HelpContext,
): HelpTopic | undefined {
  const {high, pregnancy, severePregnancy} = PRESSURE_THRESHOLDS_MMHG[metric];
  if (!usesPregnancyThresholds(context)) {
    return mmHg >= high ? 'highPressure' : undefined;
  }
  if (mmHg >= severePregnancy) {
    return 'severePregnancyPressure';
  }
  return mmHg >= pregnancy ? 'highPressure' : undefined;
}

function checkGlucose(mmolL: number): HelpTopic | undefined {
  if (mmolL < GLUCOSE_THRESHOLDS_MMOL_L.low) {
    return 'lowGlucose';
  }
  return mmolL >= GLUCOSE_THRESHOLDS_MMOL_L.high ? 'highGlucose' : undefined;
}

function checkTemperature(
  celsius: number,
  context: HelpContext,
): HelpTopic | undefined {
  if (celsius < TEMPERATURE_THRESHOLDS_C.low) {
    return 'lowTemperature';
  }
  if (
    usesPregnancyThresholds(context) &&
    celsius >= TEMPERATURE_THRESHOLDS_C.pregnancy
  ) {
    return 'pregnancyFever';
  }
  return celsius >= TEMPERATURE_THRESHOLDS_C.high
    ? 'highTemperature'
    : undefined;
}

function checkBleeding(
  flow: number,
  {isPregnant, isAfterPregnancy, isPostMenopausal}: HelpContext,
): HelpTopic | undefined {
  if (flow === FLOW.none) {
    return undefined;
  }
  if (isPregnant) {
    return 'pregnancyBleeding';
  }
  if (isAfterPregnancy && flow === FLOW.heavy) {
    return 'heavyBleedingAfterPregnancy';
  }
  return isPostMenopausal ? 'menopauseBleeding' : undefined;
}

function checkSevereSymptom(
  metric: MetricId,
  context: HelpContext,
): HelpTopic | undefined {
  if (URGENT_SYMPTOMS.includes(metric)) {
    return 'severeSymptom';
  }
  return usesPregnancyThresholds(context) &&
    PREGNANCY_WARNING_SYMPTOMS.includes(metric)
    ? 'pregnancySymptom'
    : undefined;
}

function checkReading(
  reading: CheckedReading,
  context: HelpContext,
): HelpTopic | undefined {
  const {metric, detail} = reading;
  // Rounded so that a threshold entered in another unit (95 °F, 54 mg/dL) compares as equal.
  const value = roundTo(reading.value, 0.01);
  switch (metric) {
    case 'systolic':
    case 'diastolic':
      return checkPressure(metric, value, context);
    case 'glucose':
      return checkGlucose(value);
    case 'temperature':
      return checkTemperature(value, context);
    case 'spotting':
      return checkBleeding(FLOW.light, context);
    case 'menstrualFlow':
    case 'pregnancyBleeding':
      return checkBleeding(value, context);
    case 'phq9':
      return (detail?.answers?.[SELF_HARM_QUESTION_INDEX] ?? 0) > 0
        ? 'selfHarm'
        : undefined;
    default:
      return value === INTENSITY.severe
        ? checkSevereSymptom(metric, context)
        : undefined;
  }
}

/** The most urgent topic that any of `readings` triggers. */
export function findHelpTopic(
  readings: readonly CheckedReading[],
  context: HelpContext = {},
): HelpTopic | undefined {
  const triggered = readings.map(reading => checkReading(reading, context));
  return HELP_TOPICS.find(topic => triggered.includes(topic));
}

export function getHelpMessage(topic: HelpTopic): HelpMessage {
  return {title: t(`help.${topic}.title`), body: t(`help.${topic}.body`)};
}
