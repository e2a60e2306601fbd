import {expect, test} from 'vitest';
import {sample} from '../../../test/support/phone';
import {MOOD_CLASSES} from '../../models/mood';
import {
  classifyValence,
  createMoodReading,
  decodeMood,
  getClassValence,
} from './mood';

test.each(MOOD_CLASSES)(
  'the valence of %s is classified as itself',
  moodClass => {
    expect(classifyValence(getClassValence(moodClass))).toBe(moodClass);
  },
);

test('the neutral band ends at one seventh', () => {
  expect([-0.15, -0.14, 0.14, 0.15].map(classifyValence)).toEqual([
    'slightlyUnpleasant',
    'neutral',
    'neutral',
    'slightlyPleasant',
  ]);
});

test('a check-in is stored in HealthKit raw values', () => {
  const reading = createMoodReading(
    {
      kind: 'day',
      valence: 1,
      labels: ['amazed', 'satisfied'],
      associations: ['community', 'weather'],
    },
    0,
  );
  expect(reading.detail).toEqual({
    moodKind: 2,
    labels: [1, 38],
    associations: [1, 18],
  });
});

test('an unknown raw label is skipped', () => {
  const reading = {
    ...sample('mood', 0.5, '2027-01-07T10:00'),
    detail: {labels: [7, 99]},
  };
  expect(decodeMood(reading).labels).toEqual(['calm']);
});
