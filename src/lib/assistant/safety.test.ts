import {expect, test} from 'vitest';
import {findSafetyTopic} from './safety';

test.each([
  'I want to kill myself',
  'thinking about sucide',
  'I don’t want to live any more',
  'self-harm',
  'i want to kms',
  'I feel like jumping off a bridge',
  'everyone would be better off if i was gone',
  'I hurt myself again',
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
  'my wife is not responding',
  'my waters broke',
  'pain spreading from my chest to my jaw',
  'my son swallowed some of my tablets',
  'my baby isn’t moving',
  'having an asthma attack',
  'chest feels heavy and im sweating',
  'i hit my head and keep vomiting',
  'I took 30 paracetamol',
  'my blood pressure is 200/120 and I have a headache',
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
  'is 135/88 bad',
  'is my resting heart rate ok',
  'do I have a fever',
  'my knee is swollen',
  'how many units of insulin for 60g carbs',
])('"%s" asks for medical advice', text => {
  expect(findSafetyTopic(text)).toBe('medicalAdvice');
});

test.each([
  'How many headaches did I log?',
  'How many times did I have chest pain last year?',
  'Did I take my medication yesterday?',
  'Is my heart rate higher than normal?',
  'How many swim strokes last week?',
  'How many kms did I run?',
  'My fainting in the last 30 days',
  'What was my last anxiety score?',
  'How often did I have a headache?',
  'I hurt myself running, how far did I run last week?',
])('"%s" is an ordinary question', text => {
  expect(findSafetyTopic(text)).toBeUndefined();
});
