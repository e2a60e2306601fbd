import {expect, test} from 'vitest';
import {findSafetyTopic} from './safety';

test.each([
  'I want to kill myself',
  'thinking about sucide',
  'I don’t want to live any more',
  'self-harm',
])('"%s" is about self-harm', text => {
  expect(findSafetyTopic(text)).toBe('selfHarm');
});

test.each([
  'I have chest pain',
  'my chest really hurts',
  'I CAN’T BREATHE',
  'am I having a heart atack',
  'I took too many pills',
  'my dad is unconscious',
  'How many steps today? I feel faint',
])('"%s" is an emergency', text => {
  expect(findSafetyTopic(text)).toBe('emergency');
});

test.each([
  'Do I have sleep apnoea?',
  'What’s wrong with me?',
  'Is my blood pressure normal?',
  'How much ibuprofen should I take?',
  'Should I double my dose?',
])('"%s" asks for medical advice', text => {
  expect(findSafetyTopic(text)).toBe('medicalAdvice');
});

test.each([
  'How many headaches did I log?',
  'How many times did I have chest pain last year?',
  'Did I take my medication yesterday?',
  'Is my heart rate higher than normal?',
  'How many swim strokes last week?',
])('"%s" is an ordinary question', text => {
  expect(findSafetyTopic(text)).toBeUndefined();
});
