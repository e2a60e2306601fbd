import {expect, test} from 'vitest';
import {FLOW, INTENSITY} from '../../models/categories';
import {findHelpTopic} from './helpRules';

const findTopic = (metric, value, context = {}) =>
  findHelpTopic([{metric, value}], context);

test.each([
  ['systolic', 179, 180, 'highPressure'],
  ['diastolic', 119, 120, 'highPressure'],
  ['glucose', 3, 2.9, 'lowGlucose'],
  ['glucose', 54 / 18.0156, 53 / 18.0156, 'lowGlucose'],
  ['glucose', 16.6, 16.7, 'highGlucose'],
  ['glucose', 299 / 18.0156, 300 / 18.0156, 'highGlucose'],
  ['temperature', 35, 34.9, 'lowTemperature'],
  ['temperature', 39.3, 39.4, 'highTemperature'],
  ['temperature', (102.9 - 32) / 1.8, (103 - 32) / 1.8, 'highTemperature'],
  [
    'chestTightnessOrPain',
    INTENSITY.moderate,
    INTENSITY.severe,
    'severeSymptom',
  ],
  ['shortnessOfBreath', INTENSITY.moderate, INTENSITY.severe, 'severeSymptom'],
  ['fainting', INTENSITY.moderate, INTENSITY.severe, 'severeSymptom'],
])(
  '%s has its threshold between %d and %d',
  (metric, inside, outside, expected) => {
    expect([inside, outside].map(value => findTopic(metric, value))).toEqual([
      undefined,
      expected,
    ]);
  },
);

test.each([
  ['systolic', 139, undefined],
  ['systolic', 140, 'highPressure'],
  ['diastolic', 90, 'highPressure'],
  ['systolic', 160, 'severePregnancyPressure'],
  ['diastolic', 110, 'severePregnancyPressure'],
  ['temperature', 37.9, undefined],
  ['temperature', (100.4 - 32) / 1.8, 'pregnancyFever'],
  ['spotting', 0, 'pregnancyBleeding'],
  ['pregnancyBleeding', FLOW.light, 'pregnancyBleeding'],
  ['pregnancyBleeding', FLOW.none, undefined],
  ['headache', INTENSITY.moderate, undefined],
  ['headache', INTENSITY.severe, 'pregnancySymptom'],
])('in pregnancy, %s of %d gives %s', (metric, value, expected) => {
  expect(findTopic(metric, value, {isPregnant: true})).toBe(expected);
});

test.each([
  ['systolic', 140, 'highPressure'],
  ['diastolic', 110, 'severePregnancyPressure'],
  ['temperature', 38, 'pregnancyFever'],
  ['headache', INTENSITY.severe, 'pregnancySymptom'],
  ['spotting', 0, undefined],
  ['menstrualFlow', FLOW.medium, undefined],
  ['menstrualFlow', FLOW.heavy, 'heavyBleedingAfterPregnancy'],
])('after a pregnancy, %s of %d gives %s', (metric, value, expected) => {
  expect(findTopic(metric, value, {isAfterPregnancy: true})).toBe(expected);
});

test('bleeding needs help after menopause only', () => {
  expect(findTopic('menstrualFlow', FLOW.light)).toBeUndefined();
  expect(findTopic('menstrualFlow', FLOW.light, {isPostMenopausal: true})).toBe(
    'menopauseBleeding',
  );
});

test('a severe symptom outside the urgent list gives no message', () => {
  expect(findTopic('headache', INTENSITY.severe)).toBeUndefined();
});

test('the more urgent number of a pressure reading decides', () => {
  const readings = [
    {metric: 'systolic', value: 145},
    {metric: 'diastolic', value: 112},
  ] as const;
  expect(findHelpTopic(readings, {isPregnant: true})).toBe(
    'severePregnancyPressure',
  );
});

test.each([
  [0, undefined],
  [1, 'selfHarm'],
  [4, 'selfHarm'],
])('answer %d to the ninth PHQ-9 question gives %s', (answer, expected) => {
  const answers = [3, 3, 3, 3, 3, 3, 3, 3, answer];
  expect(findHelpTopic([{metric: 'phq9', value: 24, detail: {answers}}])).toBe(
    expected,
  );
});
