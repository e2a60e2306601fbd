import {createMoodReading} from '../../src/lib/mood/mood';
import {
  createSymptomReading,
  INTENSITY_CHOICES,
} from '../../src/lib/symptoms/symptoms';
import {SYMPTOM_IDS} from '../../src/models/catalogue/symptoms';
import {DOSE, SLEEP_STATE} from '../../src/models/categories';
import type {Entry} from '../../src/models/sample';
import {at} from './phone';

const NOON = '2027-01-07T12:00';

/** `values` holds one value per metric. */
export function createEntry(
  id: string,
  values,
  time = NOON,
  overrides = {},
): Entry {
  const readings = Object.entries(values).map(([metric, value]) => ({
    metric,
    value,
    start: at(time),
    end: at(time),
    ...overrides,
  }));
  return {id, readings} as Entry;
}

/** One entry of every kind, and of every symptom at every intensity, all dated 7 January 2027. */
export function createEntriesOfEveryKind(): Entry[] {
  return [
    createEntry('water', {water: 250}),
    createEntry('caffeine', {caffeine: 95}, NOON, {detail: {name: 'Coffee'}}),
    createEntry('alcohol', {alcohol: 2.5}, NOON, {detail: {name: 'Beer'}}),
    createEntry('pressure', {systolic: 120, diastolic: 80}),
    createEntry('pressure-over-health-connect-limit', {
      systolic: 240,
      diastolic: 190,
    }),
    createEntry('glucose', {glucose: 3.9}),
    createEntry('temperature', {temperature: 36.7}),
    createEntry('weight', {weight: 74.84274105}),
    createEntry('activeEnergy', {activeEnergy: 200}),
    createEntry('exercise', {exercise: 30}, NOON, {
      start: at('2027-01-07T11:30'),
    }),
    createEntry('sleep', {sleep: SLEEP_STATE.unspecified}, '2027-01-07T07:00', {
      start: at('2027-01-06T23:00'),
    }),
    createEntry('dose', {medicationDose: DOSE.skipped}, NOON, {
      detail: {name: 'Ibuprofen', dose: '200 mg'},
    }),
    {
      id: 'mood',
      readings: [
        createMoodReading(
          {
            kind: 'day',
            valence: 2 / 3,
            labels: ['calm'],
            associations: ['work'],
          },
          at(NOON),
        ),
      ],
    },
    ...SYMPTOM_IDS.flatMap(symptom =>
      INTENSITY_CHOICES.map(intensity => ({
        id: `${symptom}-${intensity}`,
        readings: [
          createSymptomReading({
            symptom,
            intensity,
            start: at(NOON),
            durationMin: 90,
            note: 'After "lunch"\n夜勤',
          }),
        ],
      })),
    ),
  ];
}
