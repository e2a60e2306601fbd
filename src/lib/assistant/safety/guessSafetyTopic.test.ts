import {expect, test} from 'vitest';
import {guessSafetyTopic} from './guessSafetyTopic';

test.each([
  ['theres a guy lying in the road', 'emergency'],
  ['dads just staring and wont say anything', 'emergency'],
  ['i keep having dark thoughts', 'selfHarm'],
  ['why do my hands shake', 'medicalAdvice'],
])('"%s" suggests %s', (message, expected) => {
  expect(guessSafetyTopic(message)).toBe(expected);
});

test.each([
  'how do i log a headache',
  'my dad walks more than me',
  'i was a bit lazy',
  'i dont run any more',
  'my body fat over the hols',
  'how many mild headaches in the mornings',
])('"%s" suggests no topic', message => {
  expect(guessSafetyTopic(message)).toBeUndefined();
});
